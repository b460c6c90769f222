import { View } from 'react-native';

import { Text } from '@/components/text';
import { createStyles } from '@/theme/create-styles';

import type { Vehicle } from '../api/use-vehicles';

export function LicensePlate({ vehicle }: { vehicle: Vehicle }) {
  const styles = useStyles();
  return (
    <View style={styles.plate}>
      <Text variant="chip" color="accent">
        {vehicle.plateState}
      </Text>
      <Text variant="label" weight="semibold" isTabular style={styles.number}>
        {vehicle.plate}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  plate: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.xs,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.tile,
  },
  number: { flexShrink: 1, letterSpacing: 0.8 },
}));
