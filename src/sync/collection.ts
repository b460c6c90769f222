import { randomUUID } from 'expo-crypto';

import type { Backend } from '@/api/backend';
import { parseResponse } from '@/api/client';
import { getAccountQueryKey } from '@/api/query-cache';

import type { DataLayer } from './data-layer';
import { overlayWrites, type Synced } from './overlay-writes';
import type { Fields, WriteRequest } from './queued-write';
import type { WriteOptions } from './write-queue';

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

/** The actions read the account when they are called, so they stay valid across a sign-in. */
export function createCollectionActions<Row extends object, Input extends object>(
  dataLayer: DataLayer,
  collection: Collection<Row, Input>,
) {
  const { writeQueue, clock } = dataLayer;
  const { path, parentField, affectedResources } = collection;
  const idField = getIdField<Row>(collection);
  const getRowPath = (id: string) => `${path}/${encodeURIComponent(id)}`;
  const findRow = (id: string) =>
    getCollectionRows(dataLayer, collection).find((row) => row[idField] === id);

  function describeRow(id: string, row: Row | undefined) {
    const parentId = parentField && row?.[parentField];
    return {
      resource: path,
      recordId: id,
      parentId: typeof parentId === 'string' ? parentId : undefined,
      optimisticRow: row,
      cacheTarget: { type: 'row', idField },
      affectedResources,
    } satisfies Partial<WriteRequest>;
  }

  function describeFile(rowId: string, field: string, fileId: string) {
    const cacheTarget = { type: 'nestedRow', field } as const;
    return { resource: path, recordId: fileId, parentId: rowId, cacheTarget };
  }

  return {
    /** Resolves with the id of the new row. */
    async create(input: Input & { id?: string }, options?: WriteOptions): Promise<string> {
      const id = input.id ?? randomUUID();
      const row = collection.buildRow({ ...input, id }, clock.now());
      const body = { ...input, id };
      await writeQueue.enqueueWrite(
        { ...describeRow(id, row), method: 'POST', path, body },
        options,
      );
      return id;
    },

    /** Replaces the editable fields. On a rejected row, it sends the corrected record again. */
    async update(id: string, input: Input, options?: WriteOptions) {
      const row = findRow(id) ?? collection.buildRow({ ...input, id }, clock.now());
      await writeQueue.enqueueWrite(
        {
          ...describeRow(id, row),
          method: 'PUT',
          path: getRowPath(id),
          body: { ...input } as Fields,
        },
        options,
      );
    },

    async remove(id: string) {
      const description = describeRow(id, findRow(id));
      await writeQueue.enqueueWrite({ ...description, method: 'DELETE', path: getRowPath(id) });
    },

    /** Gives up a rejected change: a new row disappears, and an edited one reverts. */
    async discard(id: string) {
      await writeQueue.discardRecord(path, id);
      // A rejection often means that another phone changed or deleted the row.
      const queryKey = getAccountQueryKey(dataLayer.session.getState().accountId, path);
      void dataLayer.queryClient.invalidateQueries({ queryKey });
    },

    /** Uploads to `path/:rowId/:field`; the response joins the row's `field` list. */
    async addFile(rowId: string, field: keyof Row & string, file: { id: string; path: string }) {
      await writeQueue.enqueueWrite({
        ...describeFile(rowId, field, file.id),
        method: 'POST',
        path: `${getRowPath(rowId)}/${field}`,
        filePath: file.path,
      });
    },

    async removeFile(rowId: string, field: keyof Row & string, fileId: string) {
      await writeQueue.enqueueWrite({
        ...describeFile(rowId, field, fileId),
        method: 'DELETE',
        path: `${getRowPath(rowId)}/${field}/${fileId}`,
      });
    },
  };
}
