import type { EventType } from '@naqous/domain';
import type { Church } from '../api/types';
import type { Occurrence } from '../schedule/occurrence';

export type ReminderRepeat = 'once' | 'always';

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
  const entryId = getEntryId(occurrence);
  const isOneDateOfRule = repeat === 'once' && occurrence.ruleId !== null;
  return {
    id: isOneDateOfRule ? occurrence.key : entryId,
    churchId: church.id,
    entryId,
    repeat,
    date: occurrence.date,
    nameEn: church.nameEn,
    nameAr: church.nameAr,
    eventType: occurrence.eventType,
    titleEn: occurrence.titleEn,
    titleAr: occurrence.titleAr,
  };
}

export function coversOccurrence(
  reminder: Reminder,
  occurrence: Occurrence,
): boolean {
  return (
    reminder.id === occurrence.key || reminder.id === getEntryId(occurrence)
  );
}
