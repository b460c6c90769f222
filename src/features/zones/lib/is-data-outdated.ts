import { DAY_MS } from '@/lib/time-units';

const MAX_DATA_AGE_MS = 7 * DAY_MS;

/** `lastSuccessAt` is a feed's last successful fetch. A feed that never loaded is not outdated. */
export function isDataOutdated(lastSuccessAt: string | null | undefined, now: number): boolean {
  return !!lastSuccessAt && now - Date.parse(lastSuccessAt) > MAX_DATA_AGE_MS;
}
