import 'reflect-metadata';
import { parentPort, workerData } from 'node:worker_threads';
import { isDatabaseUnavailable } from '../database/database-errors.js';
import { DatabaseService } from '../database/database.service.js';
import { describeError } from '../errors/describe-error.js';
import { exportSpreadsheet } from './export/export-spreadsheet.js';
import { importSpreadsheet } from './import/import-spreadsheet.js';
import type { WorkerInput, WorkerReply } from './spreadsheet-job.js';

/** Planning a large file keeps its transaction idle for longer than a request's may be. */
const JOB_DATABASE_TIMEOUT_MS = 300_000;

const { settings, job } = workerData as WorkerInput;
const database = new DatabaseService({
  ...settings,
  databaseTimeoutMs: JOB_DATABASE_TIMEOUT_MS,
});

let reply: WorkerReply<unknown>;
try {
  reply = {
    result: await (job.kind === 'import'
      ? importSpreadsheet(database, job)
      : exportSpreadsheet(database, job)),
  };
} catch (error) {
  // An error loses its class between threads, and its raw message can hold SQL parameters.
  reply = {
    failure: describeError(error),
    isDatabaseUnavailable: isDatabaseUnavailable(error),
  };
}
await database.onApplicationShutdown();
parentPort?.postMessage(reply);
