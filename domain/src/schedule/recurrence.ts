import {
  addDays,
  getCalendarDay,
  type CalendarDay,
} from '../calendar/dates.ts';
import type { EasterCalendar } from '../catalogue/enums.ts';
import { isInSeason } from './season.ts';
import type { Recurrence } from './types.ts';

export const LAST_WEEK_OF_MONTH = -1;

/** A yearly date other than 29 February falls on each weekday within 12 years. */
const SEARCH_HORIZON_DAYS = 12 * 366;

function isInWeeksOfMonth(weeks: readonly number[], day: CalendarDay): boolean {
  return (
    weeks.includes(Math.ceil(day.day / 7)) ||
    (weeks.includes(LAST_WEEK_OF_MONTH) && day.day + 7 > day.daysInMonth)
  );
}

export function matchesRecurrence(
  rule: Recurrence,
  day: CalendarDay,
  calendar: EasterCalendar,
): boolean {
  return (
    rule.weekdays.includes(day.weekday) &&
    (!rule.validFrom || rule.validFrom <= day.date) &&
    (!rule.validUntil || day.date <= rule.validUntil) &&
    (!rule.dayOfMonth || rule.dayOfMonth === day.day) &&
    (!rule.weeksOfMonth?.length || isInWeeksOfMonth(rule.weeksOfMonth, day)) &&
    (!rule.season || isInSeason(rule.season, day, calendar))
  );
}

/** Tests the rule's own conditions; overrides, exceptions and closures do not apply. */
export function ruleOccursOn(
  rule: Recurrence,
  date: string,
  calendar: EasterCalendar,
): boolean {
  return matchesRecurrence(rule, getCalendarDay(date), calendar);
}

/** The first date on or after `fromDate` that passes `ruleOccursOn`, or null. */
export function findNextRuleDate(
  rule: Recurrence,
  fromDate: string,
  calendar: EasterCalendar,
): string | null {
  const firstDate =
    rule.validFrom && rule.validFrom > fromDate ? rule.validFrom : fromDate;
  for (let offset = 0; offset <= SEARCH_HORIZON_DAYS; offset += 1) {
    const date = addDays(firstDate, offset);
    if (rule.validUntil && date > rule.validUntil) {
      return null;
    }
    if (ruleOccursOn(rule, date, calendar)) {
      return date;
    }
  }
  return null;
}

/** The exceptions of `rule` whose date is not one of its occurrences. */
export function findOrphanedExceptions<
  Exception extends { ruleId: string; date: string },
>(
  rule: Recurrence & { id: string },
  exceptions: readonly Exception[],
  calendar: EasterCalendar,
): Exception[] {
  return exceptions.filter(
    exception =>
      exception.ruleId === rule.id &&
      !ruleOccursOn(rule, exception.date, calendar),
  );
}
