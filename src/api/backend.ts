import { createStore } from '@/lib/store';
import type { Services } from '@/services/services';

import { createCacheStorage, type KeyValueStorage } from './cache-storage';
import { createApiClient } from './client';
import { monitorConnectivity } from './connectivity';
import { createLiveConnection } from './live-connection';
import { createQueryCache } from './query-cache';
import { createSession } from './session';
import { createTransport } from './transport';

export type Backend = ReturnType<typeof createBackend>;

/** Wires up everything that reads from the server. It does not depend on React. */
export function createBackend(
  { apiUrl, tokenStorage }: Pick<Services, 'apiUrl' | 'tokenStorage'>,
  storage: KeyValueStorage,
) {
  const session = createSession(tokenStorage);
  const isOnline = createStore(true);
  const transport = createTransport(session, isOnline);
  const api = createApiClient(apiUrl, session, transport);
  const cacheStorage = createCacheStorage(storage);
  const queryCache = createQueryCache(cacheStorage);
  const liveConnection = createLiveConnection(apiUrl, session, isOnline);

  async function probeServer() {
    // The transport records the result in isOnline.
    await api.GET('/health').catch(() => undefined);
  }

  /** Starts the connectivity monitor and the live connection; returns a function that stops both. */
  function connect(): () => void {
    const stopMonitor = monitorConnectivity(isOnline, probeServer);
    const disconnect = liveConnection.connect(probeServer);
    return () => {
      stopMonitor();
      disconnect();
    };
  }

  return {
    apiUrl,
    api,
    session,
    isOnline,
    transport,
    cacheStorage,
    queryCache,
    queryClient: queryCache.queryClient,
    liveConnection,
    connect,
  };
}
