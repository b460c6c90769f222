import { View } from 'react-native';

import { createStyles } from '@/theme/create-styles';
import type { Tone } from '@/theme/palettes';

import { Icon, type IconName } from './icon';
import { Text } from './text';

interface AttributeTileProps {
  icon: IconName;
  label: string;
  value: string;
  detail?: string | null;
  /** Colors the value. */
  tone?: Tone;
}

export function AttributeTile({ icon, label, value, detail, tone }: AttributeTileProps) {
  const styles = useStyles();
  return (
    <View accessible style={styles.tile}>
      <View style={styles.heading}>
        <Icon name={icon} size={15} color="caption" />
        <Text variant="overline" style={styles.label}>
          {label}
        </Text>
      </View>
      <Text variant="bodyStrong" color={tone}>
        {value}
      </Text>
      {!!detail && <Text variant="caption">{detail}</Text>}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  tile: {
    flexGrow: 1,
    gap: 2,
    padding: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.tile,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 6, marginBottom: 2 },
  label: { flexShrink: 1 },
}));
