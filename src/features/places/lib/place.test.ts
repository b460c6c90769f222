import { offsetPoint } from '@/lib/geometry';

import { buildPlace } from '../../../../dev/testing/schedule-fixtures';
import { getPlaceName, type Place, selectPlaces } from './place';
import { getDraftLabel } from './place-draft';

const home: Place = { ...buildPlace({ zoneIds: ['a'] }), sync: { status: 'synced' } };

test('selectPlaces prefers the replacement of a home', () => {
  const replacement = { ...home, id: 'replacement' };

  expect(selectPlaces([home, replacement])).toEqual([replacement]);
});

test('selectPlaces drops the areas of a place that has moved but not synced', () => {
  expect(selectPlaces([{ ...home, sync: { status: 'pending' } }])).toMatchObject([
    { areas: null, zoneIds: [] },
  ]);
});

test.each([
  ['823 E Dayton St', '823 E Dayton St'],
  ['Dropped pin', 'Near 821 E Dayton St'],
])('getPlaceName shows the label "%s" as "%s"', (label, expectedName) => {
  expect(getPlaceName({ ...home, label })).toBe(expectedName);
});

test.each([
  [30, '821 E Dayton St'],
  [60, 'Dropped pin'],
])('getDraftLabel names a pin moved by %d m "%s"', (meters, expectedLabel) => {
  expect(getDraftLabel({ address: home, point: offsetPoint(home, meters, 0) })).toBe(expectedLabel);
});
