import { normalizeText, parseDecimal, toWesternDigits } from '@naqous/domain';
import { getLabel } from '../columns.js';
import { CellError, type Codec, createLookup } from './codec.js';

const MINUTES_PER_DAY = 24 * 60;
/** Services begin at these hours both in the morning and in the evening. */
const UNCERTAIN_HOURS = { min: 1, max: 8 };
const CLOCK_PATTERN =
  /^(\d{1,2})(?:\s*[:.h]\s*(\d{2})?(:00)?|(\d{2}))?\s*(\D*)$/i;
const DAY_FRACTION_PATTERN = /^0[.,]\d+$/;

const findPeriod = createLookup<'am' | 'pm'>([
  ['am', ['am', 'a.m.', 'ص', 'صباحاً', 'صباح', 'ق.ظ', 'قبل الظهر']],
  [
    'pm',
    [
      'pm',
      'p.m.',
      'م',
      'مساءً',
      'مساءاً',
      'ظهراً',
      'عصراً',
      'ب.ظ',
      'بعد الظهر',
      'noon',
    ],
  ],
]);
const findNamedHour = createLookup([
  [0, ['midnight', 'منتصف الليل', 'minuit']],
  [12, ['noon', 'الظهر', 'midi']],
]);

interface ClockReading {
  /** `HH:mm` */
  time: string;
  /**
   * `typed`: like "6:30", with no am, pm or leading zero. `computed`: a
   * spreadsheet's time value, which is the same for "6:30" and "6:30 am".
   */
  uncertainty: 'none' | 'typed' | 'computed';
  is24Hour: boolean;
}

function createReading(
  hour: number,
  minute: number,
  uncertainty: ClockReading['uncertainty'],
  is24Hour = false,
): ClockReading | null {
  const isUncertainHour =
    hour >= UNCERTAIN_HOURS.min && hour <= UNCERTAIN_HOURS.max;
  const time = [hour, minute]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
  return hour < 24 && minute < 60
    ? { time, uncertainty: isUncertainHour ? uncertainty : 'none', is24Hour }
    : null;
}

/** Reads a time cell that lost its format. Only multiples of 5 minutes pass, so that "0.30" is not 07:12. */
function readDayFraction(text: string): ClockReading | null {
  const minutes = Math.round(Number(parseDecimal(text)) * MINUTES_PER_DAY);
  return minutes % 5 === 0
    ? createReading(Math.floor(minutes / 60), minutes % 60, 'computed')
    : null;
}

export function readClock(cellText: string): ClockReading | null {
  const text = toWesternDigits(cellText).replace(/\p{Cf}/gu, '');
  if (DAY_FRACTION_PATTERN.test(text)) {
    return readDayFraction(text);
  }
  const match = CLOCK_PATTERN.exec(text);
  if (!match) {
    const namedHour = findNamedHour(text);
    return namedHour === undefined ? null : createReading(namedHour, 0, 'none');
  }
  const [, hourText, minuteText, secondText, joinedMinuteText, periodText] =
    match;
  const hour = Number(hourText);
  const minute = Number(minuteText ?? joinedMinuteText ?? 0);
  if (periodText === '') {
    const typedUncertainty = hourText.length === 1 ? 'typed' : 'none';
    return createReading(
      hour,
      minute,
      secondText ? 'computed' : typedUncertainty,
      hour > 12,
    );
  }
  switch (findPeriod(periodText)) {
    case 'am':
      return hour > 12 ? null : createReading(hour % 12, minute, 'none');
    case 'pm':
      return hour === 0
        ? null
        : createReading(hour < 12 ? hour + 12 : hour, minute, 'none');
    default:
      return null;
  }
}

export const timeCodec: Codec<string> = {
  parse: text => readClock(text)?.time ?? new CellError('invalid_time'),
  // Excel saves "06:30" as the ambiguous "6:30", but keeps am and pm.
  format(time, language) {
    const [hour, minute] = time.split(':');
    const period = getLabel(
      Number(hour) < 12 ? ['am', 'ص'] : ['pm', 'م'],
      language,
    );
    return `${Number(hour) % 12 || 12}:${minute} ${period}`;
  },
};

const MINUTE_UNIT = '(?:m|mn|mins?|minutes?|د|دقيقه|دقايق)';
const HOUR_UNIT = '(?:h|hrs?|hours?|س|ساعه|ساعات)';
const DURATION_PATTERN = new RegExp(
  `^(?:(\\d+) ?${HOUR_UNIT} ?)?(?:(\\d+) ?${MINUTE_UNIT}?)?$`,
);

/** The field's schema checks the range. */
export const durationCodec: Codec<number> = {
  parse(text) {
    const clockMatch = /^(\d{1,2}):(\d{2})(?::00)?$/.exec(
      toWesternDigits(text),
    );
    const match = clockMatch ?? DURATION_PATTERN.exec(normalizeText(text));
    return (
      parseDecimal(text) ??
      (match
        ? Number(match[1] ?? 0) * 60 + Number(match[2] ?? 0)
        : new CellError('invalid_duration'))
    );
  },
  format: String,
};
