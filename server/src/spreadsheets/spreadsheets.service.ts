import { Injectable } from '@nestjs/common';
import type { Actor } from '../access/actor.js';
import { DatabaseService } from '../database/database.service.js';
import { TaskQueue } from '../database/task-queue.js';
import { ApiError } from '../errors/api-error.js';
import { PlacesService } from '../places/places.service.js';
import { Settings } from '../settings/settings.js';
import { getBeirutToday } from '../time/beirut-time.js';
import { exportSpreadsheet } from './export/export-spreadsheet.js';
import { runJobInWorker, type SpreadsheetJob } from './spreadsheet-job.js';
import type {
  FileQuery,
  ImportReport,
  ImportRequest,
  SpreadsheetFile,
} from './spreadsheets.dto.js';

const MAX_REPORT_LIST_LENGTH = 500;
const MAX_PENDING_JOB_COUNT = 8;
const JOB_QUEUE_TIMEOUT_MS = 120_000;
const MIME_TYPES = {
  csv: 'text/csv',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

function toFile(
  baseName: string,
  { format }: FileQuery,
  bytes: Uint8Array,
): SpreadsheetFile {
  return {
    name: `${baseName}.${format}`,
    mimeType: MIME_TYPES[format],
    base64: Buffer.from(bytes).toString('base64'),
  };
}

@Injectable()
export class SpreadsheetsService {
  private readonly queue = new TaskQueue(JOB_QUEUE_TIMEOUT_MS);
  private pendingJobCount = 0;

  constructor(
    private readonly settings: Settings,
    private readonly database: DatabaseService,
    private readonly places: PlacesService,
  ) {}

  async createTemplate(
    actor: Actor,
    query: FileQuery,
  ): Promise<SpreadsheetFile> {
    const bytes = await exportSpreadsheet(this.database, {
      ...query,
      actor,
      isTemplate: true,
    });
    return toFile('naqous-template', query, bytes);
  }

  async exportChurches(
    actor: Actor,
    query: FileQuery,
  ): Promise<SpreadsheetFile> {
    const bytes = await this.enqueueJob<Uint8Array>({
      kind: 'export',
      ...query,
      actor,
      isTemplate: false,
    });
    return toFile(`naqous-churches-${getBeirutToday()}`, query, bytes);
  }

  async importChurches(
    actor: Actor,
    { base64, dryRun, language }: ImportRequest,
  ): Promise<ImportReport> {
    const report = await this.enqueueJob<ImportReport>({
      kind: 'import',
      bytes: Buffer.from(base64, 'base64'),
      actor,
      dryRun,
      language,
      maxListLength: MAX_REPORT_LIST_LENGTH,
      isPublishedByDefault: false,
      places: this.places.getPlaces(),
    });
    if (
      !dryRun &&
      report.errors.some(error => error.code === 'grouping_forbidden')
    ) {
      throw new ApiError(
        'grouping_forbidden',
        'No permission for this grouping',
      );
    }
    return report;
  }

  /** Jobs run one at a time, which bounds their total memory. */
  private enqueueJob<Result>(job: SpreadsheetJob): Promise<Result> {
    if (this.pendingJobCount >= MAX_PENDING_JOB_COUNT) {
      throw new ApiError(
        'service_unavailable',
        `${MAX_PENDING_JOB_COUNT} spreadsheet jobs are pending`,
      );
    }
    this.pendingJobCount += 1;
    return this.queue
      .enqueueTask(() => runJobInWorker<Result>(this.settings, job))
      .finally(() => (this.pendingJobCount -= 1));
  }
}
