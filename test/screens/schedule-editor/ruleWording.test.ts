import type { ScheduleRule } from '@naqous/domain';
import { buildRule, EVERY_DAY } from '../../../domain/test/schedule/builders';
import { createTestText } from '../../schedule/createTestText';
import { describeRule } from '../../../src/screens/schedule-editor/ruleWording';

const corpusChristi = { easterOffsetDays: 60 };

test.each<[Partial<ScheduleRule>, string]>([
  [{}, 'Mass at 10:00 every Sunday.'],
  [{ weekdays: EVERY_DAY }, 'Mass at 10:00 every day.'],
  [
    { weekdays: [5, 1, 3] },
    'Mass at 10:00 every Monday, Wednesday and Friday.',
  ],
  [
    { weekdays: [5], weeksOfMonth: [-1, 1] },
    'Mass at 10:00 on the first and last Friday of each month.',
  ],
  [
    { weekdays: EVERY_DAY, dayOfMonth: 22 },
    'Mass at 10:00 on day 22 of each month.',
  ],
  [
    { validUntil: '2027-05-31' },
    'Mass at 10:00 every Sunday, until 31 May 2027.',
  ],
  [
    {
      overrideLevel: 'season',
      season: { start: { month: 7, day: 1 }, end: { month: 8, day: 31 } },
    },
    'Mass at 10:00 every Sunday, from 1 July to 31 August each year. It replaces the usual “Mass” times on those days.',
  ],
  [
    {
      weekdays: EVERY_DAY,
      season: { start: corpusChristi, end: corpusChristi },
    },
    'Mass at 10:00 on day 60 after Easter each year.',
  ],
])('%j reads "%s"', (fields, expected) => {
  expect(describeRule(buildRule(fields), createTestText())).toBe(expected);
});

test('a first Friday reads naturally in Arabic', () => {
  const rule = buildRule({ weekdays: [5], weeksOfMonth: [1] });
  expect(describeRule(rule, createTestText({ language: 'ar' }))).toBe(
    'قدّاس الساعة 10:00 يوم الجمعة الأوّل من كلّ شهر.',
  );
});
