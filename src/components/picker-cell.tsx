import { View } from 'react-native';

import { createStyles } from '@/theme/create-styles';

import { PressableScale } from './pressable-scale';
import { Text } from './text';

interface PickerCellProps {
  text: string;
  /** The accessible name. */
  label?: string;
  columnCount: number;
  isSelected: boolean;
  /** Outlines the cell, as a calendar does for today. */
  isMarked?: boolean;
  onPress(): void;
}

/** One option in the wrapping grid of a date or time picker. */
export function PickerCell({
  text,
  label = text,
  columnCount,
  isSelected,
  isMarked,
  onPress,
}: PickerCellProps) {
  const styles = useStyles();
  return (
    <PressableScale
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      // Rounding down keeps the last column from wrapping.
      style={[styles.target, { width: `${Math.floor(10_000 / columnCount) / 100}%` }]}
    >
      <View style={[styles.cell, isMarked && styles.marked, isSelected && styles.selected]}>
        <Text
          color={isSelected ? 'onPrimary' : 'text'}
          weight={isSelected || isMarked ? 'semibold' : 'regular'}
          isTabular
          maxFontSizeMultiplier={1.4}
        >
          {text}
        </Text>
      </View>
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors, radii, sizes }) => ({
  target: { height: sizes.touchTarget, padding: 2 },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  marked: { borderColor: colors.accent },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
