import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'check-notifications';

// The shortest interval that Android allows. Both systems treat it as a lower bound.
const MINIMUM_INTERVAL_MINUTES = 15;

/** Call at module scope: the system runs the task without mounting any component. */
export function defineBackgroundTask(runTask) {
  defineTask(TASK_NAME, () =>
    runTask().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
}

/** @type {import('../contract').BackgroundTaskService} */
export const backgroundTask = {
  register: () => registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
  unregister: () => unregisterTaskAsync(TASK_NAME),
};
