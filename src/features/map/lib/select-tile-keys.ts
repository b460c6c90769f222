import type { AvailabilityItem } from '@/features/reports/lib/availability';
import { type CityTiles, getTileKeysInBounds } from '@/features/zones/lib/zone-tile';
import { getTileKey } from '@/lib/geometry-tiles';

import { MAX_TILE_VIEW_WIDTH_METERS } from './select-detail-level';
import { selectNearestInView, type Viewport } from './viewport';

/** About as many as the widest view that loads all of its tiles. */
const MAX_CITY_VIEW_TILE_COUNT = 12;

/**
 * Returns the tiles to load for `viewport`. A wide view needs tiles only to tell which scored curbs
 * are closed, and takes those nearest to its center. `isPartial` is true when it omits some.
 */
export function selectTileKeys(
  city: CityTiles,
  items: readonly AvailabilityItem[],
  viewport: Viewport,
): { tileKeys: string[]; isPartial: boolean } {
  if (viewport.widthMeters <= MAX_TILE_VIEW_WIDTH_METERS) {
    return { tileKeys: getTileKeysInBounds(city, viewport.outerBounds), isPartial: false };
  }
  const scoredCurbs = items.filter(
    ({ score, garageName }) => score !== null && garageName === null,
  );
  const nearestCurbs = selectNearestInView(scoredCurbs, (item) => item, viewport, Infinity);
  const tileKeys = [...new Set(nearestCurbs.map(getTileKey))].filter((key) =>
    city.tiles.includes(key),
  );
  return {
    tileKeys: tileKeys.slice(0, MAX_CITY_VIEW_TILE_COUNT),
    isPartial: tileKeys.length > MAX_CITY_VIEW_TILE_COUNT,
  };
}
