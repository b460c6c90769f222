import type { MeterSession } from '@/features/meter/api/use-meter-sessions';
import { getZonedDate } from '@/lib/zoned-time';

import type { Ticket } from '../api/use-tickets';

type SessionPeriod = Pick<MeterSession, 'vehicleId' | 'startedAt' | 'expiresAt' | 'endedAt'>;

export function getSessionEnd({ expiresAt, endedAt }: SessionPeriod): number {
  return Math.min(Date.parse(expiresAt), Date.parse(endedAt ?? expiresAt));
}

/** Returns the vehicle's sessions that overlap the ticket's date in the city, earliest first. */
export function findTicketSessions<Session extends SessionPeriod>(
  { vehicleId, issuedOn }: Pick<Ticket, 'vehicleId' | 'issuedOn'>,
  sessions: readonly Session[],
  timeZone: string | undefined,
): Session[] {
  return sessions
    .filter(
      (session) =>
        session.vehicleId === vehicleId &&
        getZonedDate(session.startedAt, timeZone) <= issuedOn &&
        // A session's period is half-open, so one that ends at midnight excludes the new day.
        getZonedDate(getSessionEnd(session) - 1, timeZone) >= issuedOn,
    )
    .sort((first, second) => Date.parse(first.startedAt) - Date.parse(second.startedAt));
}
