import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../i18n/useLanguage';
import { useServices } from '../platform/services';
import { createScheduleText, type ScheduleText } from './scheduleText';

/** The wording of times, dates and services. Stable until the language or a phone setting changes. */
export function useScheduleText(): ScheduleText {
  const { t } = useTranslation();
  const language = useLanguage();
  const { locale } = useServices();
  const timeZone = locale.getTimeZone();
  const uses24HourClock = locale.uses24HourClock();
  return useMemo(
    () => createScheduleText(t, language, { timeZone, uses24HourClock }),
    [t, language, timeZone, uses24HourClock],
  );
}
