import { readRoadSource } from '../../../server/src/routing/import/read-road-source';
import { projectToWorld } from '../../../src/map/projection';
import type { Road, RoadClass } from './features';

const ROAD_CLASS_BY_HIGHWAY_TAG: Record<string, RoadClass | undefined> = {
  motorway: 'highway',
  trunk: 'highway',
  primary: 'primary',
  motorway_link: 'secondary',
  trunk_link: 'secondary',
  secondary: 'secondary',
  primary_link: 'tertiary',
  tertiary: 'tertiary',
};

/** `sourceFile` is an OpenStreetMap extract or the sample network. */
export async function readRoads(sourceFile: string): Promise<Road[]> {
  const { ways } = await readRoadSource(sourceFile);
  return ways.map(({ tags, points }) => ({
    roadClass: ROAD_CLASS_BY_HIGHWAY_TAG[tags.highway ?? ''] ?? 'local',
    points: points.map(projectToWorld),
  }));
}
