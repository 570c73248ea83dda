import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

import { nativeBackgroundRefresh } from './native-background-refresh';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

function defineTask(task = async () => {}) {
  nativeBackgroundRefresh.defineTask(task);
  const [taskName, runTask] = jest.mocked(TaskManager.defineTask).mock.lastCall;
  return { taskName, runTask };
}

test('registers the defined task at a 15-minute interval', async () => {
  const { taskName } = defineTask();

  await nativeBackgroundRefresh.start();

  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});

test('unregisters the defined task on stop', async () => {
  const { taskName } = defineTask();

  await nativeBackgroundRefresh.stop();

  expect(BackgroundTask.unregisterTaskAsync).toHaveBeenCalledWith(taskName);
});

test('reports success when the task resolves', async () => {
  expect(await defineTask().runTask()).toBe(BackgroundTask.BackgroundTaskResult.Success);
});

test('reports failure when the task rejects', async () => {
  const { runTask } = defineTask(() => Promise.reject(new Error('Network error')));

  expect(await runTask()).toBe(BackgroundTask.BackgroundTaskResult.Failed);
});
