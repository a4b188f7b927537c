import { getTableColumns, sql } from 'drizzle-orm';
import { CasingCache } from 'drizzle-orm/casing';
import type { Database } from './database.service.js';
import type { VersionedTable } from './records.js';

const UPDATE_BATCH_SIZE = 5000;
const columnNames = new CasingCache('snake_case');

/**
 * Updates many records by id and increments their versions, in one statement
 * per batch. Every row must have the same keys.
 */
export async function updateRows<Table extends VersionedTable>(
  db: Database,
  table: Table,
  rows: readonly (Partial<Table['$inferInsert']> & { id: string })[],
): Promise<void> {
  const columns = Object.entries(getTableColumns(table)).filter(
    ([key]) => key in (rows[0] ?? {}),
  );
  const definitions = columns.map(
    ([key, column]) =>
      sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`,
  );
  const assignments = columns
    .filter(([key]) => key !== 'id')
    .map(
      ([key, column]) =>
        sql`${sql.identifier(columnNames.getColumnCasing(column))} = source.${sql.identifier(key)}`,
    );
  for (let start = 0; start < rows.length; start += UPDATE_BATCH_SIZE) {
    const batch = JSON.stringify(rows.slice(start, start + UPDATE_BATCH_SIZE));
    await db.execute(sql`
      update ${table} set ${sql.join(assignments, sql`, `)}, version = ${table.version} + 1
      from json_to_recordset(${batch}::json) as source(${sql.join(definitions, sql`, `)})
      where ${table.id} = source.id`);
  }
}
