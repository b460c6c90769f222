import { useMemo } from 'react';

import { useAccountQuery } from '@/api/use-account-query';

import { type Collection, fetchAllRows, getIdField } from './collection';
import { createCollectionActions } from './collection-actions';
import { overlayWrites } from './overlay-writes';
import { useDataLayer } from './use-data-layer';
import { useQueuedWrites } from './use-queued-writes';

/** The account's rows with its unsent writes applied. `collection` must be a module constant. */
export function useSyncedCollection<Row extends object, Input extends object>(
  collection: Collection<Row, Input>,
) {
  const dataLayer = useDataLayer();
  const writes = useQueuedWrites(collection.path);
  const { data, dataUpdatedAt, isLoading, error, refetch } = useAccountQuery({
    queryKey: [collection.path],
    queryFn: () => fetchAllRows<Row>(dataLayer.backend, collection.path),
  });

  const rows = useMemo(
    () => overlayWrites(data ?? [], writes, getIdField<Row>(collection)),
    [data, writes, collection],
  );
  const actions = useMemo(
    () => createCollectionActions(dataLayer, collection),
    [dataLayer, collection],
  );

  const hasNoData = data === undefined && rows.length === 0;
  return {
    rows,
    /** False until the server's rows have been fetched or restored from the cache. */
    isLoaded: data !== undefined,
    isLoading: hasNoData && isLoading,
    /** A failed refresh is not an error while there are rows to show. */
    error: hasNoData ? error : null,
    dataUpdatedAt,
    refetch,
    ...actions,
  };
}
