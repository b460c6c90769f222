import { addDays, toLocalDate } from '@/lib/date-only';
import { MINUTE_MS } from '@/lib/time-units';
import { getZonedTime } from '@/lib/zoned-time';

import type { Timer } from './timers';

export const DEFAULT_LEAD_MIN = 10;
/** A deadline from `NIGHT_START_HOUR` through `MORNING_END_HOUR` gets an evening reminder. */
const NIGHT_START_HOUR = 23;
const MORNING_END_HOUR = 10;

export type TimerState = 'active' | 'reminded' | 'expired';

/** Returns the time of the reminder before `endsAt`, or null if there is none. */
export function getLeadTime({ session, startedAt, endsAt }: Timer): number | null {
  const leadTime = endsAt - (session.reminderLeadMin ?? 0) * MINUTE_MS;
  return startedAt < leadTime && leadTime < endsAt ? leadTime : null;
}

export function getTimerState(timer: Timer, now: number): TimerState {
  if (now >= timer.endsAt) return 'expired';
  return now >= (getLeadTime(timer) ?? Infinity) ? 'reminded' : 'active';
}

/** Returns when the curb's rules make the car move, unless the paid time ends by then. */
export function getMoveTime({ session, endsAt, restriction }: Timer): number | null {
  if (session.kind === 'deadline') return endsAt;
  return restriction && restriction.startsAt < endsAt ? restriction.startsAt : null;
}

/** Returns `eveningTime` (`HH:mm`) on the evening before an overnight `moveTime`, or null. */
export function getEveningReminderTime(
  moveTime: number,
  eveningTime: string,
  timeZone: string | undefined,
): number | null {
  const { date, hours } = getZonedTime(moveTime, timeZone);
  if (hours > MORNING_END_HOUR && hours < NIGHT_START_HOUR) return null;
  const eveningDate = hours <= MORNING_END_HOUR ? addDays(date, -1) : date;
  const fireAt = toLocalDate(eveningDate, eveningTime).getTime();
  return fireAt < moveTime ? fireAt : null;
}
