import {
  expandDateRange,
  resolveDay,
  type ResolvedEntry,
} from '@naqous/domain';
import {
  normalizeSchedule,
  toOccurrence,
  type Occurrence,
  type ScheduleInput,
} from './occurrence';
import { getScheduleWindow } from './window';

/** Sorts again because a time that the clocks skip starts an hour later. */
function toSortedOccurrences(entries: ResolvedEntry[]): Occurrence[] {
  return entries.map(toOccurrence).sort(compareOccurrences);
}

export function compareOccurrences(a: Occurrence, b: Occurrence): number {
  return a.startAt.getTime() - b.startAt.getTime() || (a.key < b.key ? -1 : 1);
}

/**
 * The occurrences from 15 minutes before `now` to the end of day 7, today
 * being day 0, in order of start. Cancelled ones are included.
 */
export function expandOccurrences(
  input: ScheduleInput,
  now: Date,
): Occurrence[] {
  const schedule = normalizeSchedule(input);
  const { days, earliestStartMs } = getScheduleWindow(now);
  return toSortedOccurrences(
    days.flatMap(day => resolveDay(schedule, day)),
  ).filter(occurrence => occurrence.startAt.getTime() >= earliestStartMs);
}

/** Like `expandOccurrences`, for an inclusive range of Beirut dates. */
export function expandOccurrencesBetween(
  input: ScheduleInput,
  fromDate: string,
  toDate: string,
): Occurrence[] {
  return toSortedOccurrences(
    expandDateRange(normalizeSchedule(input), fromDate, toDate),
  );
}
