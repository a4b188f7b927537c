import {
  expandDateRange,
  type Schedule,
  type ScheduleEvent,
  type ScheduleRule,
} from '../../src/index.ts';

export const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];

/** A Sunday 10:00 mass, unless `fields` says otherwise. */
export function buildRule(fields: Partial<ScheduleRule> = {}): ScheduleRule {
  return {
    id: 'rule',
    churchId: 'church',
    eventType: 'mass',
    weekdays: [7],
    startTime: '10:00',
    durationMin: 60,
    ...fields,
  };
}

export function buildEvent(
  fields: Partial<ScheduleEvent> & { date: string },
): ScheduleEvent {
  return {
    id: 'event',
    churchId: 'church',
    eventType: 'mass',
    startTime: '11:00',
    durationMin: 60,
    ...fields,
  };
}

export function buildSchedule(fields: Partial<Schedule>): Schedule {
  return { rules: [], events: [], exceptions: [], ...fields };
}

/** The day's entries as "id time status". */
export function describeDay(fields: Partial<Schedule>, date: string): string[] {
  return expandDateRange(buildSchedule(fields), date, date).map(
    ({ entry, startTime, status }) => `${entry.id} ${startTime} ${status}`,
  );
}
