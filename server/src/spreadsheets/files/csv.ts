import { CsvError, parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import { FileError } from '../issues.js';
import {
  countHeaders,
  HEADER_SEARCH_ROW_COUNT,
  MAX_ROW_COUNT,
  type Table,
} from './table.js';

const DELIMITERS = [',', ';', '\t', '|', '؛'];

function decodeUtf8(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new FileError('not_utf8');
  }
}

/** The delimiter is the one that splits some line into the most known headers. */
function chooseDelimiter(text: string): string {
  const lines = text.split(/[\r\n]+/, HEADER_SEARCH_ROW_COUNT);
  const headerCounts = DELIMITERS.map(delimiter =>
    Math.max(...lines.map(line => countHeaders(line.split(delimiter)))),
  );
  return DELIMITERS[headerCounts.indexOf(Math.max(...headerCounts))];
}

export function readCsv(bytes: Uint8Array): Table {
  const text = decodeUtf8(bytes);
  try {
    return parse(text, {
      delimiter: chooseDelimiter(text),
      record_delimiter: ['\r\r\n', '\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      trim: true,
      to: MAX_ROW_COUNT + 1,
    });
  } catch (error) {
    throw error instanceof CsvError
      ? new FileError('unbalanced_quotes', { row: Number(error.records) + 1 })
      : error;
  }
}

/** Excel needs the byte-order mark to read Arabic. */
export function writeCsv(table: Table): Buffer {
  return Buffer.from(
    stringify(table, {
      bom: true,
      escape_formulas: true,
      quoted_match: /[;\t\n]/,
      record_delimiter: 'windows',
    }),
  );
}
