import type { ChurchCalendar, Schedule } from '@naqous/domain';
import { joinDetails } from '../i18n/localizedText';
import { getBeirutDate } from './beirutTime';
import type { Occurrence } from './occurrence';
import {
  formatNight,
  formatPreviousTime,
  listRemarks,
} from './occurrenceDetails';
import { listWeekDays, type ScheduleDay } from './scheduleDays';
import type { ScheduleText } from './scheduleText';
import { hasUpcomingSchedule } from './upcomingSchedule';

interface SharedWeek {
  churchName: string;
  town: string;
  mapUrl: string;
  schedule: Schedule;
  denomination: ChurchCalendar;
  now: Date;
}

/** A cancelled line starts with that word, since plain text cannot be struck through. */
function formatLine(occurrence: Occurrence, text: ScheduleText): string {
  const { startAt, status, serviceLanguage } = occurrence;
  const service = `${text.formatTime(startAt)} ${text.formatTitle(occurrence)}`;
  const parts =
    status === 'cancelled'
      ? [`${text.t('schedule.cancelled')}: ${service}`]
      : [
          service,
          formatNight(occurrence, text),
          formatPreviousTime(occurrence, text),
          serviceLanguage && text.formatServiceLanguage(serviceLanguage),
        ];
  return `• ${joinDetails([...parts, ...listRemarks(occurrence, text)])}`;
}

function formatDayBlock(day: ScheduleDay, text: ScheduleText): string {
  const heading = joinDetails([
    `*${text.formatDate(day.date)}*`,
    day.feast && text.formatFeast(day.feast),
  ]);
  return [
    heading,
    ...(day.mayDiffer ? [text.t('schedule.timesMayDiffer')] : []),
    ...day.occurrences.map(occurrence => formatLine(occurrence, text)),
  ].join('\n');
}

function formatDayBlocks(week: SharedWeek, text: ScheduleText): string[] {
  const { schedule, denomination, now } = week;
  if (!hasUpcomingSchedule(schedule, now)) {
    return [text.t('schedule.share.noTimes')];
  }
  const days = listWeekDays(schedule, denomination, now);
  return days.length > 0
    ? days.map(day => formatDayBlock(day, text))
    : [text.t('schedule.noServices')];
}

/**
 * Plain text with WhatsApp's `*bold*`. It has dates in place of "today",
 * because the message is read later and forwarded.
 */
export function formatWeekText(week: SharedWeek, text: ScheduleText): string {
  const { t } = text;
  const sharedDate = text.formatFullDate(getBeirutDate(week.now));
  return [
    joinDetails([`*${week.churchName}*`, week.town, text.timeZoneLabel]),
    ...formatDayBlocks(week, text),
    t('schedule.share.map', { url: week.mapUrl }),
    t('schedule.share.footer', { date: sharedDate }),
  ].join('\n\n');
}
