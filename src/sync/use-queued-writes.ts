import { useMemo, useSyncExternalStore } from 'react';

import type { Writes } from './queued-write';
import { useDataLayer } from './use-data-layer';

/** The current account's unsent writes to `resource`, oldest first. */
export function useQueuedWrites(resource: string): Writes {
  const { writeQueue } = useDataLayer();
  const writes = useSyncExternalStore(writeQueue.subscribe, writeQueue.getWrites);
  return useMemo(() => writes.filter((write) => write.resource === resource), [writes, resource]);
}
