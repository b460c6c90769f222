import type { Ticket } from '@/features/tickets/api/use-tickets';
import type { Permit } from '@/features/vehicles/api/use-permits';
import type { Vehicle } from '@/features/vehicles/api/use-vehicles';

export function buildVehicle(fields: Partial<Vehicle> = {}): Vehicle {
  return {
    id: 'vehicle-1',
    nickname: 'Outback',
    plate: 'AKR-4821',
    plateState: 'WI',
    isEv: false,
    createdAt: '2026-12-01T00:00:00Z',
    ...fields,
  };
}

export function buildPermit(fields: Partial<Permit> = {}): Permit {
  return {
    id: 'permit-1',
    vehicleId: 'vehicle-1',
    type: 'Residential',
    zoneCode: '3',
    expiresOn: '2027-01-17',
    ...fields,
  };
}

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
