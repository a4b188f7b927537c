import { addDays, countDaysBetween, getCalendarDay } from '@naqous/domain';
import type { TFunction } from 'i18next';
import { getBeirutDate, getBeirutTime } from './beirutTime';

const WEEKDAY_KEYS = [
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
  'sunday',
] as const;

const MONTH_KEYS = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
] as const;

/** A `Date` is shown in Beirut time; a string is a wall-clock `HH:mm`. */
type Time = Date | string;

export interface DateText {
  /** "10:30 am" or "18:00", with a non-breaking space. */
  formatTime(time: Time): string;
  formatTimeParts(time: Time): { digits: string; period: string | null };
  /** `weekday` is ISO: 1 is Monday. */
  formatWeekday(weekday: number): string;
  formatShortWeekday(weekday: number): string;
  formatWeekdayInitial(weekday: number): string;
  formatMonth(month: number): string;
  formatShortMonth(month: number): string;
  /** "Sunday 17 January" */
  formatDate(date: string): string;
  /** Like `formatDate`, with the year unless it is the current one. */
  formatDistantDate(date: string, now: Date): string;
  /** "17 Jan" */
  formatShortDate(date: string): string;
  /** "17 January 2027" */
  formatFullDate(date: string): string;
  /** "Today", "Tomorrow", "Tuesday", "Next Monday", else the date. */
  formatDay(date: string, now: Date): string;
  /** Like `formatDay`, for the middle of a sentence. */
  formatInlineDay(date: string, now: Date): string;
  /** "yesterday at 8:12 pm" */
  formatPastInstant(instant: Date, now: Date): string;
  /** "1 h 15 min" */
  formatDuration(minutes: number): string;
  /** The names of the day before `date` and of `date`, which its 00:00 separates. */
  formatNightDays(date: string): { firstDay: string; secondDay: string };
}

export function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function createDateText(
  t: TFunction,
  uses24HourClock: boolean,
): DateText {
  const text: DateText = {
    formatTimeParts(time) {
      const wallClock = typeof time === 'string' ? time : getBeirutTime(time);
      if (uses24HourClock) {
        return { digits: wallClock, period: null };
      }
      const hour = Number(wallClock.slice(0, 2));
      return {
        digits: `${hour % 12 || 12}${wallClock.slice(2)}`,
        period: t(hour < 12 ? 'schedule.am' : 'schedule.pm'),
      };
    },
    formatTime(time) {
      const { digits, period } = text.formatTimeParts(time);
      return period ? `${digits}\u00a0${period}` : digits;
    },
    formatWeekday: weekday =>
      t(`schedule.weekdays.${WEEKDAY_KEYS[weekday - 1]}`),
    formatShortWeekday: weekday =>
      t(`schedule.shortWeekdays.${WEEKDAY_KEYS[weekday - 1]}`),
    formatWeekdayInitial: weekday =>
      t(`schedule.weekdayInitials.${WEEKDAY_KEYS[weekday - 1]}`),
    formatMonth: month => t(`schedule.months.${MONTH_KEYS[month - 1]}`),
    formatShortMonth: month =>
      t(`schedule.shortMonths.${MONTH_KEYS[month - 1]}`),
    formatDate(date) {
      const { weekday, day, month } = getCalendarDay(date);
      return `${text.formatWeekday(weekday)} ${day} ${text.formatMonth(month)}`;
    },
    formatDistantDate(date, now) {
      const { year } = getCalendarDay(date);
      return year === getCalendarDay(getBeirutDate(now)).year
        ? text.formatDate(date)
        : `${text.formatDate(date)} ${year}`;
    },
    formatShortDate(date) {
      const { day, month } = getCalendarDay(date);
      return `${day} ${text.formatShortMonth(month)}`;
    },
    formatFullDate(date) {
      const { day, month, year } = getCalendarDay(date);
      return `${day} ${text.formatMonth(month)} ${year}`;
    },
    formatInlineDay(date, now) {
      const dayCount = countDaysBetween(getBeirutDate(now), date);
      const weekday = text.formatWeekday(getCalendarDay(date).weekday);
      if (dayCount < -1 || dayCount > 7) {
        return text.formatDistantDate(date, now);
      }
      switch (dayCount) {
        case -1:
          return t('schedule.yesterday');
        case 0:
          return t('schedule.today');
        case 1:
          return t('schedule.tomorrow');
        case 7:
          return t('schedule.nextWeekday', { weekday });
        default:
          return weekday;
      }
    },
    formatDay: (date, now) =>
      capitalizeFirstLetter(text.formatInlineDay(date, now)),
    formatPastInstant: (instant, now) =>
      t('schedule.dayAtTime', {
        day: text.formatInlineDay(getBeirutDate(instant), now),
        time: text.formatTime(instant),
      }),
    formatDuration(totalMinutes) {
      const hourCount = Math.floor(totalMinutes / 60);
      const minuteCount = totalMinutes % 60;
      const hours = t('schedule.hours', { count: hourCount });
      const minutes = t('schedule.minutes', { count: minuteCount });
      if (hourCount === 0) {
        return minutes;
      }
      return minuteCount === 0
        ? hours
        : t('schedule.hoursAndMinutes', { hours, minutes });
    },
    formatNightDays: date => ({
      firstDay: text.formatWeekday(getCalendarDay(addDays(date, -1)).weekday),
      secondDay: text.formatWeekday(getCalendarDay(date).weekday),
    }),
  };
  return text;
}
