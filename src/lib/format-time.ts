import { countDaysBetween, padTwoDigits, parseTimeOfDay } from './date-only';
import { formatDate } from './format-date';
import { formatCount } from './format-number';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './time-units';
import { getZonedTime, type Instant, type TimeZone, toEpochMs, type ZonedTime } from './zoned-time';

type ClockTime = Pick<ZonedTime, 'hours' | 'minutes'>;

function formatClockTime({ hours, minutes }: ClockTime): string {
  return `${hours % 12 || 12}:${padTwoDigits(minutes)} ${hours < 12 ? 'AM' : 'PM'}`;
}

function formatShortClockTime(time: ClockTime): string {
  if (time.minutes === 0 && time.hours === 0) return 'midnight';
  if (time.minutes === 0 && time.hours === 12) return 'noon';
  return formatClockTime(time).replace(':00', '');
}

/** Formats `HH:mm` as "7:00 PM". */
export function formatTimeOfDay(time: string): string {
  return formatClockTime(parseTimeOfDay(time));
}

/** Returns "4:00 PM". */
export function formatTime(instant: Instant, timeZone: TimeZone): string {
  return formatClockTime(getZonedTime(instant, timeZone));
}

/** Returns "4 PM", "5:30 PM", "noon" or "midnight". */
export function formatShortTime(instant: Instant, timeZone: TimeZone): string {
  return formatShortClockTime(getZonedTime(instant, timeZone));
}

/** Returns "1–7 AM", "8 AM–noon" or "8 AM–6 PM". */
export function formatTimeRange(start: Instant, end: Instant, timeZone: TimeZone): string {
  const startText = formatShortTime(start, timeZone);
  const endText = formatShortTime(end, timeZone);
  const isSamePeriod =
    toEpochMs(end) - toEpochMs(start) < 12 * HOUR_MS &&
    /[AP]M$/.test(startText) &&
    startText.slice(-2) === endText.slice(-2);
  return `${isSamePeriod ? startText.slice(0, -3) : startText}–${endText}`;
}

/** Returns "4:00 PM today", "1:00 AM tomorrow", "Wed 8 AM" (within 6 days) or "Jan 22, 8 AM". */
export function formatDayTime(instant: Instant, now: Instant, timeZone: TimeZone): string {
  const time = getZonedTime(instant, timeZone);
  const dayCount = countDaysBetween(getZonedTime(now, timeZone).date, time.date);
  // "Wed midnight" is read as the end of Wednesday, a day later than 00:00 on Wednesday.
  const isMidnight = time.hours === 0 && time.minutes === 0;
  if (isMidnight && dayCount === 1) return 'midnight tonight';
  if (dayCount === 0) return `${formatClockTime(time)} today`;
  if (dayCount === 1) return `${formatClockTime(time)} tomorrow`;
  if (dayCount === -1) return `${formatClockTime(time)} yesterday`;
  const timeText = isMidnight ? '12 AM' : formatShortClockTime(time);
  return dayCount > 0 && dayCount < 7
    ? `${formatDate(time.date, 'weekday')} ${timeText}`
    : `${formatDate(time.date)}, ${timeText}`;
}

/** Like `formatDayTime`, but a time today is only "4:14 PM". */
export function formatShortDayTime(instant: Instant, now: Instant, timeZone: TimeZone): string {
  return formatDayTime(instant, now, timeZone).replace(' today', '');
}

/** Returns "just now", "4 min ago", "3 hr ago" or "2 days ago". */
export function formatAge(instant: Instant, now: Instant): string {
  const ageMs = toEpochMs(now) - toEpochMs(instant);
  if (ageMs < MINUTE_MS) return 'just now';
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  if (ageMs < DAY_MS) return `${Math.floor(ageMs / HOUR_MS)} hr ago`;
  return `${formatCount(Math.floor(ageMs / DAY_MS), 'day')} ago`;
}
