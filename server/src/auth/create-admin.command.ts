import { Command } from 'commander';
import { runWithContext } from '../cli/run-with-context.js';
import { CatalogueWriter } from '../database/catalogue-writer.js';
import { DatabaseModule } from '../database/database.module.js';
import { emailSchema } from '../validation/fields.js';
import { createAdmin } from './create-admin.js';

export function createCreateAdminCommand(): Command {
  return new Command('create-admin')
    .description('make an e-mail address an admin and clear its sign-in limits')
    .argument('<email>')
    .action(async (argument: string) => {
      const { data: email } = emailSchema.safeParse(argument);
      if (!email) {
        throw new Error(`"${argument}" is not an e-mail address`);
      }
      await runWithContext(DatabaseModule, context =>
        createAdmin(context.get(CatalogueWriter), email),
      );
      console.log(`${email} is an admin and can sign in from the app.`);
    });
}
