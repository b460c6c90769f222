import { memoizeByReference } from '@/lib/memoize-by-reference';

import {
  type DeadlineContext,
  type DeadlineZone,
  getParkingDeadline,
} from './get-parking-deadline';

/** The fields that determine a zone's deadline. Equal profiles are one object, so they serve as cache keys. */
export type ZoneProfile = DeadlineZone;

/** A city has a few thousand distinct profiles, however many zones it has. */
const profilesByKey = new Map<string, ZoneProfile>();

export function getZoneProfile({
  kind,
  ratePerHour,
  timeLimitMin,
  mayHaveMeter,
  ruleIds,
}: DeadlineZone): ZoneProfile {
  const key = [kind, ratePerHour, timeLimitMin, mayHaveMeter, ...ruleIds].join('|');
  const profile = profilesByKey.get(key) ?? {
    kind,
    ratePerHour,
    timeLimitMin,
    mayHaveMeter,
    ruleIds,
  };
  profilesByKey.set(key, profile);
  return profile;
}

/** Returns a function that computes each profile's deadline once for `context`. */
export const getDeadlineCache = memoizeByReference((context: DeadlineContext) =>
  memoizeByReference((profile: ZoneProfile) => getParkingDeadline(profile, context)),
);
