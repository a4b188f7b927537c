/** @jest-environment node */
import { findForbiddenSources } from '../check/findForbiddenSources';
import { findReleaseErrors } from '../checkReleaseSettings';

describe('findReleaseErrors', () => {
  const settings = {
    apiUrl: 'https://api.naqous.example',
    geodataSource: 'extract',
  };

  it('accepts an HTTPS address and an extract', () => {
    expect(findReleaseErrors(settings)).toEqual([]);
  });

  it.each(['', 'http://api.naqous.example', 'api.naqous.example'])(
    'refuses the address "%s"',
    apiUrl => {
      expect(findReleaseErrors({ ...settings, apiUrl })).toEqual([
        expect.stringContaining('API_URL'),
      ]);
    },
  );

  it('refuses sample geodata', () => {
    expect(findReleaseErrors({ ...settings, geodataSource: 'sample' })).toEqual(
      [expect.stringContaining('OSM_FILE')],
    );
  });
});

describe('findForbiddenSources', () => {
  it.each([
    'dev/stand-ins/clock.ts',
    'src/map/__tests__/fixture.ts',
    'node_modules/react-native-web/dist/index.js',
  ])('finds %s', source => {
    expect(findForbiddenSources([`/app/${source}`], '/app')).toEqual([source]);
  });

  it('accepts a checkout inside a directory named dev', () => {
    expect(
      findForbiddenSources(['/home/dev/app/src/AppRoot.tsx'], '/home/dev/app'),
    ).toEqual([]);
  });
});
