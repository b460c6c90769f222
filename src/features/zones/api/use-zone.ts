import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';

import { type ApiClient, unwrapResponse } from '@/api/client';
import type { Schema } from '@/api/types';
import { useApi } from '@/api/use-api';
import { memoizeByReference } from '@/lib/memoize-by-reference';

import { parseZone, type Zone, type ZoneFeature } from '../lib/zone';
import { useCity } from './use-city';
import { findCachedZone } from './use-zone-tiles';
import { buildVersionedOptions } from './versioned-query';

interface ZoneData {
  dataVersion: string;
  feature: ZoneFeature & Pick<Schema<'ZoneDetail'>, 'isRetired'>;
}

export const selectZone = memoizeByReference(({ feature }: ZoneData): Zone => ({
  ...parseZone(feature),
  isRetired: feature.isRetired,
}));

/** Caches one zone apart from its tile, which can be evicted. Idle while `dataVersion` is undefined. */
export function buildZoneQuery(api: ApiClient, zoneId: string, dataVersion: string | undefined) {
  return queryOptions({
    queryKey: ['zones', zoneId],
    async queryFn(): Promise<ZoneData> {
      const { type, id, geometry, properties, isRetired } = await unwrapResponse(
        api.GET('/zones/{zone_id}', { params: { path: { zone_id: zoneId } } }),
      );
      const feature = { type, id, geometry, properties, isRetired };
      return { dataVersion: dataVersion ?? '', feature };
    },
    ...buildVersionedOptions(dataVersion),
  });
}

/** Returns the newer of the zone's own entry and its cached tile's. Idle while `zoneId` is null. */
export function useZone(zoneId: string | null | undefined) {
  const queryClient = useQueryClient();
  const city = useCity();
  const query = useQuery({
    ...buildZoneQuery(useApi(), zoneId ?? '', zoneId ? city.data?.dataVersion : undefined),
    select: selectZone,
  });
  const zone = zoneId
    ? (findCachedZone(queryClient, zoneId, query.dataUpdatedAt) ?? query.data)
    : undefined;
  const isMissing = Boolean(zoneId) && !zone;
  const error = isMissing ? (city.data ? query.error : city.error) : null;
  return {
    zone,
    isLoading: isMissing && !error,
    error,
    refetch: city.data ? query.refetch : city.refetch,
  };
}
