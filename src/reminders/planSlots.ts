import {
  addDays,
  listDates,
  ruleOccursOn,
  type Schedule,
} from '@naqous/domain';
import {
  getBeirutDate,
  MS_PER_MINUTE,
  toBeirutEpochMs,
} from '../schedule/beirutTime';
import { expandOccurrencesBetween } from '../schedule/expandOccurrences';
import type { Occurrence } from '../schedule/occurrence';
import { coversDate, type Reminder, type ReminderSlot } from './reminder';

/** A repeating reminder is planned this far ahead, and topped up at each sync. */
const HORIZON_DAYS = 366;
const MAX_DATES_PER_REMINDER = 30;

export interface PlannedSlot {
  slot: ReminderSlot;
  reminder: Reminder;
  /** Null when the slot is unlisted. */
  occurrence: Occurrence | null;
  previous: ReminderSlot | undefined;
}

export interface PlanContext {
  previousSlots: ReminderSlot[];
  leadMin: number;
  now: Date;
}

interface ExpectedStart {
  id: string;
  date: string;
  startTime: string;
}

/** The dates that the rule or event itself names, before overrides and exceptions. */
function listExpectedStarts(
  reminder: Reminder,
  schedule: Schedule,
  today: string,
): ExpectedStart[] {
  const event = schedule.events.find(({ id }) => id === reminder.entryId);
  if (event) {
    return [{ id: event.id, date: event.date, startTime: event.startTime }];
  }
  const rule = schedule.rules.find(({ id }) => id === reminder.entryId);
  if (!rule) {
    return [];
  }
  const dates =
    reminder.repeat === 'once'
      ? [reminder.date]
      : listDates(today, addDays(today, HORIZON_DAYS));
  return dates
    .filter(date => coversDate(reminder, date))
    .filter(date =>
      ruleOccursOn(rule, date, schedule.easterCalendar ?? 'western'),
    )
    .slice(0, MAX_DATES_PER_REMINDER)
    .map(date => ({
      id: `${rule.id}:${date}`,
      date,
      startTime: rule.startTime,
    }));
}

/**
 * The reminder's own occurrence, else another of its type at the same time:
 * when a summer 10:00 mass replaces the regular 10:00, there is still a mass.
 */
export function findOccurrence(
  reminder: Reminder,
  schedule: Schedule,
  date: string,
  startMs: number,
): Occurrence | null {
  const occurrences = expandOccurrencesBetween(schedule, date, date);
  return (
    occurrences.find(
      ({ ruleId, eventId }) => (ruleId ?? eventId) === reminder.entryId,
    ) ??
    occurrences.find(
      ({ eventType, startAt }) =>
        eventType === reminder.eventType && startAt.getTime() === startMs,
    ) ??
    null
  );
}

function getState(occurrence: Occurrence | null): ReminderSlot['state'] {
  if (!occurrence) {
    return 'unlisted';
  }
  return occurrence.status === 'cancelled' ? 'cancelled' : 'scheduled';
}

/**
 * Plans the upcoming dates of one reminder. `schedule` is empty for a church
 * that has left the catalogue. The first date that the timetable no longer
 * names is kept, so that the user is told.
 */
export function planSlots(
  reminder: Reminder,
  schedule: Schedule,
  { previousSlots, leadMin, now }: PlanContext,
): PlannedSlot[] {
  const nowMs = now.getTime();
  const knownSlots = previousSlots.filter(
    slot => slot.reminderId === reminder.id && slot.startMs > nowMs,
  );
  const starts = listExpectedStarts(reminder, schedule, getBeirutDate(now)).map(
    ({ id, date, startTime }) => ({
      id,
      date,
      startMs: toBeirutEpochMs(date, startTime),
    }),
  );
  const removedStart = knownSlots.find(
    slot => !starts.some(start => start.id === slot.id),
  );

  return [...starts, ...(removedStart ? [removedStart] : [])]
    .map(({ id, date, startMs: expectedMs }) => {
      const occurrence = findOccurrence(reminder, schedule, date, expectedMs);
      const startMs = occurrence?.startAt.getTime() ?? expectedMs;
      const slot: ReminderSlot = {
        id,
        reminderId: reminder.id,
        date,
        startMs,
        fireMs: startMs - leadMin * MS_PER_MINUTE,
        state: getState(occurrence),
      };
      const previous = knownSlots.find(known => known.id === id);
      return { slot, reminder, occurrence, previous };
    })
    .filter(({ slot, previous }) => slot.startMs > nowMs || previous);
}

/**
 * Whether to notify at once: the notification that the user has received is
 * now wrong, or the one that was pending has moved into the past.
 */
export function isDueNow({ slot, previous }: PlannedSlot, now: Date): boolean {
  if (!previous) {
    return false;
  }
  const wasDelivered = previous.fireMs <= now.getTime();
  return wasDelivered
    ? slot.startMs !== previous.startMs || slot.state !== previous.state
    : slot.fireMs <= now.getTime();
}
