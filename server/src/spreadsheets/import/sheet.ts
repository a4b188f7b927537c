import { cleanCellText, removeFormulaGuard } from '../cells/cell-text.js';
import { parseCell } from '../cells/column-codecs.js';
import {
  type Cells,
  type Column,
  findColumn,
  getHeader,
  type SheetLanguage,
  type ValueColumn,
} from '../columns.js';
import { findHeaderIndex, type Table, toColumnLetter } from '../files/table.js';
import { FileError, type Issue, type IssueCode } from '../issues.js';

const MAX_QUOTED_LENGTH = 80;

export interface SheetRow {
  number: number;
  cells: Cells;
}

/** The rows of a file by column, and the errors and warnings found in them. */
export class Sheet {
  readonly rows: SheetRow[] = [];
  readonly errors: Issue[] = [];
  readonly warnings: Issue[] = [];
  private readonly headers: string[];
  private readonly columnsByIndex: (Column | undefined)[];
  private readonly refusedCells = new Set<string>();
  private readonly parsedValues = new Map<string, unknown>();

  /** `language` is that of the report, whatever the file's own. */
  constructor(
    table: Table,
    readonly language: SheetLanguage,
  ) {
    const headerIndex = findHeaderIndex(table);
    if (headerIndex < 0) {
      throw new FileError('header_missing');
    }
    this.headers = table[headerIndex].map(cleanCellText);
    this.columnsByIndex = this.headers.map(findColumn);
    this.checkHeaders(headerIndex + 1);
    for (let index = headerIndex + 1; index < table.length; index += 1) {
      this.addRow(index + 1, table[index].map(cleanCellText));
    }
  }

  hasColumn(column: Column): boolean {
    return this.columnsByIndex.includes(column);
  }

  /** Parses each distinct text once, since days, times and types repeat on most rows. */
  parseValue(column: ValueColumn, text: string): unknown {
    const cacheKey = `${column}:${text}`;
    if (!this.parsedValues.has(cacheKey)) {
      this.parsedValues.set(cacheKey, parseCell(column, text, this.language));
    }
    return this.parsedValues.get(cacheKey);
  }

  /** Keeps only the first error of a cell, since later ones follow from it. */
  addError(
    code: IssueCode,
    row: SheetRow,
    column: Column,
    detail: string | null = null,
  ): void {
    const cellKey = `${row.number}:${column}`;
    if (!this.refusedCells.has(cellKey)) {
      this.refusedCells.add(cellKey);
      this.errors.push(this.createCellIssue(code, row, column, detail));
    }
  }

  addWarning(
    code: IssueCode,
    row: SheetRow,
    column: Column,
    detail: string | null = null,
  ): void {
    this.warnings.push(this.createCellIssue(code, row, column, detail));
  }

  private checkHeaders(rowNumber: number): void {
    this.columnsByIndex.forEach((column, index) => {
      const firstIndex = this.columnsByIndex.indexOf(column);
      if (column && firstIndex < index) {
        this.errors.push({
          ...this.createIssue('duplicate_column', rowNumber, index),
          detail: toColumnLetter(firstIndex),
        });
      } else if (!column && this.headers[index]) {
        this.warnings.push(
          this.createIssue('ignored_column', rowNumber, index),
        );
      }
    });
  }

  private addRow(number: number, texts: string[]): void {
    if (this.headers.every((header, index) => header === texts[index])) {
      return;
    }
    // Such a value can mean that an unquoted delimiter has shifted the row.
    const strayIndex = texts.findIndex(
      (text, index) => text && !this.headers[index],
    );
    if (strayIndex >= 0) {
      this.errors.push(
        this.createIssue(
          'cell_without_header',
          number,
          strayIndex,
          texts[strayIndex],
        ),
      );
      return;
    }
    const cells: Cells = {};
    this.columnsByIndex.forEach((column, index) => {
      if (column && texts[index]) {
        cells[column] = removeFormulaGuard(texts[index]);
      }
    });
    if (Object.keys(cells).length > 0) {
      this.rows.push({ number, cells });
    }
  }

  private createCellIssue(
    code: IssueCode,
    row: SheetRow,
    column: Column,
    detail: string | null,
  ): Issue {
    const issue = this.createIssue(
      code,
      row.number,
      this.columnsByIndex.indexOf(column),
      row.cells[column],
    );
    return {
      ...issue,
      column: issue.column ?? getHeader(column, this.language),
      detail,
    };
  }

  private createIssue(
    code: IssueCode,
    row: number,
    columnIndex: number,
    value?: string,
  ): Issue {
    return {
      code,
      row,
      column: this.headers[columnIndex]?.slice(0, MAX_QUOTED_LENGTH) || null,
      columnLetter: columnIndex < 0 ? null : toColumnLetter(columnIndex),
      value: value?.slice(0, MAX_QUOTED_LENGTH) ?? null,
      detail: null,
    };
  }
}
