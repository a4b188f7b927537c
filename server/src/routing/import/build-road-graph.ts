import type { Coordinates } from '@naqous/domain';
import { type PlanarPoint, Projection } from '../graph/projection.js';
import {
  getEdge,
  getEdgeSegment,
  isForwardEdge,
  ROAD_CLASSES,
  type RoadGraph,
  type Roads,
} from '../graph/road-graph.js';
import { buildGeometry } from './build-geometry.js';
import { expandTurns } from './expand-turns.js';
import { selectMainComponent } from './main-component.js';
import type { RoadSource } from './read-road-source.js';
import { listOutgoingEdges, splitWays, type WaySegment } from './split-ways.js';
import { RestrictionResolver } from './turn-restrictions.js';

/** Numbers the distinct `ids` from 0 in ascending order. */
function compactIds(ids: number[]): {
  oldIds: number[];
  getNewId: (oldId: number) => number;
} {
  const oldIds = [...new Set(ids)].sort((first, second) => first - second);
  const newIds = new Int32Array(oldIds[oldIds.length - 1] + 1);
  oldIds.forEach((oldId, newId) => (newIds[oldId] = newId));
  return { oldIds, getNewId: oldId => newIds[oldId] };
}

function getCentroid(points: Coordinates[]): Coordinates {
  return {
    lat: points.reduce((sum, { lat }) => sum + lat, 0) / points.length,
    lon: points.reduce((sum, { lon }) => sum + lon, 0) / points.length,
  };
}

/** `segments` must be in ascending way id. */
function buildRoads(segments: WaySegment[]): {
  roads: Roads;
  segmentRoads: Int32Array;
} {
  const rows: WaySegment[] = [];
  const segmentRoads = Int32Array.from(segments, segment => {
    if (rows.at(-1)?.way.id !== segment.way.id) rows.push(segment);
    return rows.length - 1;
  });
  const centres = rows.map(({ way }) => getCentroid(way.points));
  return {
    segmentRoads,
    roads: {
      wayIds: Float64Array.from(rows, ({ way }) => way.id),
      classes: Uint8Array.from(rows, ({ road }) =>
        ROAD_CLASSES.indexOf(road.roadClass),
      ),
      maxSpeedsKmh: Float32Array.from(rows, ({ road }) => road.maxSpeedKmh),
      centreLats: Float32Array.from(centres, centre => centre.lat),
      centreLons: Float32Array.from(centres, centre => centre.lon),
    },
  };
}

/** Also returns each vertex's position, which only vertex ordering needs. */
export function buildRoadGraph(source: RoadSource): {
  graph: RoadGraph;
  vertexPoints: PlanarPoint[];
} {
  const network = splitWays(source);
  const outgoingEdges = listOutgoingEdges(network);
  const resolver = new RestrictionResolver(
    outgoingEdges,
    network.junctionPoints,
  );
  const turnGraph = expandTurns(
    outgoingEdges,
    source.restrictions.flatMap(item => resolver.listForbiddenPaths(item)),
  );
  const arcs = selectMainComponent(turnGraph);
  if (arcs.length === 0) {
    throw new Error('The road source contains no connected, drivable roads.');
  }

  const vertexIds = compactIds(arcs.map(arc => arc.tail));
  const segmentIds = compactIds(arcs.map(arc => getEdgeSegment(arc.edge)));
  const segments = segmentIds.oldIds.map(id => network.segments[id]);
  const vertexPositions = vertexIds.oldIds.map(
    id => network.junctionPoints[turnGraph.vertexJunctions[id]],
  );

  const projectionOrigin = getCentroid(vertexPositions);
  const projection = new Projection(projectionOrigin);
  const { roads, segmentRoads } = buildRoads(segments);
  const { points, lengthsM } = buildGeometry(
    segments.map(segment => segment.points),
    projection,
  );
  return {
    vertexPoints: vertexPositions.map(point => projection.toPlanarPoint(point)),
    graph: {
      projectionOrigin,
      roads,
      segments: { roads: segmentRoads, lengthsM },
      points,
      arcs: {
        vertexCount: vertexPositions.length,
        tails: Int32Array.from(arcs, arc => vertexIds.getNewId(arc.tail)),
        heads: Int32Array.from(arcs, arc => vertexIds.getNewId(arc.head)),
        edges: Int32Array.from(arcs, ({ edge }) =>
          getEdge(
            segmentIds.getNewId(getEdgeSegment(edge)),
            isForwardEdge(edge),
          ),
        ),
      },
    },
  };
}
