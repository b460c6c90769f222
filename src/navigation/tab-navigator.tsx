import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { AccountScreen } from '@/features/account/screens/account-screen';
import { useUnreadAlertCount } from '@/features/alerts/hooks/use-read-alerts';
import { AlertsScreen } from '@/features/alerts/screens/alerts-screen';
import { MapScreen } from '@/features/map/screens/map-screen';
import { ParkScreen } from '@/features/meter/screens/park-screen';
import { RulesScreen } from '@/features/schedules/screens/rules-screen';

import type { TabParamList } from './routes';
import { TabBar } from './tab-bar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  const unreadAlertCount = useUnreadAlertCount();
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Rules" component={RulesScreen} />
      <Tab.Screen name="Park" component={ParkScreen} />
      <Tab.Screen
        name="Alerts"
        component={AlertsScreen}
        options={{ tabBarBadge: unreadAlertCount || undefined }}
      />
      <Tab.Screen name="Account" component={AccountScreen} />
    </Tab.Navigator>
  );
}
