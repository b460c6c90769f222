import { useMemo } from 'react';

import { getBoundsAround, type Point } from '@/lib/geometry';

import { findNearestZones } from '../lib/find-nearest-zones';
import { useTileKeysInBounds, useZoneTiles } from './use-zone-tiles';

/** Returns the zones within `maxDistanceMeters` of `point`, nearest first. */
export function useNearbyZones(point: Point | null, maxDistanceMeters = 200, maxCount = 20) {
  const tileKeys = useTileKeysInBounds(point && getBoundsAround(point, maxDistanceMeters));
  const { tiles, ...state } = useZoneTiles(tileKeys);
  const { lat, lng } = point ?? {};
  const zones = useMemo(
    () =>
      lat === undefined || lng === undefined
        ? []
        : findNearestZones(tiles, { origin: { lat, lng }, maxDistanceMeters, maxCount }),
    [tiles, lat, lng, maxDistanceMeters, maxCount],
  );
  return { zones, tileKeys, ...state };
}
