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
