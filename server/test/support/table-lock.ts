import pg from 'pg';
import { vi } from 'vitest';
import { getConnectionConfig } from '../../src/database/connection.js';

interface TableLock {
  waitForBlockedWrite(): Promise<void>;
  release(): Promise<void>;
}

/** Stalls every staff write at its last step, the insert into `change_log`. */
export async function lockChangeLog(databaseUrl: string): Promise<TableLock> {
  const client = new pg.Client(getConnectionConfig(databaseUrl));
  await client.connect();
  await client.query('begin; lock table change_log');
  const countBlockedWrites = async () => {
    const { rowCount } = await client.query(`
      select from pg_locks join pg_database on pg_database.oid = pg_locks.database
      where datname = current_database() and relation = 'change_log'::regclass and not granted`);
    return rowCount;
  };
  return {
    waitForBlockedWrite: async () => {
      await vi.waitUntil(countBlockedWrites, { timeout: 30_000 });
    },
    release: () => client.end(),
  };
}
