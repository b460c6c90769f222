import type { Alert } from '@/features/alerts/lib/alert';
import type { Charger } from '@/features/chargers/lib/charger';

export function buildAlert(fields: Partial<Alert> = {}): Alert {
  return {
    id: 'alert-1',
    source: 'weather',
    severity: 'moderate',
    isSnowEmergency: false,
    title: 'Wind Advisory',
    summary: 'Gusts up to 45 mph.',
    body: 'What: Gusts up to 45 mph.\n\nSecure loose objects.',
    instruction: null,
    publisher: 'National Weather Service',
    url: null,
    areaRings: null,
    issuedAt: '2027-01-11T18:00:00Z',
    effective: '2027-01-11T18:00:00Z',
    expires: '2027-01-13T13:00:00Z',
    ...fields,
  };
}

export function buildAlertList(items: Alert[], checkTime = '2027-01-11T20:13:00Z') {
  return { items, checkedAt: { weather: checkTime, city: checkTime } };
}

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
