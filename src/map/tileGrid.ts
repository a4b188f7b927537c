import { LEBANON_BOUNDS } from '@naqous/domain';
import { projectToWorld, type Point } from './projection';

/** Side of a tile in points. */
export const TILE_SIZE = 256;
export const TILE_PIXEL_RATIO = 2;
export const MIN_TILE_ZOOM = 8;
/** This level omits the tiles whose parent is blank; every other level is complete. */
export const MAX_TILE_ZOOM = 14;

/** Fills the viewport when the camera is at the edge of the bounds. */
const MARGIN_TILE_COUNT = 2;

export interface Tile extends Point {
  zoom: number;
}

/** Inclusive on every side. */
export interface Bounds {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

export function getBounds(points: readonly Point[]): Bounds {
  const bounds = {
    minX: Infinity,
    minY: Infinity,
    maxX: -Infinity,
    maxY: -Infinity,
  };
  for (const { x, y } of points) {
    bounds.minX = Math.min(bounds.minX, x);
    bounds.minY = Math.min(bounds.minY, y);
    bounds.maxX = Math.max(bounds.maxX, x);
    bounds.maxY = Math.max(bounds.maxY, y);
  }
  return bounds;
}

export const LEBANON_WORLD_BOUNDS = getBounds([
  projectToWorld({ lat: LEBANON_BOUNDS.minLat, lon: LEBANON_BOUNDS.minLon }),
  projectToWorld({ lat: LEBANON_BOUNDS.maxLat, lon: LEBANON_BOUNDS.maxLon }),
]);

/** Returns the side of the world in points. */
export function getWorldSize(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

function getTileIndexes(zoom: number, worldBounds: Bounds): Bounds {
  const tileCount = 2 ** zoom;
  return {
    minX: Math.floor(worldBounds.minX * tileCount),
    minY: Math.floor(worldBounds.minY * tileCount),
    maxX: Math.floor(worldBounds.maxX * tileCount),
    maxY: Math.floor(worldBounds.maxY * tileCount),
  };
}

/** Returns the indexes of the bundled tiles at `zoom` that intersect `worldBounds`. */
export function getTileRange(zoom: number, worldBounds: Bounds): Bounds {
  const requested = getTileIndexes(zoom, worldBounds);
  const lebanon = getTileIndexes(zoom, LEBANON_WORLD_BOUNDS);
  return {
    minX: Math.max(requested.minX, lebanon.minX - MARGIN_TILE_COUNT),
    minY: Math.max(requested.minY, lebanon.minY - MARGIN_TILE_COUNT),
    maxX: Math.min(requested.maxX, lebanon.maxX + MARGIN_TILE_COUNT),
    maxY: Math.min(requested.maxY, lebanon.maxY + MARGIN_TILE_COUNT),
  };
}

export function listTiles(zoom: number, range: Bounds): Tile[] {
  const tiles: Tile[] = [];
  for (let x = range.minX; x <= range.maxX; x++) {
    for (let y = range.minY; y <= range.maxY; y++) {
      tiles.push({ zoom, x, y });
    }
  }
  return tiles;
}

export function getTilePath({ zoom, x, y }: Tile): string {
  return `${zoom}/${x}/${y}.png`;
}
