import { getCalendarDay, type EventType } from '@naqous/domain';
import type { Church } from '../api/types';
import type { Occurrence } from '../schedule/occurrence';

/** `weekly` repeats on one weekday of a rule, and `always` on all of them. */
export const REMINDER_REPEATS = ['once', 'weekly', 'always'] as const;
export type ReminderRepeat = (typeof REMINDER_REPEATS)[number];

/** The names and titles are copies, for when the church or service is removed. */
export interface Reminder {
  id: string;
  churchId: string;
  /** The id of a rule or a one-off event. */
  entryId: string;
  repeat: ReminderRepeat;
  /** The date of the occurrence whose bell was pressed. */
  date: string;
  nameEn: string | null;
  nameAr: string | null;
  eventType: EventType;
  titleEn: string | null;
  titleAr: string | null;
}

/** What the app last knew about one date of a reminder. */
export interface ReminderSlot {
  /** Also the notification's id. */
  id: string;
  reminderId: string;
  date: string;
  startMs: number;
  fireMs: number;
  /** `unlisted`: replaced by other times, or removed from the timetable. */
  state: 'scheduled' | 'cancelled' | 'unlisted';
}

function getEntryId({ ruleId, eventId, key }: Occurrence): string {
  return ruleId ?? eventId ?? key;
}

export function createReminder(
  church: Church,
  occurrence: Occurrence,
  repeat: ReminderRepeat,
): Reminder {
  return {
    id: `${occurrence.key}:${repeat}`,
    churchId: church.id,
    entryId: getEntryId(occurrence),
    repeat,
    date: occurrence.date,
    nameEn: church.nameEn,
    nameAr: church.nameAr,
    eventType: occurrence.eventType,
    titleEn: occurrence.titleEn,
    titleAr: occurrence.titleAr,
  };
}

export function coversDate(reminder: Reminder, date: string): boolean {
  switch (reminder.repeat) {
    case 'once':
      return date === reminder.date;
    case 'weekly':
      return (
        getCalendarDay(date).weekday === getCalendarDay(reminder.date).weekday
      );
    case 'always':
      return true;
  }
}

/** A reminder for a one-off event follows it to any date. */
export function coversOccurrence(
  reminder: Reminder,
  occurrence: Occurrence,
): boolean {
  return (
    reminder.entryId === getEntryId(occurrence) &&
    (occurrence.eventId !== null || coversDate(reminder, occurrence.date))
  );
}

export function areRemindersOverlapping(a: Reminder, b: Reminder): boolean {
  return (
    a.entryId === b.entryId && (coversDate(a, b.date) || coversDate(b, a.date))
  );
}
