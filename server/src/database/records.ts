import { isDeepStrictEqual } from 'node:util';
import { eq, getTableName, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { ApiError } from '../errors/api-error.js';
import type { Database } from './database.service.js';
import { changeLog } from './schema/index.js';

export interface VersionedRecord {
  id: string;
  version: number;
}

export type VersionedTable = PgTable & { id: PgColumn; version: PgColumn };
type RecordOf<Table extends VersionedTable> = Table['$inferSelect'] &
  VersionedRecord;

/** A repeated create is an update of the record that the first attempt made. */
export const INITIAL_VERSION = 1;

export async function findRecord<Table extends VersionedTable>(
  db: Database,
  table: Table,
  id: string,
): Promise<RecordOf<Table> | undefined> {
  const [row] = await db.select().from<PgTable>(table).where(eq(table.id, id));
  return row as RecordOf<Table> | undefined;
}

export async function getRecord<Table extends VersionedTable>(
  db: Database,
  table: Table,
  id: string,
): Promise<RecordOf<Table>> {
  const row = await findRecord(db, table, id);
  if (!row) {
    throw new ApiError(
      'not_found',
      `No row in ${getTableName(table)} has id ${id}`,
    );
  }
  return row;
}

/**
 * Call this only when no record has `values.id`. An id in the change log then
 * belongs to a deleted record, which a repeated create must not restore.
 */
export async function insertRecord<Table extends VersionedTable>(
  db: Database,
  table: Table,
  values: Table['$inferInsert'] & { id: string },
): Promise<void> {
  if ((await db.$count(changeLog, eq(changeLog.recordId, values.id))) > 0) {
    throw new ApiError('not_found', `Record ${values.id} has been deleted`);
  }
  await db.insert<PgTable>(table).values(values);
}

/** Sets `fields` and increments the record's version. */
export async function updateRecord<Table extends VersionedTable>(
  db: Database,
  table: Table,
  id: string,
  fields: Partial<Table['$inferInsert']>,
): Promise<void> {
  await db
    .update<PgTable>(table)
    .set({ ...fields, version: sql`${table.version} + 1` })
    .where(eq(table.id, id));
}

export async function deleteRecord(
  db: Database,
  table: VersionedTable,
  id: string,
): Promise<void> {
  await db.delete(table).where(eq(table.id, id));
}

export function assertVersion(
  stored: VersionedRecord,
  expectedVersion: number | undefined,
): void {
  if (expectedVersion !== undefined && expectedVersion !== stored.version) {
    throw new ApiError(
      'version_conflict',
      `Record ${stored.id} has version ${stored.version}, not ${expectedVersion}`,
    );
  }
}

/**
 * Callers test this before the version: a write that changes nothing is the
 * retry of one whose reply was lost, and must succeed.
 */
export function hasSameFields(stored: object, fields: object): boolean {
  return isDeepStrictEqual(stored, { ...stored, ...fields });
}
