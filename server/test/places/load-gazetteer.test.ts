import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { getBuiltInPlaces } from '@naqous/domain';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import {
  GAZETTEER_FILE_NAME,
  loadGazetteer,
} from '../../src/places/load-gazetteer.js';

describe('loadGazetteer', () => {
  let directory: string;

  beforeEach(async () => {
    directory = await mkdtemp(join(tmpdir(), 'naqous-gazetteer-'));
  });
  afterEach(() => rm(directory, { recursive: true }));

  it('falls back on the built-in list', async () => {
    expect(await loadGazetteer(directory)).toBe(getBuiltInPlaces());
  });

  it('adds the settlements of the generated file', async () => {
    const file = { settlements: ['16|33.85|35.87|Hazerta|حزرتا'] };
    await writeFile(join(directory, GAZETTEER_FILE_NAME), JSON.stringify(file));

    expect((await loadGazetteer(directory)).at(-1)).toMatchObject({
      name: 'Hazerta',
      district: 'Zahle',
    });
  });

  it('names a corrupt file', async () => {
    await writeFile(join(directory, GAZETTEER_FILE_NAME), '{');

    await expect(loadGazetteer(directory)).rejects.toThrow(GAZETTEER_FILE_NAME);
  });
});
