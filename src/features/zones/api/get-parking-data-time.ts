import type { QueryClient, QueryState } from '@tanstack/react-query';

import type { ApiClient } from '@/api/client';
import { buildAvailabilityQuery } from '@/features/reports/api/use-availability';

import { buildCityQuery } from './use-city';
import { buildRulesQuery } from './use-rules';
import { buildZoneQuery } from './use-zone';
import { buildTileQuery, findTileState } from './use-zone-tiles';

/** The tiles and the single zones that a screen shows. */
export interface ZoneSelection {
  tileKeys?: readonly string[];
  zoneIds?: readonly string[];
}

/** Returns when the oldest cached part of a screen's parking data was last current, or 0 for none. */
export function getParkingDataTime(
  queryClient: QueryClient,
  api: ApiClient,
  { tileKeys = [], zoneIds = [] }: ZoneSelection,
): number {
  const cityState = queryClient.getQueryState(buildCityQuery(api).queryKey);
  const zoneStates: (QueryState<{ dataVersion: string }> | undefined)[] = [
    ...tileKeys.map((key) =>
      queryClient.getQueryState(buildTileQuery(api, key, undefined).queryKey),
    ),
    ...zoneIds.map((zoneId) => {
      const state = queryClient.getQueryState(buildZoneQuery(api, zoneId, undefined).queryKey);
      return findTileState(queryClient, zoneId, state?.dataUpdatedAt) ?? state;
    }),
  ];
  const fetchTimes = [
    cityState,
    queryClient.getQueryState(buildRulesQuery(api).queryKey),
    queryClient.getQueryState(buildAvailabilityQuery(api).queryKey),
    // A zone of the city's `dataVersion` was still current when the city was fetched.
    ...zoneStates.filter((state) => state?.data?.dataVersion !== cityState?.data?.dataVersion),
  ].flatMap((state) => (state?.data ? state.dataUpdatedAt : []));
  return fetchTimes.length > 0 ? Math.min(...fetchTimes) : 0;
}
