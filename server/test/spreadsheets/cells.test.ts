import { describe, expect, it } from 'vitest';
import { parseCell } from '../../src/spreadsheets/cells/column-codecs.js';
import type { ValueColumn } from '../../src/spreadsheets/columns.js';

const ACCEPTED: Partial<
  Record<ValueColumn, [text: string, expected: unknown][]>
> = {
  startTime: [
    ['6:30 pm', '18:30'],
    ['6:30PM', '18:30'],
    ['6.30 p.m.', '18:30'],
    ['6 pm', '18:00'],
    ['6:30:00 PM', '18:30'],
    ['٦:٣٠ م', '18:30'],
    ['٧ صباحاً', '07:00'],
    ['6:30 مساءً', '18:30'],
    ['18h30', '18:30'],
    ['18h', '18:00'],
    ['1830', '18:30'],
    ['06:30', '06:30'],
    ['0.770833333', '18:30'],
    ['0,75', '18:00'],
    ['12:00 am', '00:00'],
    ['12:00 pm', '12:00'],
    ['midnight', '00:00'],
  ],
  weekdays: [
    ['Sun', [7]],
    ['SUNDAYS', [7]],
    ['Mon-Fri', [1, 2, 3, 4, 5]],
    ['Monday to Wednesday', [1, 2, 3]],
    ['Sat–Mon', [1, 6, 7]],
    ['Tue, Thu & Sat', [2, 4, 6]],
    ['الأحد', [7]],
    ['احد', [7]],
    ['من الإثنين إلى الجمعة', [1, 2, 3, 4, 5]],
    ['السبت والأحد', [6, 7]],
    ['du lundi au mardi', [1, 2]],
    ['يومياً', [1, 2, 3, 4, 5, 6, 7]],
  ],
  weeksOfMonth: [
    ['1st, 3rd', [1, 3]],
    ['first and last', [1, -1]],
    ['-1', [-1]],
    ['1.0', [1]],
    ['الأول والأخير', [1, -1]],
  ],
  durationMin: [
    ['45', 45],
    ['٤٥ دقيقة', 45],
    ['45 min', 45],
    ['1h30', 90],
    ['1 hour', 60],
    ['01:30:00', 90],
  ],
  validFrom: [
    ['2027-02-01', '2027-02-01'],
    ['2027/2/1', '2027-02-01'],
    ['25/12/2027', '2027-12-25'],
    ['12/25/2027', '2027-12-25'],
    ['1-Feb-27', '2027-02-01'],
    ['February 1st, 2027', '2027-02-01'],
    ['١ شباط ٢٠٢٧', '2027-02-01'],
    ['46419', '2027-02-01'],
    ['2027-02-01 00:00:00', '2027-02-01'],
  ],
  seasonStart: [
    ['1 Oct', { month: 10, day: 1 }],
    ['Oct 1', { month: 10, day: 1 }],
    ['1 تشرين الأول', { month: 10, day: 1 }],
    ['2027-10-01', { month: 10, day: 1 }],
    ['29 Feb', { month: 2, day: 29 }],
    ['Good Friday', { easterOffsetDays: -2 }],
    ['Easter', { easterOffsetDays: 0 }],
    ['Easter -7', { easterOffsetDays: -7 }],
    ['الفصح + ١٠', { easterOffsetDays: 10 }],
  ],
  phone: [
    ['3123456', '+9613123456'],
    ['9613123456', '+9613123456'],
    ['3123456.0', '+9613123456'],
    ['٠٣/١٢٣٤٥٦', '+9613123456'],
  ],
  lat: [
    ['33,85', 33.85],
    ['3.385E+01', 33.85],
    ['٣٣٫٨٥', 33.85],
  ],
  eventType: [
    ['MASS', 'mass'],
    ['القداس', 'mass'],
    ['مسبحة', 'rosary'],
  ],
  published: [
    ['TRUE', true],
    ['كلا', false],
  ],
};

const REFUSED: [ValueColumn, text: string, code: string][] = [
  ['startTime', '8:00 am, 10:00 am', 'invalid_time'],
  ['startTime', '18:30 am', 'invalid_time'],
  ['startTime', '24:00', 'invalid_time'],
  ['startTime', '18.3', 'invalid_time'],
  ['startTime', '0.30', 'invalid_time'],
  ['weekdays', '1', 'invalid_weekdays'],
  ['weekdays', 'First Friday', 'invalid_weekdays'],
  ['weekdays', 'Daily except Sunday', 'invalid_weekdays'],
  ['weekdays', 'Mon-Wed-Fri', 'invalid_weekdays'],
  ['weeksOfMonth', '1-3', 'invalid_weeks'],
  ['validFrom', '01/02/2027', 'ambiguous_date'],
  ['validFrom', '30 Feb 2027', 'invalid_date'],
  ['validFrom', '1 Feb', 'invalid_date'],
  ['seasonStart', '1/10', 'ambiguous_date'],
  ['seasonStart', 'Summer', 'invalid_yearly_day'],
  ['phone', '9.61312E+09', 'invalid_phone'],
  ['eventType', 'Wedding', 'invalid_choice'],
];

describe.each(Object.entries(ACCEPTED))('%s', (column, cases) => {
  it.each(cases)('reads %s as %j', (text, expected) => {
    expect(parseCell(column as ValueColumn, text, 'en')).toEqual(expected);
  });
});

it.each(REFUSED)('%s refuses %s with %s', (column, text, code) => {
  expect(parseCell(column, text, 'en')).toMatchObject({ code });
});
