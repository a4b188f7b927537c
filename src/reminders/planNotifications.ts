import type { Schedule } from '@naqous/domain';
import { findChurchEntry, type LocalCatalogue } from '../catalogue/catalogue';
import type { LocalNotification } from '../platform/notifications';
import { toSchedule } from '../schedule/occurrence';
import type { ScheduleText } from '../schedule/scheduleText';
import { buildNotification } from './buildNotification';
import { followSuccessorRule } from './followSuccessorRule';
import {
  isDueNow,
  planSlots,
  type PlanContext,
  type PlannedSlot,
} from './planSlots';
import type { Reminder, ReminderSlot } from './reminder';

/** iOS keeps 64 pending notifications per app and drops the others silently. */
const MAX_PENDING_COUNT = 50;
const EMPTY_SCHEDULE: Schedule = { rules: [], events: [], exceptions: [] };

interface PlanInput extends PlanContext {
  reminders: Reminder[];
  catalogue: LocalCatalogue;
  syncedAt: number;
  text: ScheduleText;
}

export interface PendingNotification {
  notification: LocalNotification;
  fireAt: Date;
}

export interface NotificationPlan {
  /** Reminders that now follow another rule. */
  changedReminders: Reminder[];
  /** One-time reminders whose service has started. */
  expiredIds: string[];
  slots: ReminderSlot[];
  syncedAt: number;
  pending: PendingNotification[];
  dueNow: LocalNotification[];
  /** Past their `fireMs` and still correct. Android can deliver an alarm late. */
  overdueIds: string[];
}

function getSchedule(catalogue: LocalCatalogue, reminder: Reminder): Schedule {
  const entry = findChurchEntry(catalogue, reminder.churchId);
  return entry ? toSchedule(entry.church, entry.denomination) : EMPTY_SCHEDULE;
}

/** Two reminders reach the same occurrence when one's rule replaces the other's. */
function removeDuplicates(planned: PlannedSlot[]): PlannedSlot[] {
  const entries = planned.map(
    item => [item.occurrence?.key ?? item.slot.id, item] as const,
  );
  return [...new Map(entries).values()];
}

export function planNotifications(input: PlanInput): NotificationPlan {
  const { reminders, catalogue, syncedAt, text, now } = input;

  function build(planned: PlannedSlot, shownAt: Date): LocalNotification {
    const entry = findChurchEntry(catalogue, planned.reminder.churchId);
    return buildNotification(planned, { entry, shownAt, syncedAt, text });
  }

  const currentReminders = reminders.map(reminder =>
    followSuccessorRule(reminder, getSchedule(catalogue, reminder), input),
  );
  const planned = currentReminders
    .flatMap(reminder =>
      planSlots(reminder, getSchedule(catalogue, reminder), input),
    )
    .sort((a, b) => a.slot.fireMs - b.slot.fireMs);
  const distinct = removeDuplicates(planned);

  return {
    changedReminders: currentReminders.filter(
      reminder => !reminders.includes(reminder),
    ),
    expiredIds: reminders
      .filter(({ repeat }) => repeat === 'once')
      .map(({ id }) => id)
      .filter(id => !planned.some(({ slot }) => slot.reminderId === id)),
    slots: planned.map(({ slot }) => slot),
    syncedAt,
    pending: distinct
      .filter(({ slot }) => slot.fireMs > now.getTime())
      .slice(0, MAX_PENDING_COUNT)
      .map(item => {
        const fireAt = new Date(item.slot.fireMs);
        return { notification: build(item, fireAt), fireAt };
      }),
    overdueIds: distinct
      .filter(item => item.slot.fireMs <= now.getTime() && !isDueNow(item, now))
      .map(({ slot }) => slot.id),
    dueNow: distinct
      .filter(item => isDueNow(item, now))
      .map(item => build(item, now)),
  };
}
