import { type Adjacency, buildAdjacency } from '../graph/adjacency.js';

/**
 * An undirected subgraph with vertices numbered from 0. Each link is stored as
 * two consecutive half-links, one per direction.
 */
export interface Cell {
  /** The road graph's id of each vertex. */
  vertexIds: number[];
  halfLinkTails: number[];
  halfLinksByTail: Adjacency;
}

export function createCell(vertexIds: number[], halfLinkTails: number[]): Cell {
  const halfLinksByTail = buildAdjacency(vertexIds.length, halfLinkTails);
  return { vertexIds, halfLinkTails, halfLinksByTail };
}

export function getOppositeHalfLink(halfLink: number): number {
  return halfLink % 2 === 0 ? halfLink + 1 : halfLink - 1;
}

/** Returns the connected components that remain without `separator`. */
export function splitCell(cell: Cell, separator: number[]): Cell[] {
  const { offsets, items } = cell.halfLinksByTail;
  const removedVertices = new Set(separator);
  const UNASSIGNED = -1;
  const newVertices = new Int32Array(cell.vertexIds.length).fill(UNASSIGNED);

  const collectComponent = (root: number): Cell => {
    const queue = [root];
    const halfLinkTails: number[] = [];
    newVertices[root] = 0;
    for (const tail of queue) {
      for (let slot = offsets[tail]; slot < offsets[tail + 1]; slot++) {
        const head = cell.halfLinkTails[getOppositeHalfLink(items[slot])];
        if (removedVertices.has(head)) continue;
        if (newVertices[head] === UNASSIGNED) {
          newVertices[head] = queue.push(head) - 1;
        }
        if (tail < head)
          halfLinkTails.push(newVertices[tail], newVertices[head]);
      }
    }
    const vertexIds = queue.map(vertex => cell.vertexIds[vertex]);
    return createCell(vertexIds, halfLinkTails);
  };

  const components: Cell[] = [];
  for (let root = 0; root < cell.vertexIds.length; root++) {
    if (newVertices[root] === UNASSIGNED && !removedVertices.has(root)) {
      components.push(collectComponent(root));
    }
  }
  return components;
}
