import { queryOptions, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { type ApiClient, unwrapResponse } from '@/api/client';
import { useApi } from '@/api/use-api';
import { memoizeByReference } from '@/lib/memoize-by-reference';
import { MINUTE_MS } from '@/lib/time-units';
import { useNow } from '@/lib/use-now';

import {
  applyExpiry,
  type Availability,
  type AvailabilityItem,
  UNKNOWN_AVAILABILITY,
} from '../lib/availability';

/** Changes arrive as live events, so this only bounds the age of data without a connection. */
export const LIVE_DATA_STALE_TIME_MS = 2 * MINUTE_MS;

const indexByZoneId = memoizeByReference(
  (items: AvailabilityItem[]) => new Map(items.map((item) => [item.zoneId, item])),
);

export function buildAvailabilityQuery(api: ApiClient) {
  return queryOptions({
    queryKey: ['availability'],
    queryFn: async () => (await unwrapResponse(api.GET('/availability'))).items,
    staleTime: LIVE_DATA_STALE_TIME_MS,
    structuralSharing: false,
  });
}

/** The whole city's availability. `items` and `getAvailability` change at most once a minute without new data. */
export function useAvailability() {
  const { data, dataUpdatedAt, isLoading, refetch } = useQuery(buildAvailabilityQuery(useApi()));
  const now = useNow(MINUTE_MS);
  const { items, getAvailability } = useMemo(() => {
    const currentItems = (data ?? []).map((item) => applyExpiry(item, now));
    return {
      items: currentItems,
      getAvailability: (zoneId: string): Availability =>
        indexByZoneId(currentItems).get(zoneId) ?? UNKNOWN_AVAILABILITY,
    };
  }, [data, now]);
  return { items, getAvailability, dataUpdatedAt, isLoading, refetch };
}

/** One zone's availability, cheap enough for each row of a list. */
export function useZoneAvailability(zoneId: string): Availability {
  const { data: item } = useQuery({
    ...buildAvailabilityQuery(useApi()),
    select: (items) => indexByZoneId(items).get(zoneId),
  });
  const now = useNow(MINUTE_MS);
  return item ? applyExpiry(item, now) : UNKNOWN_AVAILABILITY;
}
