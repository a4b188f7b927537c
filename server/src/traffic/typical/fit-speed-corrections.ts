import type { Roads } from '../../routing/graph/road-graph.js';
import { estimateFactors } from './estimate-factors.js';
import type { RoadReading } from './speed-readings.js';
import {
  getRoadCell,
  getTableSpeedKmh,
  type SpeedTable,
} from './speed-table.js';
import { getPeriod, type Period, PERIODS } from './time-slot.js';

const ROAD_PRIOR_COUNT = 3;
const PERIOD_PRIOR_COUNT = 5;
/** A road whose only readings come from a parked car must stay usable. */
const MIN_FACTOR = 0.25;

/** Multiplies the table's speed on one road during one period. */
export interface SpeedCorrection {
  wayId: number;
  period: Period;
  factor: number;
}

/** Fits a factor per road, then refines it for each period with readings. */
export function fitSpeedCorrections(
  table: SpeedTable,
  roads: Roads,
  readings: RoadReading[],
): SpeedCorrection[] {
  const samples = readings.map(({ road, timeSlot, speedKmh }) => ({
    road,
    period: getPeriod(timeSlot),
    observedKmh: speedKmh,
    predictedKmh: getTableSpeedKmh(table, getRoadCell(roads, road, timeSlot)),
  }));
  const roadFactors = estimateFactors(
    samples,
    ({ road }) => road,
    ROAD_PRIOR_COUNT,
  );
  for (const sample of samples) {
    sample.predictedKmh *= roadFactors.get(sample.road) ?? 1;
  }

  return PERIODS.flatMap(period => {
    const periodFactors = estimateFactors(
      samples.filter(sample => sample.period === period),
      ({ road }) => road,
      PERIOD_PRIOR_COUNT,
    );
    return [...roadFactors].map(([road, roadFactor]) => ({
      wayId: roads.wayIds[road],
      period,
      factor: Math.max(MIN_FACTOR, roadFactor * (periodFactors.get(road) ?? 1)),
    }));
  });
}
