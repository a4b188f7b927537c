import { getFeast, type ChurchCalendar } from '../../src/index.ts';

function createCalendar(
  code: string | null,
  overrides: Partial<ChurchCalendar> = {},
): ChurchCalendar {
  return {
    code,
    easterCalendar: 'western',
    christmas: { month: 12, day: 25 },
    ...overrides,
  };
}

const maronite = createCalendar('maronite');
const greekOrthodox = createCalendar('greek-orthodox', {
  easterCalendar: 'julian',
});
const armenianOrthodox = createCalendar('armenian-orthodox', {
  christmas: { month: 1, day: 6 },
});

test.each([
  ['2027-02-08', 'ashMonday'],
  ['2027-02-09', 'saintMaron'],
  ['2027-03-21', 'palmSunday'],
  ['2027-03-29', 'easterMonday'],
  ['2027-05-16', 'pentecost'],
  ['2027-08-15', 'assumption'],
  ['2027-12-24', 'christmasEve'],
  ['2027-12-25', 'christmas'],
  ['2027-03-30', null],
])('the Maronite feast on %s is %s', (date, expected) => {
  expect(getFeast(date, maronite)).toBe(expected);
});

test.each([
  ['2027-02-09', null],
  ['2027-03-26', null],
  ['2027-04-30', 'goodFriday'],
  ['2027-08-15', 'dormition'],
  ['2027-12-25', 'christmas'],
])('the Greek Orthodox feast on %s is %s', (date, expected) => {
  expect(getFeast(date, greekOrthodox)).toBe(expected);
});

test.each([
  ['2027-01-06', 'christmas'],
  ['2027-12-25', null],
])('the Armenian Orthodox feast on %s is %s', (date, expected) => {
  expect(getFeast(date, armenianOrthodox)).toBe(expected);
});

test('Holy Thursday takes precedence over the Annunciation', () => {
  expect(getFeast('2027-03-25', maronite)).toBe('holyThursday');
});

test('a denomination without a code has Easter on its own calendar', () => {
  const calendar = createCalendar(null, { easterCalendar: 'julian' });
  expect(getFeast('2027-05-02', calendar)).toBe('easter');
});

test.each(['2027-03-28', '2027-12-25'])(
  'the unspecified denomination has no feast on %s',
  date => {
    expect(getFeast(date, createCalendar('unspecified'))).toBeNull();
  },
);
