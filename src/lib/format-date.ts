import { countDaysBetween, isSameYear, toUtcDate } from './date-only';
import { formatCount } from './format-number';

/** Keyed by style. The comments show 2027-01-12. */
const DATE_FORMAT_OPTIONS = {
  short: { month: 'short', day: 'numeric' }, // Jan 12
  medium: { weekday: 'short', month: 'short', day: 'numeric' }, // Tue, Jan 12
  long: { weekday: 'long', month: 'long', day: 'numeric' }, // Tuesday, January 12
  withYear: { month: 'short', day: 'numeric', year: 'numeric' }, // Jan 12, 2027
  weekday: { weekday: 'short' }, // Tue
  weekdayLong: { weekday: 'long' }, // Tuesday
  month: { month: 'short' }, // Jan
  monthYear: { month: 'long', year: 'numeric' }, // January 2027
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_FORMAT_OPTIONS;

const formatters: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};

/** Formats a `YYYY-MM-DD` date. The result does not depend on the phone's time zone. */
export function formatDate(date: string, style: DateStyle = 'short'): string {
  const formatter = (formatters[style] ??= new Intl.DateTimeFormat('en-US', {
    ...DATE_FORMAT_OPTIONS[style],
    timeZone: 'UTC',
  }));
  return formatter.format(toUtcDate(date));
}

/** Returns "Jan 12" in the year of `today`, and "Jan 12, 2026" in any other. */
export function formatCompactDate(date: string, today: string): string {
  return formatDate(date, isSameYear(date, today) ? 'short' : 'withYear');
}

/** Returns "today", "tomorrow", "yesterday", "in 3 days" or "3 days ago". */
export function formatRelativeDate(date: string, today: string): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 0) return 'today';
  if (dayCount === 1) return 'tomorrow';
  if (dayCount === -1) return 'yesterday';
  const days = formatCount(Math.abs(dayCount), 'day');
  return dayCount > 0 ? `in ${days}` : `${days} ago`;
}
