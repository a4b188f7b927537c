import type { FieldErrorCode } from '@naqous/domain';
import type { z } from 'zod';
import type { VersionedRecord } from '../../database/records.js';
import { toFieldErrors } from '../../validation/field-errors.js';
import { CellError } from '../cells/codec.js';
import { type ColumnValues, formatCell } from '../cells/column-codecs.js';
import { parseRecordReference } from '../cells/record-reference.js';
import { type Column, getHeader, type ValueColumn } from '../columns.js';
import { ISSUE_MESSAGES, type IssueCode } from '../issues.js';
import type { FieldChange } from '../spreadsheets.dto.js';
import type { Sheet, SheetRow } from './sheet.js';

const COLUMNS_BY_NESTED_FIELD: Record<string, ValueColumn> = {
  'season.start': 'seasonStart',
  'season.end': 'seasonEnd',
};
/** Codes that say more than the schema's `invalid` or `out_of_range`. */
const FALLBACK_CODES: Partial<Record<Column, IssueCode>> = {
  dayOfMonth: 'invalid_day_of_month',
  seasonStart: 'invalid_yearly_day',
  seasonEnd: 'invalid_yearly_day',
};

function toIssueCode(code: FieldErrorCode, column: Column): IssueCode {
  return (
    FALLBACK_CODES[column] ??
    (code in ISSUE_MESSAGES ? (code as IssueCode) : 'invalid')
  );
}

/** The cells of one church or rule. A church's cells can lie on several rows. */
export class RecordCells {
  private readonly initialErrorCount: number;

  constructor(
    private readonly sheet: Sheet,
    private readonly rows: SheetRow[],
    private readonly columns: readonly ValueColumn[],
    private readonly idColumn: 'churchId' | 'ruleId',
  ) {
    this.initialErrorCount = sheet.errors.length;
  }

  /** The first row that fills `column`, or else the first row. */
  getRow(column: Column): SheetRow {
    return this.rows.find(row => row.cells[column]) ?? this.rows[0];
  }

  getText(column: Column): string | undefined {
    return this.getRow(column).cells[column];
  }

  addError(
    code: IssueCode,
    column: Column,
    detail: string | null = null,
  ): void {
    this.sheet.addError(code, this.getRow(column), column, detail);
  }

  /**
   * Returns the values that differ from `stored`. An empty cell clears a value
   * only in a record with an id: its author saw the value in the export.
   */
  readEdits(stored: ColumnValues = {}): ColumnValues {
    const isExported = this.getText(this.idColumn) !== undefined;
    const edits: ColumnValues = {};
    for (const column of this.columns) {
      const text = this.getText(column);
      if (text === undefined && !(isExported && this.sheet.hasColumn(column))) {
        continue;
      }
      const storedText = this.formatValue(column, stored[column]);
      const value =
        text === storedText
          ? stored[column]
          : text && this.sheet.parseValue(column, text);
      if (value instanceof CellError) {
        this.addError(value.code, column, value.detail);
      } else if (this.formatValue(column, value) !== storedText) {
        edits[column] = value;
      }
    }
    return edits;
  }

  /** Returns `null` if `values` fail `schema` or any of the record's cells had an error. */
  validate<Fields>(schema: z.ZodType<Fields>, values: object): Fields | null {
    const result = schema.safeParse(values);
    for (const [path, code] of Object.entries(
      toFieldErrors(result.error?.issues ?? []),
    )) {
      const [field, nestedField] = path.split('.');
      const column =
        COLUMNS_BY_NESTED_FIELD[`${field}.${nestedField}`] ??
        (field === 'groupingId' ? 'grouping' : (field as Column));
      const isMissing = !this.getText(column) && code !== 'name_required';
      this.addError(isMissing ? 'required' : toIssueCode(code, column), column);
    }
    return result.success && this.sheet.errors.length === this.initialErrorCount
      ? result.data
      : null;
  }

  listChanges(before: ColumnValues, after: ColumnValues): FieldChange[] {
    return this.columns
      .map(column => ({
        column: getHeader(column, this.sheet.language),
        before: this.formatValue(column, before[column]),
        after: this.formatValue(column, after[column]),
      }))
      .filter(change => change.before !== change.after);
  }

  /** Reports a record that was edited after the export that this file comes from. */
  checkVersion(stored: VersionedRecord): void {
    const reference = this.getText(this.idColumn);
    if (
      reference &&
      parseRecordReference(reference).version !== stored.version
    ) {
      this.addError('stale_record', this.idColumn);
    }
  }

  private formatValue(column: ValueColumn, value: unknown): string {
    return formatCell(column, value, this.sheet.language);
  }
}
