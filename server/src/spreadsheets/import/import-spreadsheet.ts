import type { Place } from '@naqous/domain';
import type { Actor } from '../../access/actor.js';
import { CatalogueWriter } from '../../database/catalogue-writer.js';
import type { DatabaseService } from '../../database/database.service.js';
import { readTable } from '../files/read-table.js';
import { FileError } from '../issues.js';
import type { ImportReport } from '../spreadsheets.dto.js';
import { applyImport } from './apply-import.js';
import { checkMorningTimes } from './check-morning-times.js';
import {
  createFailureReport,
  createImportReport,
  type ReportOptions,
} from './import-report.js';
import { planImport } from './plan-import.js';
import { Sheet } from './sheet.js';

export interface ImportJob extends ReportOptions {
  bytes: Uint8Array;
  /** `null` for the CLI. */
  actor: Actor | null;
  dryRun: boolean;
  isPublishedByDefault: boolean;
  places: readonly Place[];
}

/** Writes every row or, if the report has an error, none. */
export async function importSpreadsheet(
  database: DatabaseService,
  job: ImportJob,
): Promise<ImportReport> {
  let sheet: Sheet;
  try {
    sheet = new Sheet(await readTable(job.bytes), job.language);
  } catch (error) {
    if (error instanceof FileError) {
      return createFailureReport(error.issue);
    }
    throw error;
  }
  checkMorningTimes(sheet);

  const { actor, dryRun, places, isPublishedByDefault } = job;
  const input = { sheet, places, isPublishedByDefault };
  const plans = dryRun
    ? await database.readSnapshot(db => planImport(db, actor, input))
    : await new CatalogueWriter(database).write(actor, async transaction => {
        const lockedPlans = await planImport(transaction.db, actor, input);
        if (sheet.errors.length === 0) {
          await applyImport(transaction, actor, lockedPlans);
        }
        return lockedPlans;
      });
  const { errors, warnings } = sheet;
  return createImportReport(
    { plans, errors, warnings, isApplied: !dryRun && errors.length === 0 },
    job,
  );
}
