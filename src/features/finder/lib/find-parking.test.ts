import { ZoneTile } from '@/features/zones/lib/zone-tile';
import { offsetPoint } from '@/lib/geometry';

import { DEFAULT_POSITION as origin } from '../../../../dev/fakes/location';
import {
  buildDailyWindows,
  buildDeadlineContext,
  buildRule,
  buildWindow,
  buildZoneFeature,
} from '../../../../dev/testing/zone-fixtures';
import { findParking } from './find-parking';

const enforcedDays = buildDailyWindows([11, 12, 19], '08:00', '18:00');
const rules = [
  buildRule({ kind: 'meter', windows: enforcedDays }),
  buildRule({ kind: 'time_limit', timeLimitMin: 120, permitArea: '3', windows: enforcedDays }),
  buildRule({ kind: 'sweeping', windows: [buildWindow('11 15:00', '11 17:00')] }),
];
const residential = { timeLimitMin: 120, ruleIds: ['time_limit'] };

/** Places the zones 100 m apart, in order, and returns the ids that match. */
function findIds(propertiesById, filters = {}, { arrival = '11 14:00', permits = [] } = {}) {
  const features = Object.entries(propertiesById).map(([id, properties], index) =>
    buildZoneFeature(id, properties, offsetPoint(origin, 0, 100 * (index + 1))),
  );
  const query = {
    origin,
    maxCount: 50,
    filters: { maxRatePerHour: 10, maxDistanceMeters: 800, minStayMinutes: 15, ...filters },
  };
  const context = { ...buildDeadlineContext(rules, arrival), permits };
  return findParking([new ZoneTile(features.reverse())], query, context).map(({ zone }) => zone.id);
}

test('sorts by distance and stops at the maximum distance', () => {
  expect(findIds({ a: {}, b: {}, c: {} }, { maxDistanceMeters: 250 })).toEqual(['a', 'b']);
});

test('a $2 filter excludes a $3 zone and keeps a $2 zone', () => {
  expect(findIds({ a: { ratePerHour: 3 }, b: { ratePerHour: 2 } }, { maxRatePerHour: 2 })).toEqual([
    'b',
  ]);
});

test('filters on the posted rate on a free Sunday', () => {
  const zones = { a: { ratePerHour: 3, ruleIds: ['meter'] } };

  expect(findIds(zones, { maxRatePerHour: 2 }, { arrival: '17 12:00' })).toEqual([]);
});

test.each([
  [10, ['a']],
  [9.5, []],
])('an unknown rate under a $%s filter gives %j', (maxRatePerHour, expected) => {
  expect(findIds({ a: { ratePerHour: null } }, { maxRatePerHour })).toEqual(expected);
});

test('excludes a zone that is closed now', () => {
  expect(findIds({ a: { ruleIds: ['sweeping'] }, b: {} }, {}, { arrival: '11 15:00' })).toEqual([
    'b',
  ]);
});

test('excludes a zone that closes before the minimum stay ends', () => {
  expect(findIds({ a: { ruleIds: ['sweeping'] }, b: {} }, { minStayMinutes: 120 })).toEqual(['b']);
});

test.each([
  [120, ['a', 'b']],
  [180, ['b']],
  [null, ['b']],
])('a minimum stay of %s minutes gives %j', (minStayMinutes, expected) => {
  expect(findIds({ a: residential, b: {} }, { minStayMinutes })).toEqual(expected);
});

test('an unlimited stay excludes a curb that may have a meter', () => {
  expect(findIds({ a: { mayHaveMeter: true }, b: {} }, { minStayMinutes: null })).toEqual(['b']);
});

test.each([
  ['11 05:00', ['a']],
  ['11 05:01', []],
])('an unlimited stay from %s, before a closure at 15:00, gives %j', (arrival, expected) => {
  const zones = { a: { ruleIds: ['sweeping'] } };

  expect(findIds(zones, { minStayMinutes: null }, { arrival })).toEqual(expected);
});

test('an unlimited stay excludes a curb whose cached rules have run out', () => {
  expect(findIds({ a: {} }, { minStayMinutes: null }, { arrival: '26 12:00' })).toEqual([]);
});

test('a permit makes a residential limit count as unlimited', () => {
  const permits = [{ zoneCode: '3', expiresAt: Infinity }];

  expect(findIds({ a: residential }, { minStayMinutes: null }, { permits })).toEqual(['a']);
});
