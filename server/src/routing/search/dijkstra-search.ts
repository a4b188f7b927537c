import FlatQueue from 'flatqueue';
import { type Adjacency, buildAdjacency } from '../graph/adjacency.js';
import type { Arcs } from '../graph/road-graph.js';
import type { OneToManySearch, Source } from './one-to-many-search.js';
import {
  addCosts,
  type CostTable,
  createCostTable,
  getCost,
  improveCost,
  type PathCost,
} from './path-cost.js';

/** Dijkstra's algorithm: the oracle that the hierarchy is tested against. */
export class DijkstraSearch implements OneToManySearch {
  private readonly arcsByTail: Adjacency;
  private readonly vertexCosts: CostTable;
  private readonly isSettled: Uint8Array;
  private readonly queue = new FlatQueue<number>();

  constructor(
    private readonly arcs: Arcs,
    private readonly edgeCosts: CostTable,
  ) {
    this.arcsByTail = buildAdjacency(arcs.vertexCount, arcs.tails);
    this.vertexCosts = createCostTable(arcs.vertexCount);
    this.isSettled = new Uint8Array(arcs.vertexCount);
  }

  setSources(sources: Source[]): void {
    this.vertexCosts.durationsS.fill(Infinity);
    this.isSettled.fill(0);
    this.queue.clear();
    for (const { vertex, cost } of sources) this.reachVertex(vertex, cost);
  }

  findCostTo(target: number): PathCost {
    while (!this.isSettled[target]) {
      const vertex = this.queue.pop();
      if (vertex === undefined) break;
      if (!this.isSettled[vertex]) this.settleVertex(vertex);
    }
    return getCost(this.vertexCosts, target);
  }

  private settleVertex(vertex: number): void {
    const { offsets, items } = this.arcsByTail;
    const cost = getCost(this.vertexCosts, vertex);
    this.isSettled[vertex] = 1;
    for (let slot = offsets[vertex]; slot < offsets[vertex + 1]; slot++) {
      const arc = items[slot];
      const edgeCost = getCost(this.edgeCosts, this.arcs.edges[arc]);
      this.reachVertex(this.arcs.heads[arc], addCosts(cost, edgeCost));
    }
  }

  private reachVertex(vertex: number, cost: PathCost): void {
    if (improveCost(this.vertexCosts, vertex, cost)) {
      this.queue.push(vertex, cost.durationS);
    }
  }
}
