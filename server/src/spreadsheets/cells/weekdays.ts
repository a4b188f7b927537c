import {
  LAST_WEEK_OF_MONTH,
  normalizeText,
  parseDecimal,
  toWesternDigits,
} from '@naqous/domain';
import { getLabel, type Labels } from '../columns.js';
import {
  CellError,
  type Codec,
  createChoiceCodec,
  createLookup,
} from './codec.js';

export const ALL_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
const EVERY_DAY_LABELS: Labels = [
  'Daily',
  'يوميًا',
  'Every day',
  'Everyday',
  'كل يوم',
  'يومي',
  'Tous les jours',
];

const weekdayCodec = createChoiceCodec<number>([
  [1, ['Mon', 'الإثنين', 'Monday', 'Mondays', 'Lundi', 'Lun']],
  [2, ['Tue', 'الثلاثاء', 'Tuesday', 'Tuesdays', 'Tues', 'Mardi', 'Mar']],
  [3, ['Wed', 'الأربعاء', 'Wednesday', 'Wednesdays', 'Mercredi', 'Mer']],
  [
    4,
    ['Thu', 'الخميس', 'Thursday', 'Thursdays', 'Thur', 'Thurs', 'Jeudi', 'Jeu'],
  ],
  [5, ['Fri', 'الجمعة', 'Friday', 'Fridays', 'Vendredi', 'Ven']],
  [6, ['Sat', 'السبت', 'Saturday', 'Saturdays', 'Samedi', 'Sam']],
  [7, ['Sun', 'الأحد', 'Sunday', 'Sundays', 'الآحاد', 'Dimanche', 'Dim']],
]);
const weekCodec = createChoiceCodec<number>([
  [1, ['1st', 'الأول', 'first', 'الأولى']],
  [2, ['2nd', 'الثاني', 'second', 'الثانية']],
  [3, ['3rd', 'الثالث', 'third', 'الثالثة']],
  [4, ['4th', 'الرابع', 'fourth', 'الرابعة']],
  [5, ['5th', 'الخامس', 'fifth', 'الخامسة']],
]);
const LAST_WEEK_LABELS: Labels = ['last', 'الأخير', 'الأخيرة', 'آخر'];
const findLastWeek = createLookup([[LAST_WEEK_OF_MONTH, LAST_WEEK_LABELS]]);
const findEveryDay = createLookup([[ALL_WEEKDAYS, EVERY_DAY_LABELS]]);

const RANGE_WORDS = ['to', 'through', 'until', 'till', 'au', 'الي', 'حتي'];
const FILLER_WORDS = [
  'and',
  'et',
  'every',
  'from',
  'du',
  'و',
  'من',
  'كل',
  'يوم',
];

/** Also detaches the Arabic "and", which is written as a prefix. */
function splitListWords(text: string): string[] {
  return normalizeText(text)
    .split(' ')
    .filter(word => !FILLER_WORDS.includes(word))
    .map(word => word.replace(/^و/, ''));
}

/** A range can wrap, as in "Sat-Mon". */
function listWeekdaysBetween(first: number, last: number): number[] {
  return ALL_WEEKDAYS.filter(day =>
    first <= last ? day >= first && day <= last : day >= first || day <= last,
  );
}

/** Refuses numbers, since 1 is Monday to some people and Sunday to others. */
function parseWeekdayList(text: string): number[] | null {
  const words = splitListWords(text.replace(/\p{Pd}/gu, ' to '));
  const weekdays: number[] = [];
  for (let index = 0; index < words.length; index += 1) {
    const first = weekdayCodec.parse(words[index], 'en');
    let last = first;
    if (RANGE_WORDS.includes(words[index + 1])) {
      index += 2;
      last = weekdayCodec.parse(words[index] ?? '', 'en');
    }
    if (first instanceof CellError || last instanceof CellError) {
      return null;
    }
    weekdays.push(...listWeekdaysBetween(first, last));
  }
  return weekdays.length === 0 || words.some(word => /\d/.test(word))
    ? null
    : ALL_WEEKDAYS.filter(day => weekdays.includes(day));
}

export const weekdaysCodec: Codec<number[]> = {
  parse: text =>
    findEveryDay(text) ??
    parseWeekdayList(text) ??
    new CellError('invalid_weekdays'),
  format: (weekdays, language) =>
    weekdays.length === ALL_WEEKDAYS.length
      ? getLabel(EVERY_DAY_LABELS, language)
      : weekdays
          .map(day => weekdayCodec.format(day, language))
          .join(getLabel([', ', '، '], language)),
};

export const weeksOfMonthCodec: Codec<number[]> = {
  parse(cellText) {
    const text = toWesternDigits(cellText).replace(
      /(^|[,;،]\s*)-1\b/g,
      '$1last',
    );
    const weeks = splitListWords(text).map(
      word => findLastWeek(word) ?? weekCodec.parse(word, 'en'),
    );
    // "1-3" can be a range or a list.
    const hasDash = /\p{Pd}/u.test(text);
    return !hasDash && weeks.every(week => typeof week === 'number')
      ? weeks
      : new CellError('invalid_weeks');
  },
  format: (weeks, language) =>
    weeks
      .map(week =>
        week === LAST_WEEK_OF_MONTH
          ? getLabel(LAST_WEEK_LABELS, language)
          : weekCodec.format(week, language),
      )
      .join(getLabel([', ', '، '], language)),
};

export const dayOfMonthCodec: Codec<number> = {
  parse: text =>
    parseDecimal(text.replace(/(st|nd|rd|th)$/i, '')) ??
    new CellError('invalid_day_of_month'),
  format: String,
};
