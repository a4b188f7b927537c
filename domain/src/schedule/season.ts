import { addDays, formatIsoDate, type CalendarDay } from '../calendar/dates.ts';
import { getEasterDate } from '../calendar/easter.ts';
import type { MonthDay } from '../calendar/feasts.ts';
import type { EasterCalendar } from '../catalogue/enums.ts';
import type { Season, SeasonBound } from './types.ts';

interface DateRange {
  startDate: string;
  endDate: string;
}

const REFERENCE_YEAR = 2001;

/** The earliest and latest Easter Sunday of 1900 to 2099, in `REFERENCE_YEAR`. */
const EASTER_LIMITS = {
  western: { earliest: '2001-03-22', latest: '2001-04-25' },
  julian: { earliest: '2001-04-04', latest: '2001-05-08' },
};

/** Search tests each season against several dates, and Easter is slow without a JIT. */
const rangeCache = new WeakMap<Season, Map<string, DateRange[]>>();

/** The result can be 29 February of a common year, which still sorts correctly. */
function resolveBound(
  bound: SeasonBound,
  year: number,
  easterDate: string,
): string {
  return 'easterOffsetDays' in bound
    ? addDays(easterDate, bound.easterOffsetDays)
    : formatIsoDate(year, bound.month, bound.day);
}

/**
 * A season wraps only if its start follows its end for every date of Easter.
 * Otherwise "Easter to 30 April" would last a year when Easter is in May.
 */
function wrapsNewYear(
  { start, end }: Season,
  calendar: EasterCalendar,
): boolean {
  const { earliest, latest } = EASTER_LIMITS[calendar];
  return [earliest, latest].every(
    easterDate =>
      resolveBound(start, REFERENCE_YEAR, easterDate) >
      resolveBound(end, REFERENCE_YEAR, easterDate),
  );
}

/** The season that starts in `year`. It is empty when `startDate > endDate`. */
export function getSeasonRange(
  season: Season,
  year: number,
  calendar: EasterCalendar,
): DateRange {
  const endYear = wrapsNewYear(season, calendar) ? year + 1 : year;
  return {
    startDate: resolveBound(season.start, year, getEasterDate(year, calendar)),
    endDate: resolveBound(
      season.end,
      endYear,
      getEasterDate(endYear, calendar),
    ),
  };
}

function getRangesAroundYear(
  season: Season,
  year: number,
  calendar: EasterCalendar,
): DateRange[] {
  const rangesByKey = rangeCache.get(season) ?? new Map<string, DateRange[]>();
  const key = `${calendar}:${year}`;
  let ranges = rangesByKey.get(key);
  if (!ranges) {
    ranges = [year - 1, year, year + 1].map(startYear =>
      getSeasonRange(season, startYear, calendar),
    );
    rangeCache.set(season, rangesByKey.set(key, ranges));
  }
  return ranges;
}

function isBetweenMonthDays(
  day: MonthDay,
  start: MonthDay,
  end: MonthDay,
): boolean {
  const dayKey = day.month * 100 + day.day;
  const startKey = start.month * 100 + start.day;
  const endKey = end.month * 100 + end.day;
  return startKey <= endKey
    ? startKey <= dayKey && dayKey <= endKey
    : startKey <= dayKey || dayKey <= endKey;
}

export function isInSeason(
  season: Season,
  day: CalendarDay,
  calendar: EasterCalendar,
): boolean {
  if ('month' in season.start && 'month' in season.end) {
    return isBetweenMonthDays(day, season.start, season.end);
  }
  return getRangesAroundYear(season, day.year, calendar).some(
    range => range.startDate <= day.date && day.date <= range.endDate,
  );
}
