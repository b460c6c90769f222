import { useMemo } from 'react';

import { isPendingDelete } from './overlay-writes';
import { useQueuedWrites } from './use-queued-writes';

/** The files of a collection's rows that are waiting to be uploaded or deleted. */
export function useQueuedFiles(resource: string) {
  const writes = useQueuedWrites(resource);
  return useMemo(() => {
    const deletedIds = new Set(writes.filter(isPendingDelete).map((write) => write.recordId));
    const uploads = writes.flatMap((write) => {
      const { recordId: id, parentId: rowId, filePath: path } = write;
      return path && rowId && !deletedIds.has(id) ? [{ id, rowId, path }] : [];
    });
    return { uploads, deletedIds };
  }, [writes]);
}
