import { createFakePushService } from '../../../../dev/fakes/push';
import { applySchedule } from './apply-schedule';

const NOW = 600_000;
const options = { now: NOW, shouldReplaceAll: false };

function buildNotification(id, fields = {}) {
  return { id, title: id, body: '', url: '', channel: 'parking', fireAt: NOW + 1000, ...fields };
}

/** The fake's clock stays at zero, so it delivers nothing. */
function createPush(...scheduled) {
  const push = createFakePushService({ clock: { now: () => 0 }, initialState: { scheduled } });
  jest.spyOn(push, 'schedule');
  return push;
}

test('adds, changes and cancels to match the expected list', async () => {
  const push = createPush(buildNotification('changed'), buildNotification('obsolete'));
  const expected = [buildNotification('changed', { body: 'New' }), buildNotification('added')];

  await applySchedule(push, expected, options);

  expect(push.getState().scheduled).toEqual(expected);
});

test.each([
  [false, 0],
  [true, 1],
])('shouldReplaceAll=%p schedules an unchanged one %d times', async (shouldReplaceAll, count) => {
  const push = createPush(buildNotification('same'));

  await applySchedule(push, [buildNotification('same')], { now: NOW, shouldReplaceAll });

  expect(push.schedule).toHaveBeenCalledTimes(count);
});

test('keeps a notification that just came due, and cancels a stale one', async () => {
  const due = buildNotification('due', { fireAt: NOW - 1000 });
  const push = createPush(buildNotification('stale', { fireAt: NOW - 120_000 }), due);

  await applySchedule(push, [], options);

  expect(push.getState().scheduled).toEqual([due]);
});

test('schedules the rest after a refusal, and then rejects', async () => {
  const push = createPush();
  push.schedule.mockRejectedValueOnce(new Error('refused'));

  const result = applySchedule(
    push,
    ['first', 'second'].map((id) => buildNotification(id)),
    options,
  );

  await expect(result).rejects.toThrow('Failed to schedule 1 notifications');
  expect(push.getState().scheduled).toMatchObject([{ id: 'second' }]);
});
