import {
  addDays,
  EASTER_OFFSET_DAYS,
  formatIsoDate,
  isSupportedDate,
  isValidMonthDay,
  normalizeText,
  type SeasonBound,
  toWesternDigits,
} from '@naqous/domain';
import { getLabel, type Labels } from '../columns.js';
import { CellError, type Codec, createLookup } from './codec.js';

const MONTHS: Labels[] = [
  ['Jan', 'كانون الثاني', 'January', 'Janvier', 'Janv', 'يناير'],
  ['Feb', 'شباط', 'February', 'Février', 'Févr', 'فبراير'],
  ['Mar', 'آذار', 'March', 'Mars', 'مارس'],
  ['Apr', 'نيسان', 'April', 'Avril', 'Avr', 'أبريل'],
  ['May', 'أيار', 'Mai', 'مايو'],
  ['Jun', 'حزيران', 'June', 'Juin', 'يونيو'],
  ['Jul', 'تموز', 'July', 'Juillet', 'Juil', 'يوليو'],
  ['Aug', 'آب', 'August', 'Août', 'أغسطس'],
  ['Sep', 'أيلول', 'September', 'Sept', 'Septembre', 'سبتمبر'],
  ['Oct', 'تشرين الأول', 'October', 'Octobre', 'أكتوبر'],
  ['Nov', 'تشرين الثاني', 'November', 'Novembre', 'نوفمبر'],
  ['Dec', 'كانون الأول', 'December', 'Décembre', 'ديسمبر'],
];
const findMonth = createLookup(
  MONTHS.map((labels, index) => [index + 1, labels]),
);

const EASTER_LABELS: Labels = [
  'Easter',
  'الفصح',
  'Easter Sunday',
  'عيد الفصح',
  'أحد القيامة',
  'Pâques',
];
const MOVABLE_DAYS: [offsetDays: number, Labels][] = [
  [EASTER_OFFSET_DAYS.ashMonday, ['Ash Monday', 'إثنين الرماد']],
  [EASTER_OFFSET_DAYS.ashWednesday, ['Ash Wednesday', 'أربعاء الرماد']],
  [EASTER_OFFSET_DAYS.palmSunday, ['Palm Sunday', 'أحد الشعانين', 'الشعانين']],
  [EASTER_OFFSET_DAYS.holyThursday, ['Holy Thursday', 'خميس الأسرار']],
  [EASTER_OFFSET_DAYS.goodFriday, ['Good Friday', 'الجمعة العظيمة']],
  [EASTER_OFFSET_DAYS.holySaturday, ['Holy Saturday', 'سبت النور']],
  [EASTER_OFFSET_DAYS.easter, EASTER_LABELS],
  [EASTER_OFFSET_DAYS.easterMonday, ['Easter Monday', 'إثنين الفصح']],
  [EASTER_OFFSET_DAYS.ascension, ['Ascension', 'الصعود']],
  [EASTER_OFFSET_DAYS.pentecost, ['Pentecost', 'العنصرة']],
];
const findEasterOffset = createLookup(MOVABLE_DAYS);

/** Day 0 of the serial numbers that a date cell shows once it loses its format. */
const EXCEL_EPOCH = '1899-12-30';
const MIDNIGHT_SUFFIX_PATTERN = /[ T](0?0:00(:00)?(\.0+)?Z?|12:00(:00)? ?AM)$/i;

interface DateParts {
  year?: number;
  month: number;
  day: number;
}

function parseYear(text: string | undefined): number | undefined {
  return text === undefined
    ? undefined
    : Number(text.length === 2 ? `20${text}` : text);
}

function readNumericDate(text: string): DateParts | CellError | null {
  const isoMatch =
    /^(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})$/.exec(text) ??
    /^(\d{4})(\d{2})(\d{2})$/.exec(text);
  if (isoMatch) {
    const [year, month, day] = isoMatch.slice(1).map(Number);
    return { year, month, day };
  }
  const match = /^(\d{1,2})[-/.](\d{1,2})(?:[-/.](\d{4}|\d{2}))?$/.exec(text);
  if (!match) {
    return null;
  }
  const [month, day] = [Number(match[1]), Number(match[2])].sort(
    (first, second) => first - second,
  );
  const isAmbiguous = (day <= 12 && day !== month) || match[3]?.length === 2;
  return isAmbiguous
    ? new CellError('ambiguous_date')
    : { year: parseYear(match[3]), month, day };
}

function readNamedDate(text: string): DateParts | null {
  const words = normalizeText(text).replace(/(\d)(st|nd|rd|th|er)\b/, '$1');
  const {
    day,
    month = '',
    year,
  } = (
    /^(?<day>\d{1,2}) ?(?<month>\D+?)(?: ?(?<year>\d{4}|\d{2}))?$/.exec(
      words,
    ) ?? /^(?<month>\D+) (?<day>\d{1,2})(?: (?<year>\d{4}))?$/.exec(words)
  )?.groups ?? {};
  const monthNumber = findMonth(month);
  return monthNumber
    ? { year: parseYear(year), month: monthNumber, day: Number(day) }
    : null;
}

function readDateParts(cellText: string): DateParts | CellError | null {
  const text = toWesternDigits(cellText)
    .replace(/\p{Cf}/gu, '')
    .replace(MIDNIGHT_SUFFIX_PATTERN, '');
  const isSerialNumber = /^\d{5}$/.test(text);
  return (
    readNumericDate(
      isSerialNumber ? addDays(EXCEL_EPOCH, Number(text)) : text,
    ) ?? readNamedDate(text)
  );
}

export const dateCodec: Codec<string> = {
  parse(text) {
    const parts = readDateParts(text);
    if (parts instanceof CellError) {
      return parts;
    }
    const date = parts?.year
      ? formatIsoDate(parts.year, parts.month, parts.day)
      : '';
    return isSupportedDate(date) ? date : new CellError('invalid_date');
  },
  format: date => date,
};

function readEasterOffset(text: string): number | undefined {
  const match = /^(\D+?)\s*([-+−–])\s*(\d{1,3})$/.exec(toWesternDigits(text));
  if (!match) {
    return findEasterOffset(text);
  }
  const [, name, sign, dayCount] = match;
  const offsetDays = findEasterOffset(name);
  return offsetDays === undefined
    ? undefined
    : offsetDays + (sign === '+' ? 1 : -1) * Number(dayCount);
}

export const yearlyDayCodec: Codec<SeasonBound> = {
  parse(text) {
    const easterOffsetDays = readEasterOffset(text);
    if (easterOffsetDays !== undefined) {
      return { easterOffsetDays };
    }
    // A year is ignored, because Excel adds the current one to a typed "1 Oct".
    const parts = readDateParts(text);
    if (parts instanceof CellError) {
      return parts;
    }
    return parts && isValidMonthDay(parts.month, parts.day)
      ? { month: parts.month, day: parts.day }
      : new CellError('invalid_yearly_day');
  },
  format(bound, language) {
    if ('month' in bound) {
      return `${bound.day} ${getLabel(MONTHS[bound.month - 1], language)}`;
    }
    const offsetDays = bound.easterOffsetDays;
    const namedDay = MOVABLE_DAYS.find(([days]) => days === offsetDays);
    return namedDay
      ? getLabel(namedDay[1], language)
      : `${getLabel(EASTER_LABELS, language)} ${offsetDays > 0 ? '+' : ''}${offsetDays}`;
  },
};
