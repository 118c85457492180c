import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { backgroundTask, defineBackgroundTask } from './backgroundTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  ...jest.requireActual('expo-background-task/build/BackgroundTask.types'),
  registerTaskAsync: jest.fn(),
}));

function defineAndGetTask(runTask) {
  defineBackgroundTask(runTask);
  const [name, execute] = defineTask.mock.lastCall;
  return { name, execute };
}

test('the task is registered under the name that it was defined with', async () => {
  const { name } = defineAndGetTask(async () => {});

  await backgroundTask.register();

  expect(registerTaskAsync).toHaveBeenCalledWith(name, { minimumInterval: 15 });
});

test('a finished run is reported as a success', async () => {
  const { execute } = defineAndGetTask(async () => {});

  expect(await execute()).toBe(BackgroundTaskResult.Success);
});

test('a rejected run is reported as a failure', async () => {
  const { execute } = defineAndGetTask(() => Promise.reject(new Error('Network Error')));

  expect(await execute()).toBe(BackgroundTaskResult.Failed);
});
