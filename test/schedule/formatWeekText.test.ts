import type { Schedule } from '@naqous/domain';
import { buildRule, buildSchedule } from '../../domain/test/schedule/builders';
import { toBeirutInstant } from '../../src/schedule/beirutTime';
import { formatWeekText } from '../../src/schedule/formatWeekText';
import { createTestText } from './createTestText';

function formatWeek(fields: Partial<Schedule>, today = '2027-06-11'): string {
  return formatWeekText(
    {
      churchName: 'Saint George',
      town: 'Sarba',
      mapUrl: 'https://maps.example/sarba',
      schedule: buildSchedule(fields),
      denomination: {
        code: 'maronite',
        easterCalendar: 'western',
        christmas: { month: 12, day: 25 },
      },
      now: toBeirutInstant(today, '12:00'),
    },
    createTestText(),
  );
}

test('the week has dates, changes and the map link', () => {
  const message = formatWeek({
    rules: [buildRule({ weekdays: [1, 7], serviceLanguage: 'arabic' })],
    exceptions: [
      { ruleId: 'rule', date: '2027-06-13', action: 'cancel', note: 'Retreat' },
      {
        ruleId: 'rule',
        date: '2027-06-14',
        action: 'move',
        newStartTime: '11:00',
      },
    ],
  });
  expect(message).toBe(`*Saint George* · Sarba

*Sunday 13 June*
• Cancelled: 10:00 Mass · Retreat

*Monday 14 June*
• 11:00 Mass · was 10:00 · Arabic

Map: https://maps.example/sarba

Shared from Naqous on 11 June 2027. Times can change.`);
});

test('a feast without special times says that times may differ', () => {
  expect(formatWeek({ rules: [buildRule()] }, '2027-08-13')).toContain(
    '*Sunday 15 August* · Assumption\nTimes may differ\n• 10:00 Mass',
  );
});

test('a church without a timetable says so', () => {
  expect(formatWeek({})).toContain('Times not yet published');
});
