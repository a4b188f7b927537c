import { i18n } from '../../src/i18n/i18n';
import type { Language } from '../../src/i18n/language';
import {
  createScheduleText,
  type ScheduleText,
} from '../../src/schedule/scheduleText';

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
