import { useQueryClient } from '@tanstack/react-query';

import { useApi } from '@/api/use-api';
import { useLiveEvent } from '@/api/use-live-event';

import { buildCityQuery } from './use-city';
import { buildRulesQuery } from './use-rules';

/** Refetches the city and its rules when they change. Zones follow the city's `dataVersion`. */
export function useCityDataUpdates(): void {
  const api = useApi();
  const queryClient = useQueryClient();
  useLiveEvent('cityData', (payload) => {
    // A null payload marks a new connection, whose first requests may still be in flight.
    const options = { cancelRefetch: payload !== null };
    void queryClient.invalidateQueries(buildCityQuery(api), options);
    void queryClient.invalidateQueries(buildRulesQuery(api), options);
  });
}
