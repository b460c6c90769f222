import { addDays } from '@/lib/date-only';

import type { Night, Schedule, ScheduleKind, Side } from './schedule';

const DAY_COUNT = 7;

export interface WeekDay {
  date: string;
  /** The side to park on in the early hours of `date`. */
  side: Side | null;
  kinds: ScheduleKind[];
}

export function buildWeek(
  today: string,
  nights: readonly Night[],
  schedules: readonly Schedule[],
): WeekDay[] {
  return Array.from({ length: DAY_COUNT }, (_, index) => {
    const date = addDays(today, index);
    const kinds = schedules
      .filter(({ kind, dates }) => kind !== 'alt_side' && dates.includes(date))
      .map(({ kind }) => kind);
    const side = nights.find((night) => night.date === date)?.side ?? null;
    return { date, side, kinds: [...new Set(kinds)] };
  });
}
