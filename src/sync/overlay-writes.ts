import { getSyncState, type QueuedWrite, SYNCED_STATE, type SyncState } from './queued-write';

export type Synced<Row> = Row & { sync: SyncState };

export const isPendingDelete = (write: QueuedWrite) =>
  write.method === 'DELETE' && !write.rejection;

/** Returns the rows as they will be once `writes`, all of one resource, are acknowledged. */
export function overlayWrites<Row extends object>(
  serverRows: readonly Row[],
  writes: readonly QueuedWrite[],
  idField: keyof Row,
): Synced<Row>[] {
  const rowsById = new Map(serverRows.map((row) => [String(row[idField]), row]));
  const writesByRowId = new Map<string, QueuedWrite[]>();

  for (const write of writes) {
    const isNested = write.cacheTarget?.type === 'nestedRow';
    const rowId = isNested && write.parentId ? write.parentId : write.recordId;
    writesByRowId.set(rowId, [...(writesByRowId.get(rowId) ?? []), write]);
    if (isNested) continue;

    const row = rowsById.get(rowId) ?? (write.optimisticRow as Row | undefined);
    if (isPendingDelete(write)) rowsById.delete(rowId);
    else if (row) rowsById.set(rowId, { ...row, ...write.body });
  }

  return [...rowsById].map(([rowId, row]) => {
    const rowWrites = writesByRowId.get(rowId);
    return { ...row, sync: rowWrites ? getSyncState(rowWrites) : SYNCED_STATE };
  });
}
