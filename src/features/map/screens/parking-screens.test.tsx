import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';

import { getBoundsAround, offsetPoint } from '@/lib/geometry';
import { getTileKey } from '@/lib/geometry-tiles';
import { MINUTE_MS } from '@/lib/time-units';
import { palettes } from '@/theme/palettes';

import {
  createFakeLocationService,
  DEFAULT_POSITION as position,
} from '../../../../dev/fakes/location';
import { pressButton } from '../../../../dev/testing/press-button';
import { renderApp, TEST_START_TIME } from '../../../../dev/testing/render-app';
import { buildCity } from '../../../../dev/testing/schedule-fixtures';
import {
  buildDailyWindows,
  buildRule,
  buildRuleList,
  buildZoneFeature,
} from '../../../../dev/testing/zone-fixtures';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openURL: jest.fn(async () => true),
}));

const rules = [
  buildRule({
    kind: 'meter',
    timeLimitMin: 120,
    windows: buildDailyWindows([11, 12], '08:00', '18:00'),
  }),
  buildRule({
    kind: 'sweeping',
    description: 'Street sweeping',
    windows: buildDailyWindows([11], '14:00', '14:16'),
  }),
];
const metered = buildZoneFeature('metered', {
  ratePerHour: 3,
  timeLimitMin: 120,
  ruleIds: ['meter'],
});
const swept = buildZoneFeature(
  'swept',
  { name: '2–40 Main St', ruleIds: ['sweeping'] },
  offsetPoint(position, 0, 150),
);

function buildOpenItem(zoneId) {
  const computedAt = new Date(TEST_START_TIME).toISOString();
  const expiresAt = new Date(TEST_START_TIME + 60 * MINUTE_MS).toISOString();
  return {
    zoneId,
    ...position,
    state: 'open',
    score: 1,
    computedAt,
    expiresAt,
    garageName: null,
    vacantCount: null,
  };
}

function renderParking({ responses, ...options } = {}) {
  return renderApp({
    ...options,
    responses: {
      'GET /city': { ...buildCity(), tiles: [getTileKey(position)] },
      'GET /rules': buildRuleList(rules),
      'GET /zones': { features: [metered, swept] },
      'GET /zones/metered': { ...metered, isRetired: false },
      'GET /zones/swept': { ...swept, isRetired: false },
      'GET /availability': { items: [buildOpenItem('metered'), buildOpenItem('swept')] },
      ...responses,
    },
  });
}

/** Jumps the clock, then runs the timers for one tick of the deadlines' clock. */
async function advanceMinutes(minutes) {
  jest.setSystemTime(Date.now() + minutes * MINUTE_MS);
  await act(async () => jest.advanceTimersByTime(10_000));
}

describe('Map', () => {
  test('a tap beside a curb opens its deadline', async () => {
    await renderParking();
    await screen.findByTestId('map-line-metered');

    fireEvent(screen.getByTestId('map'), 'press', offsetPoint(position, 50, -25));

    expect(await screen.findByText('4:14 PM today')).toBeOnTheScreen();
  });

  test('an empty curb that is being swept is dotted, not green', async () => {
    await renderParking();

    expect(await screen.findByTestId('map-line-swept')).toHaveStyle({
      borderStyle: 'dotted',
      borderColor: palettes.light.map.closed,
    });
  });

  test('a curb takes its availability color when its closure ends', async () => {
    await renderParking();
    await screen.findByTestId('map-line-swept');

    await advanceMinutes(3);

    expect(screen.getByTestId('map-line-swept')).toHaveStyle({
      borderColor: palettes.light.map.open,
    });
  });

  test('returning to a cached tile makes no request', async () => {
    const { requests } = await renderParking();
    await screen.findByTestId('map-line-metered');

    fireEvent(
      screen.getByTestId('map'),
      'regionChange',
      getBoundsAround(offsetPoint(position, 9000, 0), 300),
    );
    await advanceMinutes(1);
    fireEvent(screen.getByTestId('map'), 'regionChange', getBoundsAround(position, 300));
    await screen.findByTestId('map-line-metered');

    expect(requests.filter(({ path }) => path.startsWith('/zones?'))).toHaveLength(1);
  });

  test.each([
    ['metered', 1],
    ['swept', 0],
    ['not-loaded', 0],
  ])('a report in the zone %s has %d pins', async (zoneId, expectedCount) => {
    const observedAt = new Date(TEST_START_TIME).toISOString();
    const report = { id: 'r', zoneId, ...position, status: 'open', observedAt };

    await renderParking({ responses: { 'GET /reports': { items: [report] } } });
    await screen.findByTestId('map-line-metered');

    expect(screen.queryAllByLabelText(/^Report: /)).toHaveLength(expectedCount);
  });

  test('draws no curb until the rules can tell which are closed', async () => {
    await renderParking({ responses: { 'GET /rules': Response.json({}, { status: 400 }) } });

    await screen.findByText('Couldn’t load the blocks here.');

    expect(screen.queryByTestId('map-line-swept')).toBeNull();
  });
});

