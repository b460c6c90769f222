import Joi from 'joi';

import { ApiError } from '@/api/api-error';
import { type CacheStorage, MAX_VALUE_SIZE } from '@/api/cache-storage';
import { createStore } from '@/api/store';

import type { QueuedWrite } from './queued-write';

type Writes = readonly QueuedWrite[];

const FORMAT_VERSION = 1;
const NO_WRITES: Writes = [];
const INSUFFICIENT_STORAGE_STATUS = 507;

const storedQueueSchema = Joi.object<{ version: number; writes: QueuedWrite[] }>({
  version: Joi.valid(FORMAT_VERSION),
  writes: Joi.array().items(
    Joi.object({
      id: Joi.string(),
      method: Joi.string(),
      path: Joi.string(),
      resource: Joi.string(),
      recordId: Joi.string(),
    }).unknown(),
  ),
}).prefs({ presence: 'required' });

const getStorageKey = (accountId: string) => `write-queue-${accountId}`;

function createStorageError(code: string, message: string): ApiError {
  return new ApiError(INSUFFICIENT_STORAGE_STATUS, { code, message });
}

interface QueueStoreOptions {
  storage: Pick<CacheStorage, 'getItem' | 'setDurableItem' | 'removeItem'>;
  onUnreadableQueue(): void;
  onFileReleased(filePath: string): void;
}

export type QueueStore = ReturnType<typeof createQueueStore>;

/** Each account's writes. A change reaches memory only after it has reached the storage. */
export function createQueueStore({
  storage,
  onUnreadableQueue,
  onFileReleased,
}: QueueStoreOptions) {
  const store = createStore<Record<string, Writes>>({});
  let lastUpdate: Promise<unknown> = Promise.resolve();

  async function loadWrites(accountId: string): Promise<Writes> {
    const storedText = await storage.getItem(getStorageKey(accountId));
    if (storedText === null) return NO_WRITES;
    try {
      return Joi.attempt(JSON.parse(storedText), storedQueueSchema).writes;
    } catch {
      onUnreadableQueue();
      await storage.removeItem(getStorageKey(accountId));
      return NO_WRITES;
    }
  }

  async function saveWrites(accountId: string, writes: Writes, isGrowing: boolean) {
    if (writes.length === 0) return storage.removeItem(getStorageKey(accountId));
    const text = JSON.stringify({ version: FORMAT_VERSION, writes });
    if (isGrowing && text.length > MAX_VALUE_SIZE) {
      throw createStorageError(
        'queue_full',
        'Too many changes are waiting to sync. Connect to the internet, then save again.',
      );
    }
    await storage.setDurableItem(getStorageKey(accountId), text).catch(() => {
      throw createStorageError(
        'storage_full',
        'This phone is out of storage. Free up some space, then save again.',
      );
    });
  }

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
