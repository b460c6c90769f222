import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { unwrapResponse } from '@/api/client';
import { useApi } from '@/api/use-api';
import { useLiveEvent } from '@/api/use-live-event';

import { useConnectorFilter } from '../hooks/use-connector-filter';
import { hasConnector } from '../lib/charger';

/** `chargers` are those that pass the connector filter; `data.items` are all of them. */
export function useChargers({ isEnabled = true } = {}) {
  const api = useApi();
  const { connectorType } = useConnectorFilter();
  const { data, dataUpdatedAt, error, refetch } = useQuery({
    queryKey: ['chargers'],
    queryFn: () => unwrapResponse(api.GET('/chargers')),
    enabled: isEnabled,
  });
  useLiveEvent('chargers', () => {
    if (isEnabled) void refetch({ cancelRefetch: false });
  });
  const chargers = useMemo(
    () => data?.items.filter((charger) => hasConnector(charger, connectorType)) ?? [],
    [data, connectorType],
  );
  return { chargers, data, fetchedAt: dataUpdatedAt, error, refetch };
}
