import 'reflect-metadata';
import { Command } from 'commander';
import { createImportChurchesCommand } from './church-import/import-churches.command.js';
import { createCreateAdminCommand } from './auth/create-admin.command.js';
import { isDatabaseUnavailable } from './database/database-errors.js';
import { createMigrateCommand } from './database/migrate.command.js';
import { describeError } from './errors/describe-error.js';
import { createBuildGazetteerCommand } from './places/build-gazetteer.command.js';
import { createBuildGeodataCommand } from './routing/build-geodata.command.js';
import { createFitTypicalSpeedsCommand } from './traffic/fit-typical-speeds.command.js';
import { createImportSpeedReadingsCommand } from './traffic/import-speed-readings.command.js';
import { createSeedCommand } from './seed/seed.command.js';
import { createWriteOpenApiCommand } from './openapi/write-openapi.command.js';
import { createExportChurchesCommand } from './spreadsheets/export/export-churches.command.js';

const program = new Command('naqous')
  .description('Administration commands of the Naqous server')
  .addCommand(createMigrateCommand())
  .addCommand(createCreateAdminCommand())
  .addCommand(createWriteOpenApiCommand())
  .addCommand(createSeedCommand())
  .addCommand(createImportChurchesCommand())
  .addCommand(createExportChurchesCommand())
  .addCommand(createBuildGeodataCommand())
  .addCommand(createImportSpeedReadingsCommand())
  .addCommand(createFitTypicalSpeedsCommand())
  .addCommand(createBuildGazetteerCommand());

try {
  await program.parseAsync();
} catch (error) {
  const prefix = isDatabaseUnavailable(error)
    ? 'The database at DATABASE_URL is unavailable: '
    : '';
  console.error(prefix + describeError(error));
  process.exitCode = 1;
}
