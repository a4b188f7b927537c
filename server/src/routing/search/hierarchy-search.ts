import type { Hierarchy } from '../hierarchy/contract-graph.js';
import type { Metric } from '../hierarchy/customize-hierarchy.js';
import type { OneToManySearch, Source } from './one-to-many-search.js';
import {
  type CostTable,
  createCostTable,
  getCost,
  improveCost,
  improveCostWithSum,
  type PathCost,
} from './path-cost.js';

/**
 * Lazy RPHAST on the elimination tree. A fastest path climbs in rank and then
 * descends. `setSources` computes the climb; `findCostTo` adds the descent and
 * memoizes it, so targets share the work on their common ancestors.
 */
export class HierarchySearch implements OneToManySearch {
  /** Indexed by rank. */
  private readonly costs: CostTable;
  private readonly isFinal: Uint8Array;
  private touchedRanks: number[] = [];

  constructor(
    private readonly hierarchy: Hierarchy,
    private readonly metric: Metric,
  ) {
    this.costs = createCostTable(hierarchy.vertexRanks.length);
    this.isFinal = new Uint8Array(hierarchy.vertexRanks.length);
  }

  setSources(sources: Source[]): void {
    for (const rank of this.touchedRanks) {
      this.costs.durationsS[rank] = Infinity;
      this.isFinal[rank] = 0;
    }
    this.touchedRanks = [];
    for (const { vertex, cost } of sources) {
      const rank = this.hierarchy.vertexRanks[vertex];
      improveCost(this.costs, rank, cost);
      this.searchUpward(rank);
    }
  }

  findCostTo(vertex: number): PathCost {
    const rank = this.hierarchy.vertexRanks[vertex];
    if (!this.isFinal[rank]) this.searchDownward(rank);
    return getCost(this.costs, rank);
  }

  private searchUpward(rank: number): void {
    const { costs } = this;
    const { upwardCosts } = this.metric;
    const { shortcutOffsets, shortcutHeads } = this.hierarchy;
    const start = shortcutOffsets[rank];
    const end = shortcutOffsets[rank + 1];
    this.touchedRanks.push(rank);
    for (let shortcut = start; shortcut < end; shortcut++) {
      const head = shortcutHeads[shortcut];
      improveCostWithSum(costs, head, costs, rank, upwardCosts, shortcut);
    }
    if (start < end) this.searchUpward(shortcutHeads[start]);
  }

  private searchDownward(rank: number): void {
    const { costs, isFinal } = this;
    const { downwardCosts } = this.metric;
    const { shortcutOffsets, shortcutHeads } = this.hierarchy;
    const start = shortcutOffsets[rank];
    const end = shortcutOffsets[rank + 1];
    // Once the parent is final, so are all ancestors.
    if (start < end && !isFinal[shortcutHeads[start]]) {
      this.searchDownward(shortcutHeads[start]);
    }
    // The hottest loop compares durations alone, and stores the fastest once.
    const { durationsS } = costs;
    const shortcutDurationsS = downwardCosts.durationsS;
    let fastest = -1;
    let fastestDurationS = durationsS[rank];
    for (let shortcut = start; shortcut < end; shortcut++) {
      const durationS =
        durationsS[shortcutHeads[shortcut]] + shortcutDurationsS[shortcut];
      if (durationS < fastestDurationS) {
        fastest = shortcut;
        fastestDurationS = durationS;
      }
    }
    if (fastest >= 0) {
      const head = shortcutHeads[fastest];
      improveCostWithSum(costs, rank, costs, head, downwardCosts, fastest);
    }
    isFinal[rank] = 1;
    this.touchedRanks.push(rank);
  }
}
