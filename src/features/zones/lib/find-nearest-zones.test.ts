import fc from 'fast-check';

import { offsetPoint } from '@/lib/geometry';

import { DEFAULT_POSITION as origin } from '../../../../dev/fakes/location';
import { buildZoneFeature } from '../../../../dev/testing/zone-fixtures';
import { findNearestZones } from './find-nearest-zones';
import { getDistanceToZone } from './zone';
import { ZoneTile } from './zone-tile';

function buildTile(offsets) {
  return new ZoneTile(
    offsets.map(([x, y]) => buildZoneFeature(`${x},${y}`, {}, offsetPoint(origin, x, y))),
  );
}

test('measures to the nearest edge of a zone, not to its center', () => {
  const tiles = [
    buildTile([
      [-50, 40],
      [20, 0],
    ]),
  ];

  const results = findNearestZones(tiles, { origin, maxDistanceMeters: 100, maxCount: 5 });

  expect(results.map(({ distanceMeters }) => Math.round(distanceMeters))).toEqual([20, 37]);
});

test('returns the same distances as an exhaustive search', () => {
  const offset = fc.integer({ min: -2000, max: 2000 });
  const tileOffsets = fc.array(fc.array(fc.tuple(offset, offset), { size: 'medium' }));
  fc.assert(
    fc.property(tileOffsets, (offsets) => {
      const tiles = offsets.map(buildTile);
      const expected = tiles
        .flatMap(({ zones }) => zones.map((zone) => getDistanceToZone(origin, zone)))
        .filter((distanceMeters) => distanceMeters <= 1500)
        .sort((first, second) => first - second)
        .slice(0, 7);

      const results = findNearestZones(tiles, { origin, maxDistanceMeters: 1500, maxCount: 7 });

      expect(results.map(({ distanceMeters }) => distanceMeters)).toEqual(expected);
    }),
    { seed: 1 },
  );
});
