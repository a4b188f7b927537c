import { randomUUID } from 'node:crypto';
import {
  DEFAULT_DURATIONS_MIN,
  type EasterCalendar,
  type EventType,
  findOrphanedExceptions,
} from '@naqous/domain';
import type { RuleRow } from '../../database/schema/index.js';
import { getRuleSlotKey, type RuleFields } from '../../timetables/rule-slot.js';
import { ruleFieldsSchema } from '../../timetables/rules.dto.js';
import type { Timetable } from '../../timetables/timetables.repository.js';
import { type ColumnValues, toRuleValues } from '../cells/column-codecs.js';
import { parseRecordReference } from '../cells/record-reference.js';
import { ALL_WEEKDAYS } from '../cells/weekdays.js';
import { RULE_VALUE_COLUMNS } from '../columns.js';
import type { FieldChange } from '../spreadsheets.dto.js';
import { RecordCells } from './record-cells.js';
import type { Sheet, SheetRow } from './sheet.js';

export interface RulePlan {
  id: string;
  action: 'create' | 'update';
  row: number;
  fields: RuleFields;
  changes: FieldChange[];
}

type StoredTimetable = Pick<Timetable, 'rules' | 'exceptions'>;

function validateRule(
  cells: RecordCells,
  values: ColumnValues,
): RuleFields | null {
  const { seasonStart: start, seasonEnd: end } = values;
  return cells.validate(ruleFieldsSchema, {
    ...values,
    season: start || end ? { start, end } : null,
  });
}

function getDefaults({
  eventType = 'mass',
  dayOfMonth,
}: ColumnValues): ColumnValues {
  return {
    eventType,
    weekdays: dayOfMonth ? ALL_WEEKDAYS : undefined,
    durationMin: DEFAULT_DURATIONS_MIN[eventType as EventType],
    serviceLanguage: 'arabic',
  };
}

/** Plans the rules of one church. A row without an id matches the stored rule of the same slot. */
export class RulePlanner {
  private readonly plans: RulePlan[] = [];
  private readonly rowNumbersById = new Map<string, number>();
  private readonly rowNumbersBySlot = new Map<string, number>();

  constructor(
    private readonly sheet: Sheet,
    private readonly stored: StoredTimetable,
    private readonly easterCalendar: EasterCalendar,
  ) {}

  /** Lists the rules to create or update, in row order. */
  planRules(rows: SheetRow[]): RulePlan[] {
    // Rows with ids go first, since an edit can free or take the slot of another row.
    for (const row of rows) {
      if (row.cells.ruleId) {
        this.planRowWithId(row, row.cells.ruleId);
      }
    }
    const unclaimedRules = new Map(
      this.stored.rules
        .filter(rule => !this.rowNumbersById.has(rule.id))
        .map(rule => [getRuleSlotKey(rule), rule]),
    );
    for (const row of rows) {
      if (
        !row.cells.ruleId &&
        RULE_VALUE_COLUMNS.some(column => row.cells[column])
      ) {
        this.planRowWithoutId(row, unclaimedRules);
      }
    }
    return this.plans.sort((first, second) => first.row - second.row);
  }

  private planRowWithId(row: SheetRow, reference: string): void {
    const { id } = parseRecordReference(reference);
    const stored = this.stored.rules.find(rule => rule.id === id);
    if (!stored) {
      this.sheet.addError('unknown_id', row, 'ruleId');
    } else if (this.rowNumbersById.has(id)) {
      this.sheet.addError(
        'duplicate_id',
        row,
        'ruleId',
        String(this.rowNumbersById.get(id)),
      );
    } else {
      this.rowNumbersById.set(id, row.number);
      const fields = this.planUpdate(row, stored);
      this.rowNumbersBySlot.set(getRuleSlotKey(fields ?? stored), row.number);
    }
  }

  private planRowWithoutId(
    row: SheetRow,
    unclaimedRules: Map<string, RuleRow>,
  ): void {
    const cells = this.createCells(row);
    const values = cells.readEdits();
    const fields = validateRule(cells, { ...getDefaults(values), ...values });
    if (!fields) {
      return;
    }
    const slotKey = getRuleSlotKey(fields);
    if (this.rowNumbersBySlot.has(slotKey)) {
      cells.addError(
        'duplicate_time',
        'startTime',
        String(this.rowNumbersBySlot.get(slotKey)),
      );
      return;
    }
    this.rowNumbersBySlot.set(slotKey, row.number);
    const stored = unclaimedRules.get(slotKey);
    if (stored) {
      this.planUpdate(row, stored);
    } else {
      this.plans.push({
        id: randomUUID(),
        action: 'create',
        row: row.number,
        fields,
        changes: [],
      });
    }
  }

  /** Returns the edited fields, or `null` if there is no valid edit. */
  private planUpdate(row: SheetRow, stored: RuleRow): RuleFields | null {
    const cells = this.createCells(row);
    const storedValues = toRuleValues(stored);
    const edits = cells.readEdits(storedValues);
    const fields =
      Object.keys(edits).length > 0
        ? validateRule(cells, { ...storedValues, ...edits })
        : null;
    const changes = fields
      ? cells.listChanges(storedValues, toRuleValues(fields))
      : [];
    if (!fields || changes.length === 0) {
      return null;
    }
    cells.checkVersion(stored);
    const orphans = findOrphanedExceptions(
      { ...fields, id: stored.id },
      this.stored.exceptions,
      this.easterCalendar,
    );
    if (orphans.length > 0) {
      cells.addError(
        'orphaned_exceptions',
        'weekdays',
        orphans.map(orphan => orphan.date).join(', '),
      );
    }
    this.plans.push({
      id: stored.id,
      action: 'update',
      row: row.number,
      fields,
      changes,
    });
    return fields;
  }

  private createCells(row: SheetRow): RecordCells {
    return new RecordCells(this.sheet, [row], RULE_VALUE_COLUMNS, 'ruleId');
  }
}
