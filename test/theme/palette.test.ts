import { getContrastRatio } from '../support/getContrastRatio';
import { DARK_PALETTE, LIGHT_PALETTE } from '../../src/theme/palette';

const TEXT_ON_BACKGROUND = [
  ...['text', 'textSecondary', 'accent'].flatMap(text =>
    ['background', 'surface', 'surfaceMuted', 'accentBackground'].map(
      background => [text, background],
    ),
  ),
  ['onAccent', 'accent'],
  ['warning', 'warningBackground'],
  ['warning', 'background'],
  ['danger', 'dangerBackground'],
  ['danger', 'background'],
  ['danger', 'surface'],
];

describe.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('%s palette', (_name, palette) => {
  test.each(TEXT_ON_BACKGROUND)(
    '%s on %s reaches 4.5:1',
    (text, background) => {
      expect(
        getContrastRatio(palette[text], palette[background]),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );
});
