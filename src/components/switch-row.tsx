import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { playConfirmHaptic } from '@/lib/haptics';
import { applyOpacity } from '@/theme/color';
import { createStyles } from '@/theme/create-styles';

import { ListRow, type ListRowContentProps } from './list-row';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends ListRowContentProps {
  value: boolean;
  onValueChange(value: boolean): void;
}

/** A row that is one switch control, so the whole row is the touch target. */
export function SwitchRow({ value, onValueChange, ...rowProps }: SwitchRowProps) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 160 }) }],
  }));

  function toggleValue() {
    playConfirmHaptic();
    onValueChange(!value);
  }

  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={toggleValue}
      trailing={
        <View style={[styles.track, value && styles.activeTrack]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
    />
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  track: {
    width: 48,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: applyOpacity(colors.inputBorder, 0.8),
  },
  activeTrack: { backgroundColor: colors.primary },
  thumb: { width: 22, height: 22, borderRadius: radii.pill, backgroundColor: colors.onPrimary },
}));
