import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes } from '@/theme/metrics';

/** Returns the height that the home indicator and, on a tab screen, the tab bar cover. */
export function useBottomClearance(): number {
  const { bottom } = useSafeAreaInsets();
  const isTabScreen = useContext(BottomTabBarHeightContext) !== undefined;
  return isTabScreen ? bottom + sizes.tabBarHeight + sizes.tabBarOverhang : bottom;
}
