import { View } from 'react-native';

import { Icon, type IconName } from '@/components/icon';
import { createStyles } from '@/theme/create-styles';
import type { ColorName } from '@/theme/palettes';

interface IconMarkerProps {
  icon: IconName;
  color?: ColorName;
  /** For a marker on a curb, where a 44 dp box would cover the opposite curb. */
  isSmall?: boolean;
  /** Fills the marker with the accent, for what the driver is looking for. */
  isProminent?: boolean;
}

export function IconMarker({ icon, color = 'accent', isSmall, isProminent }: IconMarkerProps) {
  const styles = useStyles();
  return (
    <View style={isSmall ? undefined : styles.touchTarget}>
      <View style={[styles.disc, isSmall && styles.small, isProminent && styles.prominent]}>
        <Icon name={icon} size={17} color={isProminent ? 'onPrimary' : color} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes }) => ({
  touchTarget: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.floatingBorder,
    backgroundColor: colors.card,
  },
  small: { width: 22, height: 22 },
  prominent: {
    width: 36,
    height: 36,
    borderWidth: 2,
    borderColor: colors.onPrimary,
    backgroundColor: colors.primary,
  },
}));
