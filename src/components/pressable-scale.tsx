import type { ComponentProps } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESS_TIMING = { duration: 120 };

export interface PressableScaleProps extends Omit<
  PressableProps,
  'style' | 'onPressIn' | 'onPressOut'
> {
  style?: ComponentProps<typeof Animated.View>['style'];
}

/** A button that shrinks and dims while pressed. With reduced motion it only dims. */
export function PressableScale({ style, disabled, ...props }: PressableScaleProps) {
  const scaleRange = useReducedMotion() ? 0 : 0.03;
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: disabled ? 0.5 : 1 - 0.15 * progress.get(),
    transform: [{ scale: 1 - scaleRange * progress.get() }],
  }));

  return (
    <AnimatedPressable
      role="button"
      {...props}
      disabled={disabled}
      onPressIn={() => progress.set(withTiming(1, PRESS_TIMING))}
      onPressOut={() => progress.set(withTiming(0, PRESS_TIMING))}
      style={[style, animatedStyle]}
    />
  );
}
