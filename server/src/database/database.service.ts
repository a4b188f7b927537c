import { Injectable, Logger, type OnApplicationShutdown } from '@nestjs/common';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase, PgTransactionConfig } from 'drizzle-orm/pg-core';
import pg from 'pg';
import { describeError } from '../errors/describe-error.js';
import { Settings } from '../settings/settings.js';
import { getConnectionConfig } from './connection.js';
import { isDatabaseUnavailable } from './database-errors.js';
import { TaskQueue } from './task-queue.js';

/** The pool or an open transaction; both run the same queries. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

const CLIENT_TIMEOUT_MARGIN_MS = 2000;
const DRIZZLE_CONFIG = { casing: 'snake_case' } as const;

@Injectable()
export class DatabaseService implements OnApplicationShutdown {
  readonly db: Database;
  private readonly pool: pg.Pool;
  private readonly queue: TaskQueue;
  private readonly logger = new Logger(DatabaseService.name);

  constructor(settings: Settings) {
    this.pool = new pg.Pool({
      ...getConnectionConfig(settings.databaseUrl),
      max: settings.databasePoolSize,
      statement_timeout: settings.databaseTimeoutMs,
      idle_in_transaction_session_timeout: settings.databaseTimeoutMs,
      query_timeout: settings.databaseTimeoutMs + CLIENT_TIMEOUT_MARGIN_MS,
    });
    // An 'error' event without a listener ends the process. The pool listens to
    // idle clients only and repeats their errors, so each client logs its own.
    this.pool.on('error', () => {});
    this.pool.on('connect', client =>
      client.on('error', error => this.logger.warn(describeError(error))),
    );
    this.db = drizzle(this.pool, DRIZZLE_CONFIG);
    this.queue = new TaskQueue(settings.databaseTimeoutMs);
  }

  /**
   * Use this in place of `db.transaction`, which on a pool does not release the
   * client when BEGIN fails, so each lost connection would shrink the pool.
   */
  async runTransaction<Result>(
    work: (db: Database) => Promise<Result>,
    config?: PgTransactionConfig,
  ): Promise<Result> {
    const client = await this.pool.connect();
    let isConnectionSuspect = false;
    try {
      return await drizzle(client, DRIZZLE_CONFIG).transaction(work, config);
    } catch (error) {
      isConnectionSuspect = isDatabaseUnavailable(error);
      throw error;
    } finally {
      client.release(isConnectionSuspect);
    }
  }

  /**
   * For transactions that all take the same lock. They wait in this process and
   * not in PostgreSQL, where each would keep a connection from the readers.
   */
  runQueuedTransaction<Result>(
    work: (db: Database) => Promise<Result>,
  ): Promise<Result> {
    return this.queue.enqueueTask(() => this.runTransaction(work));
  }

  /** Runs several reads against one consistent snapshot. */
  readSnapshot<Result>(
    work: (db: Database) => Promise<Result>,
  ): Promise<Result> {
    return this.runTransaction(work, {
      isolationLevel: 'repeatable read',
      accessMode: 'read only',
    });
  }

  async onApplicationShutdown(): Promise<void> {
    await this.pool.end();
  }
}
