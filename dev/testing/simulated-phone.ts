import type { KeyValueStorage } from '@/api/cache-storage';
import type { PhotoService } from '@/services/photos';
import { type Collection, getCollectionRows, refreshCollection } from '@/sync/collection';
import { createCollectionActions } from '@/sync/collection-actions';
import { createDataLayer, type DataLayer } from '@/sync/data-layer';

import { createFakeShareService } from '../fakes/share';
import { createMemoryTokenStorage, createUnsignedToken } from '../fakes/token-storage';
import { CollectionServer, type Note } from './collection-server';

const notesCollection: Collection<Note & { photos?: object[] }, Omit<Note, 'id'>> = {
  path: '/notes',
  parentField: 'parentId',
  buildRow: (input) => input,
};

/** The real data layer on in-memory storage, in a process that a test can kill and relaunch. */
export class SimulatedPhone {
  readonly server = new CollectionServer();
  readonly storedItems = new Map<string, string>();
  readonly tokenStorage = createMemoryTokenStorage();
  readonly share = createFakeShareService();
  readonly photos = {
    Camera: () => null,
    pickFromLibrary: jest.fn(),
    store: jest.fn(),
    listPaths: jest.fn(async (): Promise<string[]> => []),
    getUri: jest.fn(),
    upload: jest.fn(),
    remove: jest.fn(async () => {}),
    clearCache: jest.fn(async () => {}),
  } satisfies PhotoService;
  /** The total size of the stored values, in characters, past which a write fails. */
  storageCapacity = Infinity;
  /** The process dies at the storage or network operation that brings this below zero. */
  remainingOperationCount = Infinity;
  dataLayer!: DataLayer;
  private processId = 0;
  private signInCount = 0;

  get notes() {
    return createCollectionActions(this.dataLayer, notesCollection);
  }

  getRows() {
    return getCollectionRows(this.dataLayer, notesCollection);
  }

  async refresh() {
    await this.dataLayer.queryClient.invalidateQueries({ refetchType: 'none' });
    await refreshCollection(this.dataLayer, notesCollection);
  }

  async signIn(accountId: string) {
    await this.dataLayer.signIn(`${createUnsignedToken(accountId)}${++this.signInCount}`);
  }

  revokeToken() {
    this.server.revokedTokens.add(String(this.dataLayer.session.getState().token));
  }

  /** Probes the server as the connectivity monitor does, then sends what can be sent. */
  async reconnect() {
    this.server.isReachable = true;
    await this.dataLayer.api.GET('/health');
    await this.dataLayer.writeQueue.replayPendingWrites();
  }

  /** Kills the running process, if any: none of its pending operations completes. */
  async launch() {
    const processId = ++this.processId;
    this.remainingOperationCount = Infinity;
    // The port identifies the process that sent a request.
    globalThis.fetch = (input, init = {}) => {
      const url = new URL(String(input));
      return this.runOperation(Number(url.port) - 1000, () => this.server.fetch(url, init));
    };
    const { tokenStorage, photos, share } = this;
    const apiUrl = `http://127.0.0.1:${1000 + processId}`;
    const services = { apiUrl, clock: { now: () => Date.now() }, tokenStorage, photos, share };
    this.dataLayer = createDataLayer(services, this.createStorage(processId));
    await this.dataLayer.restored;
  }

  private async runOperation<Result>(processId: number, operation: () => Result | Promise<Result>) {
    const isAlive = processId === this.processId && this.remainingOperationCount-- > 0;
    return isAlive ? operation() : new Promise<never>(() => {});
  }

  private createStorage(processId: number): KeyValueStorage {
    const items = this.storedItems;
    return {
      getItem: (key) => this.runOperation(processId, () => items.get(key) ?? null),
      getAllKeys: () => this.runOperation(processId, () => [...items.keys()]),
      removeItem: (key) => this.runOperation(processId, () => void items.delete(key)),
      setItem: (key, value) =>
        this.runOperation(processId, () => {
          const size = this.getStoredSize() - (items.get(key)?.length ?? 0) + value.length;
          if (size > this.storageCapacity) throw new Error('database or disk is full');
          items.set(key, value);
        }),
    };
  }

  getStoredSize(): number {
    return [...this.storedItems.values()].reduce((sum, value) => sum + value.length, 0);
  }
}

export async function launchSignedInPhone(accountId = 'a'): Promise<SimulatedPhone> {
  const phone = new SimulatedPhone();
  await phone.launch();
  await phone.signIn(accountId);
  return phone;
}
