import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { buildTiles } from './buildTiles';
import { createManifest, isBuildCurrent, readManifest } from './manifest';
import {
  MANIFEST_FILE,
  OUTPUT_PATHS,
  ROOT_DIRECTORY,
  SAMPLE_ROADS_FILE,
} from './paths';

function runCommand(command: string, ...commandArguments: string[]): void {
  execFileSync(command, commandArguments, {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
  });
}

function runServerScript(...scriptArguments: string[]): void {
  runCommand(
    'npm',
    'run',
    '--silent',
    '--prefix',
    'server',
    ...scriptArguments,
  );
}

function getExtractFile(): string | null {
  const { OSM_FILE, INIT_CWD = '.' } = process.env;
  if (!OSM_FILE) {
    return null;
  }
  const extractFile = path.resolve(INIT_CWD, OSM_FILE);
  if (!existsSync(extractFile)) {
    throw new Error(`OSM_FILE does not exist: ${extractFile}`);
  }
  return extractFile;
}

/** A child process, so that a build from an extract works with dev/ deleted. */
async function writeSampleRoads(): Promise<string> {
  await mkdir(path.dirname(SAMPLE_ROADS_FILE), { recursive: true });
  runCommand(
    'npx',
    'tsx',
    '--conditions=react-native',
    'dev/roads/main.ts',
    SAMPLE_ROADS_FILE,
  );
  return SAMPLE_ROADS_FILE;
}

async function buildGeodata(): Promise<void> {
  const { values: options } = parseArgs({
    options: { 'if-missing': { type: 'boolean' } },
  });
  const extractFile = getExtractFile();
  const sourceFile = extractFile ?? (await writeSampleRoads());
  const manifest = await createManifest(
    extractFile ? 'extract' : 'sample',
    sourceFile,
  );
  if (
    options['if-missing'] &&
    OUTPUT_PATHS.every(existsSync) &&
    isBuildCurrent(await readManifest(MANIFEST_FILE), manifest)
  ) {
    console.log('Geodata is up to date.');
    return;
  }

  console.log(
    `Building geodata from ${extractFile ?? 'the sample network (OSM_FILE is not set)'}`,
  );
  // An interrupted build must not look complete.
  await rm(MANIFEST_FILE, { force: true });
  runServerScript('build');
  runServerScript('cli', '--', 'build-geodata', sourceFile);
  runServerScript(
    'cli',
    '--',
    'build-gazetteer',
    ...(extractFile ? [extractFile] : []),
  );
  console.log('Rendering map tiles');
  const { fileCount, byteCount } = await buildTiles(sourceFile);
  console.log(`Wrote ${fileCount} tiles (${(byteCount / 1e6).toFixed(1)} MB)`);
  await writeFile(MANIFEST_FILE, `${JSON.stringify(manifest, null, 2)}\n`);
}

buildGeodata().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
