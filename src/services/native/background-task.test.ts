import { registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { registerBackgroundTask } from './background-task';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => {}),
}));

const runDefinedTask = () => defineTask.mock.lastCall[1]();

test('registers the task that it defines', () => {
  registerBackgroundTask(async () => {});

  expect(registerTaskAsync).toHaveBeenCalledWith(defineTask.mock.lastCall[0], {
    minimumInterval: 15,
  });
});

test('reports success to the system', async () => {
  registerBackgroundTask(async () => {});

  expect(await runDefinedTask()).toBe(1);
});

test('reports a rejection as a failure', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  registerBackgroundTask(() => Promise.reject(new Error('failed')));

  expect(await runDefinedTask()).toBe(2);
});
