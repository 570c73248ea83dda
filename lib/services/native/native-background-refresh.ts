import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

import type { BackgroundRefresh } from '@/lib/services/background-refresh';

const TASK_NAME = 'wardline.background-refresh';
/** The shortest interval that Android accepts; iOS chooses its own. */
const MINIMUM_INTERVAL_MINUTES = 15;

export const nativeBackgroundRefresh: BackgroundRefresh = {
  defineTask(task) {
    TaskManager.defineTask(TASK_NAME, () =>
      task().then(
        () => BackgroundTask.BackgroundTaskResult.Success,
        () => BackgroundTask.BackgroundTaskResult.Failed,
      ),
    );
  },
  start: () =>
    BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
  stop: () => BackgroundTask.unregisterTaskAsync(TASK_NAME),
};
