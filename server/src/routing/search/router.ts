import type { Coordinates } from '@naqous/domain';
import { type Adjacency, buildAdjacency } from '../graph/adjacency.js';
import {
  type Arcs,
  countEdges,
  getEdge,
  type RoadGraph,
} from '../graph/road-graph.js';
import type { PositionSnapper, RoadPosition } from '../graph/road-snapper.js';
import type { OneToManySearch, Source } from './one-to-many-search.js';
import {
  addCosts,
  type CostTable,
  getPartialCost,
  type PathCost,
} from './path-cost.js';

/** The speed between a position and its road: 20 km/h. */
const ACCESS_SPEED_MPS = 20 / 3.6;
/** The share of a route's road distance that needs live speeds to be 'live'. */
const MIN_LIVE_SHARE = 0.5;
const DIRECTIONS = [true, false];
const ZERO_COST: PathCost = { durationS: 0, distanceM: 0, liveDistanceM: 0 };

export interface Route {
  distanceM: number;
  durationS: number;
  trafficSource: 'live' | 'typical';
}

/** One set of speeds, and a search that uses it. */
export interface Weighting {
  edgeCosts: CostTable;
  search: OneToManySearch;
}

function getEdgeFraction(position: RoadPosition, isForward: boolean): number {
  return isForward ? position.fraction : 1 - position.fraction;
}

function getFasterCost(first: PathCost | null, second: PathCost): PathCost {
  return first && first.durationS <= second.durationS ? first : second;
}

function toRoute(roadCost: PathCost, accessDistanceM: number): Route {
  const { distanceM, durationS, liveDistanceM } = roadCost;
  const isLive = distanceM > 0 && liveDistanceM >= MIN_LIVE_SHARE * distanceM;
  return {
    distanceM: Math.round(distanceM + accessDistanceM),
    durationS: Math.round(durationS + accessDistanceM / ACCESS_SPEED_MPS),
    trafficSource: isLive ? 'live' : 'typical',
  };
}

/** Joins positions, which lie inside segments, to a search between vertices. */
export class Router {
  private readonly arcs: Arcs;
  private readonly arcsByEdge: Adjacency;

  constructor(
    graph: RoadGraph,
    private readonly originSnapper: PositionSnapper,
    private readonly destinationSnapper = originSnapper,
  ) {
    this.arcs = graph.arcs;
    this.arcsByEdge = buildAdjacency(countEdges(graph), graph.arcs.edges);
  }

  /** A route is null if either of its ends is beyond the snap limit. */
  findRoutes(
    origin: Coordinates,
    destinations: Coordinates[],
    weighting: Weighting,
  ): (Route | null)[] {
    const start = this.originSnapper.snapPosition(origin);
    if (!start) return destinations.map(() => null);
    weighting.search.setSources(this.listSources(start, weighting));

    return destinations.map(destination => {
      const end = this.destinationSnapper.snapPosition(destination);
      const cost = end && this.findRoadCost(start, end, weighting);
      return cost && toRoute(cost, start.accessDistanceM + end.accessDistanceM);
    });
  }

  private listSources(start: RoadPosition, { edgeCosts }: Weighting): Source[] {
    const { offsets, items } = this.arcsByEdge;
    const sources: Source[] = [];
    for (const isForward of DIRECTIONS) {
      const edge = getEdge(start.segment, isForward);
      if (offsets[edge] === offsets[edge + 1]) continue;
      // An edge's first arc is the one that assumes no earlier turn.
      const firstArc = items[offsets[edge]];
      const startFraction = getEdgeFraction(start, isForward);
      sources.push({
        vertex: this.arcs.heads[firstArc],
        cost: getPartialCost(edgeCosts, edge, 1 - startFraction),
      });
      // A position on a junction may leave by any of its roads.
      if (startFraction === 0) {
        sources.push({ vertex: this.arcs.tails[firstArc], cost: ZERO_COST });
      }
    }
    return sources;
  }

  private findRoadCost(
    start: RoadPosition,
    end: RoadPosition,
    { edgeCosts, search }: Weighting,
  ): PathCost | null {
    const { offsets, items } = this.arcsByEdge;
    let fastestCost: PathCost | null = null;
    for (const isForward of DIRECTIONS) {
      const edge = getEdge(end.segment, isForward);
      if (offsets[edge] === offsets[edge + 1]) continue;
      const endFraction = getEdgeFraction(end, isForward);

      const directShare = endFraction - getEdgeFraction(start, isForward);
      if (start.segment === end.segment && directShare >= 0) {
        const directCost = getPartialCost(edgeCosts, edge, directShare);
        fastestCost = getFasterCost(fastestCost, directCost);
      }

      // A position on a junction may be reached by any of its roads.
      if (endFraction === 1) {
        const head = this.arcs.heads[items[offsets[edge]]];
        fastestCost = getFasterCost(fastestCost, search.findCostTo(head));
      }

      const finalCost = getPartialCost(edgeCosts, edge, endFraction);
      for (let slot = offsets[edge]; slot < offsets[edge + 1]; slot++) {
        const tailCost = search.findCostTo(this.arcs.tails[items[slot]]);
        fastestCost = getFasterCost(fastestCost, addCosts(tailCost, finalCost));
      }
    }
    return fastestCost;
  }
}
