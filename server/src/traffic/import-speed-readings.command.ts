import { readFile } from 'node:fs/promises';
import { Command } from 'commander';
import { resolveArgumentPath } from '../cli/resolve-argument-path.js';
import { runWithContext } from '../cli/run-with-context.js';
import { SpeedReadingsService } from './speed-readings.service.js';
import { TrafficModule } from './traffic.module.js';
import { parseSpeedReadings } from './typical/parse-speed-readings.js';

export function createImportSpeedReadingsCommand(): Command {
  return new Command('import-speed-readings')
    .description('replace the per-road corrections to typical traffic')
    .argument(
      '<file>',
      'CSV with the columns Date, Time, Velocity and OSM ID',
      resolveArgumentPath,
    )
    .action(async (filePath: string) => {
      const readings = parseSpeedReadings(await readFile(filePath));
      const { usedCount, skippedCount, roadCount } = await runWithContext(
        TrafficModule,
        context => context.get(SpeedReadingsService).importReadings(readings),
      );
      console.log(
        `Corrected ${roadCount} roads from ${usedCount} readings. Skipped ${skippedCount} with an unknown way id or an implausible speed.`,
      );
    });
}