describe('Map, zoomed out', () => {
  async function renderZoomedOut(zoneId, responses = {}) {
    const items = [buildOpenItem(zoneId)];
    await renderParking({ responses: { 'GET /availability': { items }, ...responses } });
    fireEvent(await screen.findByTestId('map'), 'regionChange', getBoundsAround(position, 3000));
    await act(() => jest.advanceTimersByTimeAsync(1000));
  }
  const queryCells = () => screen.queryAllByTestId(/^map-polygon-/);

  test('a legal curb has a cell', async () => {
    await renderZoomedOut('metered');

    expect(queryCells()).toHaveLength(1);
  });

  test('a closed curb has no cell', async () => {
    await renderZoomedOut('swept');

    expect(queryCells()).toHaveLength(0);
  });

  test('a curb gets its cell when its closure ends', async () => {
    await renderZoomedOut('swept');

    await advanceMinutes(3);

    expect(queryCells()).toHaveLength(1);
  });

  test('a curb whose tile did not load has no cell', async () => {
    await renderZoomedOut('metered', { 'GET /zones': Response.json({}, { status: 400 }) });

    expect(queryCells()).toHaveLength(0);
  });
});

describe('Zone Detail', () => {
  test('the deadline moves with the clock', async () => {
    await renderParking({ path: '/zones/metered' });
    await screen.findByText('4:14 PM today');

    await advanceMinutes(2);

    expect(screen.getByText('4:16 PM today')).toBeOnTheScreen();
  });

  test('a closed zone offers the nearest one that is not closed', async () => {
    await renderParking({ path: '/zones/swept' });

    await screen.findByTestId('map-line-metered');

    fireEvent.press(screen.getByRole('button', { name: 'See nearest option' }));

    expect(await screen.findByText('4:14 PM today')).toBeOnTheScreen();
  });

  test('Navigate aims at the middle of the curb', async () => {
    await renderParking({ path: '/zones/metered' });

    await pressButton('Navigate');

    expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining('43.072880,-89.388604'));
  });

  test('an unknown zone leads back to the map', async () => {
    await renderParking({ path: '/zones/missing' });

    expect(await screen.findByRole('button', { name: 'Open the map' })).toBeOnTheScreen();
  });
});

describe('Finder', () => {
  test('lists the legal zones and names the origin', async () => {
    await renderParking({ path: '/finder' });

    expect(await screen.findByText('1 place · from your location')).toBeOnTheScreen();
  });

  test('measures from downtown when location is denied and no place is set', async () => {
    const location = createFakeLocationService({ permission: 'denied' });

    await renderParking({ path: '/finder', services: { location } });

    expect(await screen.findByText('1 place · from downtown')).toBeOnTheScreen();
  });

  test('says that only saved areas were searched when a tile is unreachable', async () => {
    const rejectRequest = () => Promise.reject(new TypeError('Network request failed'));

    await renderParking({ path: '/finder', responses: { 'GET /zones': rejectRequest } });

    expect(
      await screen.findByText('Only areas saved on this phone were searched.'),
    ).toBeOnTheScreen();
  });

  test('requests no tile beyond the maximum distance', async () => {
    const tiles = [0, 1, 2].map((index) => getTileKey(offsetPoint(position, 0, 4000 * index)));

    const { requests } = await renderParking({
      path: '/finder',
      responses: { 'GET /city': { ...buildCity(), tiles } },
    });
    await screen.findByText('1 place · from your location');

    expect(requests.filter(({ path }) => path.startsWith('/zones?'))).toHaveLength(1);
  });
});
