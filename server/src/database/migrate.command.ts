import { Command } from 'commander';
import { Settings } from '../settings/settings.js';
import { migrateDatabase } from './migrate.js';

export function createMigrateCommand(): Command {
  return new Command('migrate')
    .description('apply pending migrations to the database at DATABASE_URL')
    .action(async () => {
      await migrateDatabase(new Settings(process.env).databaseUrl);
      console.log('The database schema is up to date.');
    });
}
