import type { Season } from '@naqous/domain';
import { normalizePhone } from '../../validation/phone.js';
import type { SheetLanguage, ValueColumn } from '../columns.js';
import { cleanCellText } from './cell-text.js';
import {
  booleanCodec,
  eventTypeCodec,
  overrideLevelCodec,
  positionAccuracyCodec,
  serviceLanguageCodec,
} from './choices.js';
import { CellError, type Codec } from './codec.js';
import { parseCoordinate } from './coordinate.js';
import { dateCodec, yearlyDayCodec } from './dates.js';
import { durationCodec, timeCodec } from './time.js';
import {
  dayOfMonthCodec,
  weekdaysCodec,
  weeksOfMonthCodec,
} from './weekdays.js';

export type ColumnValues = Partial<Record<ValueColumn, unknown>>;

/** About 10 cm, and few enough digits that Excel saves them all. */
const COORDINATE_DECIMALS = 6;

const textCodec: Codec<string> = { parse: text => text, format: cleanCellText };

const phoneCodec: Codec<string> = {
  parse: text => normalizePhone(text) ?? new CellError('invalid_phone'),
  format: phone => phone,
};

const coordinateCodec: Codec<number> = {
  parse: text => parseCoordinate(text) ?? new CellError('invalid_number'),
  format: degrees => String(Number(degrees.toFixed(COORDINATE_DECIMALS))),
};

const CODECS: Record<ValueColumn, Codec<unknown>> = {
  nameEn: textCodec,
  nameAr: textCodec,
  town: textCodec,
  townAr: textCodec,
  lat: coordinateCodec,
  lon: coordinateCodec,
  positionAccuracy: positionAccuracyCodec,
  addressText: textCodec,
  phone: phoneCodec,
  whatsapp: phoneCodec,
  email: textCodec,
  website: textCodec,
  published: booleanCodec,
  eventType: eventTypeCodec,
  weekdays: weekdaysCodec,
  startTime: timeCodec,
  durationMin: durationCodec,
  serviceLanguage: serviceLanguageCodec,
  weeksOfMonth: weeksOfMonthCodec,
  dayOfMonth: dayOfMonthCodec,
  seasonStart: yearlyDayCodec,
  seasonEnd: yearlyDayCodec,
  overrideLevel: overrideLevelCodec,
  validFrom: dateCodec,
  validUntil: dateCodec,
  titleEn: textCodec,
  titleAr: textCodec,
  noteEn: textCodec,
  noteAr: textCodec,
};

/** Returns the value, which the field's schema has yet to check, or a `CellError`. */
export function parseCell(
  column: ValueColumn,
  text: string,
  language: SheetLanguage,
): unknown {
  const codec = CODECS[column];
  // Some programs write every number with a fraction: 3123456.0.
  return codec.parse(
    codec === textCodec ? text : text.replace(/^(\d+)[.,]0$/, '$1'),
    language,
  );
}

export function formatCell(
  column: ValueColumn,
  value: unknown,
  language: SheetLanguage,
): string {
  return value === null || value === undefined
    ? ''
    : CODECS[column].format(value, language);
}

/** A season takes two columns; every other field of a rule takes one. */
export function toRuleValues(
  rule: ColumnValues & { season: Season | null },
): ColumnValues {
  return {
    ...rule,
    seasonStart: rule.season?.start,
    seasonEnd: rule.season?.end,
  };
}
