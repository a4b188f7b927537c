import {
  addDays,
  type ScheduleEvent,
  type ScheduleException,
} from '@naqous/domain';
import { chooseOption, hasTrait, type SampleChurch } from './sampleChurch';

type SampleEvent = Omit<ScheduleEvent, 'id'>;

/** A plain weekly mass on Sundays. */
export interface SundayRule {
  id: string;
  startTime: string;
}

const EVENT_TEMPLATES = [
  {
    eventType: 'mass',
    titleEn: 'Youth mass',
    titleAr: 'قدّاس الشبيبة',
    startTime: '20:30',
    durationMin: 60,
  },
  {
    eventType: 'other',
    titleEn: 'Evening of hymns',
    titleAr: 'أمسية تراتيل',
    startTime: '20:30',
    durationMin: 90,
  },
  {
    eventType: 'adoration',
    titleEn: 'Vigil for peace',
    titleAr: 'سهرة صلاة من أجل السلام',
    startTime: '22:00',
    durationMin: 120,
  },
] as const;

/** Returns the one-off events of the week that ends on `sunday`. */
export function createSampleEvents(
  church: SampleChurch,
  sunday: string,
): SampleEvent[] {
  if (!hasTrait(church, `event ${sunday}`, 0.2)) {
    return [];
  }
  const template = chooseOption(
    church,
    `event kind ${sunday}`,
    EVENT_TEMPLATES,
  );
  const date = addDays(
    sunday,
    chooseOption(church, `event day ${sunday}`, [-4, -2, -1]),
  );
  return [{ ...template, churchId: church.id, date }];
}

function addHalfHour(time: string): string {
  const instant = Date.parse(`1970-01-01T${time}Z`) + 30 * 60_000;
  return new Date(instant).toISOString().slice(11, 16);
}

export function createSampleExceptions(
  church: SampleChurch,
  sunday: string,
  rule: SundayRule,
): ScheduleException[] {
  const exception = { ruleId: rule.id, date: sunday };
  if (hasTrait(church, `cancel ${sunday}`, 0.08)) {
    return [{ ...exception, action: 'cancel' }];
  }
  if (hasTrait(church, `move ${sunday}`, 0.08)) {
    return [
      {
        ...exception,
        action: 'move',
        newStartTime: addHalfHour(rule.startTime),
      },
    ];
  }
  return [];
}
