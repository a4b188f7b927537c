import type { Schedule } from '@naqous/domain';
import {
  buildEvent,
  buildRule,
  buildSchedule,
} from '../../domain/test/schedule/builders';
import { toBeirutInstant } from '../../src/schedule/beirutTime';
import {
  hasUpcomingSchedule,
  listSpecialServices,
} from '../../src/schedule/upcomingSchedule';

const NOW = toBeirutInstant('2027-01-11', '12:00');

test.each<[string, boolean, Partial<Schedule>]>([
  ['nothing', false, {}],
  [
    'an ended rule',
    false,
    { rules: [buildRule({ validUntil: '2027-01-12' })] },
  ],
  ['a past event', false, { events: [buildEvent({ date: '2027-01-10' })] }],
  ['a future rule', true, { rules: [buildRule({ validFrom: '2027-06-01' })] }],
  ['a future event', true, { events: [buildEvent({ date: '2027-06-01' })] }],
])('hasUpcomingSchedule with %s is %s', (_name, expected, fields) => {
  expect(hasUpcomingSchedule(buildSchedule(fields), NOW)).toBe(expected);
});

test('special services start on day 8 and omit regular rules', () => {
  const easter = { easterOffsetDays: 0 };
  const schedule = buildSchedule({
    rules: [
      buildRule(),
      buildRule({ id: 'easter', season: { start: easter, end: easter } }),
    ],
    events: [
      buildEvent({ id: 'day7', date: '2027-01-18' }),
      buildEvent({ id: 'day8', date: '2027-01-19' }),
    ],
  });
  expect(
    listSpecialServices(schedule, '2027-01-11').map(({ key }) => key),
  ).toEqual(['day8:2027-01-19', 'easter:2027-03-28']);
});
