import type { EasterCalendar } from '../catalogue/enums.ts';
import { addDays } from './dates.ts';

/** Gauss's algorithm with Lichtenberg's corrections. Day 32 of March is 1 April. */
function computeDayOfMarch(year: number, calendar: EasterCalendar): number {
  const century = Math.floor(year / 100);
  const skippedLeapDays = Math.floor((3 * century + 3) / 4);
  const isWestern = calendar === 'western';
  const lunarShift = isWestern
    ? 15 + skippedLeapDays - Math.floor((8 * century + 13) / 25)
    : 15;
  const solarShift = isWestern ? 2 - skippedLeapDays : 0;

  const metonicYear = year % 19;
  const moonAge = (19 * metonicYear + lunarShift) % 30;
  const correction = Math.floor((moonAge + Math.floor(metonicYear / 11)) / 29);
  const fullMoon = 21 + moonAge - correction;
  const firstSunday = 7 - ((year + Math.floor(year / 4) + solarShift) % 7);
  const easter = fullMoon + 7 - ((fullMoon - firstSunday) % 7);

  const julianToGregorianDays = skippedLeapDays - 2;
  return isWestern ? easter : easter + julianToGregorianDays;
}

/** Easter Sunday of `year`, as a Gregorian date for both calendars. */
export function getEasterDate(year: number, calendar: EasterCalendar): string {
  return addDays(`${year}-03-01`, computeDayOfMarch(year, calendar) - 1);
}
