import { onlineManager } from '@tanstack/react-query';

import { createStore } from '@/lib/store';

import { monitorConnectivity } from './connectivity';

function startMonitor() {
  jest.useFakeTimers();
  const isOnline = createStore(true);
  const probeServer = jest.fn(async () => isOnline.setState(true));
  monitorConnectivity(isOnline, probeServer);
  return { isOnline, probeServer };
}

test('doubles the probe delay when a request fails again right after a probe', async () => {
  const { isOnline, probeServer } = startMonitor();
  isOnline.setState(false);
  await jest.advanceTimersByTimeAsync(1000);

  isOnline.setState(false);
  await jest.advanceTimersByTimeAsync(1999);

  expect(probeServer).toHaveBeenCalledTimes(1);
});

test('resets the probe delay after a stable online period', async () => {
  const { isOnline, probeServer } = startMonitor();
  isOnline.setState(false);
  await jest.advanceTimersByTimeAsync(60_000);

  isOnline.setState(false);
  await jest.advanceTimersByTimeAsync(1000);

  expect(probeServer).toHaveBeenCalledTimes(2);
});

test('reports a second reconnect to the query cache only 5 s after the first', () => {
  const { isOnline } = startMonitor();
  [false, true, false, true].forEach((state) => isOnline.setState(state));

  jest.advanceTimersByTime(4999);
  const stateBeforeInterval = onlineManager.isOnline();
  jest.advanceTimersByTime(1);

  expect([stateBeforeInterval, onlineManager.isOnline()]).toEqual([false, true]);
});
