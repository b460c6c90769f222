import { useInfiniteQuery } from '@tanstack/react-query';

import { unwrapResponse } from '@/api/client';
import { getAccountQueryKey } from '@/api/query-cache';
import type { Schema } from '@/api/types';
import { useApi } from '@/api/use-api';
import { useSession } from '@/api/use-session';
import { SECOND_MS } from '@/lib/time-units';

export const MODERATION_RESOURCE = '/moderation/reports';
const PAGE_SIZE = 50;
/** A first or second flag sends no live event. */
const POLL_INTERVAL_MS = 30 * SECOND_MS;

export type FlaggedReport = Schema<'FlaggedReport'>;

export function useModerationQueue(needsReview: boolean) {
  const api = useApi();
  const { accountId, token } = useSession();
  return useInfiniteQuery({
    queryKey: getAccountQueryKey(accountId, MODERATION_RESOURCE, needsReview),
    queryFn: ({ pageParam: cursor }) =>
      unwrapResponse(
        api.GET('/moderation/reports', {
          params: { query: { needsReview, cursor, limit: PAGE_SIZE } },
        }),
      ),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
    enabled: token !== null,
    staleTime: 0,
    refetchInterval: POLL_INTERVAL_MS,
    meta: { persist: false },
  });
}
