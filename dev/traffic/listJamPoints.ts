import { type Coordinates, getDistanceM } from '@naqous/domain';
import { getLineBearing, getPoint } from '../../server/src/routing/graph/lines';
import { Projection } from '../../server/src/routing/graph/projection';
import type { RoadNetwork } from '../../server/src/routing/road-network';

export interface JamPoint extends Coordinates {
  bearing: number;
}

/** Returns a point in each direction on every road within `radiusM` of `centre`. */
export function listJamPoints(
  { graph, lineIndex }: RoadNetwork,
  centre: Coordinates,
  radiusM: number,
): JamPoint[] {
  const { points, segments } = graph;
  const projection = new Projection(graph.projectionOrigin);
  const pointsByRoad = new Map<number, JamPoint>();
  for (const line of lineIndex.lines) {
    const start = getPoint(points, line);
    const end = getPoint(points, line + 1);
    const middle = projection.toCoordinates({
      x: (start.x + end.x) / 2,
      y: (start.y + end.y) / 2,
    });
    if (getDistanceM(centre, middle) <= radiusM) {
      const road = segments.roads[points.segments[line]];
      pointsByRoad.set(road, {
        ...middle,
        bearing: getLineBearing(points, line),
      });
    }
  }
  return [...pointsByRoad.values()].flatMap(point => [
    point,
    { ...point, bearing: (point.bearing + 180) % 360 },
  ]);
}
