import { userInfo } from 'node:os';
import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 5000;

export function getConnectionConfig(databaseUrl: string): pg.ClientConfig {
  // psql falls back to the operating system's user; pg reads only $USER.
  pg.defaults.user ||= userInfo().username;
  return {
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    application_name: 'naqous',
  };
}

/** Runs `work` on a dedicated connection that has no statement timeout. */
export async function runWithClient<Result>(
  databaseUrl: string,
  work: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client(getConnectionConfig(databaseUrl));
  await client.connect();
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}
