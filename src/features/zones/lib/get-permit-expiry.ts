import { DAY_MS, HOUR_MS } from '@/lib/time-units';
import { getZonedDate } from '@/lib/zoned-time';

/** Returns the first instant after `expiresOn`. `timeZone` must lie whole hours behind UTC. */
export function getPermitExpiry(expiresOn: string, timeZone: string): number {
  let instant = Date.parse(`${expiresOn}T00:00:00Z`) + DAY_MS;
  while (getZonedDate(instant, timeZone) <= expiresOn) {
    instant += HOUR_MS;
  }
  return instant;
}
