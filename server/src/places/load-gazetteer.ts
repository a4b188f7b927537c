import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { decodeGazetteer, getBuiltInPlaces, type Place } from '@naqous/domain';

export const GAZETTEER_FILE_NAME = 'gazetteer.json';

/** Returns the built-in list when `geodataDirectory` has no generated gazetteer. */
export async function loadGazetteer(
  geodataDirectory: string,
): Promise<Place[]> {
  const filePath = join(geodataDirectory, GAZETTEER_FILE_NAME);
  if (!existsSync(filePath)) {
    return getBuiltInPlaces();
  }
  try {
    return decodeGazetteer(JSON.parse(await readFile(filePath, 'utf8')));
  } catch (error) {
    throw new Error(
      `${filePath} is not a valid gazetteer; run build-gazetteer again`,
      { cause: error },
    );
  }
}
