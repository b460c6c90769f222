import { DAY_MS } from './time-units';

// A date-only value is a `YYYY-MM-DD` string. Arithmetic runs in UTC, which has no DST.

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export function buildDateOnly(year: number, month: number, day: number): string {
  return `${year}-${padTwoDigits(month)}-${padTwoDigits(day)}`;
}

export function toUtcDate(date: string): Date {
  return new Date(`${date}T00:00:00Z`);
}

export function addDays(date: string, dayCount: number): string {
  return new Date(toUtcDate(date).getTime() + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** The result is negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return (toUtcDate(endDate).getTime() - toUtcDate(startDate).getTime()) / DAY_MS;
}

export function isSameYear(firstDate: string, secondDate: string): boolean {
  return firstDate.slice(0, 4) === secondDate.slice(0, 4);
}

/** Returns `date` at `time` (`HH:mm`) in the phone's time zone. */
export function toLocalDate(date: string, time = '12:00'): Date {
  const utcDate = toUtcDate(date);
  const { hours, minutes } = parseTimeOfDay(time);
  return new Date(
    utcDate.getUTCFullYear(),
    utcDate.getUTCMonth(),
    utcDate.getUTCDate(),
    hours,
    minutes,
  );
}

/** Returns the calendar date of `localDate` in the phone's time zone. */
export function fromLocalDate(localDate: Date): string {
  return buildDateOnly(localDate.getFullYear(), localDate.getMonth() + 1, localDate.getDate());
}

export function parseTimeOfDay(time: string): { hours: number; minutes: number } {
  const [hours = 0, minutes = 0] = time.split(':').map(Number);
  return { hours, minutes };
}
