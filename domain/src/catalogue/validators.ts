import { formatIsoDate, isValidDate } from '../calendar/index.ts';
import { DURATION_MIN_RANGE, YEAR_RANGE } from './limits.ts';

const EMAIL_PATTERN = /^[\w.!#$%&'*+/=?^`{|}~-]+@[a-z\d-]+(\.[a-z\d-]+)+$/i;
const WEBSITE_PATTERN =
  /^https?:\/\/[^\s/?#@:.\\]+(\.[^\s/?#@:.\\]+)+(:\d{1,5})?([/?#]\S*)?$/i;
const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;
const LEAP_YEAR = 2000;

export function isValidEmail(text: string): boolean {
  return EMAIL_PATTERN.test(text);
}

/** Accepts http and https URLs with a dotted host and no credentials. */
export function isValidWebsite(text: string): boolean {
  return WEBSITE_PATTERN.test(text);
}

/** Prefixes `https://` to an address typed without a scheme. */
export function normalizeWebsite(text: string): string {
  const trimmedText = text.trim();
  const hasScheme = /^[a-z][a-z\d+-]*:/i.test(trimmedText);
  return hasScheme || trimmedText === ''
    ? trimmedText
    : `https://${trimmedText}`;
}

export function isValidDurationMin(durationMin: number): boolean {
  return (
    Number.isInteger(durationMin) &&
    durationMin >= DURATION_MIN_RANGE.min &&
    durationMin <= DURATION_MIN_RANGE.max
  );
}

/** Accepts `HH:mm` from 00:00 to 23:59. */
export function isValidTime(text: string): boolean {
  return TIME_PATTERN.test(text);
}

/** Accepts a day that exists in at least one year, so 29 February passes. */
export function isValidMonthDay(month: number, day: number): boolean {
  return isValidDate(formatIsoDate(LEAP_YEAR, month, day));
}

/** Accepts an existing `YYYY-MM-DD` date within `YEAR_RANGE`. */
export function isSupportedDate(text: string): boolean {
  const year = Number(text.slice(0, 4));
  return isValidDate(text) && year >= YEAR_RANGE.min && year <= YEAR_RANGE.max;
}
