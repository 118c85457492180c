import { useAuthStore } from '../../api/authStore';

let lastTask = Promise.resolve();

/**
 * Runs changes to the phone's notifications one at a time. Otherwise a poll and the background task
 * could both show one event, or a reminder could be scheduled just after log-out removed them all.
 */
export function enqueueDeviceTask(task) {
  const result = lastTask.then(task);
  lastTask = result.catch(() => {});
  return result;
}

/** Like `enqueueDeviceTask`, but skips the task if `userId` has logged out in the meantime. */
export function enqueueUserTask(userId, task) {
  return enqueueDeviceTask(() => useAuthStore.getState().userId === userId && task());
}
