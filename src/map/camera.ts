import type { Coordinates } from '@naqous/domain';
import { MAP_SIZES } from '../theme/map';
import { projectToWorld, type Point } from './projection';
import {
  getBounds,
  getWorldSize,
  LEBANON_WORLD_BOUNDS,
  MAX_TILE_ZOOM,
  MIN_TILE_ZOOM,
  TILE_SIZE,
} from './tileGrid';

/** `x` and `y` are the world coordinates at the centre of the viewport. */
export interface Camera extends Point {
  zoom: number;
}

/** In points. */
export interface Viewport {
  width: number;
  height: number;
  topInset: number;
  bottomInset: number;
}

/** Magnifies the last tile level to 1 m per point, for placing a pin. */
export const MAX_CAMERA_ZOOM = 17;
/** Separates the pins of a dense quarter while the tiles are still legible. */
const MAX_FIT_ZOOM = MAX_TILE_ZOOM + 0.75;

function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function clampCamera({ x, y, zoom }: Camera): Camera {
  return {
    x: clamp(x, LEBANON_WORLD_BOUNDS.minX, LEBANON_WORLD_BOUNDS.maxX),
    y: clamp(y, LEBANON_WORLD_BOUNDS.minY, LEBANON_WORLD_BOUNDS.maxY),
    zoom: clamp(zoom, MIN_TILE_ZOOM, MAX_CAMERA_ZOOM),
  };
}

export function convertWorldToScreen(
  world: Point,
  camera: Camera,
  viewport: Viewport,
): Point {
  const worldSize = getWorldSize(camera.zoom);
  return {
    x: (world.x - camera.x) * worldSize + viewport.width / 2,
    y: (world.y - camera.y) * worldSize + viewport.height / 2,
  };
}

export function convertScreenToWorld(
  screen: Point,
  camera: Camera,
  viewport: Viewport,
): Point {
  const worldSize = getWorldSize(camera.zoom);
  return {
    x: (screen.x - viewport.width / 2) / worldSize + camera.x,
    y: (screen.y - viewport.height / 2) / worldSize + camera.y,
  };
}

/** Returns the centre of the area that the insets leave uncovered. */
export function getVisibleCenter({
  width,
  height,
  topInset,
  bottomInset,
}: Viewport): Point {
  return { x: width / 2, y: (height + topInset - bottomInset) / 2 };
}

/** Returns the camera at `zoom` that shows `world` at `screen`, as far as the bounds allow. */
function anchorCamera(
  world: Point,
  screen: Point,
  zoom: number,
  viewport: Viewport,
): Camera {
  const clampedZoom = clamp(zoom, MIN_TILE_ZOOM, MAX_CAMERA_ZOOM);
  const worldSize = getWorldSize(clampedZoom);
  return clampCamera({
    x: world.x - (screen.x - viewport.width / 2) / worldSize,
    y: world.y - (screen.y - viewport.height / 2) / worldSize,
    zoom: clampedZoom,
  });
}

/** Moves the map by `offset` points. */
export function panCamera(camera: Camera, offset: Point): Camera {
  const worldSize = getWorldSize(camera.zoom);
  return clampCamera({
    x: camera.x - offset.x / worldSize,
    y: camera.y - offset.y / worldSize,
    zoom: camera.zoom,
  });
}

/** Keeps the position under the screen point `pivot` in place. */
export function zoomCamera(
  camera: Camera,
  zoomChange: number,
  pivot: Point,
  viewport: Viewport,
): Camera {
  const world = convertScreenToWorld(pivot, camera, viewport);
  return anchorCamera(world, pivot, camera.zoom + zoomChange, viewport);
}

/** Fits the whole country when `focus` is empty. `singleZoom` applies when it has one distinct position. */
export function fitCamera(
  focus: readonly Coordinates[],
  viewport: Viewport,
  singleZoom = MAX_TILE_ZOOM,
): Camera {
  const bounds =
    focus.length > 0
      ? getBounds(focus.map(projectToWorld))
      : LEBANON_WORLD_BOUNDS;
  const padding = 2 * MAP_SIZES.fitPadding;
  const visibleHeight =
    viewport.height - viewport.topInset - viewport.bottomInset;
  const worldSize = Math.min(
    Math.max(1, viewport.width - padding) / (bounds.maxX - bounds.minX),
    Math.max(1, visibleHeight - padding) / (bounds.maxY - bounds.minY),
  );
  const zoom = Number.isFinite(worldSize)
    ? Math.min(MAX_FIT_ZOOM, Math.log2(worldSize / TILE_SIZE))
    : singleZoom;
  const visibleCenter = getVisibleCenter(viewport);
  return anchorCamera(
    { x: (bounds.minX + bounds.maxX) / 2, y: (bounds.minY + bounds.maxY) / 2 },
    // A pin rises above its position, so this centres the pins themselves.
    { x: visibleCenter.x, y: visibleCenter.y + MAP_SIZES.pinHeight / 2 },
    zoom,
    viewport,
  );
}

export function interpolateCamera(
  from: Camera,
  to: Camera,
  fraction: number,
): Camera {
  const interpolate = (key: keyof Camera) =>
    from[key] + (to[key] - from[key]) * fraction;
  return {
    x: interpolate('x'),
    y: interpolate('y'),
    zoom: interpolate('zoom'),
  };
}
