import { createSerialQueue } from '@/lib/serial-queue';
import { createStore } from '@/lib/store';

import type { QueueStorage } from './queue-storage';
import type { Writes } from './queued-write';

const NO_WRITES: Writes = [];

export type QueueStore = ReturnType<typeof createQueueStore>;

/** Each account's writes. A change reaches memory only after it has reached the storage. */
export function createQueueStore(
  { loadWrites, saveWrites }: QueueStorage,
  onFileReleased: (filePath: string) => void,
) {
  const store = createStore<Record<string, Writes>>({});
  const enqueueUpdate = createSerialQueue();

  async function applyUpdate(accountId: string, change: (writes: Writes) => Writes) {
    const previousWrites = store.getState()[accountId] ?? (await loadWrites(accountId));
    const writes = change(previousWrites);
    if (writes !== previousWrites) {
      await saveWrites(accountId, writes, writes.length > previousWrites.length);
    }
    if (writes !== store.getState()[accountId]) {
      store.setState({ ...store.getState(), [accountId]: writes });
    }
    const retainedPaths = new Set(writes.map((write) => write.filePath));
    for (const { filePath } of previousWrites) {
      if (filePath && !retainedPaths.has(filePath)) onFileReleased(filePath);
    }
  }

  /** Updates run one at a time, in the order of the calls. */
  function updateWrites(accountId: string, change: (writes: Writes) => Writes): Promise<void> {
    return enqueueUpdate(() => applyUpdate(accountId, change));
  }

  return {
    subscribe: store.subscribe,
    getWrites: (accountId: string | null) =>
      (accountId === null ? undefined : store.getState()[accountId]) ?? NO_WRITES,
    load: (accountId: string) => updateWrites(accountId, (writes) => writes),
    updateWrites,
  };
}
