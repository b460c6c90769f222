import { countDaysBetween } from '@/lib/date-only';
import { formatDate, formatRelativeDate } from '@/lib/format-date';
import type { Tone } from '@/theme/palettes';

import type { Permit } from '../api/use-permits';

export const PERMIT_TYPES = ['Residential', 'Visitor', 'Garage or lot', 'Other'] as const;
export const PERMIT_REMINDER_DAYS = 7;

/** Only these permits lift curb rules: a permit for lot 3 is not valid in area 3. */
export function isStreetPermit({ type }: Pick<Permit, 'type'>): boolean {
  return /resident|visitor|rp3/i.test(type);
}

/** Returns "Area 3" for a street permit's bare number, and any other code as it was typed. */
export function formatPermitZone(permit: Pick<Permit, 'type' | 'zoneCode'>): string {
  const { zoneCode } = permit;
  return isStreetPermit(permit) && /^\d+$/.test(zoneCode) ? `Area ${Number(zoneCode)}` : zoneCode;
}

/** A permit is valid through the whole of its expiry date. */
export function describePermitExpiry(
  expiresOn: string,
  today: string,
): { label: string; tone: Tone; detail: string } {
  const remainingDays = countDaysBetween(today, expiresOn);
  const date = formatDate(expiresOn, 'withYear');
  if (remainingDays < 0) {
    return { label: 'Expired', tone: 'danger', detail: `Ended ${date}` };
  }
  if (remainingDays <= PERMIT_REMINDER_DAYS) {
    const detail = `Ends ${formatRelativeDate(expiresOn, today)}`;
    return { label: 'Renew soon', tone: 'warning', detail };
  }
  return { label: 'Valid', tone: 'success', detail: `Ends ${date}` };
}
