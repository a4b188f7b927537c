import {
  addDays,
  findNextRuleDate,
  getCalendarDay,
  isSpecialEntry,
  listDates,
  resolveEntry,
} from '@naqous/domain';
import { compareOccurrences } from './expandOccurrences';
import {
  normalizeSchedule,
  toOccurrence,
  type Occurrence,
  type ScheduleInput,
} from './occurrence';
import { getScheduleWindow, LAST_WINDOW_DAY } from './window';

const LAST_SPECIAL_SERVICE_DAY = 365;

/** False means "Times not yet published": no rule or event has a date left. */
export function hasUpcomingSchedule(input: ScheduleInput, now: Date): boolean {
  const { rules, events, easterCalendar } = normalizeSchedule(input);
  const firstDate = getScheduleWindow(now).days[0].date;
  return (
    events.some(event => event.date >= firstDate) ||
    rules.some(rule =>
      findNextRuleDate(rule, firstDate, easterCalendar ?? 'western'),
    )
  );
}

/** One-off and feast services from day 8 to a year ahead, cancelled ones included. */
export function listSpecialServices(
  input: ScheduleInput,
  today: string,
): Occurrence[] {
  const schedule = normalizeSchedule(input);
  const entries = [...schedule.rules, ...schedule.events].filter(entry =>
    isSpecialEntry(entry, schedule.easterCalendar),
  );
  if (entries.length === 0) {
    return [];
  }
  return listDates(
    addDays(today, LAST_WINDOW_DAY + 1),
    addDays(today, LAST_SPECIAL_SERVICE_DAY),
  )
    .map(getCalendarDay)
    .flatMap(day => entries.map(entry => resolveEntry(entry, schedule, day)))
    .filter(resolved => resolved !== null)
    .map(toOccurrence)
    .sort(compareOccurrences);
}
