import type { Arcs } from '../graph/road-graph.js';
import {
  type CostTable,
  createCostTable,
  getCost,
  improveCost,
  improveCostWithSum,
} from '../search/path-cost.js';
import type { Hierarchy } from './contract-graph.js';

/** The speed-dependent half of the hierarchy. */
export interface Metric {
  edgeCosts: CostTable;
  /** Per shortcut, from its lower rank to its higher rank. */
  upwardCosts: CostTable;
  /** Per shortcut, from its higher rank to its lower rank. */
  downwardCosts: CostTable;
}

function copyEdgeCosts(
  arcs: Arcs,
  { vertexRanks, shortcutOffsets, shortcutHeads }: Hierarchy,
  { edgeCosts, upwardCosts, downwardCosts }: Metric,
): void {
  arcs.edges.forEach((edge, arc) => {
    const tail = vertexRanks[arcs.tails[arc]];
    const head = vertexRanks[arcs.heads[arc]];
    if (tail === head) return;
    const shortcut = shortcutHeads.indexOf(
      Math.max(tail, head),
      shortcutOffsets[Math.min(tail, head)],
    );
    const costs = tail < head ? upwardCosts : downwardCosts;
    improveCost(costs, shortcut, getCost(edgeCosts, edge));
  });
}

/** For ranks low < middle < high, tries the detour middle-low-high both ways. */
function relaxLowerTriangles(
  { vertexRanks, shortcutOffsets: offsets, shortcutHeads: heads }: Hierarchy,
  { upwardCosts: up, downwardCosts: down }: Metric,
): void {
  for (let low = 0; low < vertexRanks.length; low++) {
    const end = offsets[low + 1];
    for (let lowMiddle = offsets[low]; lowMiddle < end; lowMiddle++) {
      let middleHigh = offsets[heads[lowMiddle]];
      for (let lowHigh = lowMiddle + 1; lowHigh < end; lowHigh++) {
        while (heads[middleHigh] !== heads[lowHigh]) middleHigh++;
        improveCostWithSum(up, middleHigh, down, lowMiddle, up, lowHigh);
        improveCostWithSum(down, middleHigh, down, lowHigh, up, lowMiddle);
      }
    }
  }
}

/** Computes the cost of every shortcut from the cost of every edge. */
export function customizeHierarchy(
  arcs: Arcs,
  hierarchy: Hierarchy,
  edgeCosts: CostTable,
): Metric {
  const metric = {
    edgeCosts,
    upwardCosts: createCostTable(hierarchy.shortcutHeads.length),
    downwardCosts: createCostTable(hierarchy.shortcutHeads.length),
  };
  copyEdgeCosts(arcs, hierarchy, metric);
  relaxLowerTriangles(hierarchy, metric);
  return metric;
}
