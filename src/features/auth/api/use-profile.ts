import { useCallback, useMemo } from 'react';

import { unwrapResponse } from '@/api/client';
import { getAccountQueryKey } from '@/api/query-cache';
import type { Schema } from '@/api/types';
import { useAccountQuery } from '@/api/use-account-query';
import type { DataLayer } from '@/sync/data-layer';
import { useDataLayer } from '@/sync/use-data-layer';
import { useQueuedWrites } from '@/sync/use-queued-writes';
import type { WriteOptions } from '@/sync/write-queue';

export type Profile = Schema<'ProfileResponse'>;

export const PROFILE_RESOURCE = '/me';

/** Fetches the profile into the cache, or throws ApiError. */
export function refreshProfile({ api, queryClient, session }: DataLayer): Promise<Profile> {
  return queryClient.fetchQuery({
    queryKey: getAccountQueryKey(session.getState().accountId, PROFILE_RESOURCE),
    queryFn: () => unwrapResponse(api.GET('/me')),
    staleTime: 0,
  });
}

/** `profile` includes unsent changes. It is undefined for a guest, and until the first load. */
export function useProfile() {
  const { api, writeQueue } = useDataLayer();
  const writes = useQueuedWrites(PROFILE_RESOURCE);
  const { data, isLoading, error, refetch } = useAccountQuery({
    queryKey: [PROFILE_RESOURCE],
    queryFn: () => unwrapResponse(api.GET('/me')),
  });

  const profile = useMemo(
    () => data && writes.reduce<Profile>((merged, { body }) => ({ ...merged, ...body }), data),
    [data, writes],
  );

  const updateProfile = useCallback(
    async (changes: Schema<'ProfileUpdate'>, options?: WriteOptions) => {
      await writeQueue.enqueueWrite(
        {
          method: 'PATCH',
          path: '/me',
          body: changes,
          resource: PROFILE_RESOURCE,
          recordId: 'me',
          cacheTarget: { type: 'document' },
        },
        options,
      );
    },
    [writeQueue],
  );

  return { profile, isLoading, error: data ? null : error, refetch, updateProfile };
}
