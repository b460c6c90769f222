import { type Bounds, intersectsBounds } from '@/lib/geometry';

import type { DeadlineContext } from './get-parking-deadline';
import type { Zone } from './zone';
import { getDeadlineCache } from './zone-profile';
import type { ZoneTile } from './zone-tile';

export interface Curb {
  zone: Zone;
  isClosed: boolean;
}

export function getCurbsInBounds(
  tiles: readonly ZoneTile[],
  bounds: Bounds,
  context: DeadlineContext,
): Curb[] {
  const getDeadline = getDeadlineCache(context);
  return tiles
    .flatMap((tile) => tile.groups)
    .flatMap((group) =>
      group.zones
        .filter((zone) => zone.kind === 'curb' && intersectsBounds(zone.bounds, bounds))
        .map((zone) => ({ zone, isClosed: getDeadline(group.profile).status === 'closed' })),
    );
}

export function getLegalZoneIds(curbs: readonly Curb[]): Set<string> {
  return new Set(curbs.filter(({ isClosed }) => !isClosed).map(({ zone }) => zone.id));
}
