import { useNavigation } from '@react-navigation/native';

import { Icon } from '@/components/icon';
import { PressableScale } from '@/components/pressable-scale';
import { Text } from '@/components/text';
import { createStyles } from '@/theme/create-styles';

export function MapSearchBar() {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <PressableScale onPress={() => navigation.navigate('Finder')} style={styles.bar}>
      <Icon name="search" color="caption" />
      <Text color="caption" numberOfLines={1} maxFontSizeMultiplier={1.4} style={styles.label}>
        Where are you parking?
      </Text>
      <Icon name="options-outline" />
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.floatingBorder,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  label: { flex: 1 },
}));
