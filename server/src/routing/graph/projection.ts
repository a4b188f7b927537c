import {
  type Coordinates,
  EARTH_RADIUS_M,
  RADIANS_PER_DEGREE,
} from '@naqous/domain';

/** Metres east (`x`) and north (`y`) of a projection's origin. */
export interface PlanarPoint {
  x: number;
  y: number;
}

const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Equirectangular projection: lengths are within about 1% across Lebanon. */
export class Projection {
  private readonly metresPerLonDegree: number;

  constructor(private readonly origin: Coordinates) {
    this.metresPerLonDegree =
      METRES_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE);
  }

  toPlanarPoint({ lat, lon }: Coordinates): PlanarPoint {
    return {
      x: (lon - this.origin.lon) * this.metresPerLonDegree,
      y: (lat - this.origin.lat) * METRES_PER_DEGREE,
    };
  }

  toCoordinates({ x, y }: PlanarPoint): Coordinates {
    return {
      lat: this.origin.lat + y / METRES_PER_DEGREE,
      lon: this.origin.lon + x / this.metresPerLonDegree,
    };
  }
}

/** Returns the point of a line nearest to `point`, as a fraction of the line. */
export function findNearestFraction(
  point: PlanarPoint,
  start: PlanarPoint,
  end: PlanarPoint,
): number {
  const dx = end.x - start.x;
  const dy = end.y - start.y;
  const squaredLength = dx * dx + dy * dy;
  if (squaredLength === 0) return 0;
  const dotProduct = (point.x - start.x) * dx + (point.y - start.y) * dy;
  return Math.max(0, Math.min(1, dotProduct / squaredLength));
}

export function getDistanceToLineM(
  point: PlanarPoint,
  start: PlanarPoint,
  end: PlanarPoint,
): number {
  const fraction = findNearestFraction(point, start, end);
  const dx = start.x + fraction * (end.x - start.x) - point.x;
  const dy = start.y + fraction * (end.y - start.y) - point.y;
  return Math.sqrt(dx * dx + dy * dy);
}
