import type { OsmPoint } from '../../osm/select-osm-features.js';
import { getEdge, getEdgeSegment, isForwardEdge } from '../graph/road-graph.js';
import { type CarRoad, getCarRoad } from './car-profile.js';
import type { RoadSource, SourceWay } from './read-road-source.js';

export interface WaySegment {
  way: SourceWay;
  road: CarRoad;
  points: OsmPoint[];
  startJunction: number;
  endJunction: number;
}

/** Drivable ways cut at their junctions, in ascending way id. */
export interface SegmentNetwork {
  segments: WaySegment[];
  junctionPoints: OsmPoint[];
}

function findSharedNodeIds(ways: SourceWay[]): Set<number> {
  const nodeIds = Float64Array.from(
    ways.flatMap(way => way.points.map(point => point.id)),
  ).sort();
  return new Set(nodeIds.filter((id, index) => id === nodeIds[index - 1]));
}

export function splitWays(source: RoadSource): SegmentNetwork {
  const drivableWays = source.ways
    .flatMap(way => {
      const road = getCarRoad(way.tags);
      return road ? [{ way, road }] : [];
    })
    .sort((first, second) => first.way.id - second.way.id);
  const sharedNodeIds = findSharedNodeIds(drivableWays.map(({ way }) => way));
  const barrierNodeIds = new Set(source.barrierNodeIds);

  const junctionPoints: OsmPoint[] = [];
  const junctionsByNodeId = new Map<number, number>();
  const assignJunction = (point: OsmPoint): number => {
    const junction =
      junctionsByNodeId.get(point.id) ?? junctionPoints.push(point) - 1;
    // Each segment gets a junction of its own at a barrier: a dead end.
    if (!barrierNodeIds.has(point.id)) {
      junctionsByNodeId.set(point.id, junction);
    }
    return junction;
  };

  const segments: WaySegment[] = [];
  for (const { way, road } of drivableWays) {
    let startIndex = 0;
    for (let index = 1; index < way.points.length; index++) {
      const { id } = way.points[index];
      const isLast = index === way.points.length - 1;
      if (!isLast && !sharedNodeIds.has(id) && !barrierNodeIds.has(id))
        continue;
      segments.push({
        way,
        road,
        points: way.points.slice(startIndex, index + 1),
        startJunction: assignJunction(way.points[startIndex]),
        endJunction: assignJunction(way.points[index]),
      });
      startIndex = index;
    }
  }
  return { segments, junctionPoints };
}

export interface DirectedEdge {
  edge: number;
  wayId: number;
  tail: number;
  head: number;
}

/** Returns, for each junction, the edges that a car may leave it by. */
export function listOutgoingEdges({
  segments,
  junctionPoints,
}: SegmentNetwork): DirectedEdge[][] {
  const outgoingEdges = junctionPoints.map((): DirectedEdge[] => []);
  segments.forEach(({ way, road, startJunction, endJunction }, segment) => {
    const addEdge = (isForward: boolean, tail: number, head: number): void => {
      const edge = getEdge(segment, isForward);
      outgoingEdges[tail].push({ edge, wayId: way.id, tail, head });
    };
    if (road.allowsForward) addEdge(true, startJunction, endJunction);
    if (road.allowsBackward) addEdge(false, endJunction, startJunction);
  });
  return outgoingEdges;
}

export function isUTurn(from: DirectedEdge, to: DirectedEdge): boolean {
  return (
    getEdgeSegment(from.edge) === getEdgeSegment(to.edge) &&
    isForwardEdge(from.edge) !== isForwardEdge(to.edge)
  );
}
