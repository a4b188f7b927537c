import { runWithContext } from '../cli/run-with-context.js';
import { readSettlements } from '../places/settlements.js';
import { ChurchImportModule } from './church-import.module.js';
import { readOsmChurches } from './osm-churches.js';
import { type ImportOptions, OsmImportService } from './osm-import.service.js';

/** Imports the churches of an OpenStreetMap extract and prints a summary. */
export async function importOsmFile(
  filePath: string,
  options: ImportOptions,
): Promise<void> {
  const { churches, skippedCounts } = await readOsmChurches(filePath);
  const settlements = await readSettlements(filePath);
  const report = await runWithContext(ChurchImportModule, context =>
    context
      .get(OsmImportService)
      .importChurches(churches, settlements, options),
  );
  const counts: [label: string, count: number][] = [
    ['Already in the catalogue', report.duplicateCount],
    ['Read by an earlier run', report.previouslyLoadedCount],
    ['Drafts of an earlier run, now published', report.publishedDraftCount],
    ['Skipped, outside Lebanon', skippedCounts.outsideLebanon],
    ['Skipped, ruined or disused', skippedCounts.ruin],
    ['Skipped, no name', skippedCounts.unnamed],
    ['Skipped, no geometry in the extract', skippedCounts.noGeometry],
  ];
  if (options.dryRun) {
    console.log('Dry run: nothing was written.');
  }
  console.log(
    `New ${options.publish ? 'published' : 'draft'} churches: ${report.createdCount}`,
  );
  for (const [label, count] of counts) {
    if (count > 0) {
      console.log(`${label}: ${count}`);
    }
  }
}
