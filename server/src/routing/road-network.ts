import { buildLineIndex, type LineIndex } from './graph/lines.js';
import type { RoadGraph } from './graph/road-graph.js';
import { contractGraph, type Hierarchy } from './hierarchy/contract-graph.js';
import { rankVertices } from './hierarchy/nested-dissection.js';
import { buildRoadGraph } from './import/build-road-graph.js';
import type { RoadSource } from './import/read-road-source.js';

/** Everything that preprocessing produces. None of it depends on speeds. */
export interface RoadNetwork {
  graph: RoadGraph;
  lineIndex: LineIndex;
  hierarchy: Hierarchy;
}

export function buildRoadNetwork(source: RoadSource): RoadNetwork {
  const { graph, vertexPoints } = buildRoadGraph(source);
  const vertexRanks = rankVertices(graph.arcs, vertexPoints);
  return {
    graph,
    lineIndex: buildLineIndex(graph.points),
    hierarchy: contractGraph(graph.arcs, vertexRanks),
  };
}
