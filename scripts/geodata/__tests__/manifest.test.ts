import { isBuildCurrent, readManifest } from '../manifest';

const EXTRACT = { source: 'extract', sha256: 'a' } as const;
const SAMPLE = { source: 'sample', sha256: 'b' } as const;

it('keeps a build of the same source', () => {
  expect(isBuildCurrent(SAMPLE, SAMPLE)).toBe(true);
});

it('rebuilds when the extract has changed', () => {
  expect(isBuildCurrent(EXTRACT, { ...EXTRACT, sha256: 'c' })).toBe(false);
});

it('replaces sample data with an extract', () => {
  expect(isBuildCurrent(SAMPLE, EXTRACT)).toBe(false);
});

it('does not replace an extract with sample data', () => {
  expect(isBuildCurrent(EXTRACT, SAMPLE)).toBe(true);
});

it('rebuilds when there is no manifest', async () => {
  expect(isBuildCurrent(await readManifest('missing.json'), SAMPLE)).toBe(
    false,
  );
});
