/** A WGS 84 position in decimal degrees. */
export interface Coordinates {
  lat: number;
  lon: number;
}

export const EARTH_RADIUS_M = 6_371_000;
export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the great-circle (haversine) distance in metres. */
export function getDistanceM(from: Coordinates, to: Coordinates): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lonSine = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const cosineProduct =
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
    Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = latSine ** 2 + cosineProduct * lonSine ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}
