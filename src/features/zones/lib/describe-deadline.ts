import { formatDuration } from '@/lib/format-duration';
import { formatDayTime, formatShortDayTime, formatShortTime } from '@/lib/format-time';
import { HOUR_MS, MINUTE_MS } from '@/lib/time-units';
import type { Tone } from '@/theme/palettes';

import type { ParkingDeadline, Restriction } from './get-parking-deadline';
import type { Rule } from './rule-set';

const SHORT_STAY_MS = 30 * MINUTE_MS;

export interface CityClock {
  now: number;
  timeZone: string;
}

export interface DeadlineText {
  /** "You can park until" */
  overline: string;
  /** "4:00 PM today" */
  headline: string;
  /** "Then it becomes a tow-away zone until 5:30 PM." */
  reason: string;
  /** "Park until 4:00 PM", for a list row. */
  summary: string;
  tone: Tone;
}

function getClosureName({ description, isPartial }: Rule): string {
  return isPartial ? `${description} on part of this block` : description;
}

/** Completes "Then …", in the sign's own words. */
function getClosurePhrase(rule: Rule): string {
  if (rule.kind === 'alt_side') {
    return `this side is closed for ${rule.isSnowEmergency ? 'the snow emergency' : 'alternate-side parking'}`;
  }
  const name = getClosureName(rule);
  return name.charAt(0).toLowerCase() + name.slice(1);
}

function getTowWarning(restriction: Restriction): string {
  return restriction.kind === 'closure' && restriction.rule.isTowAway ? ' Cars get towed.' : '';
}

/** Returns a short name, such as "Street sweeping" or "2 hr limit". */
export function getRestrictionName(restriction: Restriction): string {
  switch (restriction.kind) {
    case 'closure':
      return getClosureName(restriction.rule);
    case 'time_limit':
      return `${formatDuration(restriction.timeLimitMin)} limit`;
    case 'city_maximum':
      return `${restriction.hours}-hour city limit`;
  }
}

function describeReason(restriction: Restriction, { now, timeZone }: CityClock): string {
  if (restriction.kind === 'time_limit') {
    return `That’s when the ${getRestrictionName(restriction)} runs out.`;
  }
  if (restriction.kind === 'city_maximum') {
    return `The city allows ${restriction.hours} hours in one spot.`;
  }
  const { rule, startsAt, endsAt } = restriction;
  if (endsAt === null) {
    return `Then ${getClosurePhrase(rule)}.`;
  }
  const endText =
    endsAt - startsAt <= 12 * HOUR_MS
      ? formatShortTime(endsAt, timeZone)
      : formatShortDayTime(endsAt, now, timeZone);
  return `Then ${getClosurePhrase(rule)} until ${endText}.`;
}

function describeNextRestriction(restriction: Restriction | null, clock: CityClock): string {
  if (!restriction || restriction.kind === 'city_maximum') {
    return 'No other restriction is listed for the next two days.';
  }
  const startText = formatDayTime(restriction.startsAt, clock.now, clock.timeZone);
  return `Move by ${startText} at the latest: ${getRestrictionName(restriction)}.${getTowWarning(restriction)}`;
}

export function describeDeadline(deadline: ParkingDeadline, clock: CityClock): DeadlineText {
  const { status, restriction } = deadline;
  const { now, timeZone } = clock;

  if (status === 'allowed' && restriction) {
    return {
      overline: 'You can park until',
      headline: formatDayTime(restriction.startsAt, now, timeZone),
      reason: describeReason(restriction, clock) + getTowWarning(restriction),
      summary: `Park until ${formatShortDayTime(restriction.startsAt, now, timeZone)}`,
      tone: restriction.startsAt - now < SHORT_STAY_MS ? 'warning' : 'success',
    };
  }
  if (status === 'closed' && restriction?.kind === 'closure') {
    const { endsAt } = restriction;
    return {
      overline: endsAt === null ? 'This side is closed' : 'No parking until',
      headline: endsAt === null ? 'No parking' : formatDayTime(endsAt, now, timeZone),
      reason: `${getRestrictionName(restriction)}.${getTowWarning(restriction)}`,
      summary:
        endsAt === null ? 'No parking' : `Reopens ${formatShortDayTime(endsAt, now, timeZone)}`,
      tone: 'danger',
    };
  }
  if (status === 'unlimited') {
    return {
      overline: 'You can park with',
      headline: 'No time limit',
      reason: 'Street sweeping and alternate-side rules don’t apply here.',
      summary: 'No time limit',
      tone: 'success',
    };
  }
  const headline = status === 'check_meter' ? 'Check for a meter' : 'Check the sign';
  return {
    overline: 'Before you park',
    headline,
    reason:
      status === 'unknown'
        ? 'We don’t have current rules for this block, so we can’t promise a time.'
        : describeNextRestriction(restriction, clock),
    summary: headline,
    tone: 'warning',
  };
}
