import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { radii, spacing } from '@/theme/metrics';
import type { Tone } from '@/theme/palettes';
import { useTheme } from '@/theme/use-theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';

interface StatusChipProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function StatusChip({ label, tone = 'neutral', icon, style }: StatusChipProps) {
  const { fill, border } = useTheme().tones[tone];
  return (
    // The outer row keeps the chip at its content width in a parent that stretches its children.
    <View style={[styles.container, style]}>
      <View style={[styles.chip, { backgroundColor: fill, borderColor: border }]}>
        {icon && <Icon name={icon} size={13} color={tone} />}
        <Text variant="chip" color={tone} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
