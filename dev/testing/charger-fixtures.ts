import type { Charger } from '@/features/chargers/lib/charger';

export function buildCharger(fields: Partial<Charger> = {}): Charger {
  return {
    id: '1',
    name: 'Elm Street Lot',
    address: '1 Elm St',
    lat: 43.0747,
    lng: -89.3842,
    network: 'ChargePoint',
    hours: '24 hours daily',
    pricing: null,
    phone: null,
    portCount: 2,
    fastPortCount: 0,
    isRestricted: false,
    isOutOfService: false,
    connectors: [{ type: 'j1772', portCount: 2, powerKw: 6.6 }],
    ...fields,
  };
}
