import type { Arcs } from '../graph/road-graph.js';

/**
 * The speed-independent half of a customizable contraction hierarchy. Vertices
 * are identified by rank. The shortcuts of rank `r` have the indices from
 * `shortcutOffsets[r]` up to, but excluding, `shortcutOffsets[r + 1]`, and lead
 * to higher ranks in ascending order. The first leads to `r`'s parent in the
 * elimination tree, and all others to further ancestors.
 */
export interface Hierarchy {
  vertexRanks: Int32Array;
  shortcutOffsets: Int32Array;
  shortcutHeads: Int32Array;
}

/** Contracts the vertices in rank order, joining their higher neighbours. */
export function contractGraph(arcs: Arcs, vertexRanks: Int32Array): Hierarchy {
  const higherNeighbours = Array.from(vertexRanks, (): number[] => []);
  arcs.tails.forEach((tail, arc) => {
    const tailRank = vertexRanks[tail];
    const headRank = vertexRanks[arcs.heads[arc]];
    if (tailRank < headRank) higherNeighbours[tailRank].push(headRank);
    if (headRank < tailRank) higherNeighbours[headRank].push(tailRank);
  });

  const shortcutOffsets = new Int32Array(arcs.vertexCount + 1);
  const shortcutHeads: number[] = [];
  higherNeighbours.forEach((neighbours, rank) => {
    const heads = [...new Set(neighbours)].sort(
      (first, second) => first - second,
    );
    shortcutOffsets[rank + 1] = shortcutHeads.push(...heads);
    // Joining the parent to the rest suffices: its contraction joins the others.
    const [parent, ...otherHeads] = heads;
    if (parent !== undefined) higherNeighbours[parent].push(...otherHeads);
  });
  return {
    vertexRanks,
    shortcutOffsets,
    shortcutHeads: Int32Array.from(shortcutHeads),
  };
}
