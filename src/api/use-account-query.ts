import { useQuery, type UseQueryOptions } from '@tanstack/react-query';

import { getAccountQueryKey } from './query-cache';
import { useSession } from './use-session';

/** `useQuery` for the signed-in account's data: keyed by account, and idle without a valid token. */
export function useAccountQuery<Data>({
  queryKey,
  enabled = true,
  ...options
}: UseQueryOptions<Data> & { enabled?: boolean }) {
  const { accountId, token } = useSession();
  return useQuery({
    ...options,
    queryKey: getAccountQueryKey(accountId, ...queryKey),
    enabled: enabled && token !== null,
  });
}
