import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 60;

interface ZoomableViewProps extends PropsWithChildren {
  /** Called for a horizontal swipe at full view. A swipe to the left has `step` 1. */
  onSwipe(step: number): void;
}

/** Limits `offset` along an axis of `length`, so that the content still covers the viewport. */
function clampOffset(offset: number, length: number, scale: number): number {
  'worklet';
  const maxOffset = (length * (1 - 1 / scale)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

/** Zooms on pinch and double tap, and pans within the zoomed content. */
export function ZoomableView({ onSwipe, children }: ZoomableViewProps) {
  const scale = useSharedValue(1);
  const size = useSharedValue({ width: 0, height: 0 });
  // In unscaled units, so that zooming keeps the same point in the center.
  const offset = useSharedValue({ x: 0, y: 0 });

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
  });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => {
      scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
    });
  const pan = Gesture.Pan()
    .onChange(({ changeX, changeY }) => {
      const { x, y } = offset.get();
      offset.set({
        x: clampOffset(x + changeX / scale.get(), size.get().width, scale.get()),
        y: clampOffset(y + changeY / scale.get(), size.get().height, scale.get()),
      });
    })
    .onEnd(({ translationX }) => {
      if (scale.get() === 1 && Math.abs(translationX) > MIN_SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, -Math.sign(translationX));
      }
    });

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: scale.get() },
      { translateX: clampOffset(offset.get().x, size.get().width, scale.get()) },
      { translateY: clampOffset(offset.get().y, size.get().height, scale.get()) },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent: { layout } }) =>
          size.set({ width: layout.width, height: layout.height })
        }
        style={styles.viewport}
      >
        <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1, overflow: 'hidden' } });
