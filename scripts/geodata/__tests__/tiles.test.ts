/** @jest-environment node */
import { getBuiltInPlaces } from '@naqous/domain';
import { PNG } from 'pngjs';
import { projectToWorld } from '../../../src/map/projection';
import { getBounds, getTilePath, TILE_SIZE } from '../../../src/map/tileGrid';
import { TILE_COLORS } from '../../../src/theme/map';
import { clipRing } from '../tiles/clipRing';
import { compressPixels, encodeIndexedPng } from '../tiles/encodeIndexedPng';
import { indexFeatures } from '../tiles/indexFeatures';
import { layOutLabels } from '../tiles/layOutLabels';
import { createPalette, KEY_COLORS, quantizePixels } from '../tiles/palette';

const NO_FEATURES = { landmasses: [], roads: [], places: [] };

function getLabels(zoom: number) {
  return layOutLabels(getBuiltInPlaces(), zoom, text => text.length * 6);
}

describe('labels', () => {
  it('names Beirut in both scripts at the lowest zoom', () => {
    const texts = getLabels(8).map(({ lines }) => lines.map(line => line.text));
    expect(texts).toContainEqual(['Beirut', 'بيروت']);
  });

  it('prefers a large city to its smaller neighbour', () => {
    expect(getLabels(8).map(({ lines }) => lines[0].text)).toContain('Tripoli');
  });

  it.each([8, 11, 14])('has no overlap at zoom %i', zoom => {
    const boxes = getLabels(zoom).map(label => label.bounds);
    const overlapping = boxes.filter(a =>
      boxes.some(
        b =>
          a !== b &&
          a.minX < b.maxX &&
          b.minX < a.maxX &&
          a.minY < b.maxY &&
          b.minY < a.maxY,
      ),
    );
    expect(overlapping).toEqual([]);
  });

  it('draws a label in every tile that it touches', () => {
    const labels = getLabels(12);
    const index = indexFeatures(NO_FEATURES, labels, 12);
    for (const label of labels) {
      const { minX, minY, maxX, maxY } = label.bounds;
      for (const [x, y] of [
        [minX, minY],
        [maxX, maxY],
      ]) {
        const tile = {
          zoom: 12,
          x: Math.floor(x / TILE_SIZE),
          y: Math.floor(y / TILE_SIZE),
        };
        expect(index.get(getTilePath(tile))?.labels).toContain(label);
      }
    }
  });
});

describe('indexFeatures', () => {
  it('leaves local roads out of the overview', () => {
    const points = [35.5, 35.6].map(lon => projectToWorld({ lat: 33.9, lon }));
    const index = indexFeatures(
      { ...NO_FEATURES, roads: [{ roadClass: 'local', points }] },
      [],
      8,
    );
    expect(index.size).toBe(0);
  });
});

describe('clipRing', () => {
  const triangle = [
    { x: -10, y: -10 },
    { x: 30, y: -10 },
    { x: -10, y: 30 },
  ];

  it('reduces an enclosing polygon to the bounds', () => {
    const bounds = { minX: 0, minY: 0, maxX: 5, maxY: 5 };
    expect(getBounds(clipRing(triangle, bounds))).toEqual(bounds);
  });

  it('returns nothing for a polygon outside the bounds', () => {
    expect(
      clipRing(triangle, { minX: 50, minY: 50, maxX: 60, maxY: 60 }),
    ).toEqual([]);
  });
});

describe('encoding', () => {
  const colorNames = Object.keys(KEY_COLORS) as (keyof typeof KEY_COLORS)[];

  it.each(colorNames)('writes %s in the colour of the scheme', async name => {
    const keyPixel = new Uint8ClampedArray(
      Buffer.from(`${KEY_COLORS[name].slice(1)}FF`, 'hex'),
    );
    const pixelData = await compressPixels(quantizePixels(keyPixel), 1);
    const { data } = PNG.sync.read(
      encodeIndexedPng(pixelData, 1, createPalette(TILE_COLORS.dark)),
    );
    expect(`#${data.toString('hex', 0, 3).toUpperCase()}`).toBe(
      TILE_COLORS.dark[name],
    );
  });
});
