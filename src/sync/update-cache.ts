import { getAccountQueryKey, type QueryCache } from '@/api/query-cache';

import type { CacheTarget, Fields, QueuedWrite } from './queued-write';

function applyToRows(rows: Fields[], idField: string, write: QueuedWrite, response: unknown) {
  const isTarget = (row: Fields) => row[idField] === write.recordId;
  if (write.method === 'DELETE') return rows.filter((row) => !isTarget(row));
  if (!rows.some(isTarget)) return [...rows, response];
  return rows.map((row) => (isTarget(row) ? response : row));
}

function applyResponse(data: unknown, target: CacheTarget, write: QueuedWrite, response: unknown) {
  if (target.type === 'document') return response;
  const rows = (data ?? []) as Fields[];
  if (target.type === 'row') return applyToRows(rows, target.idField, write, response);
  return rows.map((row) =>
    row.id === write.parentId
      ? {
          ...row,
          [target.field]: applyToRows(row[target.field] as Fields[], 'id', write, response),
        }
      : row,
  );
}

/** Moves an acknowledged write into the persisted cache, and refetches what it may have changed. */
export async function updateCache(
  { queryClient, persistQuery }: QueryCache,
  accountId: string,
  write: QueuedWrite,
  response: unknown,
): Promise<void> {
  const { cacheTarget, resource, affectedResources = [] } = write;
  const staleResources = [...affectedResources];
  if (cacheTarget) {
    const queryKey = getAccountQueryKey(accountId, resource);
    const state = queryClient.getQueryState(queryKey);
    // A fetch that began before the write would bring back the old row.
    await queryClient.cancelQueries({ queryKey, exact: true });
    queryClient.setQueryData(queryKey, (data) => applyResponse(data, cacheTarget, write, response));
    await persistQuery(queryKey);
    const wasCurrent = state?.status === 'success' && state.fetchStatus === 'idle';
    if (!wasCurrent || state.isInvalidated) staleResources.push(resource);
  }
  for (const staleResource of staleResources) {
    void queryClient.invalidateQueries({ queryKey: getAccountQueryKey(accountId, staleResource) });
  }
}
