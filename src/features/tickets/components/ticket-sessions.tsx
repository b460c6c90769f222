import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { SectionLabel } from '@/components/section-label';
import { Text } from '@/components/text';
import { useMeterSessions } from '@/features/meter/api/use-meter-sessions';
import { useCity } from '@/features/zones/api/use-city';
import { formatDate } from '@/lib/format-date';
import { formatTime } from '@/lib/format-time';
import { joinDetails } from '@/lib/text';
import { getZonedDate } from '@/lib/zoned-time';

import type { Ticket } from '../api/use-tickets';
import { findTicketSessions, getSessionEnd } from '../lib/find-ticket-sessions';

/** The timers that ran for the ticket's vehicle on its date, as a help in contesting it. */
export function TicketSessions({ ticket }: { ticket: Ticket }) {
  const timeZone = useCity().data?.timeZone;
  const sessions = findTicketSessions(ticket, useMeterSessions().rows, timeZone);
  if (sessions.length === 0) return null;

  function formatInstant(instant: string | number) {
    const date = getZonedDate(instant, timeZone);
    const time = formatTime(instant, timeZone);
    return date === ticket.issuedOn ? time : `${formatDate(date)}, ${time}`;
  }

  return (
    <>
      <SectionLabel>Your timer that day</SectionLabel>
      <ListGroup>
        {sessions.map((session) => (
          <ListRow
            key={session.id}
            icon="timer"
            title={`${formatInstant(session.startedAt)} to ${formatInstant(getSessionEnd(session))}`}
            subtitle={joinDetails(session.kind === 'meter' ? 'Meter' : 'Parked', session.zoneName)}
          />
        ))}
      </ListGroup>
      <Text variant="caption">
        Ticketed within this time? That can help you contest it. A timer isn’t proof of payment, so
        keep any receipt too.
      </Text>
    </>
  );
}
