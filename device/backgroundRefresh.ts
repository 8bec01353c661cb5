import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'rainvane.refresh-widgets';
const MINIMUM_INTERVAL_MINUTES = 30;

/** Call at the top level of the entry file: the system runs the task without mounting the app. */
export function registerBackgroundRefresh(refresh: () => Promise<void>): Promise<void> {
  defineTask(TASK_NAME, () =>
    refresh().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  return registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
}
