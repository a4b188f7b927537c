import { MAX_SPREADSHEET_BYTES } from '@naqous/domain';
import { FileError } from '../issues.js';
import { readCsv } from './csv.js';
import {
  findHeaderIndex,
  MAX_ROW_COUNT,
  type NamedTable,
  type Table,
} from './table.js';
import { readXlsx } from './xlsx.js';

/** A zip archive, and the container of .xls and of encrypted .xlsx files. */
const WORKBOOK_SIGNATURES = ['504b0304', 'd0cf11e0'];

/** Ignores sheets without church rows, such as the template's guide. */
function selectChurchTable(sheets: NamedTable[]): Table {
  const churchSheets = sheets.filter(
    ({ table }) => findHeaderIndex(table) >= 0,
  );
  const filledSheets = churchSheets.filter(
    ({ table }) => table.length > findHeaderIndex(table) + 1,
  );
  if (filledSheets.length > 1) {
    throw new FileError('multiple_sheets', {
      detail: filledSheets.map(sheet => sheet.name).join(', '),
    });
  }
  return (filledSheets[0] ?? churchSheets[0])?.table ?? [];
}

/** Goes by the content, because a phone's file picker may not report a name. */
export async function readTable(bytes: Uint8Array): Promise<Table> {
  if (bytes.length > MAX_SPREADSHEET_BYTES) {
    throw new FileError('file_too_large');
  }
  const signature = Buffer.from(bytes.subarray(0, 4)).toString('hex');
  const table = WORKBOOK_SIGNATURES.includes(signature)
    ? selectChurchTable(await readXlsx(bytes))
    : readCsv(bytes);
  if (table.length > MAX_ROW_COUNT) {
    throw new FileError('file_too_large');
  }
  return table;
}
