import { useQueryClient } from '@tanstack/react-query';

import { getAccountQueryKey } from '@/api/query-cache';
import { useLiveEvent } from '@/api/use-live-event';
import { useSession } from '@/api/use-session';
import { placeCollection } from '@/features/places/api/use-places';

import { SCHEDULES_PATH } from './use-place-schedules';

/** Refetches places and schedules after an ingest or a snow emergency. */
export function useScheduleUpdates(): void {
  const queryClient = useQueryClient();
  const { accountId } = useSession();
  useLiveEvent('cityData', (payload) => {
    for (const path of [placeCollection.path, SCHEDULES_PATH]) {
      void queryClient.invalidateQueries(
        { queryKey: getAccountQueryKey(accountId, path) },
        // A null payload marks a new connection, whose first requests may still be in flight.
        { cancelRefetch: payload !== null },
      );
    }
  });
}
