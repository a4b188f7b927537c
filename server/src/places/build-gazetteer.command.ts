import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { encodeGazetteer, getBuiltInPlaces } from '@naqous/domain';
import { Command } from 'commander';
import { resolveArgumentPath } from '../cli/resolve-argument-path.js';
import { DEFAULT_GEODATA_DIRECTORY } from '../settings/settings.js';
import { GAZETTEER_FILE_NAME } from './load-gazetteer.js';
import { readSettlements } from './settlements.js';

const APP_GEODATA_DIRECTORY = fileURLToPath(
  new URL('../../../assets/geodata', import.meta.url),
);

async function buildGazetteer(
  osmFilePath: string | undefined,
  { outputDirectory: outputDirectories }: { outputDirectory: string[] },
): Promise<void> {
  const settlements = osmFilePath
    ? await readSettlements(resolveArgumentPath(osmFilePath))
    : [];
  const content = JSON.stringify(encodeGazetteer(settlements));
  for (const directory of outputDirectories.map(resolveArgumentPath)) {
    await mkdir(directory, { recursive: true });
    await writeFile(join(directory, GAZETTEER_FILE_NAME), content);
  }
  console.log(
    `Gazetteer: ${getBuiltInPlaces().length} built-in places and ${settlements.length} settlements`,
  );
}

export function createBuildGazetteerCommand(): Command {
  return new Command('build-gazetteer')
    .description(
      'Extend the built-in place list with the settlements of an extract',
    )
    .argument(
      '[osm-file]',
      'an .osm.pbf extract (default: OSM_FILE)',
      process.env.OSM_FILE,
    )
    .option(
      '--output-directory <directories...>',
      `where to write ${GAZETTEER_FILE_NAME}`,
      [DEFAULT_GEODATA_DIRECTORY, APP_GEODATA_DIRECTORY],
    )
    .action(buildGazetteer);
}
