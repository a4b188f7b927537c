import { MIN_TILE_ZOOM } from '../../../src/map/tileGrid';
import type { RoadClass } from './features';

/** Widths in points from zoom 8 to zoom 14; 0 hides the class. */
const ROAD_WIDTHS: Record<RoadClass, number[]> = {
  highway: [1.3, 1.8, 2.4, 3, 3.8, 4.8, 6],
  primary: [0.7, 1.1, 1.6, 2.2, 3, 4, 5],
  secondary: [0, 0.6, 1, 1.5, 2.2, 3, 4.2],
  tertiary: [0, 0, 0.6, 1, 1.5, 2.2, 3.2],
  local: [0, 0, 0, 0.6, 0.9, 1.3, 2.2],
};

export function getRoadWidth(roadClass: RoadClass, zoom: number): number {
  return ROAD_WIDTHS[roadClass][zoom - MIN_TILE_ZOOM];
}
