import type { Curb } from '@/features/zones/lib/get-curbs';
import { intersectsBounds } from '@/lib/geometry';

import { MAX_SHAPE_COUNT, type Viewport } from './viewport';

/** A wider view would download most of the city. */
export const MAX_TILE_VIEW_WIDTH_METERS = 2600;
/** Beyond this scale a block is too short to tap. */
const MAX_BLOCK_METERS_PER_DP = 3.5;

/**
 * - `blocks`: every curb has a line.
 * - `areas`: availability cells, and a label with the rate of each area.
 * - `city`: availability cells only.
 */
export type DetailLevel = 'blocks' | 'areas' | 'city';

export function selectDetailLevel(curbs: readonly Curb[], viewport: Viewport): DetailLevel {
  if (viewport.widthMeters > MAX_TILE_VIEW_WIDTH_METERS) {
    return 'city';
  }
  const canDrawEveryCurb =
    viewport.metersPerDp <= MAX_BLOCK_METERS_PER_DP &&
    curbs.filter(({ zone }) => intersectsBounds(zone.bounds, viewport.bounds)).length <=
      MAX_SHAPE_COUNT;
  return canDrawEveryCurb ? 'blocks' : 'areas';
}
