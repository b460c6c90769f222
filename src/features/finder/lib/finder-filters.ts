import type { DeadlineZone, ParkingDeadline } from '@/features/zones/lib/get-parking-deadline';
import { MINUTE_MS } from '@/lib/time-units';

export const MAX_RATE_PER_HOUR = 10;

export interface FinderFilters {
  maxRatePerHour: number;
  maxDistanceMeters: number;
  /** Null accepts only zones without a time limit. */
  minStayMinutes: number | null;
}

/** Compares the posted rate, also while meters are off. Unknown rates need the top of the range. */
function matchesRate({ ratePerHour }: DeadlineZone, { maxRatePerHour }: FinderFilters): boolean {
  return (ratePerHour ?? MAX_RATE_PER_HOUR) <= maxRatePerHour;
}

function matchesStay(
  zone: DeadlineZone,
  { restriction, hasPermit }: ParkingDeadline,
  { minStayMinutes }: FinderFilters,
  now: number,
): boolean {
  // A permit can lift one limit of a zone and leave another, such as a meter's.
  const isLimitLifted = hasPermit && restriction?.kind !== 'time_limit';
  const timeLimitMin = isLimitLifted ? null : zone.timeLimitMin;
  if (minStayMinutes === null) {
    return timeLimitMin === null;
  }
  const minutesUntilRestriction = ((restriction?.startsAt ?? Infinity) - now) / MINUTE_MS;
  return Math.min(timeLimitMin ?? Infinity, minutesUntilRestriction) >= minStayMinutes;
}

/** Tests every filter but the distance. A zone that is closed at `now` never matches. */
export function matchesFilters(
  zone: DeadlineZone,
  deadline: ParkingDeadline,
  filters: FinderFilters,
  now: number,
): boolean {
  return (
    deadline.status !== 'closed' &&
    matchesRate(zone, filters) &&
    matchesStay(zone, deadline, filters, now)
  );
}
