import type { Roads } from '../../../src/routing/graph/road-graph.js';
import { fitSpeedCorrections } from '../../../src/traffic/typical/fit-speed-corrections.js';
import { fitSpeedTable } from '../../../src/traffic/typical/fit-speed-table.js';
import type { RoadReading } from '../../../src/traffic/typical/speed-readings.js';
import { getTypicalSpeedKmh } from '../../../src/traffic/typical/speed-table.js';
import { getPeriod } from '../../../src/traffic/typical/time-slot.js';

const FOLD_COUNT = 5;
const MS_PER_DAY = 86_400_000;

/** A reading, with predictions from a fit that never saw its date. */
export interface HeldOutReading extends RoadReading {
  tableKmh: number;
  correctedKmh: number;
}
export type Prediction = 'tableKmh' | 'correctedKmh';

function getFold({ date }: RoadReading): number {
  return (Date.parse(date) / MS_PER_DAY) % FOLD_COUNT;
}

function predictFold(
  roads: Roads,
  readings: RoadReading[],
  fold: number,
): HeldOutReading[] {
  const trainingReadings = readings.filter(
    reading => getFold(reading) !== fold,
  );
  const table = fitSpeedTable(roads, trainingReadings);
  const factors = new Map(
    fitSpeedCorrections(table, roads, trainingReadings).map(
      ({ wayId, period, factor }) => [`${wayId}/${period}`, factor],
    ),
  );
  return readings
    .filter(reading => getFold(reading) === fold)
    .map(reading => {
      const { road, wayId, timeSlot } = reading;
      const factor = factors.get(`${wayId}/${getPeriod(timeSlot)}`);
      return {
        ...reading,
        tableKmh: getTypicalSpeedKmh(table, roads, road, timeSlot),
        correctedKmh: getTypicalSpeedKmh(table, roads, road, timeSlot, factor),
      };
    });
}

/** Five-fold cross-validation by date. Returns the readings of each fold. */
export function predictHeldOutFolds(
  roads: Roads,
  readings: RoadReading[],
): HeldOutReading[][] {
  return Array.from({ length: FOLD_COUNT }, (_, fold) =>
    predictFold(roads, readings, fold),
  );
}

export function getMeanAbsoluteErrorKmh(
  readings: HeldOutReading[],
  prediction: Prediction,
): number {
  const errorSum = readings.reduce(
    (sum, reading) => sum + Math.abs(reading[prediction] - reading.speedKmh),
    0,
  );
  return errorSum / readings.length;
}
