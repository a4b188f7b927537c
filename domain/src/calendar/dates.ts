/** A Gregorian date without a time zone. `date` is `YYYY-MM-DD`. */
export interface CalendarDay {
  date: string;
  year: number;
  month: number;
  day: number;
  /** ISO weekday: 1 is Monday, 7 is Sunday. */
  weekday: number;
  daysInMonth: number;
}

const MS_PER_DAY = 86_400_000;
const ISO_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

function parseUtcMidnightMs(date: string): number {
  return Date.parse(`${date}T00:00:00Z`);
}

function formatUtcDate(epochMs: number): string {
  return new Date(epochMs).toISOString().slice(0, 10);
}

export function formatIsoDate(
  year: number,
  month: number,
  day: number,
): string {
  const monthText = String(month).padStart(2, '0');
  const dayText = String(day).padStart(2, '0');
  return `${year}-${monthText}-${dayText}`;
}

export function isValidDate(text: string): boolean {
  const epochMs = parseUtcMidnightMs(text);
  return (
    ISO_DATE_PATTERN.test(text) &&
    !Number.isNaN(epochMs) &&
    formatUtcDate(epochMs) === text
  );
}

export function addDays(date: string, dayCount: number): string {
  return formatUtcDate(parseUtcMidnightMs(date) + dayCount * MS_PER_DAY);
}

/** Negative when `toDate` precedes `fromDate`. */
export function countDaysBetween(fromDate: string, toDate: string): number {
  return (
    (parseUtcMidnightMs(toDate) - parseUtcMidnightMs(fromDate)) / MS_PER_DAY
  );
}

/** Both bounds are inclusive. */
export function listDates(fromDate: string, toDate: string): string[] {
  const length = Math.max(0, countDaysBetween(fromDate, toDate) + 1);
  return Array.from({ length }, (_, index) => addDays(fromDate, index));
}

export function getCalendarDay(date: string): CalendarDay {
  const midnight = new Date(parseUtcMidnightMs(date));
  const year = midnight.getUTCFullYear();
  const month = midnight.getUTCMonth() + 1;
  return {
    date,
    year,
    month,
    day: midnight.getUTCDate(),
    weekday: midnight.getUTCDay() || 7,
    daysInMonth: new Date(Date.UTC(year, month, 0)).getUTCDate(),
  };
}
