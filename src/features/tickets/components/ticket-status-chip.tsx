import { StatusChip } from '@/components/status-chip';

import type { Ticket } from '../api/use-tickets';
import { isOverdue, TICKET_STATUSES } from '../lib/ticket';

export function TicketStatusChip({ ticket, today }: { ticket: Ticket; today: string }) {
  const { label, tone } = TICKET_STATUSES[ticket.status];
  return isOverdue(ticket, today) ? (
    <StatusChip label="Overdue" tone={tone} icon="alert-circle" />
  ) : (
    <StatusChip label={label} tone={tone} />
  );
}
