import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { ApiError } from '../errors/api-error.js';
import type { Settings } from '../settings/settings.js';
import type { ExportJob } from './export/export-spreadsheet.js';
import type { ImportJob } from './import/import-spreadsheet.js';

/** A thread runs compiled code, also when tests load this file from src/. */
const WORKER_URL = new URL(
  '../../dist/spreadsheets/spreadsheet.worker.js',
  import.meta.url,
);
const RESOURCE_LIMITS = {
  maxOldGenerationSizeMb: 1536,
  maxYoungGenerationSizeMb: 96,
};

export type SpreadsheetJob =
  ({ kind: 'import' } & ImportJob) | ({ kind: 'export' } & ExportJob);

export interface WorkerInput {
  settings: Settings;
  job: SpreadsheetJob;
}

export type WorkerReply<Result> =
  { result: Result } | { failure: string; isDatabaseUnavailable: boolean };

function isOutOfMemory(error: unknown): boolean {
  return (
    error instanceof Error &&
    'code' in error &&
    error.code === 'ERR_WORKER_OUT_OF_MEMORY'
  );
}

/** Runs `job` on a thread with its own memory limit, so that other requests are answered meanwhile. */
export async function runJobInWorker<Result>(
  settings: Settings,
  job: SpreadsheetJob,
): Promise<Result> {
  const workerData: WorkerInput = { settings, job };
  const worker = new Worker(WORKER_URL, {
    workerData,
    resourceLimits: RESOURCE_LIMITS,
  });
  const [reply] = (await once(worker, 'message').catch((error: unknown) => {
    throw isOutOfMemory(error)
      ? new ApiError(
          'payload_too_large',
          'The spreadsheet exceeds the memory limit',
        )
      : error;
  })) as [WorkerReply<Result>];
  if ('result' in reply) {
    return reply.result;
  }
  throw reply.isDatabaseUnavailable
    ? new ApiError('service_unavailable', 'The database is unavailable')
    : new Error(reply.failure);
}
