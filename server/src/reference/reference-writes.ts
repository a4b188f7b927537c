import type { Database } from '../database/database.service.js';
import {
  assertVersion,
  deleteRecord,
  findRecord,
  getRecord,
  hasSameFields,
  INITIAL_VERSION,
  insertRecord,
  updateRecord,
} from '../database/records.js';
import type { denominations, groupings } from '../database/schema/index.js';
import type {
  ChangeEntry,
  WriteTransaction,
} from '../database/write-transaction.js';

type ReferenceTable = typeof denominations | typeof groupings;
type NamedRecord = { id: string; nameEn: string; nameAr: string };
type Values<Table extends ReferenceTable> = Table['$inferInsert'] & NamedRecord;

/** What differs between the writes of denominations and of groupings. */
export interface ReferenceKind<Table extends ReferenceTable> {
  recordType: 'denomination' | 'grouping';
  table: Table;
  assertValid?(
    db: Database,
    values: Values<Table>,
    stored?: Table['$inferSelect'],
  ): Promise<void>;
  assertUnused(db: Database, id: string): Promise<void>;
}

export async function createReference<Table extends ReferenceTable>(
  transaction: WriteTransaction,
  kind: ReferenceKind<Table>,
  values: Values<Table>,
): Promise<string> {
  const { db } = transaction;
  if (await findRecord(db, kind.table, values.id)) {
    return updateReference(transaction, kind, values, INITIAL_VERSION);
  }
  await kind.assertValid?.(db, values);
  await insertRecord(db, kind.table, values);
  recordChange(transaction, kind, values, 'create');
  return values.id;
}

export async function updateReference<Table extends ReferenceTable>(
  transaction: WriteTransaction,
  kind: ReferenceKind<Table>,
  values: Values<Table>,
  version: number,
): Promise<string> {
  const { db } = transaction;
  const stored = await getRecord(db, kind.table, values.id);
  if (!hasSameFields(stored, values)) {
    assertVersion(stored, version);
    await kind.assertValid?.(db, values, stored);
    await updateRecord(db, kind.table, values.id, values);
    recordChange(transaction, kind, values, 'update');
  }
  return values.id;
}

export async function deleteReference<Table extends ReferenceTable>(
  transaction: WriteTransaction,
  kind: ReferenceKind<Table>,
  id: string,
  version: number | undefined,
): Promise<void> {
  const { db } = transaction;
  const stored = await getRecord(db, kind.table, id);
  assertVersion(stored, version);
  await kind.assertUnused(db, id);
  await deleteRecord(db, kind.table, id);
  recordChange(transaction, kind, stored, 'delete');
}

function recordChange(
  transaction: WriteTransaction,
  { recordType }: Pick<ChangeEntry, 'recordType'>,
  { id, nameEn, nameAr }: NamedRecord,
  action: ChangeEntry['action'],
): void {
  transaction.markReferenceDataChanged();
  transaction.logChange({ action, recordType, recordId: id, nameEn, nameAr });
}
