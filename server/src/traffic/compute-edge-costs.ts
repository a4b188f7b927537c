import { getEdge, type RoadGraph } from '../routing/graph/road-graph.js';
import {
  type CostTable,
  createCostTable,
} from '../routing/search/path-cost.js';
import { getTypicalSpeedKmh } from './typical/speed-table.js';
import type { TimeSlot } from './typical/time-slot.js';
import speedTable from './typical/typical-speeds.json' with { type: 'json' };

/** Standing traffic delays a route, but never closes a road. */
const MIN_SPEED_KMH = 3;
const KMH_PER_MPS = 3.6;

export interface LiveSpeed {
  wayId: number;
  isForward: boolean;
  speedKmh: number;
}

/** Everything that decides the speed of each road at one moment. */
export interface TrafficConditions {
  timeSlot: TimeSlot;
  correctionFactorsByWayId: Map<number, number>;
  liveSpeeds: LiveSpeed[];
}

/** A live speed replaces the typical one; both respect the road's limit. */
export function computeEdgeCosts(
  { roads, segments }: Pick<RoadGraph, 'roads' | 'segments'>,
  { timeSlot, correctionFactorsByWayId, liveSpeeds }: TrafficConditions,
): CostTable {
  const typicalSpeedsKmh = roads.wayIds.map((wayId, road) =>
    getTypicalSpeedKmh(
      speedTable.speedsKmh,
      roads,
      road,
      timeSlot,
      correctionFactorsByWayId.get(wayId),
    ),
  );

  const costs = createCostTable(2 * segments.roads.length);
  for (const isForward of [true, false]) {
    const liveSpeedsByWayId = new Map(
      liveSpeeds
        .filter(speed => speed.isForward === isForward)
        .map(({ wayId, speedKmh }) => [wayId, speedKmh]),
    );
    segments.roads.forEach((road, segment) => {
      const liveSpeedKmh = liveSpeedsByWayId.get(roads.wayIds[road]);
      const speedKmh = Math.max(
        MIN_SPEED_KMH,
        Math.min(
          liveSpeedKmh ?? typicalSpeedsKmh[road],
          roads.maxSpeedsKmh[road],
        ),
      );
      const edge = getEdge(segment, isForward);
      const lengthM = segments.lengthsM[segment];
      costs.durationsS[edge] = lengthM / (speedKmh / KMH_PER_MPS);
      costs.distancesM[edge] = lengthM;
      costs.liveDistancesM[edge] = liveSpeedKmh === undefined ? 0 : lengthM;
    });
  }
  return costs;
}
