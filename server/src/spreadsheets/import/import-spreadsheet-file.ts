import { readFile, stat } from 'node:fs/promises';
import { MAX_SPREADSHEET_BYTES } from '@naqous/domain';
import { runWithContext } from '../../cli/run-with-context.js';
import { DatabaseService } from '../../database/database.service.js';
import { PlacesModule } from '../../places/places.module.js';
import { PlacesService } from '../../places/places.service.js';
import { FileError } from '../issues.js';
import { formatIssue, formatReport } from './format-report.js';
import { importSpreadsheet } from './import-spreadsheet.js';

/** Imports a CSV or .xlsx file into any grouping and prints the report. */
export async function importSpreadsheetFile(
  filePath: string,
  { dryRun = false, publish = false }: { dryRun?: boolean; publish?: boolean },
): Promise<void> {
  if ((await stat(filePath)).size > MAX_SPREADSHEET_BYTES) {
    throw new FileError('file_too_large');
  }
  const bytes = await readFile(filePath);
  const report = await runWithContext(PlacesModule, context =>
    importSpreadsheet(context.get(DatabaseService), {
      bytes,
      actor: null,
      dryRun,
      language: 'en',
      maxListLength: Infinity,
      isPublishedByDefault: publish,
      places: context.get(PlacesService).getPlaces(),
    }),
  );
  if (report.errorCount > 0) {
    console.error(
      [
        ...report.errors,
        ...report.warnings.filter(warning => warning.code === 'ignored_column'),
      ]
        .map(formatIssue)
        .join('\n'),
    );
    throw new Error(`Errors: ${report.errorCount}. Nothing was written.`);
  }
  console.log(formatReport(report));
}
