import type { Rule } from './rule-set';

export interface ParkingPermit {
  /** The permit area as the user typed it, such as "3", "03" or "Area 3". */
  zoneCode: string;
  /** The end of the permit's last day in the city, in epoch milliseconds. */
  expiresAt: number;
  vehicleName?: string;
}

/** Keeps the number of a code. "RP3" names the permit program, so "RP3 12" is area 12. */
export function normalizeArea(code: string): string {
  const lastNumber = code.replace(/RP3(?!\d)/i, '').match(/(\d+)\D*$/)?.[1];
  return lastNumber ? String(Number(lastNumber)) : code.trim().toUpperCase();
}

/** Returns the permit that lifts `rule` for the longest time from `now`, if any does. */
export function findPermit(
  rule: Rule,
  permits: readonly ParkingPermit[],
  now: number,
): ParkingPermit | undefined {
  const isResidential = rule.kind === 'time_limit' || rule.kind === 'permit_only';
  if (!isResidential || rule.permitArea === null || permits.length === 0) {
    return undefined;
  }
  const area = normalizeArea(rule.permitArea);
  return permits
    .filter((permit) => permit.expiresAt > now && normalizeArea(permit.zoneCode) === area)
    .sort((first, second) => second.expiresAt - first.expiresAt)[0];
}

/** Returns `rule` without the time for which one of `permits` lifts it. */
export function applyPermits(rule: Rule, permits: readonly ParkingPermit[], now: number): Rule {
  const permit = findPermit(rule, permits, now);
  if (!permit) {
    return rule;
  }
  const windows = rule.windows
    .filter(({ endsAt }) => endsAt > permit.expiresAt)
    .map(({ startsAt, endsAt }) => ({ startsAt: Math.max(startsAt, permit.expiresAt), endsAt }));
  return { ...rule, windows };
}
