import { View } from 'react-native';

import { Text } from '@/components/text';
import { createStyles } from '@/theme/create-styles';
import { palettes } from '@/theme/palettes';

interface LabelMarkerProps {
  label: string;
  detail?: string;
  /** The color of a leading "P" badge, which marks a garage. */
  badgeColor?: string;
}

export function LabelMarker({ label, detail, badgeColor }: LabelMarkerProps) {
  const styles = useStyles();
  return (
    <View style={styles.touchTarget}>
      <View style={[styles.pill, badgeColor !== undefined && styles.pillWithBadge]}>
        {badgeColor !== undefined && (
          <View style={[styles.badge, { backgroundColor: badgeColor }]}>
            <Text variant="chip" weight="bold" allowFontScaling={false} style={styles.badgeText}>
              P
            </Text>
          </View>
        )}
        <View>
          <Text
            variant="label"
            weight="semibold"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {label}
          </Text>
          {detail !== undefined && (
            <Text
              variant="chip"
              weight="regular"
              color="caption"
              align="center"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {detail}
            </Text>
          )}
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes }) => ({
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: 4,
    paddingHorizontal: 9,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: colors.floatingBorder,
    backgroundColor: colors.card,
  },
  pillWithBadge: { paddingLeft: 4 },
  badge: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.xs + 2,
  },
  badgeText: { color: palettes.dark.colors.background },
}));
