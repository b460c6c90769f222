// The ordering rules of the queue, as pure functions over its list of writes.

import type { QueuedWrite, Rejection, Writes } from './queued-write';

type RecordKey = Pick<QueuedWrite, 'resource' | 'recordId'>;

function isSameRecord(first: RecordKey, second: RecordKey): boolean {
  return first.resource === second.resource && first.recordId === second.recordId;
}

function refersToRecord(write: QueuedWrite, recordId: string): boolean {
  return write.parentId === recordId || Object.values(write.body ?? {}).includes(recordId);
}

/** Returns the oldest write that is not rejected and needs no record that is still to be created. */
export function findNextWrite(writes: Writes): QueuedWrite | undefined {
  const creates = writes.filter((write) => write.method === 'POST');
  return writes.find(
    (write) =>
      !write.rejection &&
      writes.find((other) => isSameRecord(other, write)) === write &&
      !creates.some(
        (create) => create.recordId !== write.recordId && refersToRecord(write, create.recordId),
      ),
  );
}

export function appendWrite(writes: Writes, write: QueuedWrite): Writes {
  // A rejected child of a deleted record would have no screen left to show it.
  const isOrphaned = (other: QueuedWrite) =>
    write.method === 'DELETE' && other.rejection && other.parentId === write.recordId;
  return supersedeRejectedWrite([...writes.filter((other) => !isOrphaned(other)), write], write);
}

export function rejectWrite(writes: Writes, write: QueuedWrite, rejection: Rejection): Writes {
  const markedWrites = writes.map((other) =>
    other.id === write.id ? { ...other, rejection } : other,
  );
  return supersedeRejectedWrite(markedWrites, write);
}

/** Drops the record's rejected writes; for a record that was never created, its children's too. */
export function discardRejectedWrites(writes: Writes, record: RecordKey): Writes {
  const isNeverCreated = writes.some(
    (write) => isSameRecord(write, record) && write.rejection && write.method === 'POST',
  );
  return writes.filter((write) =>
    write.parentId === record.recordId
      ? !isNeverCreated && !(write.rejection && write.resource === record.resource)
      : !(isSameRecord(write, record) && write.rejection),
  );
}

/** Folds a rejected write into the record's next write, which is the user's newer intent. */
function supersedeRejectedWrite(writes: Writes, record: RecordKey): Writes {
  const [rejectedWrite, nextWrite] = writes.filter((write) => isSameRecord(write, record));
  if (!rejectedWrite?.rejection || !nextWrite) return writes;

  const isCreate = rejectedWrite.method === 'POST';
  if (nextWrite.method === 'DELETE') {
    const remainingWrites = discardRejectedWrites(writes, record);
    return isCreate ? remainingWrites.filter((write) => write !== nextWrite) : remainingWrites;
  }
  const mergedWrite: QueuedWrite = {
    ...nextWrite,
    ...(isCreate && { method: 'POST', path: rejectedWrite.path }),
    body: { ...rejectedWrite.body, ...nextWrite.body },
  };
  return writes
    .filter((write) => write !== rejectedWrite)
    .map((write) => (write === nextWrite ? mergedWrite : write));
}
