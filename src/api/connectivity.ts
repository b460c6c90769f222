import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import type { Store } from './store';

const MIN_PROBE_DELAY_MS = 1000;
const MAX_PROBE_DELAY_MS = 15_000;

/**
 * Keeps `isOnline` and TanStack Query's managers current, and returns a function that stops.
 * The transport sets `isOnline` on each request, so while offline `probeServer` is repeated.
 */
export function monitorConnectivity(
  isOnline: Store<boolean>,
  probeServer: () => Promise<void>,
): () => void {
  let probeTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  function scheduleProbe(delayMs: number) {
    clearTimeout(probeTimer);
    if (isStopped || isOnline.getState()) return;
    probeTimer = setTimeout(async () => {
      await probeServer();
      scheduleProbe(Math.min(Math.max(delayMs * 2, MIN_PROBE_DELAY_MS), MAX_PROBE_DELAY_MS));
    }, delayMs);
  }

  const unsubscribeFromStore = isOnline.subscribe(() => {
    onlineManager.setOnline(isOnline.getState());
    scheduleProbe(MIN_PROBE_DELAY_MS);
  });

  // NetInfo's own reachability check would contact a Google address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribeFromNetInfo = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) isOnline.setState(false);
    else scheduleProbe(0);
  });

  const appStateSubscription = AppState.addEventListener('change', (status) => {
    focusManager.setFocused(status === 'active');
    if (status === 'active') scheduleProbe(0);
  });

  scheduleProbe(0);
  return () => {
    isStopped = true;
    clearTimeout(probeTimer);
    unsubscribeFromStore();
    unsubscribeFromNetInfo();
    appStateSubscription.remove();
  };
}
