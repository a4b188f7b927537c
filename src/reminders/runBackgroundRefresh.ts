import { syncCatalogue } from '../catalogue/syncCatalogue';
import type { Services } from '../platform/services';
import { startSettings } from '../settings/startSettings';
import { reminderStore } from './reminderStore';
import { syncReminders } from './syncReminders';

let isAppRunning = false;

/** While the app runs it owns the stores, and starting them again would reset them. */
export function setAppRunning(isRunning: boolean): void {
  isAppRunning = isRunning;
}

/**
 * Syncs the catalogue and then the reminders, which are topped up from the
 * cache when the server is unreachable. It also works in a process that has
 * not mounted the app, such as Android's headless task.
 */
export async function runBackgroundRefresh(services: Services): Promise<void> {
  const stopFunctions = isAppRunning
    ? []
    : [startSettings(services), reminderStore.start(services.storage)];
  try {
    await syncCatalogue(services);
    await syncReminders(services);
    const { status, value } = reminderStore.useStore.getState();
    if (status === 'loaded' && value.reminders.length === 0) {
      await services.backgroundRefresh.stop();
    }
  } finally {
    // If the app was opened meanwhile, it has taken the stores over.
    if (!isAppRunning) {
      stopFunctions.forEach(stop => stop());
    }
  }
}
