import { type Bounds, intersectsBounds } from '@/lib/geometry';

import type { GetGroupDeadline } from './create-deadline-cache';
import type { Zone } from './zone';
import type { ZoneTile } from './zone-tile';

export interface Curb {
  zone: Zone;
  isClosed: boolean;
}

export function getCurbsInBounds(
  tiles: readonly ZoneTile[],
  bounds: Bounds,
  getGroupDeadline: GetGroupDeadline,
): Curb[] {
  return tiles
    .flatMap((tile) => tile.groups)
    .flatMap((group) =>
      group.zones
        .filter((zone) => zone.kind === 'curb' && intersectsBounds(zone.bounds, bounds))
        .map((zone) => ({ zone, isClosed: getGroupDeadline(group).status === 'closed' })),
    );
}
