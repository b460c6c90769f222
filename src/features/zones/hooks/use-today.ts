import { MINUTE_MS } from '@/lib/time-units';
import { useNow } from '@/lib/use-now';
import { getZonedDate } from '@/lib/zoned-time';

import { useCity } from '../api/use-city';

/** Today's `YYYY-MM-DD` date in the city, or on the phone until the city has loaded. */
export function useToday(): string {
  return getZonedDate(useNow(MINUTE_MS), useCity().data?.timeZone);
}
