import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { SERVER_DIRECTORY } from '../stack/paths';

type TableName = 'churchSources' | 'rules' | 'events' | 'exceptions';

/** One transaction of the server's `CatalogueWriter`, which publishes a revision. */
export interface CatalogueTransaction {
  runQuery<Row>(statement: string): Promise<Row[]>;
  insertRows(tableName: TableName, rows: readonly object[]): Promise<void>;
  markChurchesChanged(churchIds: string[]): void;
  markSchedulesChanged(churchIds: string[]): void;
}

interface WriteTransaction extends Pick<
  CatalogueTransaction,
  'markChurchesChanged' | 'markSchedulesChanged'
> {
  db: { execute<Row>(statement: string): Promise<{ rows: Row[] }> };
}

interface Context {
  get(provider: unknown): {
    write<Result>(
      author: null,
      work: (transaction: WriteTransaction) => Promise<Result>,
    ): Promise<Result>;
  };
}

/** NestJS needs the decorator metadata that only the server's own build emits. */
function importCompiledModule(modulePath: string) {
  return import(
    pathToFileURL(path.join(SERVER_DIRECTORY, 'dist', modulePath)).href
  );
}

/** Runs `work` on the database at DATABASE_URL; the server must be built. */
export async function writeCatalogue<Result>(
  work: (transaction: CatalogueTransaction) => Promise<Result>,
): Promise<Result> {
  const { runWithContext } = await importCompiledModule(
    'cli/run-with-context.js',
  );
  const { DatabaseModule } = await importCompiledModule(
    'database/database.module.js',
  );
  const { CatalogueWriter } = await importCompiledModule(
    'database/catalogue-writer.js',
  );
  const { insertRows } = await importCompiledModule('database/queries.js');
  const tables = await importCompiledModule('database/schema/index.js');

  return runWithContext(DatabaseModule, (context: Context) =>
    context.get(CatalogueWriter).write(null, transaction =>
      work({
        runQuery: async <Row>(statement: string) =>
          (await transaction.db.execute<Row>(statement)).rows,
        insertRows: (tableName, rows) =>
          insertRows(transaction.db, tables[tableName], rows),
        markChurchesChanged: churchIds =>
          transaction.markChurchesChanged(churchIds),
        markSchedulesChanged: churchIds =>
          transaction.markSchedulesChanged(churchIds),
      }),
    ),
  );
}
