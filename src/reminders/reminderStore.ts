import { EVENT_TYPES, isValidDate } from '@naqous/domain';
import type { Occurrence } from '../schedule/occurrence';
import { createPersistedStore } from '../storage/createPersistedStore';
import { isRecord } from '../storage/isRecord';
import {
  areRemindersOverlapping,
  coversOccurrence,
  REMINDER_REPEATS,
  type Reminder,
  type ReminderSlot,
} from './reminder';

interface StoredReminders {
  reminders: Reminder[];
  /** In order of `fireMs`. */
  slots: ReminderSlot[];
  /** The catalogue's `syncedAt` when `slots` last changed. */
  syncedAt: number;
}

const EMPTY_VALUE: StoredReminders = { reminders: [], slots: [], syncedAt: 0 };

function isDate(value: unknown): boolean {
  return typeof value === 'string' && isValidDate(value);
}

function isReminder(value: unknown): value is Reminder {
  return (
    isRecord(value) &&
    [value.id, value.churchId, value.entryId].every(
      field => typeof field === 'string',
    ) &&
    [value.nameEn, value.nameAr, value.titleEn, value.titleAr].every(
      field => field === null || typeof field === 'string',
    ) &&
    REMINDER_REPEATS.some(repeat => repeat === value.repeat) &&
    isDate(value.date) &&
    EVENT_TYPES.some(type => type === value.eventType)
  );
}

function isSlot(value: unknown): value is ReminderSlot {
  return (
    isRecord(value) &&
    [value.id, value.reminderId].every(field => typeof field === 'string') &&
    [value.startMs, value.fireMs].every(Number.isFinite) &&
    isDate(value.date) &&
    ['scheduled', 'cancelled', 'unlisted'].some(state => state === value.state)
  );
}

function parseStoredReminders(stored: unknown): StoredReminders {
  const { reminders, slots, syncedAt } = isRecord(stored)
    ? stored
    : EMPTY_VALUE;
  return {
    reminders: Array.isArray(reminders) ? reminders.filter(isReminder) : [],
    slots: Array.isArray(slots) ? slots.filter(isSlot) : [],
    syncedAt: typeof syncedAt === 'number' ? syncedAt : 0,
  };
}

export const reminderStore = createPersistedStore<StoredReminders>({
  key: 'reminders',
  initialValue: EMPTY_VALUE,
  parse: parseStoredReminders,
});

export function useReminder(occurrence: Occurrence): Reminder | undefined {
  return reminderStore.useStore(({ value }) =>
    value.reminders.find(reminder => coversOccurrence(reminder, occurrence)),
  );
}

/** Replaces the reminders that cover one of the same occurrences. */
export function addReminder(added: Reminder): void {
  reminderStore.update(stored => ({
    ...stored,
    reminders: [
      ...stored.reminders.filter(
        other => !areRemindersOverlapping(other, added),
      ),
      added,
    ],
  }));
}

export function removeReminder(reminderId: string): void {
  reminderStore.update(stored => ({
    ...stored,
    reminders: stored.reminders.filter(({ id }) => id !== reminderId),
  }));
}
