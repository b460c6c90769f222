import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { AlertDetailScreen } from '@/features/alerts/screens/alert-detail-screen';
import { SignInScreen } from '@/features/auth/screens/sign-in-screen';
import { ChargerDetailScreen } from '@/features/chargers/screens/charger-detail-screen';
import { ChargersScreen } from '@/features/chargers/screens/chargers-screen';
import { FavoritesScreen } from '@/features/favorites/screens/favorites-screen';
import { FinderScreen } from '@/features/finder/screens/finder-screen';
import { HistoryScreen } from '@/features/history/screens/history-screen';
import { ModerationScreen } from '@/features/moderation/screens/moderation-screen';
import { DisclaimerScreen } from '@/features/onboarding/screens/disclaimer-screen';
import { OnboardingScreen } from '@/features/onboarding/screens/onboarding-screen';
import { PlaceFormScreen } from '@/features/places/screens/place-form-screen';
import { PlacesScreen } from '@/features/places/screens/places-screen';
import { PremiumScreen } from '@/features/premium/screens/premium-screen';
import { NotificationSettingsScreen } from '@/features/reminders/screens/notification-settings-screen';
import { DataSourcesScreen } from '@/features/settings/screens/data-sources-screen';
import { SettingsScreen } from '@/features/settings/screens/settings-screen';
import { TicketDetailScreen } from '@/features/tickets/screens/ticket-detail-screen';
import { TicketFormScreen } from '@/features/tickets/screens/ticket-form-screen';
import { TicketsScreen } from '@/features/tickets/screens/tickets-screen';
import { PermitFormScreen } from '@/features/vehicles/screens/permit-form-screen';
import { VehicleFormScreen } from '@/features/vehicles/screens/vehicle-form-screen';
import { VehiclesScreen } from '@/features/vehicles/screens/vehicles-screen';
import { ZoneDetailScreen } from '@/features/zones/screens/zone-detail-screen';
import { useDevicePreferences } from '@/lib/device-preferences';

import type { StackParamList } from './routes';
import { TabNavigator } from './tab-navigator';

const Stack = createNativeStackNavigator<StackParamList>();

// iOS 26 goes back on a swipe from anywhere, which competes with dragging a slider or a map.
const edgeSwipeOnly = { fullScreenGestureEnabled: false };

export function RootNavigator() {
  const { preferences } = useDevicePreferences();
  return (
    <Stack.Navigator
      initialRouteName={preferences.hasSeenOnboarding ? 'Tabs' : 'Onboarding'}
      screenOptions={{ headerShown: false }}
    >
      <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Disclaimer" component={DisclaimerScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Finder" component={FinderScreen} options={edgeSwipeOnly} />
      <Stack.Screen name="ZoneDetail" component={ZoneDetailScreen} />
      <Stack.Screen name="Favorites" component={FavoritesScreen} />
      <Stack.Screen name="Moderation" component={ModerationScreen} />
      <Stack.Screen name="Vehicles" component={VehiclesScreen} />
      <Stack.Screen name="VehicleForm" component={VehicleFormScreen} />
      <Stack.Screen name="PermitForm" component={PermitFormScreen} />
      <Stack.Screen name="Tickets" component={TicketsScreen} />
      <Stack.Screen name="TicketForm" component={TicketFormScreen} />
      <Stack.Screen name="TicketDetail" component={TicketDetailScreen} />
      <Stack.Screen name="Places" component={PlacesScreen} />
      <Stack.Screen name="PlaceForm" component={PlaceFormScreen} options={edgeSwipeOnly} />
      <Stack.Screen name="AlertDetail" component={AlertDetailScreen} />
      <Stack.Screen name="Chargers" component={ChargersScreen} />
      <Stack.Screen name="ChargerDetail" component={ChargerDetailScreen} />
      <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
      <Stack.Screen name="History" component={HistoryScreen} />
      <Stack.Screen name="Premium" component={PremiumScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="DataSources" component={DataSourcesScreen} />
    </Stack.Navigator>
  );
}
