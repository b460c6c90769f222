import { createStore } from '@/api/store';

import type { QueueStorage } from './queue-storage';
import type { QueuedWrite } from './queued-write';

type Writes = readonly QueuedWrite[];

const NO_WRITES: Writes = [];

export type QueueStore = ReturnType<typeof createQueueStore>;

/** Each account's writes. A change reaches memory only after it has reached the storage. */
export function createQueueStore(
  { loadWrites, saveWrites }: QueueStorage,
  onFileReleased: (filePath: string) => void,
) {
  const store = createStore<Record<string, Writes>>({});
  let lastUpdate: Promise<unknown> = Promise.resolve();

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
    const update = lastUpdate.then(() => applyUpdate(accountId, change));
    lastUpdate = update.catch(() => undefined);
    return update;
  }

  return {
    subscribe: store.subscribe,
    getWrites: (accountId: string | null) =>
      (accountId === null ? undefined : store.getState()[accountId]) ?? NO_WRITES,
    load: (accountId: string) => updateWrites(accountId, (writes) => writes),
    updateWrites,
  };
}
