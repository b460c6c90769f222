import { getRestrictionName } from '@/features/zones/lib/describe-deadline';
import { formatRate, formatZoneSide } from '@/features/zones/lib/describe-zone';
import { formatDuration } from '@/lib/format-duration';
import { joinDetails } from '@/lib/text';
import { HOUR_MS, MINUTE_MS } from '@/lib/time-units';

import type { Timer } from './timers';

const MAX_MINUTES_IN_LABEL = 99;

/** Returns "42 min" or "10 hr". Hours round down, so that the label never overstates them. */
export function formatTimeLeft(remainingMs: number): string {
  if (remainingMs <= 0) return 'Expired';
  const minutes = Math.ceil(remainingMs / MINUTE_MS);
  return minutes <= MAX_MINUTES_IN_LABEL
    ? `${minutes} min`
    : `${Math.floor((minutes * MINUTE_MS) / HOUR_MS)} hr`;
}

/** Returns "Outback at 301–353 W Mifflin St", or as much of it as is known. */
export function describeParkedCar({ vehicle, session }: Timer): string {
  const name = vehicle?.nickname ?? 'Your car';
  return session.zoneName ? `${name} at ${session.zoneName}` : name;
}

export function getMoveReason({ restriction }: Timer): string {
  return restriction ? getRestrictionName(restriction) : 'Parking limit';
}

/** Returns "Odd side · $2.00 / hr · 1 hr paid". */
export function describeSpot({ session, zone, startedAt, endsAt }: Timer): string {
  const duration = formatDuration((endsAt - startedAt) / MINUTE_MS);
  return joinDetails(
    zone && formatZoneSide(zone),
    session.ratePerHour === null ? null : formatRate(session.ratePerHour),
    session.kind === 'meter' ? `${duration} ${session.ratePerHour === 0 ? 'timer' : 'paid'}` : null,
  );
}
