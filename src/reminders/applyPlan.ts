import type { NotificationService } from '../platform/notifications';
import type { Services } from '../platform/services';
import type {
  NotificationPlan,
  PendingNotification,
} from './planNotifications';
import { reminderStore } from './reminderStore';

type PlanServices = Pick<Services, 'clock' | 'notifications'>;

/** What this process has scheduled, by id, so an unchanged one is not sent again. */
const scheduledContent = new Map<string, string>();

/** Returns the ids that were pending before the call. */
export async function cancelOthers(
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
  { notifications, clock }: PlanServices,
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

/** `reminders` keeps its identity unless it changes, since a change starts a sync. */
function savePlan({
  changedReminders,
  expiredIds,
  slots,
  syncedAt,
}: NotificationPlan): void {
  if (changedReminders.length > 0 || expiredIds.length > 0) {
    reminderStore.update(stored => ({
      slots,
      syncedAt,
      reminders: stored.reminders
        .filter(({ id }) => !expiredIds.includes(id))
        .map(
          reminder =>
            changedReminders.find(({ id }) => id === reminder.id) ?? reminder,
        ),
    }));
  } else if (
    JSON.stringify(slots) !== JSON.stringify(reminderStore.getValue().slots)
  ) {
    reminderStore.update(stored => ({ ...stored, slots, syncedAt }));
  }
}

export async function applyPlan(
  services: PlanServices,
  plan: NotificationPlan,
): Promise<void> {
  const { notifications } = services;
  // Cancelling first keeps the number of pending notifications within the limit.
  const previousIds = await cancelOthers(notifications, [
    ...plan.pending.map(({ notification }) => notification.id),
    ...plan.overdueIds,
  ]);
  for (const notification of plan.dueNow) {
    await notifications.display(notification);
  }
  savePlan(plan);
  await scheduleChanged(services, plan.pending, previousIds);
  await reminderStore.flush();
}
