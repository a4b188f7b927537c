import {
  isSupportedDate,
  isValidDurationMin,
  isValidEmail,
  isValidMonthDay,
  isValidTime,
  isValidWebsite,
  normalizeWebsite,
} from '@naqous/domain';

test.each([
  ['parish@example.org', true],
  ["o'brien+mass@mail.example.org.lb", true],
  ['parish@example', false],
  ['a@example.org, b@example.org', false],
  ['parish@example.org\nBcc: other@example.org', false],
])('isValidEmail(%j) is %s', (text, expected) => {
  expect(isValidEmail(text)).toBe(expected);
});

test.each([
  ['https://example.org', true],
  ['HTTP://example.org:8080/رعية?page=1', true],
  ['ftp://example.org', false],
  ['tel:+9613123456', false],
  ['https://user@example.org', false],
  ['https://example', false],
  ['https://example.org/two words', false],
])('isValidWebsite(%j) is %s', (text, expected) => {
  expect(isValidWebsite(text)).toBe(expected);
});

test.each([
  [' www.example.org ', 'https://www.example.org'],
  ['example.org:8080', 'https://example.org:8080'],
  ['http://example.org', 'http://example.org'],
  ['mailto:parish@example.org', 'mailto:parish@example.org'],
  ['', ''],
])('normalizeWebsite(%j) is %j', (text, expected) => {
  expect(normalizeWebsite(text)).toBe(expected);
});

test.each([
  [4, false],
  [5, true],
  [300, true],
  [301, false],
  [7.5, false],
])('isValidDurationMin(%d) is %s', (durationMin, expected) => {
  expect(isValidDurationMin(durationMin)).toBe(expected);
});

test.each([
  ['00:00', true],
  ['23:59', true],
  ['24:00', false],
  ['9:00', false],
])('isValidTime(%j) is %s', (text, expected) => {
  expect(isValidTime(text)).toBe(expected);
});

test.each([
  ['2028-02-29', true],
  ['2027-02-29', false],
  ['0027-01-11', false],
  ['2127-01-11', false],
])('isSupportedDate(%j) is %s', (text, expected) => {
  expect(isSupportedDate(text)).toBe(expected);
});

test.each([
  [2, 29, true],
  [2, 30, false],
  [4, 31, false],
])('isValidMonthDay(%d, %d) is %s', (month, day, expected) => {
  expect(isValidMonthDay(month, day)).toBe(expected);
});
