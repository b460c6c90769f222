import { View, type ViewProps } from 'react-native';

import { useIsCompactWidth } from '@/lib/use-is-compact-width';
import { createStyles } from '@/theme/create-styles';

import { Icon, type IconName } from './icon';
import { PressableScale } from './pressable-scale';
import { Text } from './text';

interface FilterChipProps {
  label: string;
  icon?: IconName;
  isSelected: boolean;
  role?: 'radio' | 'checkbox';
  isDisabled?: boolean;
  onPress(): void;
  onLayout?: ViewProps['onLayout'];
}

export function FilterChip({
  label,
  icon,
  isSelected,
  role = 'checkbox',
  isDisabled,
  onPress,
  onLayout,
}: FilterChipProps) {
  const styles = useStyles();
  const isCompact = useIsCompactWidth();
  const color = isSelected ? 'accent' : 'secondary';
  return (
    <PressableScale
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      onLayout={onLayout}
      style={styles.target}
    >
      <View style={[styles.chip, isCompact && styles.compact, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="label" color={color} weight={isSelected ? 'semibold' : 'medium'}>
          {label}
        </Text>
      </View>
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors, tones, radii, sizes, spacing }) => ({
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingVertical: 3,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.card,
  },
  compact: { paddingHorizontal: 10 },
  selected: { borderColor: colors.primary, backgroundColor: tones.accent.fill },
}));
