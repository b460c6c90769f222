import AsyncStorage from '@react-native-async-storage/async-storage';

import { createDataLayer } from '@/sync/data-layer';

import { createFakePushService } from '../../../../dev/fakes/push';
import { createMemoryTokenStorage, createUnsignedToken } from '../../../../dev/fakes/token-storage';
import { installFakeApi } from '../../../../dev/testing/fake-api';
import { buildSession } from '../../../../dev/testing/reminder-fixtures';
import { parseJanuaryTime } from '../../../../dev/testing/zone-fixtures';
import { runBackgroundRefresh } from './run-background-refresh';

const clock = { now: () => parseJanuaryTime('11 14:14') };
const sessionPage = { items: [buildSession('11 14:00', '11 15:00')], nextCursor: null };

/** Runs the task in a new process, by default with an empty system schedule. */
async function launchTask(token = createUnsignedToken('account'), scheduled = []) {
  const tokenStorage = createMemoryTokenStorage(token);
  const services = { apiUrl: 'http://127.0.0.1:8000', clock, tokenStorage };
  const push = createFakePushService({ clock });
  push.updateState({ scheduled });
  await runBackgroundRefresh(createDataLayer(services, AsyncStorage), push);
  return push.getState();
}

beforeEach(() => AsyncStorage.clear());

test('schedules a session that another phone started', async () => {
  installFakeApi({ 'GET /meter-sessions': sessionPage });

  expect((await launchTask()).scheduled).toMatchObject([{ title: 'Your meter has expired' }]);
});

test('schedules from the cache while offline', async () => {
  installFakeApi({ 'GET /meter-sessions': sessionPage });
  await launchTask();
  globalThis.fetch = () => Promise.reject(new TypeError('Network request failed'));

  expect((await launchTask()).scheduled).toMatchObject([{ title: 'Your meter has expired' }]);
});

test('keeps a meter’s reminder while offline after the cache was lost', async () => {
  installFakeApi({ 'GET /meter-sessions': sessionPage });
  const { scheduled } = await launchTask();
  await AsyncStorage.clear();
  globalThis.fetch = () => Promise.reject(new TypeError('Network request failed'));

  const state = await launchTask(undefined, scheduled);

  expect(state.scheduled).toMatchObject([{ title: 'Your meter has expired' }]);
});

test('cancels a meter’s reminder once the server lists no session', async () => {
  installFakeApi({ 'GET /meter-sessions': sessionPage });
  const { scheduled } = await launchTask();
  await AsyncStorage.clear();
  installFakeApi({});

  expect((await launchTask(undefined, scheduled)).scheduled).toEqual([]);
});

test('shows the alert notifications that are due', async () => {
  const items = [{ deliveryIds: ['1'], alertId: 'alert', title: 'Blizzard Warning', body: '' }];
  installFakeApi({ 'GET /push-tokens/fake-installation/notifications': { items } });

  expect((await launchTask()).delivered).toMatchObject([{ title: 'Blizzard Warning' }]);
});

test('makes no request for a guest', async () => {
  const requests = installFakeApi({});

  await launchTask(null);

  expect(requests).toEqual([]);
});
