import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { unwrapResponse } from '@/api/client';
import { getAccountQueryKey } from '@/api/query-cache';
import type { Schema } from '@/api/types';
import { useApi } from '@/api/use-api';
import { useSession } from '@/api/use-session';
import { useIsPremium } from '@/features/premium/hooks/use-is-premium';

export type History = Schema<'HistoryResponse'>;
export type HistoryMonth = Schema<'HistoryMonth'>;
export type HistorySession = Schema<'HistorySession'>;

/** `history` holds the monthly totals, and `sessions` the sessions of every loaded page. */
export function useHistory() {
  const api = useApi();
  const { accountId, token } = useSession();
  // The server decides the range. The key only makes a purchase or a lapse load it again.
  const plan = useIsPremium() ? 'premium' : 'free';
  const query = useInfiniteQuery({
    queryKey: getAccountQueryKey(accountId, '/history', plan),
    queryFn: ({ pageParam }) =>
      unwrapResponse(api.GET('/history', { params: { query: { cursor: pageParam } } })),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    enabled: token !== null,
  });
  const pages = query.data?.pages;
  const sessions = useMemo(() => pages?.flatMap(({ items }) => items) ?? [], [pages]);

  return {
    history: pages?.[0],
    sessions,
    fetchedAt: query.dataUpdatedAt,
    error: query.error,
    refetch: query.refetch,
    hasNextPage: query.hasNextPage,
    hasNextPageFailed: query.isFetchNextPageError && !query.isFetching,
    loadNextPage: () => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false }),
  };
}
