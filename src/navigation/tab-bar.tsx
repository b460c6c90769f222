import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/icon';
import { sizes, spacing } from '@/theme/metrics';

import { ParkTabItem } from './park-tab-item';
import type { TabParamList } from './routes';
import { TabBarBackground } from './tab-bar-background';
import { TabItem } from './tab-bar-items';

const tabIcons = {
  Map: 'map',
  Rules: 'calendar',
  Park: 'timer',
  Alerts: 'notifications',
  Account: 'person-circle',
} as const satisfies Record<keyof TabParamList, IconName>;

/** Floats over the screens, which leave room for it with `useBottomClearance`. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  return (
    <View style={[styles.container, { paddingBottom: insets.bottom }]}>
      <TabBarBackground height={sizes.tabBarHeight + insets.bottom} />
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const label = route.name as keyof TabParamList;
          const isSelected = index === state.index;
          const icon: IconName = isSelected ? tabIcons[label] : `${tabIcons[label]}-outline`;

          function selectTab() {
            const event = navigation.emit({
              type: 'tabPress',
              target: route.key,
              canPreventDefault: true,
            });
            if (!isSelected && !event.defaultPrevented) {
              navigation.navigate(route.name, route.params);
            }
          }

          const tabProps = { label, icon, isSelected, onPress: selectTab };
          return label === 'Park' ? (
            <ParkTabItem key={route.key} {...tabProps} icon="timer-outline" />
          ) : (
            <TabItem
              key={route.key}
              {...tabProps}
              badge={descriptors[route.key]?.options.tabBarBadge}
            />
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The container includes the raised button, because Android clips touches to a parent's bounds.
  container: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
  tabs: {
    flexDirection: 'row',
    height: sizes.tabBarHeight + sizes.tabBarOverhang,
    paddingHorizontal: spacing.xs,
    pointerEvents: 'box-none',
  },
});
