import { queryOptions, useQuery } from '@tanstack/react-query';

import { type ApiClient, unwrapResponse } from '@/api/client';
import type { Schema } from '@/api/types';
import { useApi } from '@/api/use-api';
import { MINUTE_MS } from '@/lib/time-units';

export type City = Schema<'CityResponse'>;

/** Changes arrive as live events, so this only bounds the age of data after a missed event. */
export const CITY_DATA_STALE_TIME_MS = 30 * MINUTE_MS;

export function buildCityQuery(api: ApiClient) {
  return queryOptions({
    queryKey: ['city'],
    queryFn: () => unwrapResponse(api.GET('/city')),
    staleTime: CITY_DATA_STALE_TIME_MS,
  });
}

export function useCity() {
  return useQuery(buildCityQuery(useApi()));
}
