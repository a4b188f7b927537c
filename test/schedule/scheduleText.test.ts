import { buildEvent, buildSchedule } from '../../domain/test/schedule/builders';
import { toBeirutInstant } from '../../src/schedule/beirutTime';
import { expandOccurrencesBetween } from '../../src/schedule/expandOccurrences';
import type { Occurrence } from '../../src/schedule/occurrence';
import { createTestText } from './createTestText';

const english = createTestText();
const arabic = createTestText({ language: 'ar' });
const SUNDAY_MORNING = toBeirutInstant('2027-01-17', '09:48');

function buildMass(date: string, startTime: string): Occurrence {
  const events = [buildEvent({ date, startTime })];
  return expandOccurrencesBetween(buildSchedule({ events }), date, date)[0];
}

test.each([
  ['00:05', '12:05\u00a0am'],
  ['12:00', '12:00\u00a0pm'],
  ['18:30', '6:30\u00a0pm'],
])('a 12-hour phone shows %s as %s', (time, expected) => {
  const text = createTestText({ uses24HourClock: false });
  expect(text.formatTime(time)).toBe(expected);
});

test('Arabic dates have Lebanese month names and Western digits', () => {
  expect(arabic.formatDate('2027-10-10')).toBe('الأحد 10 تشرين الأول');
});

test.each([
  [45, '45 min', '45 دقيقة'],
  [5, '5 min', '5 دقائق'],
  [120, '2 h', 'ساعتين'],
  [75, '1 h 15 min', 'ساعة و15 دقيقة'],
])('%i minutes is "%s"', (minutes, expectedEn, expectedAr) => {
  expect([english, arabic].map(text => text.formatDuration(minutes))).toEqual([
    expectedEn,
    expectedAr,
  ]);
});

test.each([
  ['2027-01-17', '09:40', 'Mass · started 8 min ago'],
  ['2027-01-17', '09:48', 'Mass · starting now'],
  ['2027-01-17', '11:00', 'Mass · today 11:00'],
  ['2027-01-18', '07:00', 'Mass · tomorrow 07:00'],
  ['2027-01-19', '07:00', 'Mass · Tuesday 07:00'],
  ['2027-01-24', '07:00', 'Mass · next Sunday 07:00'],
  ['2027-01-23', '00:00', 'Mass · midnight, night of Friday to Saturday'],
])('on Sunday at 09:48, %s %s is "%s"', (date, startTime, expected) => {
  expect(
    english.formatOccurrence(buildMass(date, startTime), SUNDAY_MORNING),
  ).toBe(expected);
});

test('on Christmas Eve, 00:00 on 25 December is tonight’s midnight mass', () => {
  const now = toBeirutInstant('2027-12-24', '23:00');
  expect(english.formatOccurrence(buildMass('2027-12-25', '00:00'), now)).toBe(
    'Tonight’s midnight mass',
  );
});

test('a phone in Toronto shows Beirut time with a label', () => {
  const text = createTestText({ timeZone: 'America/Toronto' });
  const now = toBeirutInstant('2027-01-14', '03:00');
  expect(text.formatOccurrence(buildMass('2027-01-17', '10:00'), now)).toBe(
    'Mass · Sunday 10:00 (Lebanon time)',
  );
});

test('a past instant names its day and time', () => {
  const instant = toBeirutInstant('2027-01-16', '20:12');
  expect(english.formatPastInstant(instant, SUNDAY_MORNING)).toBe(
    'yesterday at 20:12',
  );
});
