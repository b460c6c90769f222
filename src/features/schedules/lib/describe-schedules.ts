import type { PlaceAreas } from '@/features/places/lib/place';
import type { City } from '@/features/zones/api/use-city';
import { addDays } from '@/lib/date-only';
import { formatDate, formatRelativeDate } from '@/lib/format-date';
import { formatShortTime, formatTimeRange } from '@/lib/format-time';
import { capitalizeFirst, joinDetails } from '@/lib/text';
import { getZonedDate } from '@/lib/zoned-time';

import { findNextOccurrence, type Schedule, SCHEDULE_KINDS, type ScheduleKind } from './schedule';

const MISSING_COLLECTION_TEXTS: Record<PlaceAreas['collectionStatus'], string> = {
  listed: 'No upcoming dates',
  not_listed: 'The city lists no pickup for this address',
  not_loaded: 'The city’s collection data isn’t available yet',
};

export interface ScheduleRow {
  id: string;
  kind: ScheduleKind;
  title: string;
  subtitle: string;
  /** False without a place, or when it has no such schedule, so a reminder would never fire. */
  hasSchedule: boolean;
}

interface ScheduleRowsInput {
  city: Pick<City, 'alternateSide' | 'timeZone'>;
  /** Undefined without a place, and null until the place has synced. */
  areas: PlaceAreas | null | undefined;
  /** Undefined without a place, or until its schedules have loaded. */
  schedules: readonly Schedule[] | undefined;
  now: number;
}

export function buildScheduleRows({
  city,
  areas,
  schedules,
  now,
}: ScheduleRowsInput): ScheduleRow[] {
  const alternateSideRow: ScheduleRow = {
    id: 'alt_side',
    kind: 'alt_side',
    title: SCHEDULE_KINDS.alt_side.title,
    subtitle: describeSeason(city.alternateSide.seasonText, areas),
    hasSchedule: areas !== undefined,
  };
  if (!areas || !schedules) return [alternateSideRow];

  const missingTexts = {
    garbage: MISSING_COLLECTION_TEXTS[areas.collectionStatus],
    recycling: MISSING_COLLECTION_TEXTS[areas.collectionStatus],
    sweeping: 'No sweeping signs are listed for this block',
  };
  const rows = (['garbage', 'recycling', 'sweeping'] as const).flatMap((kind): ScheduleRow[] => {
    const { title } = SCHEDULE_KINDS[kind];
    const kindSchedules = schedules.filter((schedule) => schedule.kind === kind);
    if (kindSchedules.length === 0) {
      return [{ id: kind, kind, title, subtitle: missingTexts[kind], hasSchedule: false }];
    }
    return kindSchedules.map((schedule) => ({
      id: schedule.id,
      kind,
      title: schedule.side ? `Sweeping, ${schedule.side} side` : title,
      subtitle: describeSchedule(schedule, now, city.timeZone),
      hasSchedule: true,
    }));
  });
  return [alternateSideRow, ...rows];
}

function describeSeason(seasonText: string, areas: ScheduleRowsInput['areas']): string {
  if (!areas) return `Every night, ${seasonText}\nDowntown: snow emergencies only`;
  return areas.isAltSideExempt ? 'Only in a snow emergency' : `Every night, ${seasonText}`;
}

function describeSchedule(schedule: Schedule, now: number, timeZone: string) {
  const next = findNextOccurrence(schedule, now);
  if (!next) return schedule.rule;

  const day = formatDay(next.date, getZonedDate(now, timeZone));
  if (schedule.kind === 'sweeping') {
    return joinDetails(day, formatTimeRange(next.startsAt, next.endsAt, timeZone));
  }
  if (next.holidayMove) {
    return joinDetails(day, `moved from ${formatDate(next.holidayMove.fromDate, 'weekdayLong')}`);
  }
  const setOutText = `out by ${formatShortTime(next.startsAt, timeZone)}`;
  return joinDetails(day, schedule.kind === 'recycling' ? 'every 2 weeks' : setOutText);
}

function formatDay(date: string, today: string): string {
  return date <= addDays(today, 1)
    ? capitalizeFirst(formatRelativeDate(date, today))
    : formatDate(date, 'medium');
}
