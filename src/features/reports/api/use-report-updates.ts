import { type FetchQueryOptions, type QueryClient, useQueryClient } from '@tanstack/react-query';

import { getAccountQueryKey } from '@/api/query-cache';
import { useApi } from '@/api/use-api';
import { useLiveEvent } from '@/api/use-live-event';
import { useSession } from '@/api/use-session';

import { applyAvailabilityEvent, type AvailabilityEvent } from '../lib/availability';
import { applyReportEvent, type ReportEvent } from '../lib/report';
import { buildAvailabilityQuery } from './use-availability';
import { buildRecentReportsQuery } from './use-recent-reports';
import { ZONE_REPORTS_RESOURCE } from './use-zone-reports';

/** Applies `event` to the cached list, or refetches the list when `event` is null. */
async function updateQuery<Item, Event>(
  queryClient: QueryClient,
  query: FetchQueryOptions<Item[], Error, Item[], string[]>,
  event: Event | null,
  applyEvent: (items: Item[], event: Event) => Item[],
) {
  // A response that is already on its way may predate the event, and would overwrite it.
  if (queryClient.isFetching(query)) await queryClient.prefetchQuery({ ...query, staleTime: 0 });
  const items = queryClient.getQueryData<Item[]>(query.queryKey);
  if (event && items) queryClient.setQueryData(query.queryKey, applyEvent(items, event));
  else await queryClient.prefetchQuery({ ...query, staleTime: 0 });
}

/** Keeps availability and reports current over the live connection. Mount it once. */
export function useReportUpdates(): void {
  const api = useApi();
  const queryClient = useQueryClient();
  const { accountId } = useSession();

  useLiveEvent<AvailabilityEvent>('availability', (event) => {
    void updateQuery(queryClient, buildAvailabilityQuery(api), event, applyAvailabilityEvent);
  });

  useLiveEvent<ReportEvent>('reports', (event) => {
    void updateQuery(queryClient, buildRecentReportsQuery(api), event, applyReportEvent);
    const zoneKey = event ? [event.zoneId] : [];
    void queryClient.invalidateQueries({
      queryKey: getAccountQueryKey(accountId, ZONE_REPORTS_RESOURCE, ...zoneKey),
    });
  });
}
