import { extname } from 'node:path';
import { Command } from 'commander';
import { resolveArgumentPath } from '../cli/resolve-argument-path.js';
import { importSpreadsheetFile } from '../spreadsheets/import/import-spreadsheet-file.js';
import { importOsmFile } from './import-osm-file.js';
import type { ImportOptions } from './osm-import.service.js';

type FileImporter = (filePath: string, options: ImportOptions) => Promise<void>;

const IMPORTERS_BY_EXTENSION = new Map<string, FileImporter>([
  ['.pbf', importOsmFile],
  ['.csv', importSpreadsheetFile],
  ['.xlsx', importSpreadsheetFile],
]);

export function createImportChurchesCommand(): Command {
  const extensions = [...IMPORTERS_BY_EXTENSION.keys()].join(', ');
  return new Command('import-churches')
    .description('add the churches of a file to the catalogue')
    .argument('<file>', `path of the file (${extensions})`)
    .option(
      '--publish',
      'publish new churches, unless a Published cell says no; the default is drafts',
    )
    .option('--dry-run', 'report the result and write nothing')
    .action(async (file: string, options: ImportOptions) => {
      const importFile = IMPORTERS_BY_EXTENSION.get(
        extname(file).toLowerCase(),
      );
      if (!importFile) {
        throw new Error(
          `${file} has an unsupported extension; expected one of ${extensions}`,
        );
      }
      await importFile(resolveArgumentPath(file), options);
    });
}
