import { randomUUID } from 'node:crypto';
import { runWithClient } from '../../src/database/connection.js';
import { migrateDatabase } from '../../src/database/migrate.js';

export interface TestDatabase {
  url: string;
  drop(): Promise<void>;
}

function getDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL || 'postgres://localhost:5432');
  url.pathname = databaseName;
  return url.href;
}

async function runMaintenanceStatement(statement: string): Promise<void> {
  await runWithClient(getDatabaseUrl('postgres'), client =>
    client.query(statement),
  );
}

/**
 * `with (force)` fails for a role that is not a superuser while autovacuum is
 * connected. A plain drop stops autovacuum by itself.
 */
async function dropDatabase(name: string): Promise<void> {
  await runMaintenanceStatement(`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = '${name}' and usename = current_user`);
  await runMaintenanceStatement(`drop database if exists ${name}`);
}

/** Creates a throw-away database, without tables, on the DATABASE_URL server. */
export async function createEmptyDatabase(): Promise<TestDatabase> {
  const name = `naqous_test_${randomUUID().replaceAll('-', '')}`;
  await runMaintenanceStatement(
    `create database ${name} template template0 encoding 'UTF8'`,
  );
  return {
    url: getDatabaseUrl(name),
    drop: () => dropDatabase(name),
  };
}

export async function createTestDatabase(): Promise<TestDatabase> {
  const database = await createEmptyDatabase();
  await migrateDatabase(database.url);
  return database;
}
