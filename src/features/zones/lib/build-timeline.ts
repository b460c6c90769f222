import { HOUR_MS } from '@/lib/time-units';

import { applyPermits } from './apply-permits';
import { type DeadlineContext, type DeadlineZone, getZoneRules } from './get-parking-deadline';
import { containsInstant, isClosingRule, type Rule, type TimeWindow } from './rule-set';

const TIMELINE_DURATION_MS = 12 * HOUR_MS;

export type TimelineKind = 'tow' | 'sweeping' | 'closed' | 'unknown' | 'meter' | 'limit' | 'free';

export interface TimelineSegment extends TimeWindow {
  kind: TimelineKind;
}

function getTimelineKind(activeRules: readonly Rule[], isUncertain: boolean): TimelineKind {
  const hasKind = (kind: Rule['kind']) => activeRules.some((rule) => rule.kind === kind);
  const closingRules = activeRules.filter(isClosingRule);
  if (closingRules.some((rule) => rule.isTowAway)) {
    return 'tow';
  }
  if (closingRules.length > 0) {
    return hasKind('sweeping') ? 'sweeping' : 'closed';
  }
  if (hasKind('meter')) {
    return 'meter';
  }
  if (hasKind('time_limit')) {
    return 'limit';
  }
  return isUncertain || hasKind('unparsed') ? 'unknown' : 'free';
}

/** Splits the next 12 hours of `zone` into segments, each named for its strictest rule. */
export function buildTimeline(zone: DeadlineZone, context: DeadlineContext): TimelineSegment[] {
  const { ruleSet, now, permits } = context;
  const end = now + TIMELINE_DURATION_MS;
  const rules = getZoneRules(zone, ruleSet).map((rule) => applyPermits(rule, permits, now));
  const hasMissingRule = zone.mayHaveMeter || rules.length < zone.ruleIds.length;
  const boundaries = rules
    .flatMap((rule) => rule.windows.flatMap(({ startsAt, endsAt }) => [startsAt, endsAt]))
    .concat(ruleSet.validUntil)
    .filter((instant) => instant > now && instant < end)
    .sort((first, second) => first - second);

  const segments: TimelineSegment[] = [];
  for (const startsAt of [now, ...boundaries]) {
    const activeRules = rules.filter((rule) =>
      rule.windows.some((timeWindow) => containsInstant(timeWindow, startsAt)),
    );
    const kind = getTimelineKind(activeRules, hasMissingRule || startsAt >= ruleSet.validUntil);
    const previous = segments.at(-1);
    if (previous?.kind !== kind) {
      if (previous) {
        previous.endsAt = startsAt;
      }
      segments.push({ kind, startsAt, endsAt: end });
    }
  }
  return segments;
}
