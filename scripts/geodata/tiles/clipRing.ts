import type { Point } from '../../../src/map/projection';
import type { Bounds } from '../../../src/map/tileGrid';

/** Keeps the part of `ring` on one side of `limit`: above it if `sign` is 1, below it if -1. */
function clipToHalfPlane(
  ring: Point[],
  axis: keyof Point,
  limit: number,
  sign: 1 | -1,
): Point[] {
  const clippedRing: Point[] = [];
  const isInside = (point: Point) => (point[axis] - limit) * sign >= 0;
  let previous = ring[ring.length - 1];
  for (const point of ring) {
    if (isInside(point) !== isInside(previous)) {
      const fraction =
        (limit - previous[axis]) / (point[axis] - previous[axis]);
      clippedRing.push({
        x: previous.x + (point.x - previous.x) * fraction,
        y: previous.y + (point.y - previous.y) * fraction,
      });
    }
    if (isInside(point)) {
      clippedRing.push(point);
    }
    previous = point;
  }
  return clippedRing;
}

/** Clips a polygon by the Sutherland–Hodgman algorithm. Returns no points if it lies outside. */
export function clipRing(
  ring: Point[],
  { minX, minY, maxX, maxY }: Bounds,
): Point[] {
  let clippedRing = clipToHalfPlane(ring, 'x', minX, 1);
  clippedRing = clipToHalfPlane(clippedRing, 'x', maxX, -1);
  clippedRing = clipToHalfPlane(clippedRing, 'y', minY, 1);
  return clipToHalfPlane(clippedRing, 'y', maxY, -1);
}
