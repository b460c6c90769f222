import {
  type QueryClient,
  queryOptions,
  useQueries,
  type UseQueryResult,
} from '@tanstack/react-query';

import { type ApiClient, unwrapResponse } from '@/api/client';
import { useApi } from '@/api/use-api';
import type { Bounds } from '@/lib/geometry';
import { memoizeByReference } from '@/lib/memoize-by-reference';

import type { Zone, ZoneFeature } from '../lib/zone';
import { getTileKeysInBounds, ZoneTile } from '../lib/zone-tile';
import { useCity } from './use-city';
import { buildVersionedOptions } from './versioned-query';

interface TileData {
  dataVersion: string;
  features: ZoneFeature[];
}

const getZoneTile = memoizeByReference(({ features }: TileData) => new ZoneTile(features));

export function buildTileQuery(api: ApiClient, tile: string, dataVersion: string | undefined) {
  return queryOptions({
    queryKey: ['tiles', tile],
    async queryFn(): Promise<TileData> {
      const { features } = await unwrapResponse(api.GET('/zones', { params: { query: { tile } } }));
      return { dataVersion: dataVersion ?? '', features };
    },
    ...buildVersionedOptions(dataVersion),
  });
}

function combineTileQueries(queries: UseQueryResult<TileData>[]) {
  const missingQueries = queries.filter(({ data }) => !data);
  return {
    tiles: queries.flatMap(({ data }) => (data ? getZoneTile(data) : [])),
    isLoading: missingQueries.some(({ isPending }) => isPending),
    error: missingQueries.find(({ error }) => error)?.error ?? null,
    refetch: () => Promise.all(missingQueries.map(({ refetch }) => refetch())),
  };
}

/** Loads `tileKeys`. `error` is set while a tile is neither cached nor reachable. */
export function useZoneTiles(tileKeys: readonly string[]) {
  const api = useApi();
  const dataVersion = useCity().data?.dataVersion;
  return useQueries({
    queries: tileKeys.map((tileKey) => buildTileQuery(api, tileKey, dataVersion)),
    combine: combineTileQueries,
  });
}

export function useTileKeysInBounds(bounds: Bounds | null): string[] {
  const { data: city } = useCity();
  return city && bounds ? getTileKeysInBounds(city, bounds) : [];
}

/** Looks for the tile of `zoneId` among those that were fetched after `minFetchedAt`. */
export function findTileState(queryClient: QueryClient, zoneId: string, minFetchedAt = 0) {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: ['tiles'], predicate: ({ state }) => state.dataUpdatedAt > minFetchedAt })
    .map(({ queryKey }) => queryClient.getQueryState<TileData>(queryKey))
    .find((state) => state?.data?.features.some(({ id }) => id === zoneId));
}

/** Looks for `zoneId` in the tiles that were fetched after `minFetchedAt`. */
export function findCachedZone(
  queryClient: QueryClient,
  zoneId: string,
  minFetchedAt = 0,
): Zone | undefined {
  const data = findTileState(queryClient, zoneId, minFetchedAt)?.data;
  return data && getZoneTile(data).zones.find(({ id }) => id === zoneId);
}
