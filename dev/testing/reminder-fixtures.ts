import type { Schema } from '@/api/types';
import type { MeterSession } from '@/features/meter/api/use-meter-sessions';
import type { ReminderSources } from '@/features/reminders/lib/build-reminder-plan';
import { parseRuleSet } from '@/features/zones/lib/rule-set';
import { parseZone } from '@/features/zones/lib/zone';
import type { Synced } from '@/sync/overlay-writes';

import { buildRuleList, buildWindow, buildZoneFeature } from './zone-fixtures';

/** `start` and `expiry` are `DD HH:mm` in January 2027 in Madison. */
export function buildSession(
  start: string,
  expiry: string,
  fields: Partial<MeterSession> = {},
): Synced<MeterSession> {
  const { startsAt, endsAt } = buildWindow(start, expiry);
  return {
    id: 'session',
    kind: 'meter',
    vehicleId: null,
    zoneId: 'zone',
    zoneName: '301–353 W Mifflin St',
    ratePerHour: 2,
    lat: 43.07288,
    lng: -89.38922,
    startedAt: startsAt,
    expiresAt: endsAt,
    endedAt: null,
    unchargedMinutes: 0,
    reminderLeadMin: null,
    sync: { status: 'synced' },
    ...fields,
  };
}

/** The sessions' zone has `rules`. */
export function buildReminderSources(
  fields: Partial<ReminderSources>,
  rules: Schema<'RuleResponse'>[] = [],
): ReminderSources {
  return {
    sessions: [],
    vehicles: [],
    permits: [],
    tickets: [],
    placeSchedules: [],
    preferences: [],
    blockedChannels: [],
    fireTimes: {},
    zones: [parseZone(buildZoneFeature('zone', { ruleIds: rules.map(({ id }) => id) }))],
    ruleSet: parseRuleSet(buildRuleList(rules)),
    city: { timeZone: 'America/Chicago', maxParkingHours: 48 },
    ...fields,
  };
}
