import { act, screen } from '@testing-library/react-native';

import { MapScreen } from '@/features/map/screens/map-screen';
import { getTileKey } from '@/lib/geometry-tiles';

import { DEFAULT_POSITION } from '../../dev/fakes/location';
import { buildHistory, buildProfile } from '../../dev/testing/account-fixtures';
import { buildAlert, buildAlertList } from '../../dev/testing/alert-fixtures';
import { buildCharger } from '../../dev/testing/charger-fixtures';
import { renderApp } from '../../dev/testing/render-app';
import { buildCity } from '../../dev/testing/schedule-fixtures';
import { buildTicket } from '../../dev/testing/ticket-fixtures';
import { buildVehicle } from '../../dev/testing/vehicle-fixtures';
import { buildRuleList, buildZoneFeature } from '../../dev/testing/zone-fixtures';

interface RouteCase {
  /** A text that the route shows once it has loaded, and that the map does not. */
  text: string | RegExp;
  params?: object;
  isSignedIn?: boolean;
}

const ROUTE_CASES: Record<string, RouteCase> = {
  Rules: { text: 'Rules & schedules' },
  Park: { text: 'Remind me before it ends' },
  Alerts: { text: 'Wind Advisory' },
  Account: { text: 'Moderator queue' },
  Onboarding: { text: 'Know where to park, and when to move.', isSignedIn: false },
  SignIn: { text: 'Continue with Google', isSignedIn: false },
  Finder: { text: '301–353 W Mifflin St' },
  ZoneDetail: { text: 'You can park until', params: { zoneId: 'zone-1' } },
  Favorites: { text: 'No favorites yet' },
  Moderation: { text: 'Nothing to review' },
  Vehicles: { text: 'Outback' },
  VehicleForm: { text: 'Edit vehicle', params: { vehicleId: 'vehicle-1' } },
  PermitForm: { text: 'Add permit', params: { vehicleId: 'vehicle-1' } },
  Tickets: { text: /2500 Coolidge St/ },
  TicketForm: { text: 'Edit ticket', params: { ticketId: 'ticket-1' } },
  TicketDetail: { text: 'Add photos', params: { ticketId: 'ticket-1' } },
  Places: { text: 'Home & work' },
  PlaceForm: { text: 'Drop a pin', params: { kind: 'home' } },
  AlertDetail: { text: /Secure loose objects/, params: { alertId: 'alert-1' } },
  Chargers: { text: 'Elm Street Lot' },
  ChargerDetail: { text: 'Elm Street Lot', params: { chargerId: '1' } },
  History: { text: /^Meter costs are estimates/ },
  Premium: { text: 'Priority alerts' },
  Settings: { text: 'Restore purchases' },
  NotificationSettings: { text: 'Parking timers' },
  DataSources: { text: 'Meter spend' },
  Disclaimer: { text: 'Check the signs' },
};

const zone = buildZoneFeature('zone-1');
const responses = {
  'GET /city': { ...buildCity(), tiles: [getTileKey(DEFAULT_POSITION)] },
  'GET /rules': buildRuleList([]),
  'GET /zones': { features: [zone] },
  'GET /zones/zone-1': { ...zone, isRetired: false, reports: [] },
  'GET /me': buildProfile({ role: 'moderator' }),
  'GET /history': buildHistory(),
  'GET /alerts': buildAlertList([buildAlert()]),
  'GET /auth/providers': { items: ['google'] },
  'GET /chargers': { items: [buildCharger()], checkedAt: null },
  'GET /moderation/reports': { items: [], nextCursor: null },
  'GET /tickets': { items: [buildTicket()], nextCursor: null },
  'GET /vehicles': { items: [buildVehicle()], nextCursor: null },
};

/** Renders the routes Tabs and Map, and returns the `navigation` of the latter. */
async function renderMap(isSignedIn = true) {
  await renderApp({ isSignedIn, responses });
  await screen.findByTestId('map-line-zone-1');
  return screen.UNSAFE_getByType(MapScreen).props.navigation;
}

test('every route of the navigators has a case', async () => {
  const navigation = await renderMap();

  const routeNames = [navigation, navigation.getParent()].flatMap(
    (navigator) => navigator.getState().routeNames,
  );

  expect(routeNames.sort()).toEqual(['Tabs', 'Map', ...Object.keys(ROUTE_CASES)].sort());
});

test.each(Object.entries(ROUTE_CASES))('%s renders', async (name, { text, params, isSignedIn }) => {
  const navigation = await renderMap(isSignedIn);
  expect(screen.queryByText(text)).toBeNull();

  act(() => navigation.navigate(name, params));

  expect(await screen.findByText(text)).toBeOnTheScreen();
});
