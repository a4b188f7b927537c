import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import { Client, escapeIdentifier, escapeLiteral } from 'pg';
import { SetupError } from './SetupError';

const CONNECTION_TIMEOUT_MS = 5_000;
const SQLSTATE_UNKNOWN_DATABASE = '3D000';

export function getDatabaseUrl(): string {
  const url = process.env.DATABASE_URL ?? 'postgres://localhost:5432/naqous';
  if (!URL.canParse(url)) {
    throw new SetupError(
      'DATABASE_URL must have the form postgres://user:password@host:5432/database.',
    );
  }
  const parsedUrl = new URL(url);
  // psql defaults to the system user; pg does so only when USER is set.
  parsedUrl.username ||= process.env.PGUSER ?? userInfo().username;
  return parsedUrl.href;
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  return Object.assign(new URL(databaseUrl), { pathname: name }).href;
}

async function runStatement(databaseUrl: string, sql: string): Promise<void> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    await client.query(sql);
  } finally {
    await client.end();
  }
}

/** Creates the database if it is absent. */
export async function ensureDatabase(databaseUrl: string): Promise<void> {
  const { host, pathname } = new URL(databaseUrl);
  const name = decodeURIComponent(pathname.slice(1));
  try {
    await runStatement(databaseUrl, 'SELECT 1').catch(error => {
      if (error.code !== SQLSTATE_UNKNOWN_DATABASE) {
        throw error;
      }
      return runStatement(
        replaceDatabaseName(databaseUrl, 'postgres'),
        `CREATE DATABASE ${escapeIdentifier(name)}`,
      );
    });
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new SetupError(
      `Cannot use PostgreSQL database "${name}" at ${host} (${message || code}). Start PostgreSQL, or set DATABASE_URL.`,
    );
  }
}

/** An empty database on the PostgreSQL server that `DATABASE_URL` names. */
export async function createTemporaryDatabase(): Promise<{
  url: string;
  drop(): Promise<void>;
}> {
  const name = `naqous_e2e_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(getDatabaseUrl(), name);
  await ensureDatabase(url);
  return { url, drop: () => dropDatabase(url, name) };
}

/** `WITH (FORCE)` fails for an ordinary role while autovacuum is connected. */
async function dropDatabase(url: string, name: string): Promise<void> {
  const maintenanceUrl = replaceDatabaseName(url, 'postgres');
  await runStatement(
    maintenanceUrl,
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = ${escapeLiteral(name)} AND usename = current_user`,
  );
  await runStatement(maintenanceUrl, `DROP DATABASE ${escapeIdentifier(name)}`);
}
