import { randomUUID } from 'expo-crypto';
import Joi from 'joi';

import { ApiError } from '@/api/api-error';
import { type CacheStorage, MAX_VALUE_SIZE } from '@/api/cache-storage';

import type { QueuedWrite, Writes } from './queued-write';

const FORMAT_VERSION = 1;
const QUEUE_KEY_PREFIX = 'write-queue-';
const BACKUP_KEY_PREFIX = 'unreadable-write-queue-';
const INSUFFICIENT_STORAGE_STATUS = 507;

const storedQueueSchema = Joi.object<{ version: number; writes: unknown[] }>({
  version: Joi.valid(FORMAT_VERSION),
  writes: Joi.array(),
}).prefs({ presence: 'required' });

const storedWriteSchema = Joi.object({
  id: Joi.string(),
  method: Joi.string(),
  path: Joi.string(),
  resource: Joi.string(),
  recordId: Joi.string(),
})
  .unknown()
  .prefs({ presence: 'required' });

const getQueueKey = (accountId: string) => `${QUEUE_KEY_PREFIX}${accountId}`;
const getBackupKeyPrefix = (accountId: string) => `${BACKUP_KEY_PREFIX}${accountId}:`;

const isQueuedWrite = (value: unknown): value is QueuedWrite =>
  !storedWriteSchema.validate(value).error;

/** Returns the readable writes of `text`, and whether they are all that it holds. */
function parseQueue(text: string): { writes: Writes; isComplete: boolean } {
  try {
    const { writes } = Joi.attempt(JSON.parse(text), storedQueueSchema);
    const readableWrites = writes.filter(isQueuedWrite);
    return { writes: readableWrites, isComplete: readableWrites.length === writes.length };
  } catch {
    return { writes: [], isComplete: false };
  }
}

function createStorageError(code: string, message: string): ApiError {
  return new ApiError(INSUFFICIENT_STORAGE_STATUS, { code, message });
}

export type QueueStorage = ReturnType<typeof createQueueStorage>;

/**
 * Reads and writes each account's queue. A queue that does not parse, as after a downgrade of the
 * app, moves to a backup key, and rejoins the queue under the first version that can read it.
 */
export function createQueueStorage(storage: CacheStorage, onUnreadableQueue: () => void) {
  async function setItem(key: string, text: string) {
    await storage.setDurableItem(key, text).catch(() => {
      throw createStorageError(
        'storage_full',
        'This phone is out of storage. Free up some space, then save again.',
      );
    });
  }

  async function saveWrites(accountId: string, writes: Writes, isGrowing = false) {
    if (writes.length === 0) return storage.removeItem(getQueueKey(accountId));
    const text = JSON.stringify({ version: FORMAT_VERSION, writes });
    if (isGrowing && text.length > MAX_VALUE_SIZE) {
      throw createStorageError(
        'queue_full',
        'Too many changes are waiting to sync. Connect to the internet, then save again.',
      );
    }
    await setItem(getQueueKey(accountId), text);
  }

  async function listBackupKeys(accountId: string): Promise<string[]> {
    const keys = await storage.getAllKeys();
    return keys.filter((key) => key.startsWith(getBackupKeyPrefix(accountId)));
  }

  async function readQueue(accountId: string): Promise<Writes> {
    const text = await storage.getItem(getQueueKey(accountId));
    if (text === null) return [];
    const { writes, isComplete } = parseQueue(text);
    if (!isComplete) {
      await setItem(getBackupKeyPrefix(accountId) + randomUUID(), text);
      await saveWrites(accountId, writes);
      onUnreadableQueue();
    }
    return writes;
  }

  async function loadWrites(accountId: string): Promise<Writes> {
    let writes = await readQueue(accountId);
    for (const key of await listBackupKeys(accountId)) {
      const backup = parseQueue((await storage.getItem(key)) ?? '');
      if (!backup.isComplete) continue;
      // A kill before the removal leaves a write in both, so ids are deduplicated.
      const writesById = new Map([...backup.writes, ...writes].map((write) => [write.id, write]));
      writes = [...writesById.values()];
      await saveWrites(accountId, writes);
      await storage.removeItem(key);
    }
    return writes;
  }

  async function removeBackups(accountId: string) {
    for (const key of await listBackupKeys(accountId)) await storage.removeItem(key);
  }

  /** Returns the `filePaths` that no account's queue names. It searches text, as backups do not parse. */
  async function selectUnreferencedPaths(filePaths: readonly string[]): Promise<string[]> {
    const keys = (await storage.getAllKeys()).filter(
      (key) => key.startsWith(QUEUE_KEY_PREFIX) || key.startsWith(BACKUP_KEY_PREFIX),
    );
    const texts = await Promise.all(keys.map((key) => storage.getItem(key)));
    return filePaths.filter((filePath) => !texts.some((text) => text?.includes(filePath)));
  }

  return { loadWrites, saveWrites, removeBackups, selectUnreferencedPaths };
}
