import { useCatalogueStore } from '../catalogue/catalogueStore';
import type { Unsubscribe } from '../platform/device';
import type { Services } from '../platform/services';
import { settingsStore } from '../settings/settingsStore';
import { openChurchOnTap } from './openChurchOnTap';
import { reminderStore } from './reminderStore';
import { runBackgroundRefresh, setAppRunning } from './runBackgroundRefresh';
import { syncReminders, useReminderSyncStore } from './syncReminders';

/** Keeps notifications in step with reminders, catalogue and settings. */
export function startReminders(services: Services): Unsubscribe {
  const { backgroundRefresh, lifecycle, notifications, storage } = services;
  let isRefreshEnabled: boolean | null = null;

  function startSync(): void {
    syncReminders(services);
  }

  /** The user can turn background refresh off; reminders then follow foreground syncs. */
  function setRefreshEnabled(isEnabled: boolean): void {
    if (isEnabled !== isRefreshEnabled) {
      isRefreshEnabled = isEnabled;
      const request = isEnabled
        ? backgroundRefresh.start(() => runBackgroundRefresh(services))
        : backgroundRefresh.stop();
      request.catch(() => {
        isRefreshEnabled = null;
      });
    }
  }

  setAppRunning(true);
  useReminderSyncStore.setState({ hasFailed: false });
  const unsubscribers = [
    reminderStore.start(storage),
    reminderStore.useStore.subscribe(({ value, status }, previous) => {
      const hasChanged =
        value.reminders !== previous.value.reminders ||
        status !== previous.status;
      if (status === 'loaded' && hasChanged) {
        setRefreshEnabled(value.reminders.length > 0);
        startSync();
      }
    }),
    useCatalogueStore.subscribe(({ catalogue, syncedAt }, previous) => {
      if (catalogue !== previous.catalogue || syncedAt !== previous.syncedAt) {
        startSync();
      }
    }),
    settingsStore.useStore.subscribe(({ value }, previous) => {
      if (
        value.reminderLeadMin !== previous.value.reminderLeadMin ||
        value.language !== previous.value.language
      ) {
        startSync();
      }
    }),
    lifecycle.subscribeToForeground(startSync),
    openChurchOnTap(notifications),
  ];
  return () => {
    setAppRunning(false);
    unsubscribers.forEach(unsubscribe => unsubscribe());
  };
}
