import {
  ROAD_CLASSES,
  type RoadClass,
  type Roads,
} from '../../routing/graph/road-graph.js';
import type { TimeSlot } from './time-slot.js';
import { getRoadZone, type Zone } from './zones.js';

/** Maps `zone/roadClass/dayType` to 24 hourly speeds in km/h. */
export type SpeedTable = Record<string, number[]>;

export interface SpeedTableCell extends TimeSlot {
  zone: Zone;
  roadClass: RoadClass;
}

export function getRowKey({
  zone,
  roadClass,
  dayType,
}: Omit<SpeedTableCell, 'hour'>): string {
  return `${zone}/${roadClass}/${dayType}`;
}

export function getRoadCell(
  roads: Roads,
  road: number,
  { dayType, hour }: TimeSlot,
): SpeedTableCell {
  const roadClass = ROAD_CLASSES[roads.classes[road]];
  return { zone: getRoadZone(roads, road), roadClass, dayType, hour };
}

export function getTableSpeedKmh(
  table: SpeedTable,
  cell: SpeedTableCell,
): number {
  return table[getRowKey(cell)][cell.hour];
}

/** Applies a road's correction and then its speed limit to the table. */
export function getTypicalSpeedKmh(
  table: SpeedTable,
  roads: Roads,
  road: number,
  timeSlot: TimeSlot,
  correctionFactor = 1,
): number {
  const speedKmh = getTableSpeedKmh(table, getRoadCell(roads, road, timeSlot));
  return Math.min(speedKmh * correctionFactor, roads.maxSpeedsKmh[road]);
}
