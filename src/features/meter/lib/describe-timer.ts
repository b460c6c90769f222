import { getRestrictionName } from '@/features/zones/lib/describe-deadline';
import { formatRate, formatZoneSide } from '@/features/zones/lib/describe-zone';
import type { Restriction } from '@/features/zones/lib/get-parking-deadline';
import { formatDuration } from '@/lib/format-duration';
import { formatShortDayTime } from '@/lib/format-time';
import { joinDetails } from '@/lib/text';
import { HOUR_MS, MINUTE_MS } from '@/lib/time-units';
import type { Tone } from '@/theme/palettes';

import type { Timer } from './timers';

const MAX_MINUTES_IN_LABEL = 99;
/** A rule that starts later than this after a meter's end is not worth a warning. */
const RESTRICTION_HORIZON_MS = 12 * HOUR_MS;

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

export function getMoveReason(restriction: Restriction | null): string {
  if (!restriction) return 'Parking limit';
  const isTowAway = restriction.kind === 'closure' && restriction.rule.isTowAway;
  return `${getRestrictionName(restriction)}${isTowAway ? ' (tow-away zone)' : ''}`;
}

/** Says when the car has to move and why, or returns null if no rule applies soon. */
export function describeMoveWarning(
  timer: Timer,
  now: number,
  timeZone: string | undefined,
): { title: string; subtitle: string; tone: Tone } | null {
  const { session, endsAt, arrivalClosure } = timer;
  const restriction = now < (arrivalClosure?.endsAt ?? 0) ? arrivalClosure : timer.restriction;
  const moveTime = session.kind === 'deadline' ? endsAt : (restriction?.startsAt ?? Infinity);
  const reason = getMoveReason(restriction);
  if (moveTime <= now) return { title: 'Move your car now', subtitle: reason, tone: 'danger' };
  if (endsAt <= now) {
    return {
      title: 'Add time or move your car',
      subtitle: 'Your time has run out',
      tone: 'danger',
    };
  }
  if (moveTime >= endsAt + RESTRICTION_HORIZON_MS) return null;
  return {
    title: `Move by ${formatShortDayTime(moveTime, now, timeZone)}`,
    subtitle: reason,
    tone: moveTime < endsAt ? 'danger' : 'warning',
  };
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
