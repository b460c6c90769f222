import { getBoundsAround, offsetPoint } from '@/lib/geometry';

import { getTileKeysInBounds } from './zone-tile';

const tileKey = '14/4124/6015';
const westEdge = { lat: 43.077, lng: -89.384766 };
const view = getBoundsAround(offsetPoint(westEdge, -200, 0), 50);

test.each([
  [160, [tileKey]],
  [140, []],
])('a view 150 m from a tile with an overhang of %d m needs %j', (meters, expectedKeys) => {
  const city = { tiles: [tileKey], tileOverhangs: { [tileKey]: meters } };

  expect(getTileKeysInBounds(city, view)).toEqual(expectedKeys);
});

test('a city that was cached without overhangs still loads the neighboring tile', () => {
  expect(getTileKeysInBounds({ tiles: [tileKey] }, view)).toEqual([tileKey]);
});
