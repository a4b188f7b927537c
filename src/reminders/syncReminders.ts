import { create } from 'zustand';
import { useCatalogueStore } from '../catalogue/catalogueStore';
import { i18n } from '../i18n/i18n';
import { chooseLanguage } from '../i18n/language';
import type { NotificationService } from '../platform/notifications';
import type { Services } from '../platform/services';
import { createScheduleText } from '../schedule/scheduleText';
import { settingsStore } from '../settings/settingsStore';
import {
  planNotifications,
  type PendingNotification,
} from './planNotifications';
import type { Reminder, ReminderSlot } from './reminder';
import { reminderStore } from './reminderStore';

type ReminderServices = Pick<Services, 'clock' | 'locale' | 'notifications'>;

/** `hasFailed`: the system refused part of the latest sync. */
export const useReminderSyncStore = create(() => ({ hasFailed: false }));

/** What this process has scheduled, by id, so an unchanged one is not sent again. */
const scheduledContent = new Map<string, string>();
let queue = Promise.resolve();

/** Returns the ids that were pending before the call. */
async function cancelOthers(
  notifications: NotificationService,
  keptIds: string[],
): Promise<string[]> {
  const pendingIds = await notifications.getPendingIds();
  for (const id of pendingIds.filter(value => !keptIds.includes(value))) {
    await notifications.cancel(id);
  }
  return pendingIds;
}

async function scheduleChanged(
  { notifications, clock }: ReminderServices,
  pending: PendingNotification[],
  previousIds: string[],
): Promise<void> {
  for (const { notification, fireAt } of pending) {
    const content = JSON.stringify([notification, fireAt]);
    const isUnchanged =
      previousIds.includes(notification.id) &&
      scheduledContent.get(notification.id) === content;
    if (!isUnchanged && fireAt > clock.getNow()) {
      await notifications.schedule(notification, fireAt);
      scheduledContent.set(notification.id, content);
    }
  }
}

/** Also removes each one-time reminder of `planned` that has no slot left. */
function saveSlots(planned: Reminder[], slots: ReminderSlot[]): void {
  const expired = planned.filter(
    ({ id, repeat }) =>
      repeat === 'once' && !slots.some(slot => slot.reminderId === id),
  );
  const storedSlots = reminderStore.getValue().slots;
  if (
    expired.length > 0 ||
    JSON.stringify(slots) !== JSON.stringify(storedSlots)
  ) {
    reminderStore.update(({ reminders }) => ({
      slots,
      reminders:
        expired.length > 0
          ? reminders.filter(reminder => !expired.includes(reminder))
          : reminders,
    }));
  }
}

async function runSync(services: ReminderServices): Promise<void> {
  const { clock, locale, notifications } = services;
  await Promise.all([reminderStore.flush(), settingsStore.flush()]);
  if (reminderStore.useStore.getState().status !== 'loaded') {
    return;
  }
  const { reminders, slots: previousSlots } = reminderStore.getValue();
  const { catalogue, syncedAt } = useCatalogueStore.getState();
  if (!catalogue || syncedAt === null) {
    const keptSlots = previousSlots.filter(slot =>
      reminders.some(({ id }) => id === slot.reminderId),
    );
    await cancelOthers(
      notifications,
      keptSlots.map(({ id }) => id),
    );
    return;
  }

  const settings = settingsStore.getValue();
  const language =
    settings.language ?? chooseLanguage(locale.getLanguageCodes());
  const { slots, pending, dueNow, overdueIds } = planNotifications({
    reminders,
    previousSlots,
    catalogue,
    syncedAt,
    leadMin: settings.reminderLeadMin,
    now: clock.getNow(),
    text: createScheduleText(i18n.getFixedT(language), language, {
      timeZone: locale.getTimeZone(),
      uses24HourClock: locale.uses24HourClock(),
    }),
  });
  // Cancelling first keeps the number of pending notifications within the limit.
  const previousIds = await cancelOthers(notifications, [
    ...pending.map(({ notification }) => notification.id),
    ...overdueIds,
  ]);
  for (const notification of dueNow) {
    await notifications.display(notification);
  }
  saveSlots(reminders, slots);
  await scheduleChanged(services, pending, previousIds);
  await reminderStore.flush();
}

/**
 * Makes the system's pending notifications match the reminders and the
 * catalogue. Calls run one at a time and never reject; the next one repairs a failure.
 */
export function syncReminders(services: ReminderServices): Promise<void> {
  queue = queue
    .then(() => runSync(services))
    .then(
      () => useReminderSyncStore.setState({ hasFailed: false }),
      () => useReminderSyncStore.setState({ hasFailed: true }),
    );
  return queue;
}
