import { getBoundsAround, getDistanceToBounds, intersectsBounds, type Point } from '@/lib/geometry';

import { getDistanceToCurb, getDistanceToZone, type NearbyZone, type Zone } from './zone';
import type { ZoneProfile } from './zone-profile';
import type { ZoneGroup, ZoneTile } from './zone-tile';

const TAP_TOLERANCE_DP = 44;

export interface NearestZonesQuery {
  origin: Point;
  maxDistanceMeters: number;
  maxCount: number;
  /** Called at most once for each profile, and only when one of its zones is in range. */
  matchesProfile?: (profile: ZoneProfile) => boolean;
}

/** Returns the nearest `maxCount` matching zones. Tiles that cannot hold one are never scanned. */
export function findNearestZones(
  tiles: readonly ZoneTile[],
  { origin, maxDistanceMeters, maxCount, matchesProfile = () => true }: NearestZonesQuery,
): NearbyZone[] {
  const results: NearbyZone[] = [];
  const matchesByProfile = new Map<ZoneProfile, boolean>();
  let cutoffMeters = maxDistanceMeters;
  let cutoffBounds = getBoundsAround(origin, cutoffMeters);

  function compareResults(first: NearbyZone, second: NearbyZone): number {
    return (
      first.distanceMeters - second.distanceMeters ||
      getDistanceToCurb(origin, first.zone) - getDistanceToCurb(origin, second.zone)
    );
  }

  function truncateResults() {
    results.sort(compareResults).splice(maxCount);
    cutoffMeters = results[maxCount - 1]?.distanceMeters ?? maxDistanceMeters;
    cutoffBounds = getBoundsAround(origin, cutoffMeters);
  }

  function scanGroup({ profile, zones }: ZoneGroup) {
    if (matchesByProfile.get(profile) === false) {
      return;
    }
    for (const zone of zones) {
      if (!intersectsBounds(zone.bounds, cutoffBounds)) {
        continue;
      }
      const isMatch = matchesByProfile.get(profile) ?? matchesProfile(profile);
      matchesByProfile.set(profile, isMatch);
      if (!isMatch) {
        return;
      }
      const distanceMeters = getDistanceToZone(origin, zone);
      if (distanceMeters <= cutoffMeters) {
        results.push({ zone, distanceMeters });
      }
      if (results.length >= 2 * maxCount) {
        truncateResults();
      }
    }
  }

  const nearestTiles = tiles
    .map((tile) => ({ tile, distanceMeters: getDistanceToBounds(origin, tile.bounds) }))
    .sort((first, second) => first.distanceMeters - second.distanceMeters);

  for (const { tile, distanceMeters: tileDistanceMeters } of nearestTiles) {
    if (tileDistanceMeters > cutoffMeters) {
      break;
    }
    tile.groups.forEach(scanGroup);
  }
  truncateResults();
  return results;
}

/** A curb's line is too thin to hit, so a tap selects the nearest zone within `TAP_TOLERANCE_DP`. */
export function findTappedZone(
  tiles: readonly ZoneTile[],
  origin: Point,
  metersPerDp: number,
): Zone | undefined {
  const maxDistanceMeters = TAP_TOLERANCE_DP * metersPerDp;
  return findNearestZones(tiles, { origin, maxDistanceMeters, maxCount: 1 })[0]?.zone;
}
