import type { DirectedEdge } from './split-ways.js';

export interface Arc {
  tail: number;
  head: number;
  edge: number;
}

export interface TurnGraph {
  /** The junction that each vertex stands for. */
  vertexJunctions: number[];
  arcs: Arc[];
}

function toKey(path: DirectedEdge[]): string {
  return path.map(({ edge }) => edge).join();
}

/** Returns the keys of the suffixes of `path`, longest first. */
function listSuffixKeys(path: DirectedEdge[]): string[] {
  return path.map((_, index) => toKey(path.slice(index)));
}

/**
 * Builds a graph in which no route contains one of `forbiddenPaths`, by vertex
 * splitting. Each proper prefix of a forbidden path gets a copy of the junction
 * that it ends at. A car that has just driven that prefix arrives at the copy,
 * which lacks the forbidden exits.
 */
export function expandTurns(
  outgoingEdges: DirectedEdge[][],
  forbiddenPaths: DirectedEdge[][],
): TurnGraph {
  const vertexJunctions = outgoingEdges.map((_, junction) => junction);
  const vertexPrefixes = outgoingEdges.map((): DirectedEdge[] => []);
  const verticesByPrefixKey = new Map<string, number>();
  for (const path of forbiddenPaths) {
    for (let length = 1; length < path.length; length++) {
      const prefix = path.slice(0, length);
      if (verticesByPrefixKey.has(toKey(prefix))) continue;
      verticesByPrefixKey.set(toKey(prefix), vertexJunctions.length);
      vertexJunctions.push(path[length - 1].head);
      vertexPrefixes.push(prefix);
    }
  }

  const forbiddenKeys = new Set(forbiddenPaths.map(toKey));
  const arcs = vertexJunctions.flatMap((junction, tail) =>
    outgoingEdges[junction].flatMap(exit => {
      const suffixKeys = listSuffixKeys([...vertexPrefixes[tail], exit]);
      if (suffixKeys.some(key => forbiddenKeys.has(key))) return [];
      const copy = suffixKeys
        .map(key => verticesByPrefixKey.get(key))
        .find(vertex => vertex !== undefined);
      return [{ tail, head: copy ?? exit.head, edge: exit.edge }];
    }),
  );
  return { vertexJunctions, arcs };
}
