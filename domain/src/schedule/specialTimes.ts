import {
  countDaysBetween,
  getCalendarDay,
  listDates,
} from '../calendar/dates.ts';
import {
  getFeast,
  type ChurchCalendar,
  type FeastCode,
} from '../calendar/feasts.ts';
import type { EasterCalendar } from '../catalogue/enums.ts';
import { findClosure, isOneOffEvent, resolveDay } from './resolveDay.ts';
import { getSeasonRange } from './season.ts';
import type { Schedule, ScheduleEvent, ScheduleRule, Season } from './types.ts';

/** Covers a novena, or Palm Sunday to Easter Monday, but not summer hours. */
const MAX_SPECIAL_RANGE_DAYS = 14;
/** A leap year, in which a bound of 29 February is a valid date. */
const SAMPLE_YEAR = 2028;

function isShortRange(startDate: string, endDate: string): boolean {
  return countDaysBetween(startDate, endDate) < MAX_SPECIAL_RANGE_DAYS;
}

/** Whether `season` lasts at most two weeks. */
export function isShortSeason(
  season: Season,
  calendar: EasterCalendar,
): boolean {
  const { startDate, endDate } = getSeasonRange(season, SAMPLE_YEAR, calendar);
  return isShortRange(startDate, endDate);
}

/** A one-off event, a feast rule, or a rule that is limited to two weeks. */
export function isSpecialEntry(
  entry: ScheduleRule | ScheduleEvent,
  calendar: EasterCalendar = 'western',
): boolean {
  if (isOneOffEvent(entry) || entry.overrideLevel === 'feast') {
    return true;
  }
  const { season, validFrom, validUntil } = entry;
  if (validFrom && validUntil && isShortRange(validFrom, validUntil)) {
    return true;
  }
  return !!season && isShortSeason(season, calendar);
}

/** An added concert or meeting says nothing about that day's prayers. */
function isUnrelatedToPrayers(entry: ScheduleRule | ScheduleEvent): boolean {
  return entry.eventType === 'other' && entry.overrideLevel !== 'feast';
}

/** Whether staff have entered a closure, or a special service that takes place, on `date`. */
export function hasSpecialTimes(schedule: Schedule, date: string): boolean {
  return (
    findClosure(schedule, date) !== undefined ||
    resolveDay(schedule, getCalendarDay(date)).some(
      ({ entry, status }) =>
        status !== 'cancelled' &&
        isSpecialEntry(entry, schedule.easterCalendar) &&
        !isUnrelatedToPrayers(entry),
    )
  );
}

export function listFeastsWithoutSpecialTimes(
  schedule: Schedule,
  calendar: ChurchCalendar,
  fromDate: string,
  toDate: string,
): { date: string; feast: FeastCode }[] {
  const ownSchedule = { ...schedule, easterCalendar: calendar.easterCalendar };
  return listDates(fromDate, toDate).flatMap(date => {
    const feast = getFeast(date, calendar);
    return feast && !hasSpecialTimes(ownSchedule, date)
      ? [{ date, feast }]
      : [];
  });
}
