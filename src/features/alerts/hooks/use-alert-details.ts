import { useOrigins } from '@/features/map/hooks/use-origin';
import { useCity } from '@/features/zones/api/use-city';
import { MINUTE_MS } from '@/lib/time-units';
import { useNow } from '@/lib/use-now';

import type { Alert } from '../lib/alert';
import { formatAlertPeriod, formatCoveredPlaces } from '../lib/describe-alert';

/** Returns the texts of `alert` that depend on the time and on the user's places. */
export function useAlertDetails(alert: Alert) {
  const now = useNow(MINUTE_MS);
  const timeZone = useCity().data?.timeZone;
  const places = useOrigins().filter(({ kind }) => kind !== 'center');
  return {
    now,
    timeZone,
    period: formatAlertPeriod(alert, now, timeZone),
    coveredPlaces: formatCoveredPlaces(alert, places),
  };
}
