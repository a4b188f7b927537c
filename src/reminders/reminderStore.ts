import { EVENT_TYPES, isValidDate } from '@naqous/domain';
import type { Occurrence } from '../schedule/occurrence';
import { createPersistedStore } from '../storage/createPersistedStore';
import { isRecord } from '../storage/isRecord';
import { coversOccurrence, type Reminder, type ReminderSlot } from './reminder';

interface StoredReminders {
  reminders: Reminder[];
  /** In order of `fireMs`. */
  slots: ReminderSlot[];
}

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
    (value.repeat === 'once' || value.repeat === 'always') &&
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
  const { reminders, slots } = isRecord(stored)
    ? stored
    : { reminders: [], slots: [] };
  return {
    reminders: Array.isArray(reminders) ? reminders.filter(isReminder) : [],
    slots: Array.isArray(slots) ? slots.filter(isSlot) : [],
  };
}

export const reminderStore = createPersistedStore<StoredReminders>({
  key: 'reminders',
  initialValue: { reminders: [], slots: [] },
  parse: parseStoredReminders,
});

export function useReminder(occurrence: Occurrence): Reminder | undefined {
  return reminderStore.useStore(({ value }) =>
    value.reminders.find(reminder => coversOccurrence(reminder, occurrence)),
  );
}

/** A rule has either one repeating reminder or any number for single dates. */
export function addReminder(added: Reminder): void {
  const isSuperseded = (reminder: Reminder) =>
    reminder.id === added.id ||
    (reminder.entryId === added.entryId && reminder.repeat !== added.repeat);
  reminderStore.update(stored => ({
    ...stored,
    reminders: [...stored.reminders.filter(old => !isSuperseded(old)), added],
  }));
}

export function removeReminder(reminderId: string): void {
  reminderStore.update(stored => ({
    ...stored,
    reminders: stored.reminders.filter(({ id }) => id !== reminderId),
  }));
}
