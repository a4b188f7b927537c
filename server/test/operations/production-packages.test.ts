import { readdirSync, readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import manifest from '../../package.json' with { type: 'json' };

const SOURCE_URL = new URL('../../src/', import.meta.url);
const PACKAGE_IMPORT_PATTERN =
  /(?:from|import) '(?!\.|node:)((?:@[^/']+\/)?[^/']+)/g;

it('imports only production dependencies from src/', () => {
  const importedPackages = readdirSync(SOURCE_URL, {
    recursive: true,
    encoding: 'utf8',
  })
    .filter(path => path.endsWith('.ts'))
    .flatMap(path => [
      ...readFileSync(new URL(path, SOURCE_URL), 'utf8').matchAll(
        PACKAGE_IMPORT_PATTERN,
      ),
    ])
    .map(match => match[1]);

  expect(
    importedPackages.filter(name => !(name in manifest.dependencies)),
  ).toEqual([]);
});
