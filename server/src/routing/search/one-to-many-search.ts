import type { PathCost } from './path-cost.js';

/** A vertex at which a search starts, with the cost of getting there. */
export interface Source {
  vertex: number;
  cost: PathCost;
}

export interface OneToManySearch {
  /** Discards the previous search. */
  setSources(sources: Source[]): void;
  /** Returns the cost of the fastest path from any source to `vertex`. */
  findCostTo(vertex: number): PathCost;
}
