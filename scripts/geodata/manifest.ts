import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';

/** Describes the input of the last complete build. Release builds of the app require `extract`. */
export interface GeodataManifest {
  source: 'extract' | 'sample';
  sha256: string;
}

export async function createManifest(
  source: GeodataManifest['source'],
  sourceFile: string,
): Promise<GeodataManifest> {
  return {
    source,
    sha256: createHash('sha256')
      .update(await readFile(sourceFile))
      .digest('hex'),
  };
}

/** Resolves to null if the file is missing or is not JSON. */
export async function readManifest(
  filePath: string,
): Promise<GeodataManifest | null> {
  try {
    return JSON.parse(await readFile(filePath, 'utf8'));
  } catch {
    return null;
  }
}

/** Sample data never replaces a build from an extract, so `OSM_FILE` is needed only once. */
export function isBuildCurrent(
  built: GeodataManifest | null,
  requested: GeodataManifest,
): boolean {
  if (built?.source === 'extract' && requested.source === 'sample') {
    return true;
  }
  return built?.sha256 === requested.sha256;
}
