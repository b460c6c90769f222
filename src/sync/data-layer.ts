import AsyncStorage from '@react-native-async-storage/async-storage';

import { createBackend } from '@/api/backend';
import type { KeyValueStorage } from '@/api/cache-storage';
import { getAccountQueryKey } from '@/api/query-cache';
import { memoizeByReference } from '@/lib/memoize-by-reference';
import { createStore } from '@/lib/store';
import type { Services } from '@/services/services';

import { createQueueStorage } from './queue-storage';
import { createQueueStore } from './queue-store';
import { createWriteSender } from './send-write';
import { updateCache } from './update-cache';
import { createWriteQueue } from './write-queue';

type DataServices = Pick<Services, 'apiUrl' | 'clock' | 'tokenStorage' | 'photos' | 'share'>;

/** Runs while the token is still valid. A failure is logged and does not stop the sign-out. */
export type SignOutCleanup = (accountId: string) => unknown;

export type DataLayer = ReturnType<typeof createDataLayer>;

const UNREADABLE_QUEUE_NOTICE =
  'Some unsent changes can’t be read. They stay on this phone, and updating Evenside may recover them.';

function logFailure(error: unknown) {
  console.warn('Local data operation failed', error);
}

export function createDataLayer(services: DataServices, storage: KeyValueStorage) {
  const backend = createBackend(services, storage);
  const { api, session, isOnline, queryCache, queryClient } = backend;
  /** Messages about dropped writes that the user has not seen yet. */
  const notices = createStore<string[]>([]);
  const addNotice = (message: string) => notices.setState([...notices.getState(), message]);

  const queueStorage = createQueueStorage(backend.cacheStorage, () =>
    addNotice(UNREADABLE_QUEUE_NOTICE),
  );
  const queueStore = createQueueStore(
    queueStorage,
    (filePath) => void services.photos.remove(filePath).catch(logFailure),
  );
  const signOutCleanups = new Set<SignOutCleanup>([
    () => services.photos.clearCache(),
    () => services.share.clearCache(),
    removeUnsentData,
  ]);
  const writeQueue = createWriteQueue({
    store: queueStore,
    session,
    isOnline,
    clock: services.clock,
    sendWrite: createWriteSender(backend, services.photos),
    onAcknowledged: (...acknowledgement) => updateCache(queryCache, ...acknowledgement),
    onNotice: addNotice,
  });

  /** Removes the account's unreadable queues, and every photo that no other account has queued. */
  async function removeUnsentData(accountId: string) {
    await queueStorage.removeBackups(accountId);
    const paths = await queueStorage.selectUnreferencedPaths(await services.photos.listPaths());
    await Promise.all(paths.map((path) => services.photos.remove(path)));
  }

  async function restoreState() {
    await Promise.all([session.restore(), queryCache.restore()]);
    const { accountId } = session.getState();
    if (accountId) await queueStore.load(accountId).catch(logFailure);
  }

  /** When another account takes over an expired session, the first keeps only its queue. */
  async function signIn(token: string) {
    const previousAccountId = session.getState().accountId;
    await session.signIn(token);
    const { accountId } = session.getState();
    if (previousAccountId && previousAccountId !== accountId) {
      await queryCache.removeAccountQueries(previousAccountId).catch(logFailure);
    }
    void queryClient.invalidateQueries({ queryKey: getAccountQueryKey(accountId) });
  }

  /** Removes the account's data from this phone, unsent writes included. */
  async function signOut({ shouldRevokeToken = true } = {}) {
    const { accountId } = session.getState();
    if (accountId === null) return;
    // The server has already revoked the token, and a request that carried it would open Sign in.
    if (!shouldRevokeToken) await session.clear();
    await queueStore.updateWrites(accountId, () => []);
    await Promise.all(
      [...signOutCleanups].map((cleanUp) =>
        Promise.resolve(accountId).then(cleanUp).catch(logFailure),
      ),
    );
    const { token } = session.getState();
    await session.clear();
    if (token && shouldRevokeToken) {
      // Not awaited, so that signing out works offline.
      const url = `${backend.apiUrl}/auth/sign-out`;
      backend.transport.sendJson({ method: 'POST', url, token }).catch(() => undefined);
    }
    await queryCache.removeAccountQueries(accountId);
  }

  /** Starts the work of a running app, and returns a function that stops it. */
  function start(): () => void {
    const disconnect = backend.connect();
    const stopQueue = writeQueue.start();
    return () => {
      disconnect();
      stopQueue();
    };
  }

  return {
    backend,
    api,
    clock: services.clock,
    session,
    queryClient,
    writeQueue,
    notices,
    signOutCleanups,
    /** Resolves when the session, the cache and the queue are loaded. It awaits no request. */
    restored: restoreState(),
    signIn,
    signOut,
    start,
  };
}

/** The app and the background task can share a runtime, and must then share one queue. */
export const getDataLayer = memoizeByReference((services: DataServices) =>
  createDataLayer(services, AsyncStorage),
);
