import {
  getFeast,
  hasSpecialTimes,
  type ChurchCalendar,
  type FeastCode,
  type Schedule,
} from '@naqous/domain';
import { expandOccurrences } from './expandOccurrences';
import type { Occurrence } from './occurrence';
import { listWindowDates } from './window';

export interface ScheduleDay {
  date: string;
  occurrences: Occurrence[];
  feast: FeastCode | null;
  /** A feast without special times, on which the regular ones may be wrong. */
  mayDiffer: boolean;
}

/**
 * Groups `occurrences` by date. Of `dates`, one without occurrences is listed
 * only when it needs the "times may differ" notice.
 */
export function groupByDay(
  occurrences: Occurrence[],
  dates: string[],
  schedule: Schedule,
  calendar: ChurchCalendar,
): ScheduleDay[] {
  const allDates = new Set([...dates, ...occurrences.map(({ date }) => date)]);
  return [...allDates]
    .sort()
    .map(date => {
      const feast = getFeast(date, calendar);
      return {
        date,
        occurrences: occurrences.filter(occurrence => occurrence.date === date),
        feast,
        mayDiffer: feast !== null && !hasSpecialTimes(schedule, date),
      };
    })
    .filter(day => day.occurrences.length > 0 || day.mayDiffer);
}

/** The days of `expandOccurrences`. */
export function listWeekDays(
  schedule: Schedule,
  calendar: ChurchCalendar,
  now: Date,
): ScheduleDay[] {
  return groupByDay(
    expandOccurrences(schedule, now),
    listWindowDates(now),
    schedule,
    calendar,
  );
}
