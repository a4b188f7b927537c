import { findRoad, type Roads } from '../../routing/graph/road-graph.js';
import type { TimeSlot } from './time-slot.js';

/** A faster reading is a GPS fault. */
const MAX_PLAUSIBLE_SPEED_KMH = 200;

export interface SpeedReading {
  wayId: number;
  /** Beirut's calendar date, as YYYY-MM-DD. */
  date: string;
  timeSlot: TimeSlot;
  speedKmh: number;
}

export interface RoadReading extends SpeedReading {
  road: number;
}

export function isPlausibleSpeed(speedKmh: number): boolean {
  return speedKmh >= 0 && speedKmh <= MAX_PLAUSIBLE_SPEED_KMH;
}

/** Keeps the plausible readings whose way is in `roads`. */
export function selectRoadReadings(
  roads: Roads,
  readings: SpeedReading[],
): RoadReading[] {
  return readings.flatMap(reading => {
    const road = findRoad(roads, reading.wayId);
    const isUsable = road !== null && isPlausibleSpeed(reading.speedKmh);
    return isUsable ? [{ ...reading, road }] : [];
  });
}
