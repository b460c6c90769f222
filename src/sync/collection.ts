import type { Backend } from '@/api/backend';
import { parseResponse } from '@/api/client';
import { getAccountQueryKey } from '@/api/query-cache';

import type { DataLayer } from './data-layer';
import { overlayWrites, type Synced } from './overlay-writes';

/** A user's collection: GET `path` in pages, POST `path`, and PUT or DELETE `path/:id`. */
export interface Collection<Row extends object, Input extends object> {
  path: string;
  /** Completes a row with the fields that the server will add, to show it before it syncs. */
  buildRow(input: Input & { id: string }, now: number): Row;
  /** The field that addresses a row in a URL. Defaults to `id`. */
  idField?: keyof Row & string;
  /** The field that names the owning record, such as a permit's `vehicleId`. */
  parentField?: keyof Row & string;
  /** Paths of other account queries that a write to this collection changes. */
  affectedResources?: string[];
}

interface Page<Row> {
  items: Row[];
  nextCursor?: string | null;
}

export const getIdField = <Row extends object>({ idField }: { idField?: keyof Row & string }) =>
  idField ?? ('id' as keyof Row & string);

export async function fetchAllRows<Row>(backend: Backend, path: string): Promise<Row[]> {
  const { token } = backend.session.getState();
  const rows: Row[] = [];
  let cursor: Page<Row>['nextCursor'];
  do {
    const url = backend.apiUrl + path + (cursor ? `?cursor=${encodeURIComponent(cursor)}` : '');
    const response = await backend.transport.sendJson({ method: 'GET', url, token });
    const page = parseResponse(response) as Page<Row>;
    rows.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return rows;
}

/** Refetches the collection into the cache, for code outside React. A failure keeps the cache. */
export function refreshCollection(dataLayer: DataLayer, { path }: { path: string }): Promise<void> {
  return dataLayer.queryClient.prefetchQuery({
    queryKey: getAccountQueryKey(dataLayer.session.getState().accountId, path),
    queryFn: () => fetchAllRows(dataLayer.backend, path),
  });
}

/** Returns the cached rows with the unsent writes applied, without a request. */
export function getCollectionRows<Row extends object, Input extends object>(
  { queryClient, session, writeQueue }: DataLayer,
  collection: Collection<Row, Input>,
): Synced<Row>[] {
  const queryKey = getAccountQueryKey(session.getState().accountId, collection.path);
  const writes = writeQueue.getWrites().filter(({ resource }) => resource === collection.path);
  const serverRows = queryClient.getQueryData<Row[]>(queryKey) ?? [];
  return overlayWrites(serverRows, writes, getIdField<Row>(collection));
}
