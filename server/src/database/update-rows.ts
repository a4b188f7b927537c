import { getTableColumns, sql } from 'drizzle-orm';
import type { Database } from './database.service.js';
import type { VersionedTable } from './records.js';
import { getColumnName, splitIntoBatches } from './row-batches.js';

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
  const assignments = columns
    .filter(([key]) => key !== 'id')
    .map(
      ([key, column]) =>
        sql`${getColumnName(column)} = source.${sql.identifier(key)}`,
    );
  for (const batch of splitIntoBatches(columns, rows)) {
    await db.execute(sql`
      update ${table} set ${sql.join(assignments, sql`, `)}, version = ${table.version} + 1
      from ${batch} where ${table.id} = source.id`);
  }
}
