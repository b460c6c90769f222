import { SECOND_MS } from '@/lib/time-units';
import { systemClock } from '@/services/clock';

import { createFakePushService, type FakePushService } from '../fakes/push';

const STORAGE_KEY = 'evenside-preview-notifications';

/** The schedule survives a reload, as a phone's survives a relaunch. */
export function createBrowserPushService(): FakePushService {
  const storedState = JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}');
  const push = createFakePushService({
    clock: systemClock,
    initialState: {
      ...storedState,
      permission: {
        status: 'undetermined',
        canScheduleExactAlarms: true,
        blockedChannels: [],
        ...storedState.permission,
      },
    },
    log: console.info,
  });
  push.subscribe(() => localStorage.setItem(STORAGE_KEY, JSON.stringify(push.getState())));
  setInterval(push.fireDue, SECOND_MS);
  return push;
}
