import { type Column, getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Database } from './database.service.js';
import { getColumnName, splitIntoBatches } from './row-batches.js';

/** Unlike `inArray`, binds one parameter however many ids there are. */
export function isAnyId(column: Column, ids: Iterable<string>): SQL {
  return sql`${column} = any(${sql.param([...ids])}::uuid[])`;
}

/**
 * Inserts many rows. A key that one row sets must be set by every row unless
 * its column is nullable; keys that no row sets take the column's default, and
 * keys that name no column are ignored.
 */
export async function insertRows<Table extends PgTable>(
  db: Database,
  table: Table,
  rows: readonly Table['$inferInsert'][],
): Promise<void> {
  const columns = Object.entries(getTableColumns(table)).filter(([key]) =>
    rows.some((row: Record<string, unknown>) => row[key] !== undefined),
  );
  const targets = columns.map(([, column]) => getColumnName(column));
  for (const batch of splitIntoBatches(columns, rows)) {
    await db.execute(sql`
      insert into ${table} (${sql.join(targets, sql`, `)}) select * from ${batch}`);
  }
}

/** Selects a timestamp as the string that `Date.toISOString` would give. */
export function selectInstant<Value extends string | null = string>(
  column: Column,
): SQL<Value> {
  return sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
