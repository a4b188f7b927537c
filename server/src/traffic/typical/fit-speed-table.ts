import { ROAD_CLASSES, type Roads } from '../../routing/graph/road-graph.js';
import { estimateFactors } from './estimate-factors.js';
import type { RoadReading } from './speed-readings.js';
import {
  getRoadCell,
  getRowKey,
  type SpeedTable,
  type SpeedTableCell,
} from './speed-table.js';
import { DAY_TYPES, getPeriod, HOURS_PER_DAY } from './time-slot.js';
import { ZONES } from './zones.js';

const INITIAL_SPEED_KMH = 40;
const PRIOR_COUNT = 25;

function isHighway({ roadClass }: SpeedTableCell): boolean {
  return roadClass === 'motorway' || roadClass === 'trunk';
}

/** From coarse to fine. Each level fits what the earlier ones leave. */
const LEVELS: ((cell: SpeedTableCell) => unknown[])[] = [
  cell => [cell.roadClass],
  cell => [cell.zone],
  cell => [cell.zone, cell.roadClass],
  cell => [cell.hour],
  cell => [cell.dayType, cell.hour],
  cell => [cell.zone, isHighway(cell), getPeriod(cell)],
  cell => [cell.zone, isHighway(cell), cell.dayType, cell.hour],
  cell => [cell.zone, cell.roadClass],
];

/** Fits a multiplicative model, so sparse cells follow their coarser groups. */
export function fitSpeedTable(
  roads: Roads,
  readings: RoadReading[],
): SpeedTable {
  const samples = readings.map(({ road, timeSlot, speedKmh }) => ({
    cell: getRoadCell(roads, road, timeSlot),
    observedKmh: speedKmh,
    predictedKmh: INITIAL_SPEED_KMH,
  }));
  const factorGetters = LEVELS.map(getGroup => {
    const getKey = (cell: SpeedTableCell): string => getGroup(cell).join();
    const factors = estimateFactors(
      samples,
      ({ cell }) => getKey(cell),
      PRIOR_COUNT,
    );
    const getFactor = (cell: SpeedTableCell): number =>
      factors.get(getKey(cell)) ?? 1;
    for (const sample of samples) sample.predictedKmh *= getFactor(sample.cell);
    return getFactor;
  });
  const predictSpeedKmh = (cell: SpeedTableCell): number =>
    factorGetters.reduce(
      (speedKmh, getFactor) => speedKmh * getFactor(cell),
      INITIAL_SPEED_KMH,
    );

  const rows = ZONES.flatMap(zone =>
    ROAD_CLASSES.flatMap(roadClass =>
      DAY_TYPES.map(dayType => ({ zone, roadClass, dayType })),
    ),
  );
  return Object.fromEntries(
    rows.map(row => [
      getRowKey(row),
      Array.from({ length: HOURS_PER_DAY }, (_, hour) =>
        Math.round(predictSpeedKmh({ ...row, hour })),
      ),
    ]),
  );
}
