import { randomUUID } from 'expo-crypto';

import { ApiError } from '@/api/api-error';
import type { Session } from '@/api/session';
import { createSerialQueue } from '@/lib/serial-queue';
import type { ReadonlyStore } from '@/lib/store';
import type { Clock } from '@/services/clock';

import { appendWrite, discardRejectedWrites, findNextWrite, rejectWrite } from './queue-operations';
import type { QueueStore } from './queue-store';
import type { QueuedWrite, WriteRequest } from './queued-write';

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;
// Earlier writes, such as photo uploads, must not keep a form waiting.
const OUTCOME_TIMEOUT_MS = 8000;

type WriteOutcome = { status: 'synced' } | { status: 'queued' };

export interface WriteOptions {
  /** While online, waits for the first response; a rejection is then thrown instead of kept. */
  awaitOutcome?: boolean;
}

interface Waiter {
  resolve(outcome: WriteOutcome): void;
  reject(error: ApiError): void;
}

interface WriteQueueOptions {
  store: QueueStore;
  session: Session;
  isOnline: ReadonlyStore<boolean>;
  clock: Clock;
  sendWrite(write: QueuedWrite, token: string): Promise<unknown>;
  /** Runs before the write leaves the queue, so that a kill between the two loses no row. */
  onAcknowledged(accountId: string, write: QueuedWrite, response: unknown): Promise<void>;
  onNotice(message: string): void;
}

/** Sends the current account's writes in order, one at a time, until each is acknowledged. */
export function createWriteQueue(options: WriteQueueOptions) {
  const { store, session, isOnline, clock, sendWrite, onAcknowledged, onNotice } = options;
  const waitersByWriteId = new Map<string, Waiter>();
  const enqueueReplay = createSerialQueue();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryCount = 0;
  let isStarted = false;

  const getWrites = () => store.getWrites(session.getState().accountId);

  function takeWaiter(writeId: string): Waiter | undefined {
    const waiter = waitersByWriteId.get(writeId);
    waitersByWriteId.delete(writeId);
    return waiter;
  }

  function removeWrite(accountId: string, writeId: string) {
    return store.updateWrites(accountId, (writes) => writes.filter(({ id }) => id !== writeId));
  }

  async function dropExpiredWrites(accountId: string) {
    for (const { id, expiry } of store.getWrites(accountId)) {
      if (expiry && expiry.expiresAt <= clock.now()) {
        await removeWrite(accountId, id);
        onNotice(expiry.notice);
      }
    }
  }

  async function handleRejection(accountId: string, write: QueuedWrite, error: ApiError) {
    const waiter = takeWaiter(write.id);
    if (waiter) {
      await removeWrite(accountId, write.id).finally(() => waiter.reject(error));
    } else if (write.expiry) {
      await removeWrite(accountId, write.id);
      onNotice(`${write.expiry.rejectionNotice} ${error.message}`);
    } else {
      const rejection = { code: error.code, message: error.message, fields: error.fields };
      await store.updateWrites(accountId, (writes) => rejectWrite(writes, write, rejection));
    }
  }

  /** Throws when the write should be retried. */
  async function deliverWrite(accountId: string, token: string, write: QueuedWrite) {
    let data: unknown = null;
    try {
      data = await sendWrite(write, token);
    } catch (error) {
      if (!(error instanceof ApiError && error.isPermanent)) throw error;
      const isAlreadyDeleted = write.method === 'DELETE' && error.status === 404;
      if (!isAlreadyDeleted) return handleRejection(accountId, write, error);
    }
    if (session.getState().accountId === accountId) await onAcknowledged(accountId, write, data);
    await removeWrite(accountId, write.id);
    takeWaiter(write.id)?.resolve({ status: 'synced' });
  }

  async function deliverNextWrite(): Promise<boolean> {
    const { accountId, token } = session.getState();
    if (accountId === null) return false;
    await store.load(accountId);
    await dropExpiredWrites(accountId);
    const write = findNextWrite(store.getWrites(accountId));
    if (!write || !token || token !== session.getState().token || !isOnline.getState())
      return false;
    await deliverWrite(accountId, token, write);
    return true;
  }

  function scheduleRetry() {
    clearTimeout(retryTimer);
    if (!isStarted || !findNextWrite(getWrites())) return;
    const delayMs = Math.min(MIN_RETRY_DELAY_MS * 2 ** retryCount, MAX_RETRY_DELAY_MS);
    retryCount += 1;
    retryTimer = setTimeout(replayPendingWrites, delayMs);
  }

  async function runReplay() {
    try {
      while (await deliverNextWrite()) retryCount = 0;
    } catch (error) {
      if (!(error instanceof ApiError)) console.warn('Write replay failed; retrying later', error);
    }
    scheduleRetry();
  }

  /** Resolves when nothing more can be sent for now. It never rejects. */
  function replayPendingWrites(): Promise<void> {
    return enqueueReplay(runReplay);
  }

  function requireAccountId(): string {
    const { accountId } = session.getState();
    if (accountId === null) throw new Error('The write queue requires a signed-in account');
    return accountId;
  }

  /** Resolves once the write is persisted, and throws ApiError if it could not be. */
  async function enqueueWrite(
    request: WriteRequest,
    { awaitOutcome = false }: WriteOptions = {},
  ): Promise<WriteOutcome> {
    const write = { ...request, id: randomUUID() };
    let outcome = Promise.resolve<WriteOutcome>({ status: 'queued' });
    await store.updateWrites(requireAccountId(), (writes) => {
      const nextWrites = appendWrite(writes, write);
      // A write that absorbed a rejected one holds the only copy of that record, so it is kept.
      if (awaitOutcome && isOnline.getState() && nextWrites.includes(write)) {
        outcome = new Promise((resolve, reject) => {
          waitersByWriteId.set(write.id, { resolve, reject });
        });
      }
      return nextWrites;
    });
    const stopWaiting = () => takeWaiter(write.id)?.resolve({ status: 'queued' });
    const outcomeTimer = setTimeout(stopWaiting, OUTCOME_TIMEOUT_MS);
    void replayPendingWrites().then(() => {
      clearTimeout(outcomeTimer);
      stopWaiting();
    });
    return outcome;
  }

  async function discardRecord(resource: string, recordId: string) {
    await store.updateWrites(requireAccountId(), (writes) =>
      discardRejectedWrites(writes, { resource, recordId }),
    );
    void replayPendingWrites();
  }

  /** Replays now, after each sign-in or reconnect, and on a backoff. Returns a stop function. */
  function start(): () => void {
    isStarted = true;
    const unsubscribeFromSession = session.subscribe(replayPendingWrites);
    const unsubscribeFromConnectivity = isOnline.subscribe(() => {
      if (isOnline.getState()) void replayPendingWrites();
    });
    void replayPendingWrites();
    return () => {
      isStarted = false;
      clearTimeout(retryTimer);
      unsubscribeFromSession();
      unsubscribeFromConnectivity();
    };
  }

  function subscribe(listener: () => void): () => void {
    const unsubscribers = [store.subscribe(listener), session.subscribe(listener)];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }

  return { getWrites, subscribe, enqueueWrite, discardRecord, replayPendingWrites, start };
}
