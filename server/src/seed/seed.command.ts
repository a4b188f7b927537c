import { Command } from 'commander';
import { runWithContext } from '../cli/run-with-context.js';
import { SeedModule } from './seed.module.js';
import { SeedService } from './seed.service.js';

export function createSeedCommand(): Command {
  return new Command('seed')
    .description(
      'add the starter denominations, groupings and churches that were never loaded',
    )
    .action(async () => {
      const { denominationCount, groupingCount, churchCount } =
        await runWithContext(SeedModule, context =>
          context.get(SeedService).seedCatalogue(),
        );
      console.log(
        `Added ${denominationCount} denominations, ${groupingCount} groupings and ${churchCount} churches.`,
      );
    });
}
