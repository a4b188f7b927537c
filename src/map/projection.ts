import type { Coordinates } from '@naqous/domain';

export interface Point {
  x: number;
  y: number;
}

/** Projects to Web Mercator, where the world spans 0 to 1 from its north-west corner. */
export function projectToWorld({ lat, lon }: Coordinates): Point {
  const latRadians = (lat * Math.PI) / 180;
  return {
    x: lon / 360 + 0.5,
    y: 0.5 - Math.asinh(Math.tan(latRadians)) / (2 * Math.PI),
  };
}

export function unprojectFromWorld({ x, y }: Point): Coordinates {
  return {
    lat: (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI,
    lon: (x - 0.5) * 360,
  };
}
