import { getEasterDate } from '../../src/index.ts';
import easterDates from './easter_dates.json';

test.each(easterDates)('Western Easter $year is $western', row => {
  expect(getEasterDate(row.year, 'western')).toBe(row.western);
});

test.each(easterDates)('Julian Easter $year is $julian', row => {
  expect(getEasterDate(row.year, 'julian')).toBe(row.julian);
});
