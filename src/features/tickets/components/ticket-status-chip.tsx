import { StatusChip } from '@/components/status-chip';

import type { Ticket } from '../api/use-tickets';
import { isOverdue, ticketStatuses } from '../lib/tickets';

export function TicketStatusChip({ ticket, today }: { ticket: Ticket; today: string }) {
  const { label, tone } = ticketStatuses[ticket.status];
  return isOverdue(ticket, today) ? (
    <StatusChip label="Overdue" tone={tone} icon="alert-circle" />
  ) : (
    <StatusChip label={label} tone={tone} />
  );
}
