import { strFromU8, unzipSync } from 'fflate';
// This entry point inflates each part into a buffer of its declared size, so the sum of those sizes is a true bound.
import readWorkbook from 'read-excel-file/universal';
import writeWorkbook from 'write-excel-file/node';
import type { SheetLanguage } from '../columns.js';
import { FileError } from '../issues.js';
import type { NamedTable, Table } from './table.js';

const MAX_DECOMPRESSED_BYTES = 200 * 1024 * 1024;
/** A time without a date lies on day 0 of Excel's calendar: in 1899 or in 1904. */
const LAST_EPOCH_YEAR = 1904;
const COLUMN_WIDTH_RANGE = { min: 14, max: 70 };
const WIDTH_SAMPLE_ROW_COUNT = 200;
const TEXT_FORMAT = '@';
const ERROR_CELL_PATTERN = /<c\s[^<>]*?\bt="e"[^<>]*>/;

function getDecompressedSize(bytes: Uint8Array): number {
  let byteCount = 0;
  unzipSync(bytes, {
    filter(part) {
      byteCount += Math.max(part.originalSize, part.size);
      return false;
    },
  });
  return byteCount;
}

/** The reader gives such a cell as empty, which would clear the stored value. */
function assertNoFormulaError(bytes: Uint8Array): void {
  const worksheets = unzipSync(bytes, {
    filter: part => part.name.startsWith('xl/worksheets/'),
  });
  for (const worksheet of Object.values(worksheets)) {
    const cellTag = ERROR_CELL_PATTERN.exec(strFromU8(worksheet))?.[0];
    if (cellTag) {
      const reference = /\sr="(\w+)"/.exec(cellTag)?.[1];
      throw new FileError('formula_error', { detail: reference });
    }
  }
}

function toCellText(value: unknown): string {
  if (!(value instanceof Date)) {
    return String(value ?? '');
  }
  // A fraction of a day is inexact: 18:30 can arrive as 18:29:59.999.
  const instant = new Date(Math.round(value.getTime() / 1000) * 1000);
  const [date, time] = instant.toISOString().split(/[T.]/);
  return instant.getUTCFullYear() <= LAST_EPOCH_YEAR ? time : date;
}

export async function readXlsx(bytes: Uint8Array): Promise<NamedTable[]> {
  try {
    if (getDecompressedSize(bytes) > MAX_DECOMPRESSED_BYTES) {
      throw new FileError('file_too_large');
    }
    assertNoFormulaError(bytes);
    const sheets = await readWorkbook(new Uint8Array(bytes).buffer);
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      table: data.map(row => row.map(toCellText)),
    }));
  } catch (error) {
    throw error instanceof FileError
      ? error
      : new FileError('unreadable_workbook');
  }
}

function getColumnWidth(table: Table, columnIndex: number): number {
  const lengths = table
    .slice(0, WIDTH_SAMPLE_ROW_COUNT)
    .map(row => row[columnIndex].length + 2);
  return Math.min(
    COLUMN_WIDTH_RANGE.max,
    Math.max(COLUMN_WIDTH_RANGE.min, ...lengths),
  );
}

/** Every cell is text, which Excel neither evaluates nor converts to a number or a date. */
export function writeXlsx(
  sheets: NamedTable[],
  language: SheetLanguage,
): Promise<Buffer> {
  return writeWorkbook(
    sheets.map(({ name, table }) => ({
      sheet: name,
      rightToLeft: language === 'ar',
      stickyRowsCount: 1,
      columns: table[0].map((_header, index) => ({
        width: getColumnWidth(table, index),
      })),
      data: table.map((row, rowIndex) =>
        row.map(value => ({
          value,
          type: String,
          format: TEXT_FORMAT,
          fontWeight: rowIndex === 0 ? ('bold' as const) : undefined,
        })),
      ),
    })),
  ).toBuffer();
}
