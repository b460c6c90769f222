import { createSerialQueue } from './serial-queue';

test('a task starts after the previous one has finished', async () => {
  const enqueueTask = createSerialQueue();
  const events = [];
  async function runTask(name) {
    events.push(`start ${name}`);
    await Promise.resolve();
    events.push(`end ${name}`);
  }

  await Promise.all([enqueueTask(() => runTask('a')), enqueueTask(() => runTask('b'))]);

  expect(events).toEqual(['start a', 'end a', 'start b', 'end b']);
});

test('a rejection reaches only the caller of its task', async () => {
  const enqueueTask = createSerialQueue();

  const first = enqueueTask(() => Promise.reject(new Error('failed')));
  const second = enqueueTask(async () => 2);

  await expect(first).rejects.toThrow('failed');
  expect(await second).toBe(2);
});
