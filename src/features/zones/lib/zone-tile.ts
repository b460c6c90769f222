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

/** For a city that version 1.0 cached, which has no `tileOverhangs`. */
const DEFAULT_OVERHANG_METERS = 300;

export interface CityTiles {
  tiles: string[];
  /** A zone belongs to the tile of its midpoint, so its ends can reach into the next tile. */
  tileOverhangs?: Record<string, number>;
}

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
function getTileExtent(tileKey: string, overhangMeters = DEFAULT_OVERHANG_METERS): Bounds {
  const bounds = getTileBounds(tileKey);
  const { widthMeters, heightMeters } = getBoundsSize(bounds);
  return getBoundsAround(
    getBoundsCenter(bounds),
    widthMeters / 2 + overhangMeters,
    heightMeters / 2 + overhangMeters,
  );
}

/** Returns each of the city's tile keys with the bounds that its zones can reach. */
export const getTileExtents = memoizeByReference(({ tiles, tileOverhangs }: CityTiles) =>
  tiles.map((key) => ({ key, bounds: getTileExtent(key, tileOverhangs?.[key]) })),
);

export function getTileKeysInBounds(city: CityTiles, bounds: Bounds): string[] {
  return getTileExtents(city)
    .filter((tile) => intersectsBounds(tile.bounds, bounds))
    .map(({ key }) => key);
}

export function isInCity(city: CityTiles, bounds: Bounds): boolean {
  return getTileKeysInBounds(city, bounds).length > 0;
}
