import type { PlanarPoint } from '../graph/projection.js';
import type { Arcs } from '../graph/road-graph.js';
import { type Cell, createCell, splitCell } from './cell.js';
import { findMinimumCut } from './minimum-cut.js';

const SWEEP_DIRECTIONS: PlanarPoint[] = [
  { x: 0, y: 1 },
  { x: 1, y: 0 },
  { x: 1, y: 1 },
  { x: 1, y: -1 },
];
/** The share of a cell's vertices that each side of a cut keeps at least. */
const MIN_SIDE_SHARE = 0.3;
const MAX_LEAF_SIZE = 2;

/**
 * Inertial Flow: sorts the vertices along a direction, cuts between both
 * extremes, and keeps the smallest cut of all directions.
 */
function findSeparator(cell: Cell, vertexPoints: PlanarPoint[]): number[] {
  const sideSize = Math.ceil(cell.vertexIds.length * MIN_SIDE_SHARE);
  let smallestCut: number[] | undefined;
  for (const { x, y } of SWEEP_DIRECTIONS) {
    const sortKeys = cell.vertexIds.map(
      id => x * vertexPoints[id].x + y * vertexPoints[id].y,
    );
    const vertices = sortKeys
      .map((_, vertex) => vertex)
      .sort((first, second) => sortKeys[first] - sortKeys[second]);
    const cut = findMinimumCut(
      cell,
      vertices.slice(0, sideSize),
      vertices.slice(-sideSize),
      smallestCut ? smallestCut.length - 1 : Infinity,
    );
    smallestCut = cut ?? smallestCut;
  }
  return [...new Set(smallestCut)];
}

function createRootCell({ vertexCount, tails, heads }: Arcs): Cell {
  const linkKeys = new Set<number>();
  const halfLinkTails: number[] = [];
  tails.forEach((tail, arc) => {
    const low = Math.min(tail, heads[arc]);
    const high = Math.max(tail, heads[arc]);
    const linkKey = low * vertexCount + high;
    if (low === high || linkKeys.has(linkKey)) return;
    linkKeys.add(linkKey);
    halfLinkTails.push(low, high);
  });
  const vertexIds = Array.from({ length: vertexCount }, (_, id) => id);
  return createCell(vertexIds, halfLinkTails);
}

/** Returns each vertex's rank. A separator outranks the cells it separates. */
export function rankVertices(
  arcs: Arcs,
  vertexPoints: PlanarPoint[],
): Int32Array {
  const ranks = new Int32Array(arcs.vertexCount);
  let nextRank = arcs.vertexCount - 1;

  const dissectCell = (cell: Cell): void => {
    if (cell.vertexIds.length <= MAX_LEAF_SIZE) {
      for (const id of cell.vertexIds) ranks[id] = nextRank--;
      return;
    }
    const separator = findSeparator(cell, vertexPoints);
    for (const vertex of separator) ranks[cell.vertexIds[vertex]] = nextRank--;
    splitCell(cell, separator).forEach(dissectCell);
  };

  dissectCell(createRootCell(arcs));
  return ranks;
}
