import { getZoneRules } from '@/features/zones/lib/get-parking-deadline';
import { mergeWindows, type RuleSet, type TimeWindow } from '@/features/zones/lib/rule-set';
import type { Zone } from '@/features/zones/lib/zone';
import { HOUR_MS } from '@/lib/time-units';

export interface MeterHours {
  zone?: Pick<Zone, 'ruleIds'>;
  ruleSet?: RuleSet;
}

export interface CostSources extends MeterHours {
  ratePerHour: number | null | undefined;
}

const ALL_TIME: TimeWindow = { startsAt: -Infinity, endsAt: Infinity };

/** Any time that the rules do not show to be free counts as charged. */
function getChargedWindows({ zone, ruleSet }: MeterHours): TimeWindow[] {
  if (!zone || !ruleSet) return [ALL_TIME];
  const rules = getZoneRules(zone, ruleSet);
  const meterRules = rules.filter(({ kind }) => kind === 'meter');
  if (meterRules.length === 0 || rules.length < zone.ruleIds.length) return [ALL_TIME];
  return mergeWindows([
    ...meterRules.flatMap(({ windows }) => windows),
    { startsAt: ruleSet.validUntil, endsAt: Infinity },
  ]);
}

/** Returns the length of the part of `stay` in which the meter runs. */
export function getChargedMs(stay: TimeWindow, meterHours: MeterHours): number {
  return getChargedWindows(meterHours)
    .map(
      ({ startsAt, endsAt }) => Math.min(endsAt, stay.endsAt) - Math.max(startsAt, stay.startsAt),
    )
    .reduce((sum, overlapMs) => sum + Math.max(overlapMs, 0), 0);
}

/** Returns null for an unknown rate. */
export function estimateCost(stay: TimeWindow, sources: CostSources): number | null {
  const { ratePerHour } = sources;
  if (ratePerHour === null || ratePerHour === undefined) return null;
  return (ratePerHour * getChargedMs(stay, sources)) / HOUR_MS;
}
