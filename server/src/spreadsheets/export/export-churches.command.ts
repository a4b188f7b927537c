import { writeFile } from 'node:fs/promises';
import { extname } from 'node:path';
import { Command, Option } from 'commander';
import { resolveArgumentPath } from '../../cli/resolve-argument-path.js';
import { runWithContext } from '../../cli/run-with-context.js';
import { DatabaseModule } from '../../database/database.module.js';
import { DatabaseService } from '../../database/database.service.js';
import { SHEET_LANGUAGES, type SheetLanguage } from '../columns.js';
import { exportSpreadsheet } from './export-spreadsheet.js';

interface ExportOptions {
  language: SheetLanguage;
  template?: boolean;
}

export function createExportChurchesCommand(): Command {
  return new Command('export-churches')
    .description(
      'write all churches and their recurring times to a spreadsheet',
    )
    .argument('<file>', 'path of the file to write (.csv, .xlsx)')
    .addOption(
      new Option('--language <code>', 'language of headers and values')
        .choices(SHEET_LANGUAGES)
        .default('en'),
    )
    .option('--template', 'write the headers only')
    .action(
      async (file: string, { language, template = false }: ExportOptions) => {
        const format = extname(file).slice(1).toLowerCase();
        if (format !== 'csv' && format !== 'xlsx') {
          throw new Error(
            `${file} has an unsupported extension; expected one of .csv, .xlsx`,
          );
        }
        const bytes = await runWithContext(DatabaseModule, context =>
          exportSpreadsheet(context.get(DatabaseService), {
            actor: null,
            format,
            language,
            isTemplate: template,
          }),
        );
        await writeFile(resolveArgumentPath(file), bytes);
        console.log(`Wrote ${file}`);
      },
    );
}
