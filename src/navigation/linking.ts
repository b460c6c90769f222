import type { LinkingOptions } from '@react-navigation/native';

import type { StackParamList } from './routes';

/** The paths that `evenside://` links and notifications open. */
export const linking: LinkingOptions<StackParamList> = {
  prefixes: ['evenside://'],
  // The sign-in browser session consumes its own return link.
  filter: (url) => !url.startsWith('evenside://oauth'),
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Map: '',
          Rules: 'rules',
          Park: { path: 'park', parse: { isAnotherCar: (value) => value === 'true' } },
          Alerts: 'alerts',
          Account: 'account',
        },
      },
      SignIn: 'sign-in',
      Finder: 'finder',
      ZoneDetail: 'zones/:zoneId',
      Favorites: 'favorites',
      Moderation: 'moderation',
      Vehicles: 'vehicles',
      VehicleForm: 'vehicle-form',
      PermitForm: 'vehicles/:vehicleId/permit-form',
      Tickets: 'tickets',
      TicketForm: 'ticket-form',
      TicketDetail: 'tickets/:ticketId',
      Places: 'places',
      PlaceForm: 'places/:kind',
      AlertDetail: 'alerts/:alertId',
      Chargers: 'chargers',
      ChargerDetail: 'chargers/:chargerId',
      History: 'history',
      Premium: 'premium',
      Settings: 'settings',
      NotificationSettings: 'settings/notifications',
      DataSources: 'settings/data-sources',
      Disclaimer: 'settings/disclaimer',
    },
  },
};
