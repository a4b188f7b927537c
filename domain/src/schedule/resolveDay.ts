import {
  getCalendarDay,
  listDates,
  type CalendarDay,
} from '../calendar/dates.ts';
import { matchesRecurrence } from './recurrence.ts';
import type {
  OccurrenceStatus,
  ResolvedEntry,
  Schedule,
  ScheduleClosure,
  ScheduleEntry,
  ScheduleEvent,
  ScheduleException,
  ScheduleRule,
} from './types.ts';

type RuleOrEvent = ScheduleRule | ScheduleEvent;

export function isOneOffEvent(entry: RuleOrEvent): entry is ScheduleEvent {
  return 'date' in entry;
}

function isReplacedBy(rule: ScheduleRule, other: ScheduleEntry): boolean {
  switch (other.overrideLevel) {
    case 'feast':
      return rule.overrideLevel !== 'feast';
    case 'season':
      return (
        (rule.overrideLevel ?? 'none') === 'none' &&
        rule.eventType === other.eventType
      );
    default:
      return false;
  }
}

/**
 * Exceptions are not consulted: a cancelled summer or feast mass still
 * replaces the regular one, which nobody has announced for that date.
 */
function isReplaced(
  rule: ScheduleRule,
  schedule: Schedule,
  day: CalendarDay,
): boolean {
  const calendar = schedule.easterCalendar ?? 'western';
  for (const other of schedule.rules) {
    if (isReplacedBy(rule, other) && matchesRecurrence(other, day, calendar)) {
      return true;
    }
  }
  for (const event of schedule.events) {
    if (event.date === day.date && isReplacedBy(rule, event)) {
      return true;
    }
  }
  return false;
}

/** Of overlapping closures, the one that ends last is returned. */
export function findClosure(
  schedule: Schedule,
  date: string,
): ScheduleClosure | undefined {
  if (!schedule.closures?.length) {
    return undefined;
  }
  return schedule.closures
    .filter(closure => closure.startDate <= date && date <= closure.endDate)
    .sort((a, b) => (a.endDate + a.id < b.endDate + b.id ? 1 : -1))[0];
}

function getStatus(
  isTimeChanged: boolean,
  exception: ScheduleException | undefined,
  closure: ScheduleClosure | undefined,
): OccurrenceStatus {
  if (closure || exception?.action === 'cancel') {
    return 'cancelled';
  }
  return isTimeChanged ? 'moved' : 'scheduled';
}

function applyChanges(
  entry: RuleOrEvent,
  schedule: Schedule,
  date: string,
): ResolvedEntry {
  const exception = schedule.exceptions.find(
    candidate => candidate.ruleId === entry.id && candidate.date === date,
  );
  const closure = findClosure(schedule, date);
  const startTime = exception?.newStartTime ?? entry.startTime;
  return {
    entry,
    date,
    startTime,
    status: getStatus(startTime !== entry.startTime, exception, closure),
    exception,
    closure,
  };
}

/**
 * Resolves one of the schedule's rules or events on `day`. Returns null when
 * it does not occur then or is replaced. Every occurrence comes from here.
 */
export function resolveEntry(
  entry: RuleOrEvent,
  schedule: Schedule,
  day: CalendarDay,
): ResolvedEntry | null {
  const occurs = isOneOffEvent(entry)
    ? entry.date === day.date
    : matchesRecurrence(entry, day, schedule.easterCalendar ?? 'western') &&
      !isReplaced(entry, schedule, day);
  return occurs ? applyChanges(entry, schedule, day.date) : null;
}

/** Sorted by start time, then by id, so the order of the input has no effect. */
export function resolveDay(
  schedule: Schedule,
  day: CalendarDay,
): ResolvedEntry[] {
  return [...schedule.rules, ...schedule.events]
    .map(entry => resolveEntry(entry, schedule, day))
    .filter(resolved => resolved !== null)
    .sort((a, b) =>
      a.startTime + a.entry.id < b.startTime + b.entry.id ? -1 : 1,
    );
}

/** Both bounds are inclusive. Cancelled entries are included. */
export function expandDateRange(
  schedule: Schedule,
  fromDate: string,
  toDate: string,
): ResolvedEntry[] {
  return listDates(fromDate, toDate).flatMap(date =>
    resolveDay(schedule, getCalendarDay(date)),
  );
}
