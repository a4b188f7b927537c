import { i18n } from '../../i18n/i18n';
import type { Language } from '../../i18n/language';
import { createScheduleText, type ScheduleText } from '../scheduleText';

export function createTestText({
  language = 'en' as Language,
  timeZone = 'Asia/Beirut',
  uses24HourClock = true,
} = {}): ScheduleText {
  return createScheduleText(i18n.getFixedT(language), language, {
    timeZone,
    uses24HourClock,
  });
}
