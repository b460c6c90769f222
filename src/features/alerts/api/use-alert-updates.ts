import { useQueryClient } from '@tanstack/react-query';

import { useLiveEvent } from '@/api/use-live-event';

import { ALERTS_QUERY_KEY } from './use-alerts';

/** Keeps the alerts current. Mount it once. */
export function useAlertUpdates(): void {
  const queryClient = useQueryClient();
  useLiveEvent('alerts', () => void queryClient.invalidateQueries({ queryKey: ALERTS_QUERY_KEY }));
}
