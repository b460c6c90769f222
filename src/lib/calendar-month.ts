import { addDays, countDaysBetween, toUtcDate } from './date-only';

/** Returns the first day of the month that is `monthOffset` months after the month of `date`. */
export function getMonthStart(date: string, monthOffset = 0): string {
  const utcDate = toUtcDate(date);
  utcDate.setUTCMonth(utcDate.getUTCMonth() + monthOffset, 1);
  return utcDate.toISOString().slice(0, 10);
}

export function listMonthDates(date: string): string[] {
  const monthStart = getMonthStart(date);
  const dayCount = countDaysBetween(monthStart, getMonthStart(date, 1));
  return Array.from({ length: dayCount }, (_, index) => addDays(monthStart, index));
}

/** Returns the first day of each month in the year of `date`. */
export function listMonthStarts(date: string): string[] {
  return Array.from({ length: 12 }, (_, index) =>
    getMonthStart(`${date.slice(0, 4)}-01-01`, index),
  );
}
