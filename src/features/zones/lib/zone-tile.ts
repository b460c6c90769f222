import {
  type Bounds,
  getBounds,
  getBoundsAround,
  getBoundsCenter,
  getBoundsSize,
  intersectsBounds,
} from '@/lib/geometry';
import { getTileBounds } from '@/lib/geometry-tiles';
import { groupBy } from '@/lib/group-by';
import { memoizeByReference } from '@/lib/memoize-by-reference';

import { parseZone, type Zone, type ZoneFeature } from './zone';
import { getZoneProfile, type ZoneProfile } from './zone-profile';

/** A zone belongs to the tile of its midpoint, so its ends can reach into the next tile. */
const TILE_OVERHANG_METERS = 300;

export interface ZoneGroup {
  profile: ZoneProfile;
  zones: Zone[];
}

function groupZones(zones: readonly Zone[]): ZoneGroup[] {
  return Array.from(groupBy(zones, getZoneProfile), ([profile, groupedZones]) => ({
    profile,
    zones: groupedZones,
  }));
}

/** A class, because TanStack Query compares instances by reference and plain objects in depth. */
export class ZoneTile {
  readonly zones: Zone[];
  readonly groups: ZoneGroup[];
  /** Encloses every zone of the tile. */
  readonly bounds: Bounds;

  constructor(features: readonly ZoneFeature[]) {
    this.zones = features.map(parseZone);
    this.groups = groupZones(this.zones);
    this.bounds = getBounds(this.zones.flatMap((zone) => zone.ring));
  }
}

/** Returns bounds that enclose the zones of a tile that has not been loaded. */
function getTileExtent(tileKey: string): Bounds {
  const bounds = getTileBounds(tileKey);
  const { widthMeters, heightMeters } = getBoundsSize(bounds);
  return getBoundsAround(
    getBoundsCenter(bounds),
    widthMeters / 2 + TILE_OVERHANG_METERS,
    heightMeters / 2 + TILE_OVERHANG_METERS,
  );
}

/** Returns each of the city's tile keys with the bounds that its zones can reach. */
export const getTileExtents = memoizeByReference((tileKeys: string[]) =>
  tileKeys.map((key) => ({ key, bounds: getTileExtent(key) })),
);

export function getTileKeysInBounds(tileKeys: string[], bounds: Bounds): string[] {
  return getTileExtents(tileKeys)
    .filter((tile) => intersectsBounds(tile.bounds, bounds))
    .map(({ key }) => key);
}

export function isInCity(tileKeys: string[], bounds: Bounds): boolean {
  return getTileKeysInBounds(tileKeys, bounds).length > 0;
}
