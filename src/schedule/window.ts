import {
  addDays,
  getCalendarDay,
  listDates,
  type CalendarDay,
} from '@naqous/domain';
import { getBeirutDate, MS_PER_MINUTE } from './beirutTime';

/** A service stays listed for this long after its start. */
const GRACE_PERIOD_MS = 15 * MS_PER_MINUTE;
export const LAST_WINDOW_DAY = 7;

interface ScheduleWindow {
  earliestStartMs: number;
  /** Starts with yesterday while the grace period reaches back past midnight. */
  days: CalendarDay[];
}

/** Home, Favourites and Search ask for the same window once per church. */
let cachedDays: { key: string; days: CalendarDay[] } | undefined;

export function getScheduleWindow(now: Date): ScheduleWindow {
  const earliestStartMs = now.getTime() - GRACE_PERIOD_MS;
  const firstDate = getBeirutDate(new Date(earliestStartMs));
  const today = getBeirutDate(now);
  const key = firstDate + today;
  if (cachedDays?.key !== key) {
    const dates = listDates(firstDate, addDays(today, LAST_WINDOW_DAY));
    cachedDays = { key, days: dates.map(getCalendarDay) };
  }
  return { earliestStartMs, days: cachedDays.days };
}

/** Today and the next 7 days, in Beirut. */
export function listWindowDates(now: Date): string[] {
  const today = getBeirutDate(now);
  return listDates(today, addDays(today, LAST_WINDOW_DAY));
}
