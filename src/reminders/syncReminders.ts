import { create } from 'zustand';
import { useCatalogueStore } from '../catalogue/catalogueStore';
import { i18n } from '../i18n/i18n';
import { chooseLanguage } from '../i18n/language';
import type { Services } from '../platform/services';
import { createScheduleText } from '../schedule/scheduleText';
import { settingsStore } from '../settings/settingsStore';
import { applyPlan, cancelOthers } from './applyPlan';
import { planNotifications } from './planNotifications';
import { reminderStore } from './reminderStore';

type ReminderServices = Pick<Services, 'clock' | 'locale' | 'notifications'>;

/** `hasFailed`: the latest sync did not update every notification. */
export const useReminderSyncStore = create(() => ({ hasFailed: false }));

let queue = Promise.resolve();

/** Keeps the pending notifications as they are, except those of removed reminders. */
async function cancelRemoved({
  notifications,
}: ReminderServices): Promise<void> {
  const { reminders, slots } = reminderStore.getValue();
  const keptIds = slots
    .filter(slot => reminders.some(({ id }) => id === slot.reminderId))
    .map(({ id }) => id);
  await cancelOthers(notifications, keptIds);
}

/**
 * True after a launch from a cache whose latest write failed: planning from it
 * would undo a cancellation. A future timestamp only means that the clock moved.
 */
function isOlderThanSlots(syncedAt: number, now: Date): boolean {
  const slotsSyncedAt = reminderStore.getValue().syncedAt;
  return syncedAt < slotsSyncedAt && slotsSyncedAt <= now.getTime();
}

async function runSync(services: ReminderServices): Promise<void> {
  const { clock, locale } = services;
  await Promise.all([reminderStore.flush(), settingsStore.flush()]);
  if (reminderStore.useStore.getState().status !== 'loaded') {
    return;
  }
  const { reminders, slots: previousSlots } = reminderStore.getValue();
  const { catalogue, syncedAt } = useCatalogueStore.getState();
  if (!catalogue || syncedAt === null) {
    await cancelRemoved(services);
    return;
  }
  if (isOlderThanSlots(syncedAt, clock.getNow())) {
    await cancelRemoved(services);
    throw new Error(`catalogue syncedAt ${syncedAt} precedes the stored slots`);
  }

  const settings = settingsStore.getValue();
  const language =
    settings.language ?? chooseLanguage(locale.getLanguageCodes());
  const plan = planNotifications({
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
  await applyPlan(services, plan);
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
