import {
  resolveEntry,
  type CalendarDay,
  type EventType,
  type Schedule,
  type ScheduleEntry,
  type ScheduleEvent,
  type ScheduleRule,
  type ServiceLanguage,
} from '@naqous/domain';
import { toBeirutEpochMs } from './beirutTime';
import { compareOccurrences } from './expandOccurrences';
import {
  normalizeSchedule,
  toOccurrence,
  type Occurrence,
  type ScheduleInput,
} from './occurrence';
import { getScheduleWindow } from './window';

/** Every condition that is present must hold for the same occurrence. */
export interface OccurrenceFilter {
  /** An empty list matches every type. */
  eventTypes?: readonly EventType[];
  serviceLanguage?: ServiceLanguage | null;
  dates?: readonly string[] | null;
  matches?(occurrence: Occurrence): boolean;
}

/**
 * Returns a function that finds the first occurrence of `expandOccurrences`
 * that is not cancelled and passes `filter`. It stops at the first day with a
 * match and skips entries of another type or language.
 */
export function createOccurrenceFinder(
  now: Date,
  filter: OccurrenceFilter = {},
): (schedule: ScheduleInput) => Occurrence | null {
  const { eventTypes = [], serviceLanguage, dates, matches } = filter;
  const { days, earliestStartMs } = getScheduleWindow(now);
  const searchedDays = days.filter(day => !dates || dates.includes(day.date));

  function isCandidate(entry: ScheduleEntry): boolean {
    return (
      (eventTypes.length === 0 || eventTypes.includes(entry.eventType)) &&
      (!serviceLanguage || entry.serviceLanguage === serviceLanguage)
    );
  }

  function findOnDay(
    candidates: (ScheduleRule | ScheduleEvent)[],
    schedule: Schedule,
    day: CalendarDay,
  ): Occurrence | null {
    let first: Occurrence | null = null;
    for (const entry of candidates) {
      const resolved = resolveEntry(entry, schedule, day);
      if (!resolved || resolved.status === 'cancelled') {
        continue;
      }
      const startMs = toBeirutEpochMs(day.date, resolved.startTime);
      if (
        startMs < earliestStartMs ||
        (first && startMs > first.startAt.getTime())
      ) {
        continue;
      }
      const occurrence = toOccurrence(resolved);
      if (
        (!matches || matches(occurrence)) &&
        (!first || compareOccurrences(occurrence, first) < 0)
      ) {
        first = occurrence;
      }
    }
    return first;
  }

  return input => {
    const schedule = normalizeSchedule(input);
    const candidates = [...schedule.rules, ...schedule.events].filter(
      isCandidate,
    );
    if (candidates.length === 0) {
      return null;
    }
    for (const day of searchedDays) {
      const occurrence = findOnDay(candidates, schedule, day);
      if (occurrence) {
        return occurrence;
      }
    }
    return null;
  };
}

export function findNextOccurrence(
  schedule: ScheduleInput,
  now: Date,
  filter?: OccurrenceFilter,
): Occurrence | null {
  return createOccurrenceFinder(now, filter)(schedule);
}
