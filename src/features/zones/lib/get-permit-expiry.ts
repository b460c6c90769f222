import { HOUR_MS } from '@/lib/time-units';
import { getZonedDate } from '@/lib/zoned-time';

/** Returns the first instant after the date `expiresOn` in `timeZone`, a zone of whole hours. */
export function getPermitExpiry(expiresOn: string, timeZone: string): number {
  let instant = Date.parse(`${expiresOn}T00:00:00Z`);
  while (getZonedDate(instant, timeZone) <= expiresOn) {
    instant += HOUR_MS;
  }
  return instant;
}
