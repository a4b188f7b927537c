import {
  findNextRuleDate,
  findOrphanedExceptions,
  listDates,
  ruleOccursOn,
  type EasterCalendar,
  type Recurrence,
} from '../../src/index.ts';
import { buildRule, EVERY_DAY } from './builders.ts';

function listRuleDates(
  rule: Recurrence,
  fromDate: string,
  toDate: string,
  calendar: EasterCalendar = 'western',
): string[] {
  return listDates(fromDate, toDate).filter(date =>
    ruleOccursOn(rule, date, calendar),
  );
}

describe('monthly conditions', () => {
  test('the first Friday', () => {
    const rule = { weekdays: [5], weeksOfMonth: [1] };
    expect(listRuleDates(rule, '2027-02-01', '2027-04-30')).toEqual([
      '2027-02-05',
      '2027-03-05',
      '2027-04-02',
    ]);
  });

  test('the last Sunday is the fourth or the fifth', () => {
    const rule = { weekdays: [7], weeksOfMonth: [-1] };
    expect(listRuleDates(rule, '2027-01-01', '2027-02-28')).toEqual([
      '2027-01-31',
      '2027-02-28',
    ]);
  });

  test('the 22nd of each month', () => {
    const rule = { weekdays: EVERY_DAY, dayOfMonth: 22 };
    expect(listRuleDates(rule, '2027-02-01', '2027-03-31')).toEqual([
      '2027-02-22',
      '2027-03-22',
    ]);
  });

  test('the 31st skips shorter months', () => {
    const rule = { weekdays: EVERY_DAY, dayOfMonth: 31 };
    expect(listRuleDates(rule, '2027-02-01', '2027-04-30')).toEqual([
      '2027-03-31',
    ]);
  });

  test('dayOfMonth and weekdays must both hold', () => {
    const rule = { weekdays: [7], dayOfMonth: 22 };
    expect(listRuleDates(rule, '2027-01-01', '2027-12-31')).toEqual([
      '2027-08-22',
    ]);
  });
});

describe('seasons', () => {
  const winterWednesday = {
    weekdays: [3],
    season: { start: { month: 10, day: 1 }, end: { month: 4, day: 30 } },
  };

  test.each([
    ['2027-12-15', true],
    ['2028-01-12', true],
    ['2027-07-07', false],
  ])('1 October to 30 April includes %s: %s', (date, expected) => {
    expect(ruleOccursOn(winterWednesday, date, 'western')).toBe(expected);
  });

  test.each([
    ['western', ['2027-03-26', '2028-04-14']],
    ['julian', ['2027-04-30', '2028-04-14']],
  ] as const)('Good Friday follows the %s calendar', (calendar, expected) => {
    const bound = { easterOffsetDays: -2 };
    const rule = { weekdays: EVERY_DAY, season: { start: bound, end: bound } };
    expect(listRuleDates(rule, '2027-01-01', '2028-12-31', calendar)).toEqual(
      expected,
    );
  });

  test('1 October to Palm Sunday wraps New Year', () => {
    const season = {
      start: { month: 10, day: 1 },
      end: { easterOffsetDays: -7 },
    };
    const dates = listRuleDates(
      { weekdays: EVERY_DAY, season },
      '2027-06-01',
      '2028-06-01',
    );
    expect([dates[0], dates.at(-1)]).toEqual(['2027-10-01', '2028-04-09']);
  });

  test('Easter to 30 April is empty in a year when Easter is in May', () => {
    const season = {
      start: { easterOffsetDays: 0 },
      end: { month: 4, day: 30 },
    };
    const rule = { weekdays: EVERY_DAY, season };
    expect(listRuleDates(rule, '2027-01-01', '2027-12-31', 'julian')).toEqual(
      [],
    );
  });
});

describe('findNextRuleDate', () => {
  test('is null for a Sunday rule that is valid from Monday to Friday', () => {
    const rule = {
      weekdays: [7],
      validFrom: '2027-02-08',
      validUntil: '2027-02-12',
    };
    expect(findNextRuleDate(rule, '2027-01-11', 'western')).toBeNull();
  });

  test('is null for contradictory conditions', () => {
    const rule = { weekdays: EVERY_DAY, dayOfMonth: 22, weeksOfMonth: [1] };
    expect(findNextRuleDate(rule, '2027-01-11', 'western')).toBeNull();
  });

  test('starts from a future validFrom', () => {
    const rule = { weekdays: [7], validFrom: '2027-06-01' };
    expect(findNextRuleDate(rule, '2027-01-11', 'western')).toBe('2027-06-06');
  });
});

test('findOrphanedExceptions returns only the rule’s exceptions on dropped dates', () => {
  const orphan = { ruleId: 'rule', date: '2027-01-16' };
  const exceptions = [
    orphan,
    { ruleId: 'rule', date: '2027-01-17' },
    { ruleId: 'other', date: '2027-01-16' },
  ];
  expect(findOrphanedExceptions(buildRule(), exceptions, 'western')).toEqual([
    orphan,
  ]);
});
