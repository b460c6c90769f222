import { countDaysBetween, isSameYear } from '@/lib/date-only';
import { formatCompactDate, formatRelativeDate } from '@/lib/format-date';
import type { Tone } from '@/theme/palettes';

import type { Ticket, TicketStatus } from '../api/use-tickets';

export const MAX_PHOTO_COUNT = 5;
export const TICKET_REMINDER_DAYS = 3;
const RELATIVE_DATE_DAYS = 7;

export const TICKET_STATUSES: Record<TicketStatus, { label: string; tone: Tone; rank: number }> = {
  unpaid: { label: 'Unpaid', tone: 'danger', rank: 0 },
  contested: { label: 'Contested', tone: 'warning', rank: 1 },
  paid: { label: 'Paid', tone: 'success', rank: 2 },
  dismissed: { label: 'Dismissed', tone: 'neutral', rank: 2 },
};

export const TICKET_STATUS_OPTIONS = (['unpaid', 'contested', 'paid', 'dismissed'] as const).map(
  (value) => ({ value, label: TICKET_STATUSES[value].label }),
);

export const isOpenTicket = ({ status }: Ticket) => status === 'unpaid' || status === 'contested';

export const isOverdue = (ticket: Ticket, today: string) =>
  ticket.status === 'unpaid' && ticket.dueOn < today;

export const hasDueReminder = (ticket: Pick<Ticket, 'status' | 'dueOn'>, today: string) =>
  ticket.status === 'unpaid' && ticket.dueOn >= today;

/** Unpaid and then contested tickets by due date, followed by the rest, newest first. */
export function compareTickets(first: Ticket, second: Ticket): number {
  return (
    TICKET_STATUSES[first.status].rank - TICKET_STATUSES[second.status].rank ||
    (isOpenTicket(first)
      ? countDaysBetween(second.dueOn, first.dueOn)
      : countDaysBetween(first.issuedOn, second.issuedOn))
  );
}

/** Sums in cents, because binary floats do not add decimal amounts exactly. */
function sumAmounts(tickets: readonly Ticket[]): number {
  return tickets.reduce((cents, { amount }) => cents + Math.round(amount * 100), 0) / 100;
}

export function getTicketTotals(tickets: readonly Ticket[], today: string) {
  const unpaidTickets = tickets.filter(({ status }) => status === 'unpaid');
  const paidTickets = tickets.filter(({ paidOn }) => paidOn && isSameYear(paidOn, today));
  return {
    unpaidCount: unpaidTickets.length,
    unpaidAmount: sumAmounts(unpaidTickets),
    paidThisYearAmount: sumAmounts(paidTickets),
  };
}

/** Returns the date that matters for the ticket's status, such as "Due in 3 days". */
export function describeTicketDate(ticket: Ticket, today: string): string {
  if (!isOpenTicket(ticket)) {
    return ticket.paidOn
      ? `Paid ${formatCompactDate(ticket.paidOn, today)}`
      : `Issued ${formatCompactDate(ticket.issuedOn, today)}`;
  }
  const remainingDays = countDaysBetween(today, ticket.dueOn);
  const date =
    Math.abs(remainingDays) <= RELATIVE_DATE_DAYS
      ? formatRelativeDate(ticket.dueOn, today)
      : formatCompactDate(ticket.dueOn, today);
  return remainingDays < 0 ? `Was due ${date}` : `Due ${date}`;
}
