import type { TileColors } from '../../../src/theme/map';

export type Rgb = [red: number, green: number, blue: number];

/**
 * A tile is drawn once in these colours and reduced to palette indexes; the
 * light and dark files differ only in their palettes. Each colour lies along
 * its own axis from `land`, so an anti-aliased pixel has one interpretation.
 */
export const KEY_COLORS: TileColors = {
  land: '#808080',
  sea: '#008080',
  foreignLand: '#800080',
  border: '#808000',
  road: '#80FF80',
  highway: '#FF8080',
  label: '#8080FF',
};

/** Anti-aliasing steps from `land` to each colour. With `land` they total 16 entries, or 4 bits. */
const STEP_COUNTS: [keyof TileColors, number][] = [
  ['sea', 3],
  ['foreignLand', 1],
  ['border', 2],
  ['road', 3],
  ['highway', 2],
  ['label', 4],
];

function parseHexColor(hexColor: string): Rgb {
  const [red, green, blue] = Buffer.from(hexColor.slice(1), 'hex');
  return [red, green, blue];
}

function mixColors(from: Rgb, to: Rgb, fraction: number): Rgb {
  const mixChannel = (channel: number) =>
    Math.round(from[channel] + (to[channel] - from[channel]) * fraction);
  return [mixChannel(0), mixChannel(1), mixChannel(2)];
}

export function createPalette(colors: TileColors): Rgb[] {
  const land = parseHexColor(colors.land);
  const blends = STEP_COUNTS.flatMap(([name, stepCount]) =>
    Array.from({ length: stepCount }, (_, step) =>
      mixColors(land, parseHexColor(colors[name]), (step + 1) / stepCount),
    ),
  );
  return [land, ...blends];
}

const KEY_PALETTE = createPalette(KEY_COLORS);
const indexByPixel = new Map<number, number>();

function findNearestIndex([red, green, blue]: Uint8ClampedArray): number {
  const distances = KEY_PALETTE.map(color =>
    Math.hypot(color[0] - red, color[1] - green, color[2] - blue),
  );
  return distances.indexOf(Math.min(...distances));
}

/** Returns a palette index for each pixel of an image drawn in `KEY_COLORS`. */
export function quantizePixels(rgba: Uint8ClampedArray): Uint8Array {
  const pixels = new Int32Array(rgba.buffer, rgba.byteOffset, rgba.length / 4);
  const indexes = new Uint8Array(pixels.length);
  let previousPixel = 0;
  let index = 0;
  for (let offset = 0; offset < pixels.length; offset++) {
    const pixel = pixels[offset];
    if (pixel !== previousPixel) {
      index =
        indexByPixel.get(pixel) ?? findNearestIndex(rgba.subarray(offset * 4));
      indexByPixel.set(pixel, index);
      previousPixel = pixel;
    }
    indexes[offset] = index;
  }
  return indexes;
}
