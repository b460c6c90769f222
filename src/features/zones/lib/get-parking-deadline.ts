import { HOUR_MS, MINUTE_MS } from '@/lib/time-units';

import { applyPermits, findPermit, type ParkingPermit } from './apply-permits';
import {
  containsInstant,
  findNextWindow,
  isClosingRule,
  type Rule,
  type RuleSet,
} from './rule-set';
import type { Zone } from './zone';

export type DeadlineZone = Pick<
  Zone,
  'kind' | 'ruleIds' | 'ratePerHour' | 'timeLimitMin' | 'mayHaveMeter' | 'isRetired'
>;

export interface DeadlineContext {
  ruleSet: RuleSet;
  /** The time of arrival, in epoch milliseconds. */
  now: number;
  permits: readonly ParkingPermit[];
  maxParkingHours: number;
}

export type Restriction =
  | {
      kind: 'closure';
      rule: Rule;
      startsAt: number;
      /** When the zone reopens, after every adjoining closure. Null if not within `validUntil`. */
      endsAt: number | null;
    }
  | { kind: 'time_limit'; startsAt: number; timeLimitMin: number }
  | { kind: 'city_maximum'; startsAt: number; hours: number };

export interface ParkingPrice {
  /** The posted rate: 0 is free, null is unknown. */
  ratePerHour: number | null;
  /** When the meter next starts, if it is not running now. */
  freeUntil: number | null;
}

export interface ParkingDeadline {
  /**
   * - `allowed`: parking is legal until `until`.
   * - `unlimited`: a garage without a time limit.
   * - `closed`: parking is not legal now; `restriction` says why and until when.
   * - `check_sign`, `check_meter`: the data may lack a rule; `restriction` is the next known one.
   * - `unknown`: the cached rules do not reach far enough, or the zone is retired.
   */
  status: 'allowed' | 'unlimited' | 'closed' | 'check_sign' | 'check_meter' | 'unknown';
  /** The promised deadline. Null for every status but `allowed`. */
  until: number | null;
  /** The earliest known restriction, whatever the status. */
  restriction: Restriction | null;
  price: ParkingPrice;
  /** True when a permit lifts one of the zone's rules. */
  hasPermit: boolean;
}

/** True when a sign or a meter may set a limit that the data lacks. */
export function mayHaveUnlistedLimit({ status }: ParkingDeadline): boolean {
  return status === 'check_sign' || status === 'check_meter' || status === 'unknown';
}

/** Returns the rules of `zone` that `ruleSet` has, as they are posted. */
export function getZoneRules(zone: Pick<Zone, 'ruleIds'>, ruleSet: RuleSet): Rule[] {
  return zone.ruleIds.map((id) => ruleSet.rulesById.get(id)).filter((rule) => rule !== undefined);
}

function getReopeningTime(rules: readonly Rule[], instant: number): number {
  for (const rule of rules) {
    const timeWindow = findNextWindow(rule, instant);
    if (timeWindow && containsInstant(timeWindow, instant)) {
      return getReopeningTime(rules, timeWindow.endsAt);
    }
  }
  return instant;
}

function findClosure(
  rules: readonly Rule[],
  { now, ruleSet }: DeadlineContext,
): Restriction | null {
  // Of two closures that start together, the one that tows is named.
  const closingRules = rules
    .filter(isClosingRule)
    .sort((first, second) => Number(second.isTowAway) - Number(first.isTowAway));
  let earliest: { rule: Rule; startsAt: number } | null = null;
  for (const rule of closingRules) {
    const startsAt = Math.max(findNextWindow(rule, now)?.startsAt ?? Infinity, now);
    if (startsAt < (earliest?.startsAt ?? Infinity)) {
      earliest = { rule, startsAt };
    }
  }
  if (!earliest) {
    return null;
  }
  const endsAt = getReopeningTime(closingRules, earliest.startsAt);
  return { kind: 'closure', ...earliest, endsAt: endsAt < ruleSet.validUntil ? endsAt : null };
}

/** A time limit counts only while it is enforced, and restarts with each window. */
function findLimitExpiry({ timeLimitMin, windows }: Rule, now: number): Restriction | null {
  if (timeLimitMin === null) {
    return null;
  }
  for (const timeWindow of windows) {
    const startsAt = Math.max(timeWindow.startsAt, now) + timeLimitMin * MINUTE_MS;
    if (startsAt < timeWindow.endsAt) {
      return { kind: 'time_limit', startsAt, timeLimitMin };
    }
  }
  return null;
}

function getMaximumStay(zone: DeadlineZone, context: DeadlineContext): Restriction | null {
  const { now, maxParkingHours: hours } = context;
  const { kind, timeLimitMin } = zone;
  if (kind === 'curb') {
    return { kind: 'city_maximum', startsAt: now + hours * HOUR_MS, hours };
  }
  return timeLimitMin === null
    ? null
    : { kind: 'time_limit', startsAt: now + timeLimitMin * MINUTE_MS, timeLimitMin };
}

function getPrice(
  { ratePerHour }: DeadlineZone,
  rules: readonly Rule[],
  now: number,
): ParkingPrice {
  const meterStart = Math.min(
    ...rules
      .filter((rule) => rule.kind === 'meter')
      .map((rule) => findNextWindow(rule, now)?.startsAt ?? Infinity),
  );
  return { ratePerHour, freeUntil: meterStart > now && meterStart < Infinity ? meterStart : null };
}

function getStatus(
  zone: DeadlineZone,
  rules: readonly Rule[],
  restriction: Restriction | null,
  { now, ruleSet }: DeadlineContext,
): ParkingDeadline['status'] {
  if (zone.isRetired) {
    return 'unknown';
  }
  if (restriction?.kind === 'closure' && restriction.startsAt <= now) {
    return 'closed';
  }
  if (rules.some((rule) => rule.kind === 'unparsed')) {
    return 'check_sign';
  }
  if (zone.mayHaveMeter) {
    return 'check_meter';
  }
  if (!restriction) {
    return 'unlimited';
  }
  const isCovered =
    rules.length === zone.ruleIds.length && restriction.startsAt <= ruleSet.validUntil;
  return isCovered ? 'allowed' : 'unknown';
}

/** Returns until when a car that arrives at `context.now` may stay in `zone`, why, and the price. */
export function getParkingDeadline(zone: DeadlineZone, context: DeadlineContext): ParkingDeadline {
  const { ruleSet, now, permits } = context;
  const postedRules = getZoneRules(zone, ruleSet);
  const rules = postedRules.map((rule) => applyPermits(rule, permits, now));
  const [restriction = null] = [
    findClosure(rules, context),
    ...rules.map((rule) => findLimitExpiry(rule, now)),
    getMaximumStay(zone, context),
  ]
    .filter((candidate) => candidate !== null)
    .sort((first, second) => first.startsAt - second.startsAt);
  const status = getStatus(zone, rules, restriction, context);
  const isKnown = status === 'closed' || (restriction?.startsAt ?? Infinity) <= ruleSet.validUntil;

  return {
    status,
    until: status === 'allowed' && restriction ? restriction.startsAt : null,
    restriction: isKnown ? restriction : null,
    price: getPrice(zone, rules, now),
    hasPermit: postedRules.some((rule) => findPermit(rule, permits, now)),
  };
}
