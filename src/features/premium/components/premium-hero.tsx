import { View } from 'react-native';

import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { applyOpacity } from '@/theme/color';
import { createStyles } from '@/theme/create-styles';

const BAR_HEIGHTS = [20, 32, 26, 44, 58];

export function PremiumHero({ title, message }: { title: string; message: string }) {
  const styles = useStyles();
  return (
    <View style={styles.hero}>
      <View aria-hidden style={styles.art}>
        <View style={styles.badge}>
          <Icon name="sparkles" size={26} color="onPrimary" />
        </View>
        {BAR_HEIGHTS.map((height) => (
          <View key={height} style={[styles.bar, { height }]} />
        ))}
      </View>
      <Text variant="title" color="onPrimary" role="heading">
        {title}
      </Text>
      <Text variant="small" color="onPrimary">
        {message}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  hero: {
    gap: spacing.xs,
    padding: spacing.xl,
    borderRadius: radii.lg,
    backgroundColor: colors.primary,
  },
  art: { flexDirection: 'row', alignItems: 'flex-end', gap: 6, marginBottom: spacing.md },
  badge: {
    width: 52,
    height: 52,
    marginRight: 'auto',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.lg,
    backgroundColor: applyOpacity(colors.onPrimary, 0.18),
  },
  bar: { width: 16, borderRadius: radii.xs, backgroundColor: applyOpacity(colors.onPrimary, 0.22) },
}));
