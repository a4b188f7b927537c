import { type Coordinates, getDistanceM } from '@naqous/domain';
import {
  getDistanceToLineM,
  type PlanarPoint,
  type Projection,
} from '../graph/projection.js';
import type { Points } from '../graph/road-graph.js';

/** Below GPS error. Lengths are measured before simplification. */
const SIMPLIFICATION_TOLERANCE_M = 3;

/** Douglas-Peucker: returns the indices to keep in (`first`, `last`]. */
function simplifyPolyline(
  points: PlanarPoint[],
  first: number,
  last: number,
): number[] {
  let farthestIndex: number | null = null;
  let farthestDistanceM = SIMPLIFICATION_TOLERANCE_M;
  for (let index = first + 1; index < last; index++) {
    const distanceM = getDistanceToLineM(
      points[index],
      points[first],
      points[last],
    );
    if (distanceM > farthestDistanceM) {
      farthestIndex = index;
      farthestDistanceM = distanceM;
    }
  }
  if (farthestIndex === null) return [last];
  return [
    ...simplifyPolyline(points, first, farthestIndex),
    ...simplifyPolyline(points, farthestIndex, last),
  ];
}

function measureOffsetsM(polyline: Coordinates[]): number[] {
  const offsetsM = [0];
  for (let index = 1; index < polyline.length; index++) {
    const stepM = getDistanceM(polyline[index - 1], polyline[index]);
    offsetsM.push(offsetsM[index - 1] + stepM);
  }
  return offsetsM;
}

/** Measures, projects and simplifies one polyline per segment. */
export function buildGeometry(
  polylines: Coordinates[][],
  projection: Projection,
): { points: Points; lengthsM: Float32Array } {
  const lengthsM = new Float32Array(polylines.length);
  const segments: number[] = [];
  const xs: number[] = [];
  const ys: number[] = [];
  const fractions: number[] = [];

  polylines.forEach((polyline, segment) => {
    const lastIndex = polyline.length - 1;
    const offsetsM = measureOffsetsM(polyline);
    const lengthM = offsetsM[lastIndex];
    const planarPoints = polyline.map(point => projection.toPlanarPoint(point));
    lengthsM[segment] = lengthM;
    for (const index of [0, ...simplifyPolyline(planarPoints, 0, lastIndex)]) {
      segments.push(segment);
      xs.push(planarPoints[index].x);
      ys.push(planarPoints[index].y);
      fractions.push(lengthM === 0 ? 0 : offsetsM[index] / lengthM);
    }
  });

  return {
    lengthsM,
    points: {
      segments: Int32Array.from(segments),
      xs: Float32Array.from(xs),
      ys: Float32Array.from(ys),
      fractions: Float32Array.from(fractions),
    },
  };
}
