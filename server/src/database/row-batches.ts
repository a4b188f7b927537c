import { type Column, type SQL, sql } from 'drizzle-orm';
import { CasingCache } from 'drizzle-orm/casing';

const BATCH_SIZE = 5000;
const columnNames = new CasingCache('snake_case');

export function getColumnName(column: Column): SQL {
  return sql`${sql.identifier(columnNames.getColumnCasing(column))}`;
}

/**
 * Yields `rows` in batches, each as a FROM item named `source` whose columns
 * are named by the keys of `columns`. A batch is one JSON parameter, which
 * avoids the limit of 65,535 parameters.
 */
export function* splitIntoBatches(
  columns: [key: string, column: Column][],
  rows: readonly object[],
): Generator<SQL> {
  const definitions = columns.map(
    ([key, column]) =>
      sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`,
  );
  for (let start = 0; start < rows.length; start += BATCH_SIZE) {
    const json = JSON.stringify(rows.slice(start, start + BATCH_SIZE));
    yield sql`json_to_recordset(${json}::json) as source(${sql.join(definitions, sql`, `)})`;
  }
}
