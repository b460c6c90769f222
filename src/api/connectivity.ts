import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import type { Store } from '@/lib/store';

const MIN_PROBE_DELAY_MS = 1000;
const MAX_PROBE_DELAY_MS = 15_000;
const MIN_RECONNECT_INTERVAL_MS = 5000;

/**
 * Keeps `isOnline` and TanStack Query's managers current, and returns a function that stops.
 * The transport sets `isOnline` on each request, so while offline `probeServer` is repeated.
 */
export function monitorConnectivity(
  isOnline: Store<boolean>,
  probeServer: () => Promise<void>,
): () => void {
  let probeTimer: ReturnType<typeof setTimeout> | undefined;
  let probeDelayMs = MIN_PROBE_DELAY_MS;
  let onlineSince = 0;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let nextReconnectTime = 0;
  let isStopped = false;

  /** A reconnect refetches every query, which would loop while one route fails and another answers. */
  function updateOnlineManager() {
    clearTimeout(reconnectTimer);
    const delayMs = Math.min(nextReconnectTime - Date.now(), MIN_RECONNECT_INTERVAL_MS);
    if (!isOnline.getState()) {
      onlineManager.setOnline(false);
    } else if (delayMs > 0) {
      reconnectTimer = setTimeout(reconnect, delayMs);
    } else {
      reconnect();
    }
  }

  function reconnect() {
    nextReconnectTime = Date.now() + MIN_RECONNECT_INTERVAL_MS;
    onlineManager.setOnline(true);
  }

  function scheduleProbe(delayMs: number) {
    clearTimeout(probeTimer);
    if (isStopped || isOnline.getState()) return;
    probeTimer = setTimeout(async () => {
      if (delayMs > 0) probeDelayMs = Math.min(delayMs * 2, MAX_PROBE_DELAY_MS);
      await probeServer();
      scheduleProbe(probeDelayMs);
    }, delayMs);
  }

  const unsubscribeFromStore = isOnline.subscribe(() => {
    updateOnlineManager();
    // The backoff outlasts a brief online period, as when /health answers but another route fails.
    if (isOnline.getState()) onlineSince = Date.now();
    else if (Date.now() - onlineSince > MAX_PROBE_DELAY_MS) probeDelayMs = MIN_PROBE_DELAY_MS;
    scheduleProbe(probeDelayMs);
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
    clearTimeout(reconnectTimer);
    clearTimeout(probeTimer);
    unsubscribeFromStore();
    unsubscribeFromNetInfo();
    appStateSubscription.remove();
  };
}
