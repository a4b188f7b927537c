import { pickLocalized } from '../i18n/localizedText';
import { getBeirutTime } from './beirutTime';
import { MIDNIGHT, type Occurrence } from './occurrence';
import type { ScheduleText } from './scheduleText';

/** The closure's reason, else the exception's note. */
export function getChangeReason(
  { closure, changeNote }: Occurrence,
  text: ScheduleText,
): string | null {
  return closure ? text.formatClosure(closure) : changeNote;
}

/** "was 7:00 am", or null for an occurrence at its usual time. */
export function formatPreviousTime(
  { originalStartTime }: Occurrence,
  text: ScheduleText,
): string | null {
  return (
    originalStartTime &&
    text.t('schedule.previousTime', {
      time: text.formatTime(originalStartTime),
    })
  );
}

/** "night of Friday to Saturday" for a service at 00:00, else null. */
export function formatNight(
  { date, startTime }: Occurrence,
  text: ScheduleText,
): string | null {
  return startTime === MIDNIGHT
    ? text.t('schedule.night', text.formatNightDays(date))
    : null;
}

/** The remarks under a row. A cancelled occurrence has only its reason. */
export function listRemarks(
  occurrence: Occurrence,
  text: ScheduleText,
): string[] {
  const { status, startAt, startTime, noteEn, noteAr } = occurrence;
  const remarks = [getChangeReason(occurrence, text)];
  if (status !== 'cancelled') {
    remarks.push(pickLocalized(text.language, noteEn, noteAr));
    if (getBeirutTime(startAt) !== startTime) {
      remarks.push(text.t('schedule.clocksForward'));
    }
  }
  return remarks.filter((remark): remark is string => Boolean(remark));
}
