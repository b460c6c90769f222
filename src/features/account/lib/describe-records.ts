import type { Ticket } from '@/features/tickets/api/use-tickets';
import { describeTicketDate, isOverdue } from '@/features/tickets/lib/ticket';
import type { Permit } from '@/features/vehicles/api/use-permits';
import { describePermitExpiry, formatPermitZone } from '@/features/vehicles/lib/permit';
import { formatRelativeDate } from '@/lib/format-date';
import { formatCount } from '@/lib/format-number';
import { joinDetails } from '@/lib/text';

/** `tickets` is sorted by `compareTickets`, so the first unpaid one is due first. */
export function describeTickets(tickets: readonly Ticket[], today: string): string {
  const overdueCount = tickets.filter((ticket) => isOverdue(ticket, today)).length;
  if (overdueCount > 0) return `${formatCount(overdueCount, 'ticket')} overdue`;
  const nextTicket = tickets.find(({ status }) => status === 'unpaid');
  if (nextTicket) return describeTicketDate(nextTicket, today).replace('Due', 'Next due');
  return tickets.length > 0 ? 'Nothing to pay' : 'Track due dates and photos';
}

/** Names a permit that is due for renewal, and otherwise counts. `permits` is sorted by expiry. */
export function describeVehicles(
  vehicleCount: number,
  permits: readonly Permit[],
  today: string,
): string {
  if (vehicleCount === 0) return 'Add your car and its permits';
  const validPermits = permits.filter(({ expiresOn }) => expiresOn >= today);
  const [nextPermit] = validPermits;
  if (nextPermit && describePermitExpiry(nextPermit.expiresOn, today).tone === 'warning') {
    const date = formatRelativeDate(nextPermit.expiresOn, today);
    return `${formatPermitZone(nextPermit)} permit ends ${date}`;
  }
  return joinDetails(
    formatCount(vehicleCount, 'vehicle'),
    nextPermit ? formatCount(validPermits.length, 'permit') : null,
  );
}
