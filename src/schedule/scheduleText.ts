import type {
  EventType,
  FeastCode,
  ScheduleClosure,
  ScheduleEntry,
  ServiceLanguage,
} from '@naqous/domain';
import type { TFunction } from 'i18next';
import type { Language } from '../i18n/language';
import { joinDetails, pickLocalized } from '../i18n/localizedText';
import { BEIRUT_TIME_ZONE, MS_PER_MINUTE } from './beirutTime';
import {
  capitalizeFirstLetter,
  createDateText,
  type DateText,
} from './dateText';
import { isMidnightTonight, MIDNIGHT, type TimedService } from './occurrence';

type Titled = Pick<ScheduleEntry, 'eventType' | 'titleEn' | 'titleAr'>;

export interface ScheduleText extends DateText {
  t: TFunction;
  language: Language;
  /** "Lebanon time", or null when the phone is in Beirut's zone. */
  timeZoneLabel: string | null;
  /** Appends `timeZoneLabel` in parentheses, if there is one. */
  appendTimeZone(text: string): string;
  formatEventType(eventType: EventType): string;
  formatServiceLanguage(serviceLanguage: ServiceLanguage): string;
  formatFeast(feast: FeastCode): string;
  /** The entry's own title, else its type. */
  formatTitle(entry: Titled): string;
  /** "Closed: Restoration", or "Church closed" when there is no reason. */
  formatClosure(closure: ScheduleClosure): string;
  /** "In 42 min", "Starting now" or "Started 8 min ago" */
  formatRelativeStart(occurrence: TimedService, now: Date): string;
  /** Like `formatRelativeStart`, for the middle of a sentence. */
  formatInlineRelativeStart(occurrence: TimedService, now: Date): string;
  /** "Today 11:00 am", "Tonight at midnight" or "Started 8 min ago" */
  formatStart(occurrence: TimedService, now: Date): string;
  /** "Mass · today 11:00 am" or "Tonight's midnight mass", with the time zone label. */
  formatOccurrence(occurrence: TimedService, now: Date): string;
}

function countMinutesUntil(instant: Date, now: Date): number {
  return Math.ceil((instant.getTime() - now.getTime()) / MS_PER_MINUTE);
}

export function createScheduleText(
  t: TFunction,
  language: Language,
  device: { timeZone: string; uses24HourClock: boolean },
): ScheduleText {
  const dateText = createDateText(t, device.uses24HourClock);
  const timeZoneLabel =
    device.timeZone === BEIRUT_TIME_ZONE ? null : t('schedule.lebanonTime');

  function formatInlineStart(occurrence: TimedService, now: Date): string {
    const { date, startAt, startTime } = occurrence;
    if (startAt <= now) {
      return text.formatInlineRelativeStart(occurrence, now);
    }
    if (isMidnightTonight(occurrence, now)) {
      return t('schedule.midnightTonight');
    }
    return startTime === MIDNIGHT
      ? t('schedule.midnightOfNight', text.formatNightDays(date))
      : `${text.formatInlineDay(date, now)} ${text.formatTime(startAt)}`;
  }

  const text: ScheduleText = {
    ...dateText,
    t,
    language,
    timeZoneLabel,
    appendTimeZone: line =>
      timeZoneLabel ? `${line} (${timeZoneLabel})` : line,
    formatEventType: eventType => t(`schedule.eventTypes.${eventType}`),
    formatServiceLanguage: value => t(`schedule.serviceLanguages.${value}`),
    formatFeast: feast => t(`schedule.feasts.${feast}`),
    formatTitle: ({ titleEn, titleAr, eventType }) =>
      pickLocalized(language, titleEn, titleAr) ||
      text.formatEventType(eventType),
    formatClosure({ noteEn, noteAr }) {
      const reason = pickLocalized(language, noteEn, noteAr);
      return reason
        ? t('schedule.closedBecause', { reason })
        : t('schedule.closed');
    },
    formatInlineRelativeStart({ startAt, eventType }, now) {
      const minutes = countMinutesUntil(startAt, now);
      if (minutes === 0) {
        return t('schedule.startingNow');
      }
      const duration = text.formatDuration(Math.abs(minutes));
      return minutes > 0
        ? t('schedule.startsIn', { duration })
        : t(`schedule.startedAgo.${eventType}`, { duration });
    },
    formatRelativeStart: (occurrence, now) =>
      capitalizeFirstLetter(text.formatInlineRelativeStart(occurrence, now)),
    formatStart: (occurrence, now) =>
      capitalizeFirstLetter(formatInlineStart(occurrence, now)),
    formatOccurrence(occurrence, now) {
      const line =
        occurrence.eventType === 'mass' && isMidnightTonight(occurrence, now)
          ? t('schedule.midnightMassTonight')
          : joinDetails([
              text.formatTitle(occurrence),
              formatInlineStart(occurrence, now),
            ]);
      return occurrence.startAt > now ? text.appendTimeZone(line) : line;
    },
  };
  return text;
}
