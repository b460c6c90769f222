import { formatDuration } from '@/lib/format-duration';
import { formatDayTime, formatTimeRange } from '@/lib/format-time';
import { formatDate } from '@/lib/format-date';
import { DAY_MS } from '@/lib/time-units';
import { getZonedDate } from '@/lib/zoned-time';
import type { Tone } from '@/theme/palettes';

import type { CityClock } from './describe-deadline';
import { formatRate } from './describe-zone';
import { mayHaveUnlistedLimit, type ParkingDeadline } from './get-parking-deadline';
import { containsInstant, findNextWindow, type Rule, type TimeWindow } from './rule-set';
import type { Zone } from './zone';

export interface AttributeText {
  value: string;
  detail: string | null;
  tone?: Tone;
}

function findEarliestWindow(rules: readonly Rule[], now: number): TimeWindow | undefined {
  return rules
    .flatMap((rule) => findNextWindow(rule, now) ?? [])
    .sort((first, second) => first.startsAt - second.startsAt)[0];
}

function formatWindow({ startsAt, endsAt }: TimeWindow, timeZone: string): string {
  const weekday = formatDate(getZonedDate(startsAt, timeZone), 'weekday');
  return `${weekday}, ${formatTimeRange(startsAt, endsAt, timeZone)}`;
}

export function describeRate(
  zone: Zone,
  rules: readonly Rule[],
  { price }: ParkingDeadline,
  clock: CityClock,
): AttributeText {
  const value = formatRate(price.ratePerHour);
  if (zone.kind === 'garage') {
    return { value, detail: 'Pay at the garage' };
  }
  if (price.freeUntil !== null) {
    return {
      value,
      detail: `Free until ${formatDayTime(price.freeUntil, clock.now, clock.timeZone)}`,
    };
  }
  const meter = rules.find((rule) => rule.kind === 'meter');
  return {
    value,
    detail: meter?.scheduleText ?? (zone.mayHaveMeter ? 'Check for a meter' : 'No meter'),
  };
}

export function describeTimeLimit(
  zone: Zone,
  deadline: ParkingDeadline,
  maxParkingHours: number,
): AttributeText {
  if (zone.timeLimitMin !== null) {
    return { value: formatDuration(zone.timeLimitMin, 'long'), detail: zone.enforcementHours };
  }
  if (mayHaveUnlistedLimit(deadline)) {
    return {
      value: 'Not listed',
      detail: `${zone.mayHaveMeter ? 'A meter' : 'The sign'} may set one`,
    };
  }
  return zone.kind === 'curb'
    ? { value: 'None posted', detail: `City maximum: ${maxParkingHours} hr` }
    : { value: 'No limit', detail: zone.enforcementHours };
}

export function describeSweeping(
  rules: readonly Rule[],
  { now, timeZone }: CityClock,
): AttributeText {
  if (rules.some(({ kind, description }) => kind === 'unparsed' && /sweeping/i.test(description))) {
    return { value: 'Check the sign', detail: 'Hours not listed', tone: 'warning' };
  }
  const sweepingRules = rules.filter((rule) => rule.kind === 'sweeping');
  const nextWindow = findEarliestWindow(sweepingRules, now);
  if (!nextWindow) {
    return { value: 'None today', detail: sweepingRules[0]?.scheduleText ?? 'No posted day' };
  }
  const hours = formatTimeRange(nextWindow.startsAt, nextWindow.endsAt, timeZone);
  if (containsInstant(nextWindow, now)) {
    return { value: 'Right now', detail: hours, tone: 'danger' };
  }
  if (getZonedDate(nextWindow.startsAt, timeZone) === getZonedDate(now, timeZone)) {
    return { value: 'Today', detail: hours, tone: 'warning' };
  }
  return { value: 'None today', detail: `Next: ${formatWindow(nextWindow, timeZone)}` };
}

export function describeAlternateSide(
  zone: Zone,
  rules: readonly Rule[],
  seasonText: string,
  { now, timeZone }: CityClock,
): AttributeText {
  const nextWindow = findEarliestWindow(
    rules.filter((rule) => rule.kind === 'alt_side'),
    now,
  );
  if (!nextWindow) {
    return zone.isAltSideExempt
      ? { value: 'Exempt', detail: 'On ordinary nights' }
      : { value: 'Not in effect', detail: `Applies ${seasonText}` };
  }
  const detail = formatWindow(nextWindow, timeZone);
  if (containsInstant(nextWindow, now)) {
    return { value: 'Closed now', detail, tone: 'danger' };
  }
  // While tonight's hours are running, the next window is less than a day away but is tomorrow's.
  return nextWindow.endsAt - now <= DAY_MS
    ? { value: 'Closed tonight', detail, tone: 'warning' }
    : { value: 'OK tonight', detail: `Closed ${detail}` };
}
