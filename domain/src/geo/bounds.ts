import type { Coordinates } from './distance.ts';

export const LEBANON_BOUNDS = {
  minLat: 33.0,
  maxLat: 34.8,
  minLon: 35.0,
  maxLon: 36.7,
} as const;

/** Tests the inclusive bounding box, not the national border. */
export function isInLebanonBounds({ lat, lon }: Coordinates): boolean {
  return (
    lat >= LEBANON_BOUNDS.minLat &&
    lat <= LEBANON_BOUNDS.maxLat &&
    lon >= LEBANON_BOUNDS.minLon &&
    lon <= LEBANON_BOUNDS.maxLon
  );
}
