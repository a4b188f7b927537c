import { type Column, getTableColumns, type SQL, sql } from 'drizzle-orm';
import { CasingCache } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Database } from './database.service.js';

const INSERT_BATCH_SIZE = 5000;
const columnNames = new CasingCache('snake_case');

/** Unlike `inArray`, binds one parameter however many ids there are. */
export function isAnyId(column: Column, ids: Iterable<string>): SQL {
  return sql`${column} = any(${sql.param([...ids])}::uuid[])`;
}

/**
 * Inserts many rows as one JSON parameter per batch, which avoids the limit of
 * 65,535 parameters. A key that one row sets must be set by every row unless
 * its column is nullable; keys that no row sets take the column's default.
 */
export async function insertRows<Table extends PgTable>(
  db: Database,
  table: Table,
  rows: readonly Table['$inferInsert'][],
): Promise<void> {
  const columns = Object.entries(getTableColumns(table)).filter(([key]) =>
    rows.some((row: Record<string, unknown>) => row[key] !== undefined),
  );
  const targets = columns.map(([, column]) =>
    sql.identifier(columnNames.getColumnCasing(column)),
  );
  const definitions = columns.map(
    ([key, column]) =>
      sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`,
  );
  for (let start = 0; start < rows.length; start += INSERT_BATCH_SIZE) {
    const batch = JSON.stringify(rows.slice(start, start + INSERT_BATCH_SIZE));
    await db.execute(sql`
      insert into ${table} (${sql.join(targets, sql`, `)})
      select * from json_to_recordset(${batch}::json)
        as source(${sql.join(definitions, sql`, `)})`);
  }
}

/** Selects a timestamp as the string that `Date.toISOString` would give. */
export function selectInstant<Value extends string | null = string>(
  column: Column,
): SQL<Value> {
  return sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
