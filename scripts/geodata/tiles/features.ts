import type { Place } from '@naqous/domain';
import type { Point } from '../../../src/map/projection';

/** In drawing order: later classes cover earlier ones. */
export const ROAD_CLASSES = [
  'local',
  'tertiary',
  'secondary',
  'primary',
  'highway',
] as const;
export type RoadClass = (typeof ROAD_CLASSES)[number];

/** Points are in world coordinates. */
export interface Road {
  roadClass: RoadClass;
  points: Point[];
}

/** The outer ring of a country's mainland or island, in world coordinates. */
export interface Landmass {
  isLebanon: boolean;
  points: Point[];
}

export interface MapFeatures {
  landmasses: Landmass[];
  roads: Road[];
  places: Place[];
}
