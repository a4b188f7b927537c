/** @jest-environment node */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { DARK_PALETTE, LIGHT_PALETTE } from '../../../src/theme/palette';

const SOURCE_DIRECTORY = 'android/app/src/main';
const filePaths = readdirSync(SOURCE_DIRECTORY, {
  recursive: true,
  encoding: 'utf8',
});

function readSource(filePath: string): string {
  return readFileSync(path.join(SOURCE_DIRECTORY, filePath), 'utf8');
}

function isResourceDefined(type: string, name: string): boolean {
  return filePaths.some(
    filePath =>
      new RegExp(`^res/${type}[^/]*/${name}\\.`).test(filePath) ||
      (filePath.startsWith('res/values/') &&
        readSource(filePath).includes(`<${type} name="${name}"`)),
  );
}

it('defines every resource that it refers to', () => {
  const missingReferences = filePaths
    .filter(filePath => filePath.endsWith('.xml'))
    .flatMap(filePath => [...readSource(filePath).matchAll(/@(\w+)\/(\w+)/g)])
    // AppCompat defines the resources that start with abc_.
    .filter(
      ([, type, name]) =>
        !name.startsWith('abc_') && !isResourceDefined(type, name),
    )
    .map(([reference]) => reference);
  expect(missingReferences).toEqual([]);
});

it('has the icon that notifications name', () => {
  expect(isResourceDefined('drawable', 'ic_notification')).toBe(true);
});

it.each([
  ['values', LIGHT_PALETTE],
  ['values-night', DARK_PALETTE],
])('launches on the background of the theme in %s', (directory, palette) => {
  expect(readSource(`res/${directory}/colors.xml`)).toContain(
    `<color name="background">${palette.background}<`,
  );
});
