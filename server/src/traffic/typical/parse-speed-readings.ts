import { parseDecimal, toWesternDigits } from '@naqous/domain';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';
import type { SpeedReading } from './speed-readings.js';
import { getDayType } from './time-slot.js';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_LINE = 20;

/** Accepted header cells, in lower case without spaces or punctuation. */
const COLUMN_NAMES = {
  date: ['date'],
  time: ['time'],
  speed: ['velocity', 'velocitykmh', 'speed', 'speedkmh'],
  wayId: ['osmid', 'wayid'],
};
type Column = keyof typeof COLUMN_NAMES;
const COLUMNS = Object.keys(COLUMN_NAMES) as Column[];

const DATE_PATTERN =
  /^(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})(?:[ T]00:00(?::00)?)?$/;
const isoDateSchema = z.iso.date();
const TIME_PATTERN = /^(\d{1,2}):[0-5]\d(?::[0-5]\d(?:[.,]\d+)?)?\s*(am|pm)?$/i;
const WAY_ID_PATTERN = /^(?:way\/)?(\d+)$/i;

const EXPECTED_VALUES: Record<Column, string> = {
  date: 'a date as YYYY-MM-DD. Format the column that way, and remove rows that are not readings',
  time: 'a Beirut time as HH:mm or HH:mm:ss',
  speed: 'a number in km/h',
  wayId: 'an OpenStreetMap way id such as way/123 or 123',
};

interface Row {
  record: string[];
  info: { lines: number };
}

function parseRows(text: string, delimiter: string, lastLine?: number): Row[] {
  return parse(text, {
    delimiter,
    to_line: lastLine,
    info: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
  }) as unknown as Row[];
}

function findColumnIndex(header: string[], column: Column): number {
  return header.findIndex(cell =>
    COLUMN_NAMES[column].includes(cell.toLowerCase().replace(/[^a-z]/g, '')),
  );
}

function isHeader({ record }: Row): boolean {
  return COLUMNS.every(column => findColumnIndex(record, column) >= 0);
}

function parseDate(value: string): string | null {
  const [, year, month = '', day = ''] = DATE_PATTERN.exec(value) ?? [];
  const date = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isoDateSchema.safeParse(date).data ?? null;
}

/** GPS loggers write the speed of a standing car as, say, 2.0e-08. */
function parseSpeed(value: string): number | null {
  const [, digits, exponent = '0'] =
    /^(.*?)(?:e([+-]?\d+))?$/is.exec(value) ?? [];
  const mantissa = parseDecimal(digits);
  return mantissa === null ? null : mantissa * 10 ** Number(exponent);
}

function parseHour(value: string): number | null {
  const [, digits, meridiem] = TIME_PATTERN.exec(value) ?? [];
  const hour = Number(digits);
  if (meridiem === undefined) return hour < 24 ? hour : null;
  if (hour > 12) return null;
  return (hour % 12) + (meridiem.toLowerCase() === 'pm' ? 12 : 0);
}

function parseWayId(value: string): number | null {
  const match = WAY_ID_PATTERN.exec(value);
  return match && Number(match[1]);
}

function parseReading({ record, info }: Row, header: string[]): SpeedReading {
  const parseCell = <Value>(
    column: Column,
    parseValue: (value: string) => Value | null,
  ): Value => {
    const index = findColumnIndex(header, column);
    const cell = (record[index] ?? '').trim();
    const value = parseValue(toWesternDigits(cell));
    if (value !== null) return value;
    throw new Error(
      `Line ${info.lines}, column "${header[index].trim()}": "${cell}" is not ${EXPECTED_VALUES[column]}.`,
    );
  };
  // An unquoted decimal comma would shift every later cell.
  if (record.slice(header.length).some(cell => cell.trim() !== '')) {
    throw new Error(
      `Line ${info.lines} has ${record.length} cells, but the header has ${header.length}. Quote values that contain the delimiter.`,
    );
  }

  const date = parseCell('date', parseDate);
  return {
    date,
    timeSlot: { dayType: getDayType(date), hour: parseCell('time', parseHour) },
    speedKmh: parseCell('speed', parseSpeed),
    wayId: parseCell('wayId', parseWayId),
  };
}

/** Parses a UTF-8 CSV file. Throws on the first row that it cannot interpret. */
export function parseSpeedReadings(bytes: Uint8Array): SpeedReading[] {
  const text = new TextDecoder().decode(bytes);
  const delimiter = DELIMITERS.find(candidate =>
    parseRows(text, candidate, MAX_HEADER_LINE).some(isHeader),
  );
  if (delimiter === undefined) {
    throw new Error(
      `The first ${MAX_HEADER_LINE} lines have no header with the columns Date, Time, Velocity and OSM ID. The file must be CSV in UTF-8.`,
    );
  }
  const rows = parseRows(text, delimiter);
  const headerIndex = rows.findIndex(isHeader);
  const header = rows[headerIndex].record;
  return rows.slice(headerIndex + 1).map(row => parseReading(row, header));
}
