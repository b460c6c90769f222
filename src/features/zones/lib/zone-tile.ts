import {
  type Bounds,
  getBounds,
  getBoundsAround,
  getBoundsCenter,
  getBoundsSize,
} from '@/lib/geometry';
import { getTileBounds } from '@/lib/geometry-tiles';

import { parseZone, type Zone, type ZoneFeature } from './zone';

/** A zone belongs to the tile of its midpoint, so its ends can reach into the next tile. */
const TILE_OVERHANG_METERS = 300;

/** Zones with the same rules, rate and time limit, and therefore the same deadline. */
export interface ZoneGroup {
  key: string;
  zones: [Zone, ...Zone[]];
}

export interface ZoneTile {
  zones: Zone[];
  groups: ZoneGroup[];
  /** Encloses every zone of the tile. */
  bounds: Bounds;
}

function getGroupKey({ kind, ratePerHour, timeLimitMin, mayHaveMeter, ruleIds }: Zone): string {
  return [kind, ratePerHour, timeLimitMin, mayHaveMeter, ...ruleIds].join('|');
}

export function parseZoneTile(features: readonly ZoneFeature[]): ZoneTile {
  const zones = features.map(parseZone);
  const groupsByKey = new Map<string, ZoneGroup>();
  for (const zone of zones) {
    const key = getGroupKey(zone);
    const group = groupsByKey.get(key);
    if (group) {
      group.zones.push(zone);
    } else {
      groupsByKey.set(key, { key, zones: [zone] });
    }
  }
  const bounds = getBounds(zones.flatMap((zone) => zone.ring));
  return { zones, groups: [...groupsByKey.values()], bounds };
}

/** Returns bounds that enclose the zones of a tile that has not been loaded. */
export function getTileExtent(tileKey: string): Bounds {
  const bounds = getTileBounds(tileKey);
  const { widthMeters, heightMeters } = getBoundsSize(bounds);
  return getBoundsAround(
    getBoundsCenter(bounds),
    widthMeters / 2 + TILE_OVERHANG_METERS,
    heightMeters / 2 + TILE_OVERHANG_METERS,
  );
}
