import { findNearestZones } from '@/features/zones/lib/find-nearest-zones';
import {
  type DeadlineContext,
  getParkingDeadline,
  type ParkingDeadline,
} from '@/features/zones/lib/get-parking-deadline';
import type { NearbyZone } from '@/features/zones/lib/zone';
import { getDeadlineCache } from '@/features/zones/lib/zone-profile';
import type { ZoneTile } from '@/features/zones/lib/zone-tile';
import type { Point } from '@/lib/geometry';

import { type FinderFilters, matchesPostedLimit, matchesRate, matchesStay } from './finder-filters';

export interface FinderQuery {
  origin: Point;
  filters: FinderFilters;
  maxCount: number;
}

export interface FinderResult extends NearbyZone {
  deadline: ParkingDeadline;
}

/** Returns the nearest `maxCount` zones of `tiles` that are open now and match `filters`. */
export function findParking(
  tiles: readonly ZoneTile[],
  { origin, filters, maxCount }: FinderQuery,
  context: DeadlineContext,
): FinderResult[] {
  const getDeadline = getDeadlineCache(context);
  return findNearestZones(tiles, {
    origin,
    maxCount,
    maxDistanceMeters: filters.maxDistanceMeters,
    matchesProfile: (profile) =>
      matchesRate(profile, filters) &&
      // Only a permit can lift a posted limit, so without one no deadline is needed to reject it.
      (context.permits.length > 0 || matchesPostedLimit(profile, filters)) &&
      matchesStay(profile, getDeadline(profile), filters, context.now),
  }).map((result) => ({ ...result, deadline: getParkingDeadline(result.zone, context) }));
}
