import {
  type DeadlineZone,
  mayHaveUnlistedLimit,
  type ParkingDeadline,
} from '@/features/zones/lib/get-parking-deadline';
import { METERS_PER_MILE } from '@/lib/format-distance';
import { MINUTE_MS } from '@/lib/time-units';

export const MAX_RATE_PER_HOUR = 10;
export const DISTANCE_STEPS_METERS = [0.1, 0.2, 0.3, 0.4, 0.5, 0.8, 1, 1.5, 2, 3, 4, 5].map(
  (miles) => miles * METERS_PER_MILE,
);
const LONGEST_STAY_MINUTES = 600;
export const STAY_STEPS_MINUTES = [15, 30, 60, 90, 120, 180, 240, 480, LONGEST_STAY_MINUTES, null];

export interface FinderFilters {
  maxRatePerHour: number;
  maxDistanceMeters: number;
  /** Null accepts only zones without a time limit that also allow the longest finite stay. */
  minStayMinutes: number | null;
}

export const DEFAULT_FILTERS: FinderFilters = {
  maxRatePerHour: MAX_RATE_PER_HOUR,
  maxDistanceMeters: 0.5 * METERS_PER_MILE,
  minStayMinutes: 15,
};

/** Compares the posted rate, also while meters are off. Unknown rates need the top of the range. */
export function matchesRate(
  { ratePerHour }: DeadlineZone,
  { maxRatePerHour }: FinderFilters,
): boolean {
  return (ratePerHour ?? MAX_RATE_PER_HOUR) <= maxRatePerHour;
}

/** Tests the posted limit alone, which needs no deadline. */
export function matchesPostedLimit(
  { timeLimitMin }: DeadlineZone,
  { minStayMinutes }: FinderFilters,
): boolean {
  return (timeLimitMin ?? Infinity) >= (minStayMinutes ?? Infinity);
}

/** A zone that is closed at `now` never matches. */
export function matchesStay(
  zone: DeadlineZone,
  deadline: ParkingDeadline,
  filters: FinderFilters,
  now: number,
): boolean {
  const { status, restriction, hasPermit } = deadline;
  if (status === 'closed') {
    return false;
  }
  // A permit can lift one limit of a zone and leave another, such as a meter's.
  const isLimitLifted = hasPermit && restriction?.kind !== 'time_limit';
  if (!isLimitLifted && !matchesPostedLimit(zone, filters)) {
    return false;
  }
  if (filters.minStayMinutes === null && mayHaveUnlistedLimit(deadline)) {
    return false;
  }
  const stayMinutes = filters.minStayMinutes ?? LONGEST_STAY_MINUTES;
  return (restriction?.startsAt ?? Infinity) - now >= stayMinutes * MINUTE_MS;
}
