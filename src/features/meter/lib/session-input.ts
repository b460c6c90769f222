import Joi from 'joi';

import type { RuleSet } from '@/features/zones/lib/rule-set';
import type { Zone } from '@/features/zones/lib/zone';
import type { Point } from '@/lib/geometry';
import { MINUTE_MS } from '@/lib/time-units';

import type { MeterSession, MeterSessionInput } from '../api/use-meter-sessions';
import { getChargedMs, type MeterHours } from './estimate-cost';

const MAX_PAID_MINUTES = 24 * 60;

export const paidMinutesSchema = Joi.number()
  .integer()
  .min(1)
  .max(MAX_PAID_MINUTES)
  .required()
  .messages({
    'number.max': 'A timer can run for up to 24 hours (1,440 minutes).',
    '*': 'Enter whole minutes, such as 45.',
  });

export const meterFormSchema = Joi.object({
  minutes: paidMinutesSchema,
  leadMinutes: Joi.when('minutes', {
    is: paidMinutesSchema,
    then: Joi.number()
      .allow(null)
      .less(Joi.ref('minutes'))
      .messages({ 'number.less': 'The reminder must be shorter than the time you paid for.' }),
  }),
});

/** Returns null unless `text` is a valid number of paid minutes. */
export function parsePaidMinutes(text: string): number | null {
  const { value, error } = paidMinutesSchema.validate(text);
  return error ? null : value;
}

const toInstant = (epochMs: number) => new Date(epochMs).toISOString();

const toMinutes = (durationMs: number) => Math.round(durationMs / MINUTE_MS);

export interface SessionDraft {
  kind: MeterSession['kind'];
  vehicleId: string | null;
  zone: Zone | undefined;
  ruleSet: RuleSet | undefined;
  /** Locates a car that is parked outside every zone. */
  position: Point | null;
  startedAt: number;
  expiresAt: number;
  leadMinutes: number | null;
}

/** The zone's name and rate are for the unsynced row; the server copies its own. */
export function buildSessionInput(draft: SessionDraft): MeterSessionInput {
  const { kind, vehicleId, zone, startedAt, expiresAt, leadMinutes } = draft;
  const point = zone?.center ?? draft.position;
  const hasTimeForLead = (leadMinutes ?? 0) * MINUTE_MS < expiresAt - startedAt;
  const chargedMs = getChargedMs({ startsAt: startedAt, endsAt: expiresAt }, draft);
  return {
    kind,
    vehicleId,
    zoneId: zone?.id ?? null,
    zoneName: zone?.name ?? null,
    ratePerHour: zone?.ratePerHour ?? null,
    lat: point?.lat ?? null,
    lng: point?.lng ?? null,
    startedAt: toInstant(startedAt),
    expiresAt: toInstant(expiresAt),
    endedAt: null,
    reminderLeadMin: hasTimeForLead ? leadMinutes : null,
    unchargedMinutes: toMinutes(expiresAt - startedAt - chargedMs),
  };
}

function selectInput(session: MeterSession): MeterSessionInput {
  const { kind, vehicleId, zoneId, zoneName, ratePerHour, lat, lng } = session;
  // A session that version 1.0 stored on the phone has no `unchargedMinutes`.
  const { startedAt, expiresAt, endedAt, reminderLeadMin, unchargedMinutes = 0 } = session;
  const location = { zoneId, zoneName, ratePerHour, lat, lng };
  const times = { startedAt, expiresAt, endedAt, reminderLeadMin, unchargedMinutes };
  return { kind, vehicleId, ...location, ...times };
}

export function getExpiry(startedAt: number, minutes: number): number {
  return startedAt + minutes * MINUTE_MS;
}

/** Minutes bought after expiry count from `now`. */
export function getExtendedExpiry(session: MeterSession, minutes: number, now: number): number {
  return getExpiry(Math.max(Date.parse(session.expiresAt), now), minutes);
}

export function buildExtendedInput(
  session: MeterSession,
  minutes: number,
  now: number,
  meterHours: MeterHours = {},
): MeterSessionInput {
  const input = selectInput(session);
  const endsAt = getExtendedExpiry(session, minutes, now);
  const chargedMs = getChargedMs({ startsAt: endsAt - minutes * MINUTE_MS, endsAt }, meterHours);
  const addedMs = endsAt - Date.parse(session.expiresAt);
  return {
    ...input,
    expiresAt: toInstant(endsAt),
    unchargedMinutes: input.unchargedMinutes + toMinutes(addedMs - chargedMs),
  };
}

/** The end stays within the session, also when the phone's clock was set back. */
export function buildEndedInput(session: MeterSession, now: number): MeterSessionInput {
  const endedAt = Math.max(
    Date.parse(session.startedAt),
    Math.min(now, Date.parse(session.expiresAt)),
  );
  return { ...selectInput(session), endedAt: toInstant(endedAt) };
}
