import { buildCharger } from '../../../../dev/testing/charger-fixtures';
import { formatPower, getMaxPowerKw, getPhoneUrl, hasConnector, sortByDistance } from './charger';

test('a CCS charger does not match J1772', () => {
  const charger = buildCharger({ connectors: [{ type: 'ccs', portCount: 1, powerKw: 150 }] });

  expect([hasConnector(charger, 'ccs'), hasConnector(charger, 'j1772')]).toEqual([true, false]);
});

test('getMaxPowerKw counts only the chosen connector', () => {
  const charger = buildCharger({
    connectors: [
      { type: 'ccs', portCount: 1, powerKw: 150 },
      { type: 'j1772', portCount: 1, powerKw: 6.6 },
    ],
  });

  expect([getMaxPowerKw(charger), getMaxPowerKw(charger, 'j1772')]).toEqual([150, 6.6]);
});

test.each([
  [null, 'Power not listed'],
  [6.656, '6.7 kW'],
  [150, '150 kW'],
])('formatPower(%p) is %p', (powerKw, expected) => {
  expect(formatPower(powerKw)).toBe(expected);
});

test('sortByDistance puts the nearest first', () => {
  const chargers = [buildCharger({ id: 'far', lat: 43.1 }), buildCharger({ id: 'near' })];

  const sortedChargers = sortByDistance(chargers, { lat: 43.07, lng: -89.38 });

  expect(sortedChargers.map(({ id }) => id)).toEqual(['near', 'far']);
});

test('getPhoneUrl dials the first of several numbers', () => {
  expect(getPhoneUrl('1-608-555-0142  888-555-0100')).toBe('tel:6085550142');
});
