import type { Alert } from '@/features/alerts/lib/alert';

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
