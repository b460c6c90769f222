import { createStore } from '@/lib/store';
import type { Clock } from '@/services/clock';
import {
  canNotify,
  type PushChannel,
  type PushPayload,
  type PushPermission,
  type PushService,
  type ScheduledNotification,
} from '@/services/push';

export interface FakePushState {
  permission: PushPermission;
  /** Earliest first. */
  scheduled: ScheduledNotification[];
  /** Oldest first. */
  delivered: (PushPayload & { deliveredAt: number })[];
  /** A tap that no listener has received, as on a cold start. */
  pendingTapUrl: string | null;
}

interface FakePushOptions {
  clock: Clock;
  initialState?: Partial<FakePushState>;
  log?(message: string): void;
}

export type FakePushService = ReturnType<typeof createFakePushService>;

/** An in-memory notification center. It has no timer: its owner calls `fireDue`. */
export function createFakePushService({ clock, initialState, log }: FakePushOptions) {
  const { getState, setState, subscribe } = createStore<FakePushState>({
    permission: { status: 'granted', canScheduleExactAlarms: true, blockedChannels: [] },
    scheduled: [],
    delivered: [],
    pendingTapUrl: null,
    ...initialState,
  });
  const tapListeners = new Set<(url: string) => void>();
  const updateState = (changes: Partial<FakePushState>) => setState({ ...getState(), ...changes });
  const listScheduledExcept = (id: string) => getState().scheduled.filter((item) => item.id !== id);

  function setPermission(changes: Partial<PushPermission>) {
    updateState({ permission: { ...getState().permission, ...changes } });
  }

  function deliver(
    { id, title, body, url }: PushPayload,
    channel: PushChannel,
    deliveredAt: number,
  ) {
    if (!canNotify(getState().permission, channel)) return;
    log?.(`Notification: ${title}. ${body}`);
    const otherItems = getState().delivered.filter((item) => item.id !== id);
    updateState({ delivered: [...otherItems, { id, title, body, url, deliveredAt }] });
  }

  /** Delivers a scheduled notification, whether or not it is due. */
  function fire(id: string) {
    const notification = getState().scheduled.find((item) => item.id === id);
    if (!notification) throw new Error(`No scheduled notification has id=${id}`);
    updateState({ scheduled: listScheduledExcept(id) });
    deliver(notification, notification.channel, Math.min(notification.fireAt, clock.now()));
  }

  function fireDue() {
    for (const { id, fireAt } of getState().scheduled) {
      if (fireAt <= clock.now()) fire(id);
    }
  }

  function tap(id: string) {
    const notification = getState().delivered.find((item) => item.id === id);
    if (!notification) throw new Error(`No delivered notification has id=${id}`);
    if (tapListeners.size === 0) updateState({ pendingTapUrl: notification.url });
    tapListeners.forEach((listener) => listener(notification.url));
  }

  const service: PushService = {
    register: async () => ({ token: 'fake-installation', platform: 'android' }),
    send: async (_userId, payload) => deliver(payload, 'alerts', clock.now()),
    async schedule(notification) {
      const scheduled = [...listScheduledExcept(notification.id), notification];
      updateState({ scheduled: scheduled.sort((first, second) => first.fireAt - second.fireAt) });
    },
    async listScheduled() {
      fireDue();
      return getState().scheduled;
    },
    cancel: async (id) => updateState({ scheduled: listScheduledExcept(id) }),
    dismissAll: async () => updateState({ delivered: [] }),
    getPermission: async () => getState().permission,
    async requestPermission() {
      if (getState().permission.status === 'undetermined') setPermission({ status: 'granted' });
      return getState().permission;
    },
    // The simulated user turns the setting on.
    openSettings: async (page) =>
      setPermission(
        page === 'exactAlarms'
          ? { canScheduleExactAlarms: true }
          : { status: 'granted', blockedChannels: [] },
      ),
    subscribeToTaps(listener) {
      const { pendingTapUrl } = getState();
      if (pendingTapUrl) {
        updateState({ pendingTapUrl: null });
        listener(pendingTapUrl);
      }
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
  return { ...service, getState, subscribe, updateState, setPermission, fire, fireDue, tap };
}
