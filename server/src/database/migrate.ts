import { fileURLToPath } from 'node:url';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runWithClient } from './connection.js';

export const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('../../migrations', import.meta.url),
);

/** Applies pending migrations. Concurrent callers wait for an advisory lock. */
export async function migrateDatabase(
  databaseUrl: string,
  migrationsDirectory = MIGRATIONS_DIRECTORY,
): Promise<void> {
  await runWithClient(databaseUrl, async client => {
    await client.query(`select pg_advisory_lock(hashtext('naqous.migrate'))`);
    await migrate(drizzle(client), { migrationsFolder: migrationsDirectory });
  });
}
