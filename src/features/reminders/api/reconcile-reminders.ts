import { getAccountQueryKey } from '@/api/query-cache';
import { readTimerSources } from '@/features/meter/api/read-timer-sources';
import { meterSessionCollection } from '@/features/meter/api/use-meter-sessions';
import { getPlaceSchedules } from '@/features/schedules/api/use-place-schedules';
import { ticketCollection } from '@/features/tickets/api/use-tickets';
import { memoizeByReference } from '@/lib/memoize-by-reference';
import { createSerialQueue, type SerialQueue } from '@/lib/serial-queue';
import type { PushService } from '@/services/push';
import { getCollectionRows } from '@/sync/collection';
import type { DataLayer } from '@/sync/data-layer';

import { applySchedule } from '../lib/apply-schedule';
import { buildReminderPlan, type ReminderPlan } from '../lib/build-reminder-plan';
import { preferenceCollection } from './use-notification-preferences';

export const REMINDER_RECORD_KEY = 'reminder-record';

/** The outcome of the last reconciliation, persisted with the account's cache. */
export interface ReminderRecord extends Omit<ReminderPlan, 'notifications'> {
  /** False when the account has reminders that the system does not hold. */
  isComplete: boolean;
}

interface ReconcilerState {
  enqueueRun: SerialQueue;
  /** The permission under which this process last scheduled. */
  canScheduleExactAlarms?: boolean;
}

const getReconcilerState = memoizeByReference<DataLayer, ReconcilerState>(() => ({
  enqueueRun: createSerialQueue(),
}));

/** True when the cache has lost the account's sessions, so that a timer may be running unseen. */
function areSessionsUnknown(dataLayer: DataLayer): boolean {
  const { accountId } = dataLayer.session.getState();
  const queryKey = getAccountQueryKey(accountId, meterSessionCollection.path);
  return (
    accountId !== null &&
    dataLayer.queryClient.getQueryData(queryKey) === undefined &&
    getCollectionRows(dataLayer, meterSessionCollection).length === 0
  );
}

async function runReconciliation(dataLayer: DataLayer, push: PushService, state: ReconcilerState) {
  const { status, canScheduleExactAlarms, blockedChannels } = await push.getPermission();
  const { queryClient, session, clock, backend } = dataLayer;
  const { accountId } = session.getState();
  const queryKey = getAccountQueryKey(accountId, REMINDER_RECORD_KEY);
  const now = clock.now();
  const shouldKeepParking = areSessionsUnknown(dataLayer);
  const previousFireTimes = queryClient.getQueryData<ReminderRecord>(queryKey)?.fireTimes ?? {};
  const { notifications, ...plan } = buildReminderPlan(
    {
      ...readTimerSources(dataLayer),
      tickets: getCollectionRows(dataLayer, ticketCollection),
      placeSchedules: getPlaceSchedules(dataLayer),
      preferences: getCollectionRows(dataLayer, preferenceCollection),
      blockedChannels,
      fireTimes: previousFireTimes,
    },
    now,
  );

  let record: ReminderRecord = {
    setThrough: null,
    fireTimes: previousFireTimes,
    isComplete: false,
  };
  try {
    // Android drops alarms on a force stop, and keeps inexact ones inexact, without changing the
    // list of pending notifications. So a launch or a change of that permission replaces them all.
    const shouldReplaceAll = state.canScheduleExactAlarms !== canScheduleExactAlarms;
    const isGranted = status === 'granted';
    await applySchedule(push, isGranted ? notifications : [], {
      now,
      shouldReplaceAll,
      shouldKeepParking,
    });
    state.canScheduleExactAlarms = canScheduleExactAlarms;
    if (isGranted || notifications.length === 0) record = { ...plan, isComplete: true };
  } catch (error) {
    console.warn('Reminders could not be scheduled', error);
  }
  if (accountId !== null && accountId === session.getState().accountId) {
    queryClient.setQueryData(queryKey, record);
    await backend.queryCache.persistQuery(queryKey);
  }
}

/**
 * Schedules the reminders that follow from the data on the phone, and cancels all others.
 * It makes no request and never rejects. Concurrent calls run one after another.
 */
export function reconcileReminders(dataLayer: DataLayer, push: PushService): Promise<void> {
  const state = getReconcilerState(dataLayer);
  return state
    .enqueueRun(async () => {
      await dataLayer.restored;
      await runReconciliation(dataLayer, push, state);
    })
    .catch((error) => console.warn('Reminder reconciliation failed', error));
}
