import { randomUUID } from 'node:crypto';
import { findExactPlace, normalizeText, type Place } from '@naqous/domain';
import type { z } from 'zod';
import { churchFieldsSchema } from '../../churches/churches.dto.js';
import type { ChurchRow } from '../../database/schema/index.js';
import { CellError } from '../cells/codec.js';
import {
  type ColumnValues,
  formatCell,
  parseCell,
} from '../cells/column-codecs.js';
import { CHURCH_COLUMNS, CHURCH_VALUE_COLUMNS, getHeader } from '../columns.js';
import type { GroupingDirectory } from '../grouping-directory.js';
import type { FieldChange } from '../spreadsheets.dto.js';
import type { ChurchRows } from './church-matcher.js';
import { RecordCells } from './record-cells.js';
import type { Sheet, SheetRow } from './sheet.js';

type ChurchFields = Required<z.infer<typeof churchFieldsSchema>>;

export interface PlanningContext {
  sheet: Sheet;
  directory: GroupingDirectory;
  places: readonly Place[];
  /** Applies to a new church whose Published cell is empty. */
  isPublishedByDefault: boolean;
}

export interface ChurchPlan {
  id: string;
  action: 'create' | 'update' | 'none';
  fields: ChurchFields;
  changes: FieldChange[];
}

/** Gives equal results for two spellings of one value, such as 33,85 and 33.85. */
function toCanonicalText(
  { directory }: PlanningContext,
  row: SheetRow,
  column: (typeof CHURCH_COLUMNS)[number],
): string {
  const text = row.cells[column] ?? '';
  if (column === 'grouping' || column === 'denomination') {
    return directory
      .listMatches({ [column]: text })
      .map(grouping => grouping.id)
      .join();
  }
  if (column === 'churchId') {
    return text.toLowerCase();
  }
  const value = parseCell(column, text, 'en');
  return normalizeText(
    value instanceof CellError ? text : formatCell(column, value, 'en'),
  );
}

function checkRowsAgree(
  context: PlanningContext,
  cells: RecordCells,
  rows: SheetRow[],
): void {
  for (const column of CHURCH_COLUMNS) {
    const firstRow = cells.getRow(column);
    for (const row of rows) {
      const text = row.cells[column];
      if (
        text &&
        text !== firstRow.cells[column] &&
        toCanonicalText(context, row, column) !==
          toCanonicalText(context, firstRow, column)
      ) {
        context.sheet.addError(
          'conflicting_value',
          row,
          column,
          String(firstRow.number),
        );
      }
    }
  }
}

function readGroupingId(
  { sheet, directory }: PlanningContext,
  cells: RecordCells,
  stored: ChurchRow | null,
): string | undefined {
  const groupingCells = {
    grouping: cells.getText('grouping'),
    denomination: cells.getText('denomination'),
  };
  const result = directory.resolveGroupingId(
    groupingCells,
    stored?.groupingId,
    sheet.language,
  );
  if (result instanceof CellError) {
    cells.addError(result.code, 'grouping', result.detail);
    return undefined;
  }
  return result;
}

/** A new church without coordinates takes those of its town. */
function findTownPosition(
  { sheet, places }: PlanningContext,
  cells: RecordCells,
): ColumnValues | null {
  const townColumn = cells.getText('town') ? 'town' : 'townAr';
  const place = findExactPlace(places, cells.getText(townColumn) ?? '');
  if (!place) {
    cells.addError('position_required', 'lat');
    return null;
  }
  sheet.addWarning(
    'approximate_position',
    cells.getRow(townColumn),
    townColumn,
  );
  return { lat: place.lat, lon: place.lon, positionAccuracy: 'approximate' };
}

function planCreation(
  context: PlanningContext,
  cells: RecordCells,
): ChurchPlan | null {
  const values = {
    published: context.isPublishedByDefault,
    groupingId: readGroupingId(context, cells, null),
    ...cells.readEdits(),
  };
  const hasCoordinates = cells.getText('lat') ?? cells.getText('lon');
  const position = hasCoordinates ? {} : findTownPosition(context, cells);
  const fields =
    position && cells.validate(churchFieldsSchema, { ...values, ...position });
  return (
    fields && {
      id: randomUUID(),
      action: 'create',
      fields: {
        ...fields,
        positionAccuracy: fields.positionAccuracy ?? 'exact',
      },
      changes: [],
    }
  );
}

function listGroupingChanges(
  { sheet, directory }: PlanningContext,
  beforeId: string,
  afterId: string,
): FieldChange[] {
  const describeGrouping = (id: string) =>
    Object.values(directory.formatCells(id, sheet.language)).join(' · ');
  return beforeId === afterId
    ? []
    : [
        {
          column: getHeader('grouping', sheet.language),
          before: describeGrouping(beforeId),
          after: describeGrouping(afterId),
        },
      ];
}

function planUpdate(
  context: PlanningContext,
  cells: RecordCells,
  stored: ChurchRow,
): ChurchPlan | null {
  const unchangedPlan: ChurchPlan = {
    id: stored.id,
    action: 'none',
    fields: stored,
    changes: [],
  };
  const groupingId = readGroupingId(context, cells, stored);
  const edits = cells.readEdits(stored);
  if (groupingId === stored.groupingId && Object.keys(edits).length === 0) {
    return unchangedPlan;
  }
  const input = cells.validate(churchFieldsSchema, {
    ...stored,
    ...edits,
    groupingId,
  });
  if (!input) {
    return null;
  }
  const isNewPin =
    ('lat' in edits || 'lon' in edits) && !cells.getText('positionAccuracy');
  const fields = {
    ...input,
    positionAccuracy: isNewPin
      ? 'exact'
      : (input.positionAccuracy ?? stored.positionAccuracy),
  };
  const changes = [
    ...cells.listChanges(stored, fields),
    ...listGroupingChanges(context, stored.groupingId, fields.groupingId),
  ];
  if (changes.length === 0) {
    return unchangedPlan;
  }
  cells.checkVersion(stored);
  return { id: stored.id, action: 'update', fields, changes };
}

/** Returns `null` after adding the church's errors to the sheet. */
export function planChurch(
  context: PlanningContext,
  { stored, rows }: ChurchRows,
): ChurchPlan | null {
  const cells = new RecordCells(
    context.sheet,
    rows,
    CHURCH_VALUE_COLUMNS,
    'churchId',
  );
  checkRowsAgree(context, cells, rows);
  return stored
    ? planUpdate(context, cells, stored)
    : planCreation(context, cells);
}
