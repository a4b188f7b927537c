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

/** Creates a throw-away database, without tables, on the DATABASE_URL server. */
export async function createEmptyDatabase(): Promise<TestDatabase> {
  const name = `naqous_test_${randomUUID().replaceAll('-', '')}`;
  await runMaintenanceStatement(
    `create database ${name} template template0 encoding 'UTF8'`,
  );
  return {
    url: getDatabaseUrl(name),
    drop: () =>
      runMaintenanceStatement(`drop database if exists ${name} with (force)`),
  };
}

export async function createTestDatabase(): Promise<TestDatabase> {
  const database = await createEmptyDatabase();
  await migrateDatabase(database.url);
  return database;
}
