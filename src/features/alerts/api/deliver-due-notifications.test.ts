import createClient from 'openapi-fetch';

import type { paths } from '@/api/schema';

import { createFakePushService } from '../../../../dev/fakes/push';
import { deliverDueNotifications } from './deliver-due-notifications';

const NOTIFICATION = { deliveryIds: ['d1'], title: 'Wind Advisory', body: 'Gusts.', alertId: 'a1' };

/** A server with one due notification. `statuses` overrides responses by last path segment. */
function createScenario(statuses: Record<string, number> = {}) {
  const requestNames: string[] = [];
  let items = [NOTIFICATION];
  const api = createClient<paths>({
    baseUrl: 'http://127.0.0.1:8000',
    async fetch(request) {
      const name = request.url.split('/').at(-1) ?? '';
      requestNames.push(name);
      if (statuses[name]) return Response.json({}, { status: statuses[name] });
      if (name === 'acknowledgements') items = [];
      return Response.json({ items });
    },
  });
  const push = createFakePushService({ clock: { now: () => 0 } });
  return {
    push,
    requestNames,
    deliver: () => deliverDueNotifications({ api, push, userId: 'u1' }),
  };
}

test('shows a due notification that opens its alert', async () => {
  const { push, deliver } = createScenario();

  await deliver();

  expect(push.getState().delivered).toMatchObject([
    { title: 'Wind Advisory', body: 'Gusts.', url: 'evenside://alerts/a1' },
  ]);
});

test('two simultaneous calls show it once', async () => {
  const { deliver } = createScenario();

  expect(await Promise.all([deliver(), deliver()])).toEqual([1, 0]);
});

test('a repeat after a failed acknowledgement replaces the first notification', async () => {
  const { push, deliver } = createScenario({ acknowledgements: 503 });

  await expect(deliver()).rejects.toMatchObject({ status: 503 });
  await expect(deliver()).rejects.toMatchObject({ status: 503 });

  expect(push.getState().delivered).toHaveLength(1);
});

test('does not acknowledge a notification that the system refused', async () => {
  const { push, requestNames, deliver } = createScenario();
  jest.spyOn(push, 'send').mockRejectedValue(new Error('refused'));

  await expect(deliver()).rejects.toThrow('refused');

  expect(requestNames).toEqual(['notifications']);
});

test('collects nothing without permission', async () => {
  const { push, requestNames, deliver } = createScenario();
  push.setPermission({ status: 'denied' });

  await deliver();

  expect(requestNames).toEqual([]);
});

test('registers again when the server does not know the token', async () => {
  const { requestNames, deliver } = createScenario({ notifications: 404 });

  await deliver();

  expect(requestNames).toEqual(['notifications', 'push-tokens']);
});

test('a notification stays due while the alerts channel is blocked', async () => {
  const { push, requestNames, deliver } = createScenario();
  push.setPermission({ blockedChannels: ['alerts'] });

  await deliver();

  expect(requestNames).toEqual([]);
});
