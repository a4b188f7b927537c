import { type Column, findColumn } from '../columns.js';

/** Rows of cell texts. Empty rows are kept, so that an index gives the row number. */
export type Table = string[][];

export interface NamedTable {
  name: string;
  table: Table;
}

export const MAX_ROW_COUNT = 250_000;
export const HEADER_SEARCH_ROW_COUNT = 50;
const MIN_HEADER_COLUMN_COUNT = 2;
const IDENTIFYING_COLUMNS: (Column | undefined)[] = [
  'nameEn',
  'nameAr',
  'churchId',
];

/** Returns the number of known headers, or 0 if `row` is not a header row. */
export function countHeaders(row: string[]): number {
  const columns = row.map(findColumn).filter(Boolean);
  const isHeader =
    columns.length >= MIN_HEADER_COLUMN_COUNT &&
    columns.some(column => IDENTIFYING_COLUMNS.includes(column));
  return isHeader ? columns.length : 0;
}

/** Skips titles and empty rows; returns -1 if there is no header row. */
export function findHeaderIndex(table: Table): number {
  return table
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .findIndex(row => countHeaders(row) > 0);
}

export function toColumnLetter(index: number): string {
  const letter = String.fromCharCode('A'.charCodeAt(0) + (index % 26));
  return index < 26
    ? letter
    : toColumnLetter(Math.floor(index / 26) - 1) + letter;
}
