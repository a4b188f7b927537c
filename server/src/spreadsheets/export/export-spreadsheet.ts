import type { Actor } from '../../access/actor.js';
import type {
  Database,
  DatabaseService,
} from '../../database/database.service.js';
import { attachTimetables } from '../../timetables/timetables.repository.js';
import { escapeFormulaGuard } from '../cells/cell-text.js';
import {
  type ColumnValues,
  formatCell,
  toRuleValues,
} from '../cells/column-codecs.js';
import { formatRecordReference } from '../cells/record-reference.js';
import {
  type Cells,
  CHURCH_VALUE_COLUMNS,
  COLUMNS,
  getHeader,
  getLabel,
  RULE_VALUE_COLUMNS,
  type SheetLanguage,
  type ValueColumn,
} from '../columns.js';
import { writeCsv } from '../files/csv.js';
import { writeXlsx } from '../files/xlsx.js';
import type { GroupingDirectory } from '../grouping-directory.js';
import type { FileQuery } from '../spreadsheets.dto.js';
import {
  listChurches,
  readGroupingDirectory,
} from '../spreadsheets.repository.js';
import { createColumnGuide } from './column-guide.js';

/** Empty text-format rows, in which Excel keeps "03…" and "6:30" as they are typed. */
const SPARE_ROW_COUNT = 300;

export interface ExportJob extends FileQuery {
  /** `null` for the CLI. */
  actor: Actor | null;
  isTemplate: boolean;
}

function formatCells(
  columns: readonly ValueColumn[],
  values: ColumnValues,
  language: SheetLanguage,
): Cells {
  return Object.fromEntries(
    columns.map(column => [
      column,
      formatCell(column, values[column], language),
    ]),
  );
}

/** Each row repeats its church's cells, so that sorting and filtering lose nothing. */
async function readRows(
  db: Database,
  directory: GroupingDirectory,
  { actor, language }: ExportJob,
): Promise<Cells[]> {
  const churches = await attachTimetables(db, await listChurches(db, actor));
  return churches.flatMap(church => {
    const churchCells = {
      ...formatCells(CHURCH_VALUE_COLUMNS, church, language),
      ...directory.formatCells(church.groupingId, language),
      churchId: formatRecordReference(church),
    };
    const ruleRows = church.rules
      .toSorted((first, second) => first.weekdays[0] - second.weekdays[0])
      .map(rule => ({
        ...churchCells,
        ...formatCells(RULE_VALUE_COLUMNS, toRuleValues(rule), language),
        ruleId: formatRecordReference(rule),
      }));
    return ruleRows.length > 0 ? ruleRows : [churchCells];
  });
}

export async function exportSpreadsheet(
  database: DatabaseService,
  job: ExportJob,
): Promise<Uint8Array> {
  const { language } = job;
  const { directory, rows } = await database.readSnapshot(async db => {
    const groupings = await readGroupingDirectory(db, job.actor);
    return {
      directory: groupings,
      rows: job.isTemplate ? [] : await readRows(db, groupings, job),
    };
  });
  const table = [
    COLUMNS.map(column => getHeader(column, language)),
    ...rows.map(cells =>
      COLUMNS.map(column => escapeFormulaGuard(cells[column] ?? '')),
    ),
  ];
  if (job.format === 'csv') {
    return writeCsv(table);
  }
  const spareRows = Array.from({ length: SPARE_ROW_COUNT }, () =>
    COLUMNS.map(() => ''),
  );
  const groupingTable = [
    [getHeader('grouping', language), getHeader('denomination', language)],
    ...directory.groupingsInScope.map(({ id }) =>
      Object.values(directory.formatCells(id, language)),
    ),
  ];
  return writeXlsx(
    [
      {
        name: getLabel(['Churches', 'الكنائس'], language),
        table: [...table, ...spareRows],
      },
      {
        name: getLabel(['Guide', 'الدليل'], language),
        table: createColumnGuide(language),
      },
      {
        name: getLabel(['Groupings', 'المجموعات'], language),
        table: groupingTable,
      },
    ],
    language,
  );
}
