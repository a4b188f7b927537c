import { type Adjacency, buildAdjacency } from '../graph/adjacency.js';
import type { Arc, TurnGraph } from './expand-turns.js';

/** Depth-first search that returns newly visited vertices in postorder. */
function visitVertices(
  root: number,
  { offsets, items }: Adjacency,
  arcTargets: number[],
  isVisited: Uint8Array,
): number[] {
  if (isVisited[root]) return [];
  isVisited[root] = 1;
  const postorder: number[] = [];
  const stack = [{ vertex: root, slot: offsets[root] }];
  while (stack.length > 0) {
    const frame = stack[stack.length - 1];
    if (frame.slot === offsets[frame.vertex + 1]) {
      postorder.push(frame.vertex);
      stack.pop();
      continue;
    }
    const target = arcTargets[items[frame.slot++]];
    if (!isVisited[target]) {
      isVisited[target] = 1;
      stack.push({ vertex: target, slot: offsets[target] });
    }
  }
  return postorder;
}

/** Returns the arcs of the largest strongly connected component (Kosaraju). */
export function selectMainComponent({
  vertexJunctions,
  arcs,
}: TurnGraph): Arc[] {
  const vertexCount = vertexJunctions.length;
  const tails = arcs.map(arc => arc.tail);
  const heads = arcs.map(arc => arc.head);

  const outgoingArcs = buildAdjacency(vertexCount, tails);
  const isVisited = new Uint8Array(vertexCount);
  const postorder = vertexJunctions.flatMap((_, vertex) =>
    visitVertices(vertex, outgoingArcs, heads, isVisited),
  );

  const incomingArcs = buildAdjacency(vertexCount, heads);
  isVisited.fill(0);
  let largestComponent: number[] = [];
  for (const vertex of postorder.reverse()) {
    const component = visitVertices(vertex, incomingArcs, tails, isVisited);
    if (component.length > largestComponent.length) {
      largestComponent = component;
    }
  }

  const members = new Set(largestComponent);
  return arcs.filter(arc => members.has(arc.tail) && members.has(arc.head));
}
