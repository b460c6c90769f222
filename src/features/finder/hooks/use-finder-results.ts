import { useMemo, useState } from 'react';

import { useCity } from '@/features/zones/api/use-city';
import { useZoneTiles } from '@/features/zones/api/use-zone-tiles';
import type { DeadlineContext } from '@/features/zones/lib/get-parking-deadline';
import { getTileExtents } from '@/features/zones/lib/zone-tile';
import { getDistanceToBounds, type Point } from '@/lib/geometry';
import { getTileKey } from '@/lib/geometry-tiles';

import { findParking } from '../lib/find-parking';
import type { FinderFilters } from '../lib/finder-filters';

const INITIAL_TILE_COUNT = 4;

/** Searches on the phone, and loads tiles nearest first for as long as one could add a result. */
export function useFinderResults(
  origin: Point | undefined,
  filters: FinderFilters,
  maxCount: number,
  context: DeadlineContext | null,
) {
  const { data: city } = useCity();
  const nearestTiles = useMemo(
    () =>
      city && origin
        ? getTileExtents(city)
            .map(({ key, bounds }) => ({
              key,
              distanceMeters: getDistanceToBounds(origin, bounds),
            }))
            .sort((first, second) => first.distanceMeters - second.distanceMeters)
        : [],
    [city, origin],
  );
  const countTilesWithin = (meters: number) =>
    nearestTiles.filter(({ distanceMeters }) => distanceMeters <= meters).length;

  const originKey = origin && getTileKey(origin);
  const [progress, setProgress] = useState({ originKey, tileCount: INITIAL_TILE_COUNT });
  const tileCount = Math.min(
    progress.originKey === originKey ? progress.tileCount : INITIAL_TILE_COUNT,
    countTilesWithin(filters.maxDistanceMeters),
  );
  const tileKeys = nearestTiles.slice(0, tileCount).map(({ key }) => key);
  const { tiles, isLoading, error, refetch } = useZoneTiles(tileKeys);
  const results = useMemo(
    () => (origin && context ? findParking(tiles, { origin, filters, maxCount }, context) : []),
    [tiles, origin, filters, maxCount, context],
  );

  const requiredTileCount = countTilesWithin(
    results[maxCount - 1]?.distanceMeters ?? filters.maxDistanceMeters,
  );
  if (context && !isLoading && tileCount < requiredTileCount) {
    setProgress({ originKey, tileCount: Math.min(2 * tileCount, requiredTileCount) });
  }

  return {
    results,
    tileKeys,
    isLoading: isLoading || !context,
    /** Set when a tile in range is neither cached nor reachable. */
    error,
    refetch,
    /** No tile lies in range of `origin`. */
    isOutsideCity: tileCount === 0,
  };
}
