import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createCanvas } from '@napi-rs/canvas';
import {
  getBounds,
  getTilePath,
  getTileRange,
  listTiles,
  MAX_TILE_ZOOM,
  MIN_TILE_ZOOM,
  TILE_PIXEL_RATIO,
  TILE_SIZE,
  type Bounds,
  type Tile,
} from '../../../src/map/tileGrid';
import { TILE_COLORS } from '../../../src/theme/map';
import { clipRing } from './clipRing';
import { drawTile } from './drawTile';
import { compressPixels, encodeIndexedPng } from './encodeIndexedPng';
import type { Landmass, MapFeatures } from './features';
import { registerFonts } from './fonts';
import { indexFeatures, type TileContent } from './indexFeatures';
import { layOutLabels } from './layOutLabels';
import { createPalette, quantizePixels } from './palette';

export interface TileStatistics {
  fileCount: number;
  byteCount: number;
}

const WORLD_BOUNDS = { minX: 0, minY: 0, maxX: 1, maxY: 1 };
/** As a fraction of a tile; keeps the strokes along clipped edges out of the image. */
const CLIP_MARGIN = 0.05;
const CONCURRENT_TILE_COUNT = 32;
const BLANK_CONTENT: TileContent = { roads: new Set(), labels: [] };

function clipLandmasses(
  landmasses: Landmass[],
  zoom: number,
  range: Bounds,
): Landmass[] {
  const tileCount = 2 ** zoom;
  const bounds = {
    minX: (range.minX - CLIP_MARGIN) / tileCount,
    minY: (range.minY - CLIP_MARGIN) / tileCount,
    maxX: (range.maxX + 1 + CLIP_MARGIN) / tileCount,
    maxY: (range.maxY + 1 + CLIP_MARGIN) / tileCount,
  };
  return landmasses
    .map(landmass => ({
      ...landmass,
      points: clipRing(landmass.points, bounds),
    }))
    .filter(landmass => landmass.points.length > 0);
}

function getParentTile({ zoom, x, y }: Tile): Tile {
  return { zoom: zoom - 1, x: Math.floor(x / 2), y: Math.floor(y / 2) };
}

/** Drawing is synchronous; compression and file writes overlap with it. */
async function runConcurrently(
  tiles: Tile[],
  processTile: (tile: Tile) => Promise<void>,
): Promise<void> {
  const queue = tiles.values();
  await Promise.all(
    Array.from({ length: CONCURRENT_TILE_COUNT }, async () => {
      for (const tile of queue) {
        await processTile(tile);
      }
    }),
  );
}

/** Writes `<scheme>/<zoom>/<x>/<y>.png` under `outputDirectory`. */
export async function renderTiles(
  features: MapFeatures,
  outputDirectory: string,
): Promise<TileStatistics> {
  registerFonts();
  const pixelSize = TILE_SIZE * TILE_PIXEL_RATIO;
  const fullContext = createCanvas(pixelSize, pixelSize).getContext('2d');
  const onePixelContext = createCanvas(1, 1).getContext('2d');
  const schemes = Object.entries(TILE_COLORS).map(([name, colors]) => ({
    name,
    palette: createPalette(colors),
  }));
  const statistics = { fileCount: 0, byteCount: 0 };

  function measureText(text: string, font: string): number {
    fullContext.font = font;
    return fullContext.measureText(text).width;
  }

  async function writeTile(
    tile: Tile,
    landmasses: Landmass[],
    content: TileContent | undefined,
  ): Promise<void> {
    const context = content ? fullContext : onePixelContext;
    const size = context.canvas.width;
    drawTile(context, tile, { ...(content ?? BLANK_CONTENT), landmasses });
    const indexes = quantizePixels(context.getImageData(0, 0, size, size).data);
    const pixelData = await compressPixels(indexes, size);
    for (const { name, palette } of schemes) {
      const png = encodeIndexedPng(pixelData, size, palette);
      const filePath = path.join(outputDirectory, name, getTilePath(tile));
      await mkdir(path.dirname(filePath), { recursive: true });
      await writeFile(filePath, png);
      statistics.fileCount += 1;
      statistics.byteCount += png.length;
    }
  }

  const landmassesByTilePath = new Map<string, Landmass[]>();
  let parentIndex = new Map<string, TileContent>();
  for (let zoom = MIN_TILE_ZOOM; zoom <= MAX_TILE_ZOOM; zoom++) {
    const labels = layOutLabels(features.places, zoom, measureText);
    const range = getTileRange(zoom, WORLD_BOUNDS);
    const levelLandmasses = clipLandmasses(features.landmasses, zoom, range);
    const index = indexFeatures(
      { ...features, landmasses: levelLandmasses },
      labels,
      zoom,
    );
    const tiles = listTiles(zoom, range).filter(
      tile =>
        zoom < MAX_TILE_ZOOM ||
        index.has(getTilePath(tile)) ||
        parentIndex.has(getTilePath(getParentTile(tile))),
    );
    await runConcurrently(tiles, tile => {
      // The parent's outlines are already short, which makes clipping fast.
      const parentLandmasses = landmassesByTilePath.get(
        getTilePath(getParentTile(tile)),
      );
      const landmasses = clipLandmasses(
        parentLandmasses ?? levelLandmasses,
        zoom,
        getBounds([tile]),
      );
      landmassesByTilePath.set(getTilePath(tile), landmasses);
      return writeTile(tile, landmasses, index.get(getTilePath(tile)));
    });
    parentIndex = index;
  }
  return statistics;
}
