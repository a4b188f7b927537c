import {
  hasSpecialTimes,
  listFeastsWithoutSpecialTimes,
  type ChurchCalendar,
  type Schedule,
} from '../../src/index.ts';
import { buildEvent, buildRule, buildSchedule, EVERY_DAY } from './builders.ts';

const DATE = '2027-08-15';
const daily = buildRule({ weekdays: EVERY_DAY });
const feastRule = buildRule({ overrideLevel: 'feast' });

function buildAugustRule(endDay: number) {
  const start = { month: 8, day: 7 };
  return buildRule({ season: { start, end: { month: 8, day: endDay } } });
}

test.each<[string, boolean, Partial<Schedule>]>([
  ['a daily rule', false, { rules: [daily] }],
  ['a long season', false, { rules: [buildAugustRule(31)] }],
  ['a novena', true, { rules: [buildAugustRule(15)] }],
  ['a feast rule', true, { rules: [feastRule] }],
  ['a one-off mass', true, { events: [buildEvent({ date: DATE })] }],
  [
    'an added event of type other',
    false,
    { events: [buildEvent({ date: DATE, eventType: 'other' })] },
  ],
  [
    'a closure',
    true,
    { closures: [{ id: 'closure', startDate: DATE, endDate: DATE }] },
  ],
  [
    'a cancelled feast rule',
    false,
    {
      rules: [feastRule],
      exceptions: [{ ruleId: 'rule', date: DATE, action: 'cancel' }],
    },
  ],
])('hasSpecialTimes with %s is %s', (_name, expected, fields) => {
  expect(hasSpecialTimes(buildSchedule(fields), DATE)).toBe(expected);
});

test.each([
  ['maronite', 'western', '2027-03-26', 1],
  ['maronite', 'western', '2027-04-30', 0],
  ['greek-orthodox', 'julian', '2027-03-26', 0],
  ['greek-orthodox', 'julian', '2027-04-30', 1],
] as const)(
  'a %s (%s) church with daily rules has, on %s, %i feasts without special times',
  (code, easterCalendar, date, expectedCount) => {
    const christmas = { month: 12, day: 25 };
    const calendar: ChurchCalendar = { code, easterCalendar, christmas };
    const schedule = buildSchedule({ rules: [daily] });
    expect(
      listFeastsWithoutSpecialTimes(schedule, calendar, date, date),
    ).toHaveLength(expectedCount);
  },
);
