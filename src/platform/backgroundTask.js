import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

const TASK = 'send-outbox';
const SHORTEST_INTERVAL_MINUTES = 15;

/** Must run as the bundle loads: the system may start the app for this alone, with no screen. */
export function defineBackgroundTask(work) {
  TaskManager.defineTask(TASK, () =>
    work().then(
      () => BackgroundTask.BackgroundTaskResult.Success,
      () => BackgroundTask.BackgroundTaskResult.Failed,
    ),
  );
}

export const registerBackgroundTask = () =>
  BackgroundTask.registerTaskAsync(TASK, { minimumInterval: SHORTEST_INTERVAL_MINUTES });
