import { queryOptions, useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import { type ApiClient, unwrapResponse } from '@/api/client';
import { getAccountQueryKey } from '@/api/query-cache';
import type { Schema } from '@/api/types';
import { useApi } from '@/api/use-api';
import { useSession } from '@/api/use-session';
import { placeCollection, usePlaces } from '@/features/places/api/use-places';
import { type Place, selectPlaces } from '@/features/places/lib/place';
import { CITY_DATA_STALE_TIME_MS } from '@/features/zones/api/use-city';
import { getCollectionRows, refreshCollection } from '@/sync/collection';
import type { DataLayer } from '@/sync/data-layer';

import type { Schedule } from '../lib/schedule';

export const SCHEDULES_PATH = '/schedules';

export interface PlaceSchedules {
  place: Place;
  /** Undefined until the place has synced and its schedules have loaded. */
  schedules: Schedule[] | undefined;
  fetchedAt: number | undefined;
  error: Error | null;
}

/** Returns the `area` parameter. Without a resolved place it selects the citywide rule. */
export function getAreaParameter(place: Place | undefined): string {
  return place?.areas?.codes.join(',') ?? 'citywide';
}

/** The schedules are public, but their areas locate the user, so sign-out removes them. */
function buildSchedulesQuery(api: ApiClient, accountId: string | null, place: Place) {
  const area = place.areas && getAreaParameter(place);
  return queryOptions({
    queryKey: getAccountQueryKey(accountId, SCHEDULES_PATH, place.kind, area),
    queryFn: () =>
      unwrapResponse(api.GET(SCHEDULES_PATH, { params: { query: { area: area ?? undefined } } })),
    enabled: area !== null,
    staleTime: CITY_DATA_STALE_TIME_MS,
  });
}

function buildPlaceSchedules(
  place: Place,
  state: { data?: Schema<'ScheduleList'>; dataUpdatedAt: number; error: Error | null } | undefined,
): PlaceSchedules {
  return {
    place,
    schedules: state?.data?.items,
    fetchedAt: state?.data && state.dataUpdatedAt,
    error: state?.error ?? null,
  };
}

/** Returns one entry for each saved place, Home first. The array is stable between changes. */
export function usePlaceSchedules(): PlaceSchedules[] {
  const api = useApi();
  const { accountId } = useSession();
  const { places } = usePlaces();
  return useQueries({
    queries: places.map((place) => buildSchedulesQuery(api, accountId, place)),
    combine: useCallback(
      (results: UseQueryResult<Schema<'ScheduleList'>>[]) =>
        places.map((place, index) => buildPlaceSchedules(place, results[index])),
      [places],
    ),
  });
}

/** The counterpart of `usePlaceSchedules` outside React. It reads the cache only. */
export function getPlaceSchedules(dataLayer: DataLayer): PlaceSchedules[] {
  const { api, queryClient, session } = dataLayer;
  return selectPlaces(getCollectionRows(dataLayer, placeCollection)).map((place) => {
    const { queryKey } = buildSchedulesQuery(api, session.getState().accountId, place);
    return buildPlaceSchedules(place, queryClient.getQueryState(queryKey));
  });
}

/** Refetches the places and then their schedules. A failure keeps the cache. */
export async function refreshPlaceSchedules(dataLayer: DataLayer): Promise<void> {
  const { api, queryClient, session } = dataLayer;
  const { accountId, token } = session.getState();
  if (token === null) return;
  await refreshCollection(dataLayer, placeCollection);
  await Promise.all(
    selectPlaces(getCollectionRows(dataLayer, placeCollection))
      .filter(({ areas }) => areas !== null)
      .map((place) =>
        queryClient.prefetchQuery({ ...buildSchedulesQuery(api, accountId, place), staleTime: 0 }),
      ),
  );
}
