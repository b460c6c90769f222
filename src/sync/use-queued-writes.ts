import { useMemo, useSyncExternalStore } from 'react';

import type { QueuedWrite } from './queued-write';
import { useDataLayer } from './use-data-layer';

/** The current account's unsent writes, oldest first: all of them, or those of one `resource`. */
export function useQueuedWrites(resource?: string): readonly QueuedWrite[] {
  const { writeQueue } = useDataLayer();
  const writes = useSyncExternalStore(writeQueue.subscribe, writeQueue.getWrites);
  return useMemo(
    () => (resource ? writes.filter((write) => write.resource === resource) : writes),
    [writes, resource],
  );
}
