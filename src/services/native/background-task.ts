import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'evenside.background-refresh';
/** The shortest interval that Android allows. Both systems may wait much longer. */
const MINIMUM_INTERVAL_MIN = 15;

export function registerBackgroundTask(runTask: () => Promise<void>): void {
  defineTask(TASK_NAME, async () => {
    try {
      await runTask();
      return BackgroundTaskResult.Success;
    } catch (error) {
      console.warn('Background refresh failed', error);
      return BackgroundTaskResult.Failed;
    }
  });
  registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MIN }).catch((error) =>
    console.warn('Background refresh is unavailable', error),
  );
}
