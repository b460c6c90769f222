import { QueryClient, type QueryKey } from '@tanstack/react-query';
import { experimental_createQueryPersister } from '@tanstack/react-query-persist-client';

import { ApiError } from './api-error';
import { CACHE_KEY_PREFIX, type CacheStorage } from './cache-storage';

/** Raise this when a cached response changes shape; entries of other versions are discarded. */
const CACHE_VERSION = '1';
const STALE_TIME_MS = 30_000;

/** The key of every query that holds an account's data, so that sign-out can remove it. */
export function getAccountQueryKey(accountId: string | null, ...parts: unknown[]): QueryKey {
  return ['account', accountId, ...parts];
}

function shouldRetryQuery(failureCount: number, error: unknown): boolean {
  // After a network failure, the reconnect refetches.
  return failureCount < 1 && error instanceof ApiError && error.status >= 500;
}

export type QueryCache = ReturnType<typeof createQueryCache>;

/** Persists each query whenever its data changes, unless it sets `meta: { persist: false }`. */
export function createQueryCache(storage: CacheStorage) {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        gcTime: Infinity,
        retry: shouldRetryQuery,
        // Offline and with nothing cached, a query fails with a message instead of pausing.
        networkMode: 'always',
        refetchOnReconnect: 'always',
      },
      mutations: { networkMode: 'always' },
    },
  });
  const persister = experimental_createQueryPersister({
    storage,
    prefix: CACHE_KEY_PREFIX,
    buster: CACHE_VERSION,
    maxAge: Infinity,
  });

  async function restore() {
    try {
      await persister.restoreQueries(queryClient);
    } catch (error) {
      console.warn('Cache is unreadable; starting with an empty one', error);
    }
    await queryClient.invalidateQueries({ queryKey: ['account'], refetchType: 'none' });
    queryClient.getQueryCache().subscribe((event) => {
      const hasNewData = event.type === 'updated' && event.action.type === 'success';
      if (hasNewData && event.query.meta?.persist !== false) {
        void persister.persistQuery(event.query);
      }
    });
  }

  async function removeAccountQueries(accountId: string) {
    // Zones are public, but those cached singly reveal the account's favorites and parking spots.
    for (const queryKey of [getAccountQueryKey(accountId), ['zones']]) {
      queryClient.removeQueries({ queryKey });
      await persister.removeQueries({ queryKey });
    }
  }

  return {
    queryClient,
    restore,
    removeAccountQueries,
    persistQuery: (queryKey: QueryKey) => persister.persistQueryByKey(queryKey, queryClient),
  };
}
