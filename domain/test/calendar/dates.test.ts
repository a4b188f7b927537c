import {
  addDays,
  countDaysBetween,
  getCalendarDay,
  isValidDate,
  listDates,
} from '../../src/index.ts';

test.each([
  ['2027-12-31', 1, '2028-01-01'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-03-01', -1, '2027-02-28'],
])('addDays(%s, %i) is %s', (date, dayCount, expected) => {
  expect(addDays(date, dayCount)).toBe(expected);
});

test('countDaysBetween is negative for an earlier toDate', () => {
  expect(countDaysBetween('2027-03-29', '2027-03-27')).toBe(-2);
});

test('listDates is empty for a reversed range', () => {
  expect(listDates('2027-01-05', '2027-01-01')).toEqual([]);
});

test('getCalendarDay numbers Sunday 7', () => {
  expect(getCalendarDay('2027-01-17').weekday).toBe(7);
});

test.each(['2027-02-29', '2027-13-01', '2027-1-1', '٢٠٢٧-٠١-٠١', ''])(
  'isValidDate rejects "%s"',
  text => {
    expect(isValidDate(text)).toBe(false);
  },
);
