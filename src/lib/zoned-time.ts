import { buildDateOnly } from './date-only';

/** Epoch milliseconds or an ISO 8601 string. */
export type Instant = number | string;

/** An IANA name. Undefined selects the phone's time zone. */
export type TimeZone = string | undefined;

export interface ZonedTime {
  /** `YYYY-MM-DD` */
  date: string;
  hours: number;
  minutes: number;
}

const formattersByTimeZone = new Map<TimeZone, Intl.DateTimeFormat>();

function getFormatter(timeZone: TimeZone): Intl.DateTimeFormat {
  let formatter = formattersByTimeZone.get(timeZone);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
    formattersByTimeZone.set(timeZone, formatter);
  }
  return formatter;
}

export function toEpochMs(instant: Instant): number {
  return typeof instant === 'number' ? instant : Date.parse(instant);
}

/** Returns the wall-clock time in `timeZone`. */
export function getZonedTime(instant: Instant, timeZone: TimeZone): ZonedTime {
  // Separators and the hour cycle differ between Intl implementations; the field order does not.
  const text = getFormatter(timeZone).format(toEpochMs(instant));
  const [month = 0, day = 0, year = 0, hour = 0, minutes = 0] = (text.match(/\d+/g) ?? []).map(
    Number,
  );
  const periodOffset = text.includes('PM') ? 12 : 0;
  const hours = /[AP]M/.test(text) ? (hour % 12) + periodOffset : hour % 24;
  return { date: buildDateOnly(year, month, day), hours, minutes };
}

/** Returns the `YYYY-MM-DD` date of `instant` in `timeZone`. */
export function getZonedDate(instant: Instant, timeZone: TimeZone): string {
  return getZonedTime(instant, timeZone).date;
}
