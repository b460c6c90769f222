import type { Ticket } from '@/features/tickets/api/use-tickets';

export function buildTicket(fields: Partial<Ticket> = {}): Ticket {
  return {
    id: 'ticket-1',
    vehicleId: 'vehicle-1',
    number: '48210420',
    issuedOn: '2026-12-31',
    location: '2500 Coolidge St',
    amount: 20,
    dueOn: '2027-01-14',
    status: 'unpaid',
    paidOn: null,
    notes: '',
    photos: [],
    ...fields,
  };
}
