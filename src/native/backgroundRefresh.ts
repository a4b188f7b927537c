import BackgroundFetch from 'react-native-background-fetch';
import type { BackgroundRefreshService } from '../platform/notifications';

type Task = () => Promise<void>;

const MIN_INTERVAL_MIN = 60;

/** The system penalizes an app that does not report the end of a task. */
async function runTask(task: Task, taskId: string): Promise<void> {
  try {
    await task();
  } finally {
    BackgroundFetch.finish(taskId);
  }
}

export const backgroundRefresh: BackgroundRefreshService = {
  async start(task) {
    await BackgroundFetch.configure(
      {
        minimumFetchInterval: MIN_INTERVAL_MIN,
        stopOnTerminate: false,
        startOnBoot: true,
        enableHeadless: true,
        // Repeating reminders are topped up from the cache even when offline.
        requiredNetworkType: BackgroundFetch.NETWORK_TYPE_NONE,
      },
      taskId => runTask(task, taskId),
      taskId => BackgroundFetch.finish(taskId),
    );
  },
  async stop() {
    await BackgroundFetch.stop();
  },
};

/** Android runs `task` after the app has been terminated. iOS relaunches the whole app instead. */
export function registerHeadlessRefresh(task: Task): void {
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) => {
    if (timeout) {
      BackgroundFetch.finish(taskId);
    } else {
      await runTask(task, taskId);
    }
  });
}
