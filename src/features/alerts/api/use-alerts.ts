import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { unwrapResponse } from '@/api/client';
import { useApi } from '@/api/use-api';
import { MINUTE_MS } from '@/lib/time-units';
import { useNow } from '@/lib/use-now';

export const ALERTS_QUERY_KEY = ['alerts'];

/** Returns the active alerts, newest first. A cached alert leaves the list when it expires. */
export function useAlerts({ refetchInterval = 5 * MINUTE_MS } = {}) {
  const api = useApi();
  const now = useNow(MINUTE_MS);
  const { data, dataUpdatedAt, error, refetch } = useQuery({
    queryKey: ALERTS_QUERY_KEY,
    queryFn: () => unwrapResponse(api.GET('/alerts')),
    // Live events announce changed alerts, but not a check that found none.
    refetchInterval,
  });
  const alerts = useMemo(
    () => data?.items.filter((alert) => Date.parse(alert.expires) > now),
    [data, now],
  );
  return { alerts, checkTimes: data?.checkedAt, fetchedAt: dataUpdatedAt, error, refetch };
}
