import type { PlaceAreas } from '@/features/places/lib/place';
import type { City } from '@/features/zones/api/use-city';
import { addDays } from '@/lib/date-only';
import { formatDate } from '@/lib/format-date';
import { formatShortTime, formatTimeRange } from '@/lib/format-time';
import { capitalizeFirst } from '@/lib/text';
import { DAY_MS } from '@/lib/time-units';
import { getZonedDate } from '@/lib/zoned-time';

import type { Night, Schedule, Side } from './schedule';

/** `/city` lists the nights of today and the next 14 days; the last may be partly elapsed. */
const NIGHTS_MAX_AGE_MS = 13 * DAY_MS;

export interface AlternateSideInput {
  city: Pick<City, 'alternateSide' | 'timeZone'>;
  cityFetchedAt: number;
  areas: PlaceAreas | null | undefined;
  schedules: readonly Schedule[];
  now: number;
}

export interface AlternateSideSummary {
  overline: string;
  headline: string;
  detail: string;
  /** The night that is in progress or starts within a day, with its fine in dollars. */
  night: (Night & { fine: number }) | null;
  /** Set when the side to park on is swept later that morning. */
  sweepingNote: string | null;
}

/** Returns the nights on which the rule applies in `areas`, or anywhere when they are unknown. */
export function listNights({ city, areas }: Pick<AlternateSideInput, 'city' | 'areas'>): Night[] {
  return city.alternateSide.nights.filter(
    ({ isSnowEmergency }) => isSnowEmergency || !areas?.isAltSideExempt,
  );
}

export function describeAlternateSide(input: AlternateSideInput): AlternateSideSummary {
  const { city, now } = input;
  const nights = listNights(input);
  const night = nights.find(({ endsAt }) => Date.parse(endsAt) > now);
  if (!night || Date.parse(night.startsAt) - now >= DAY_MS) {
    return { ...describeUnrestrictedNight(input, night), night: null, sweepingNote: null };
  }

  const { fine, snowEmergencyFine } = city.alternateSide;
  const today = getZonedDate(now, city.timeZone);
  const lastNight = nights.find(({ date }) => date === addDays(night.date, -1));
  return {
    overline:
      Date.parse(night.startsAt) <= now
        ? `In effect now · until ${formatShortTime(night.endsAt, city.timeZone)}`
        : `Tonight · ${formatNight(night, city.timeZone)}`,
    headline: `Park on the ${night.side} side`,
    detail: [describeNumbers(night.side, input.areas), describeLastNight(night, lastNight, today)]
      .filter(Boolean)
      .join(' '),
    night: { ...night, fine: night.isSnowEmergency ? snowEmergencyFine : fine },
    sweepingNote: describeSweeping(night, input),
  };
}

function describeUnrestrictedNight(input: AlternateSideInput, nextNight: Night | undefined) {
  const { city, cityFetchedAt, areas, now } = input;
  const { seasonText, hoursText } = city.alternateSide;
  const headline = 'No side rule tonight';
  if (nextNight) {
    return {
      overline: 'Starts soon',
      headline,
      detail: `Alternate-side parking starts ${formatNight(nextNight, city.timeZone)}, on the ${nextNight.side} side.`,
    };
  }
  if (now - cityFetchedAt > NIGHTS_MAX_AGE_MS) {
    return {
      overline: 'Out of date',
      headline: 'Connect to see tonight’s side',
      detail: `${seasonText}, ${hoursText}: park on the odd side on odd dates and the even side on even dates.`,
    };
  }
  if (areas?.isAltSideExempt) {
    return {
      overline: 'Exempt area',
      headline,
      detail: 'Alternate-side parking applies here only when the city declares a snow emergency.',
    };
  }
  return {
    overline: 'Off season',
    headline,
    detail: `Alternate-side parking runs ${seasonText}, ${hoursText}.`,
  };
}

export function formatNight({ date, startsAt, endsAt }: Night, timeZone: string): string {
  return `${formatDate(date, 'medium')}, ${formatTimeRange(startsAt, endsAt, timeZone)}`;
}

/** Returns "822, 824, 826… E Dayton St.": the numbers of `side`, from the place's own onward. */
function describeNumbers(side: Side, areas: AlternateSideInput['areas']): string {
  if (!areas?.houseNumber) return `${capitalizeFirst(side)} house numbers.`;
  const first = areas.houseNumber + (areas.side === side ? 0 : 1);
  return `${first}, ${first + 2}, ${first + 4}… ${areas.streetName}.`;
}

function describeLastNight(night: Night, lastNight: Night | undefined, today: string) {
  if (lastNight?.side === night.side) return 'Same side as last night.';
  return lastNight?.date === today ? `Today was ${lastNight.side}.` : null;
}

function describeSweeping(night: Night, { schedules, city }: AlternateSideInput): string | null {
  const sweep = schedules
    .filter(({ kind, side }) => kind === 'sweeping' && (side ?? night.side) === night.side)
    .flatMap(({ occurrences }) => occurrences)
    .find(({ date }) => date === night.date);
  if (!sweep) return null;
  const time = formatShortTime(sweep.startsAt, city.timeZone);
  return `Move again by ${time} ${formatDate(sweep.date, 'weekdayLong')}: this side is swept then.`;
}
