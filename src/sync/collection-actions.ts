import { randomUUID } from 'expo-crypto';

import { getAccountQueryKey } from '@/api/query-cache';

import { type Collection, getCollectionRows, getIdField } from './collection';
import type { DataLayer } from './data-layer';
import type { Fields, WriteRequest } from './queued-write';
import type { WriteOptions } from './write-queue';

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

  function buildRowFields(id: string, row: Row | undefined) {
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

  function buildFileFields(rowId: string, field: string, fileId: string) {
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
        { ...buildRowFields(id, row), method: 'POST', path, body },
        options,
      );
      return id;
    },

    /** Replaces the editable fields. On a rejected row, it sends the corrected record again. */
    async update(id: string, input: Input, options?: WriteOptions) {
      const row = findRow(id) ?? collection.buildRow({ ...input, id }, clock.now());
      await writeQueue.enqueueWrite(
        {
          ...buildRowFields(id, row),
          method: 'PUT',
          path: getRowPath(id),
          body: { ...input } as Fields,
        },
        options,
      );
    },

    async remove(id: string) {
      const rowFields = buildRowFields(id, findRow(id));
      await writeQueue.enqueueWrite({ ...rowFields, method: 'DELETE', path: getRowPath(id) });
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
        ...buildFileFields(rowId, field, file.id),
        method: 'POST',
        path: `${getRowPath(rowId)}/${field}`,
        filePath: file.path,
      });
    },

    async removeFile(rowId: string, field: keyof Row & string, fileId: string) {
      await writeQueue.enqueueWrite({
        ...buildFileFields(rowId, field, fileId),
        method: 'DELETE',
        path: `${getRowPath(rowId)}/${field}/${fileId}`,
      });
    },
  };
}
