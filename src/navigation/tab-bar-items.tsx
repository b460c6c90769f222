import { View } from 'react-native';

import { Icon, type IconName } from '@/components/icon';
import { PressableScale } from '@/components/pressable-scale';
import { Text } from '@/components/text';
import { createStyles } from '@/theme/create-styles';

const MAX_BADGE_COUNT = 9;
// The bar has a fixed height, as the platforms' own tab bars do.
const MAX_FONT_SCALE = 1.15;

export interface TabProps {
  label: string;
  icon: IconName;
  isSelected: boolean;
  onPress(): void;
}

export function TabItem({
  label,
  icon,
  isSelected,
  onPress,
  badge,
}: TabProps & { badge?: number | string }) {
  const styles = useStyles();
  const color = isSelected ? 'text' : 'caption';
  return (
    <PressableScale
      role="tab"
      aria-label={badge ? `${label}, ${badge} new` : label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.item}
    >
      <View>
        <Icon name={icon} size={24} color={color} />
        {!!badge && (
          <View style={styles.badge}>
            <Text variant="chip" color="onPrimary" allowFontScaling={false} numberOfLines={1}>
              {Number(badge) > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badge}
            </Text>
          </View>
        )}
      </View>
      <Text
        variant="chip"
        color={color}
        weight={isSelected ? 'semibold' : 'medium'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        numberOfLines={1}
      >
        {label}
      </Text>
    </PressableScale>
  );
}

export function CenterTabItem({
  label,
  icon,
  isSelected,
  onPress,
  isUrgent,
  'aria-label': ariaLabel = label,
}: TabProps & { isUrgent?: boolean; 'aria-label'?: string }) {
  const styles = useStyles();
  return (
    <View style={styles.centerSlot}>
      <PressableScale
        role="tab"
        aria-label={ariaLabel}
        aria-selected={isSelected}
        onPress={onPress}
        style={[styles.center, isUrgent && styles.urgent]}
      >
        <Icon name={icon} size={24} color="onPrimary" />
        <Text
          variant="chip"
          color="onPrimary"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          numberOfLines={1}
        >
          {label}
        </Text>
      </PressableScale>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes }) => ({
  item: {
    flex: 1,
    alignSelf: 'flex-end',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    height: sizes.tabBarHeight,
  },
  badge: {
    position: 'absolute',
    top: -6,
    left: 12,
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: 4,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.dangerFill,
  },
  centerSlot: { width: 84, alignItems: 'center', pointerEvents: 'box-none' },
  center: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  urgent: { backgroundColor: colors.dangerFill },
}));
