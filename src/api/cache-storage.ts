import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';

export type KeyValueStorage = Pick<
  AsyncStorageStatic,
  'getItem' | 'setItem' | 'removeItem' | 'getAllKeys'
>;

export const CACHE_KEY_PREFIX = 'query';
const TILE_KEY_PREFIX = `${CACHE_KEY_PREFIX}-["tiles"`;

// Android's AsyncStorage holds 6 MB in all and cannot read back a value over 2 MB.
// The sizes are in characters; the cached JSON is nearly all ASCII.
export const MAX_VALUE_SIZE = 1_500_000;
const MAX_TILES_SIZE = 3_000_000;
const MAX_CACHE_SIZE = 4_500_000;

const isTileKey = (key: string) => key.startsWith(TILE_KEY_PREFIX);

export type CacheStorage = ReturnType<typeof createCacheStorage>;

/** The part of `storage` that holds cached queries: bounded in size, with eviction. */
export function createCacheStorage(storage: KeyValueStorage) {
  /** In order of writing, oldest first. */
  const sizesByKey = new Map<string, number>();

  async function removeItem(key: string) {
    sizesByKey.delete(key);
    await storage.removeItem(key);
  }

  async function evictUntilSize(keys: string[], maxSize: number) {
    let totalSize = keys.reduce((sum, key) => sum + (sizesByKey.get(key) ?? 0), 0);
    for (const key of keys) {
      if (totalSize <= maxSize) return;
      totalSize -= sizesByKey.get(key) ?? 0;
      await removeItem(key);
    }
  }

  function getKeysInEvictionOrder(): string[] {
    const keys = [...sizesByKey.keys()];
    return [...keys.filter(isTileKey), ...keys.filter((key) => !isTileKey(key))];
  }

  async function setItem(key: string, value: string) {
    try {
      if (value.length > MAX_VALUE_SIZE) return await removeItem(key);
      sizesByKey.delete(key);
      sizesByKey.set(key, value.length);
      // Started first, so that two writes of one key reach the storage in order.
      await storage.setItem(key, value);
      await evictUntilSize(getKeysInEvictionOrder().filter(isTileKey), MAX_TILES_SIZE);
      await evictUntilSize(getKeysInEvictionOrder(), MAX_CACHE_SIZE);
    } catch (error) {
      console.warn('Cache write failed; the query stays in memory only', error);
    }
  }

  async function readEntry(key: string): Promise<[string, string]> {
    // The persister removes an entry that does not parse, as the empty string does not.
    const value = (await storage.getItem(key).catch(() => null)) ?? '';
    if (!sizesByKey.has(key)) sizesByKey.set(key, value.length);
    return [key, value];
  }

  return {
    getItem: (key: string) => storage.getItem(key),
    getAllKeys: () => storage.getAllKeys(),
    setItem,
    removeItem,

    async entries() {
      const keys = await storage.getAllKeys();
      return Promise.all(keys.filter((key) => key.startsWith(CACHE_KEY_PREFIX)).map(readEntry));
    },

    /** Stores a value that must not be lost, and evicts cached queries until it fits. */
    async setDurableItem(key: string, value: string) {
      for (const evictableKey of getKeysInEvictionOrder()) {
        try {
          return await storage.setItem(key, value);
        } catch {
          await removeItem(evictableKey);
        }
      }
      await storage.setItem(key, value);
    },
  };
}
