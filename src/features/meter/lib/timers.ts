import type { Permit } from '@/features/vehicles/api/use-permits';
import type { Vehicle } from '@/features/vehicles/api/use-vehicles';
import type { City } from '@/features/zones/api/use-city';
import { buildParkingPermits } from '@/features/zones/lib/build-parking-permits';
import {
  getParkingDeadline,
  type ParkingDeadline,
  type Restriction,
} from '@/features/zones/lib/get-parking-deadline';
import { isClosingRule, type RuleSet } from '@/features/zones/lib/rule-set';
import type { Zone } from '@/features/zones/lib/zone';
import { HOUR_MS } from '@/lib/time-units';
import type { Synced } from '@/sync/overlay-writes';

import type { MeterSession } from '../api/use-meter-sessions';

/** How long an expired timer stays on screen, to be extended or ended. */
const EXPIRED_DISPLAY_MS = 2 * HOUR_MS;

type Closure = Extract<Restriction, { kind: 'closure' }>;

export interface TimerSources {
  sessions: readonly Synced<MeterSession>[];
  vehicles: readonly Vehicle[];
  permits: readonly Permit[];
  zones: readonly Zone[];
  ruleSet: RuleSet | undefined;
  city: Pick<City, 'timeZone' | 'maxParkingHours'> | undefined;
}

/** A session that has not been ended, with what the current rules mean for it. */
export interface Timer {
  session: Synced<MeterSession>;
  vehicle: Vehicle | undefined;
  zone: Zone | undefined;
  startedAt: number;
  /** The end of the paid time, or a parked car's deadline. */
  endsAt: number;
  /** The closure that was in progress when a meter started. `restriction` is the one after it. */
  arrivalClosure: Closure | null;
  /** The first rule that makes the car move, if it is known. */
  restriction: Restriction | null;
  /** True when the block may have a rule that `restriction` does not account for. */
  hasUnknownRules: boolean;
}

/** Returns the sessions that a driver may still be parked under. */
export function selectOpenSessions<Session extends MeterSession>(
  sessions: readonly Session[],
  now: number,
): Session[] {
  const isSuperseded = (session: Session) =>
    Date.parse(session.expiresAt) <= now &&
    sessions.some(
      (other) =>
        other.vehicleId === session.vehicleId &&
        Date.parse(other.startedAt) > Date.parse(session.startedAt),
    );
  return sessions.filter(
    (session) =>
      session.endedAt === null &&
      Date.parse(session.expiresAt) + EXPIRED_DISPLAY_MS > now &&
      !isSuperseded(session),
  );
}

/** Only the permits of `vehicleId` count, so a car that is not named gets the posted rules. */
export function getVehicleDeadline(
  { ruleSet, city, permits, vehicles }: TimerSources,
  zone: Zone | undefined,
  vehicleId: string | null,
  arrivalTime: number,
): ParkingDeadline | null {
  if (!zone || !ruleSet || !city) return null;
  const vehiclePermits = permits.filter((permit) => permit.vehicleId === vehicleId);
  return getParkingDeadline(zone, {
    ruleSet,
    now: arrivalTime,
    permits: buildParkingPermits(vehiclePermits, vehicles, city.timeZone),
    maxParkingHours: city.maxParkingHours,
  });
}

function removeClosuresUntil(ruleSet: RuleSet, instant: number): RuleSet {
  const rules = [...ruleSet.rulesById.values()].map((rule) =>
    isClosingRule(rule)
      ? { ...rule, windows: rule.windows.filter(({ endsAt }) => endsAt > instant) }
      : rule,
  );
  return { ...ruleSet, rulesById: new Map(rules.map((rule) => [rule.id, rule])) };
}

/** Drivers pay minutes before a ban lifts, and that ban must not hide the rules that follow it. */
function getSessionDeadline(session: MeterSession, zone: Zone | undefined, sources: TimerSources) {
  const startedAt = Date.parse(session.startedAt);
  const deadline = getVehicleDeadline(sources, zone, session.vehicleId, startedAt);
  const closure = deadline?.status === 'closed' ? deadline.restriction : null;
  if (
    session.kind !== 'meter' ||
    closure?.kind !== 'closure' ||
    !closure.endsAt ||
    !sources.ruleSet
  ) {
    return { deadline, arrivalClosure: null };
  }
  const ruleSet = removeClosuresUntil(sources.ruleSet, closure.endsAt);
  return {
    deadline: getVehicleDeadline({ ...sources, ruleSet }, zone, session.vehicleId, startedAt),
    arrivalClosure: closure,
  };
}

function buildTimer(session: Synced<MeterSession>, sources: TimerSources): Timer {
  const startedAt = Date.parse(session.startedAt);
  const expiresAt = Date.parse(session.expiresAt);
  const vehicle = sources.vehicles.find(({ id }) => id === session.vehicleId);
  const zone = sources.zones.find(({ id }) => id === session.zoneId);
  const { deadline, arrivalClosure } = getSessionDeadline(session, zone, sources);
  const restriction = deadline?.restriction ?? null;
  const hasUnknownRules = deadline?.status === 'check_sign' || deadline?.status === 'unknown';
  const timer = {
    session,
    vehicle,
    zone,
    startedAt,
    endsAt: expiresAt,
    arrivalClosure,
    restriction,
    hasUnknownRules,
  };
  if (session.kind === 'meter') return timer;
  // A deadline never moves past the stored one: the cached rules lose their past windows, so a
  // later result can be wrong.
  return restriction && restriction.startsAt <= expiresAt
    ? { ...timer, endsAt: restriction.startsAt }
    : { ...timer, restriction: null };
}

/** Returns the open sessions' timers, the one that ends first at the front. */
export function buildTimers(sources: TimerSources, now: number): Timer[] {
  return selectOpenSessions(sources.sessions, now)
    .map((session) => buildTimer(session, sources))
    .sort((first, second) => first.endsAt - second.endsAt);
}
