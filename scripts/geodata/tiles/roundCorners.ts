import type { Point } from '../../../src/map/projection';

/** About 200 m in world coordinates; bounds how far the outline moves. */
const MAX_CUT_LENGTH = 6e-6;
/** About 100 m. A shorter segment yields only its midpoint, which limits the point count. */
const MIN_SPLIT_LENGTH = 3e-6;
const ITERATION_COUNT = 3;

function cutCorners(closedRing: Point[]): Point[] {
  const points = closedRing.slice(1).flatMap((to, previousIndex) => {
    const from = closedRing[previousIndex];
    const length = Math.hypot(to.x - from.x, to.y - from.y);
    const cut = Math.min(0.25, MAX_CUT_LENGTH / length);
    return (length < MIN_SPLIT_LENGTH ? [0.5] : [cut, 1 - cut]).map(
      fraction => ({
        x: from.x + (to.x - from.x) * fraction,
        y: from.y + (to.y - from.y) * fraction,
      }),
    );
  });
  return [...points, points[0]];
}

/** Chaikin's algorithm. The source coastline has straight segments a kilometre long. */
export function roundCorners(closedRing: Point[]): Point[] {
  let ring = closedRing;
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    ring = cutCorners(ring);
  }
  return ring;
}
