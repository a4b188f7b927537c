import {
  addDays,
  listDates,
  type ChurchCalendar,
  type Schedule,
} from '@naqous/domain';
import { getBeirutDate } from '../../../schedule/beirutTime';
import { expandOccurrencesBetween } from '../../../schedule/expandOccurrences';
import {
  groupByDay,
  listWeekDays,
  type ScheduleDay,
} from '../../../schedule/scheduleDays';
import { LAST_WINDOW_DAY } from '../../../schedule/window';

const WEEK_DAY_COUNT = 7;

interface PreviewPage {
  startDate: string;
  endDate: string;
  days: ScheduleDay[];
  /** Null on the first page. */
  previousStartDate: string | null;
  nextStartDate: string;
}

/**
 * The first page is exactly the window that visitors see. A later
 * `requestedDate` starts a page of seven whole days.
 */
export function getPreviewPage(
  schedule: Schedule,
  calendar: ChurchCalendar,
  requestedDate: string | null,
  now: Date,
): PreviewPage {
  const today = getBeirutDate(now);
  if (requestedDate === null || requestedDate <= today) {
    return {
      startDate: today,
      endDate: addDays(today, LAST_WINDOW_DAY),
      days: listWeekDays(schedule, calendar, now),
      previousStartDate: null,
      nextStartDate: addDays(today, LAST_WINDOW_DAY + 1),
    };
  }
  const endDate = addDays(requestedDate, WEEK_DAY_COUNT - 1);
  const followsFirstPage = requestedDate <= addDays(today, LAST_WINDOW_DAY + 1);
  return {
    startDate: requestedDate,
    endDate,
    days: groupByDay(
      expandOccurrencesBetween(schedule, requestedDate, endDate),
      listDates(requestedDate, endDate),
      schedule,
      calendar,
    ),
    previousStartDate: followsFirstPage
      ? today
      : addDays(requestedDate, -WEEK_DAY_COUNT),
    nextStartDate: addDays(requestedDate, WEEK_DAY_COUNT),
  };
}
