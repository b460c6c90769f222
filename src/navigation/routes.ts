import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Map: undefined;
  Rules: undefined;
  Park: { zoneId?: string; sessionId?: string; isAnotherCar?: boolean } | undefined;
  Alerts: undefined;
  Account: undefined;
};

export type StackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  SignIn: undefined;
  Finder: undefined;
  ZoneDetail: { zoneId: string };
  Favorites: undefined;
  Moderation: undefined;
  Vehicles: undefined;
  VehicleForm: { vehicleId?: string } | undefined;
  PermitForm: { vehicleId: string; permitId?: string };
  Tickets: undefined;
  TicketForm: { ticketId?: string } | undefined;
  TicketDetail: { ticketId: string };
  Places: undefined;
  PlaceForm: { kind: 'home' | 'work' };
  AlertDetail: { alertId: string };
  Chargers: undefined;
  ChargerDetail: { chargerId: string };
  History: undefined;
  Premium: undefined;
  Settings: undefined;
  NotificationSettings: undefined;
  DataSources: undefined;
  Disclaimer: undefined;
};

export type StackScreenProps<RouteName extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  RouteName
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types useNavigation() by declaration merging
    interface RootParamList extends StackParamList {}
  }
}
