import type { Coordinates } from '@naqous/domain';

export const ROAD_CLASSES = [
  'motorway',
  'trunk',
  'primary',
  'secondary',
  'tertiary',
  'link',
  'local',
  'unknown',
] as const;
export type RoadClass = (typeof ROAD_CLASSES)[number];

/** One row per OpenStreetMap way. Speeds are defined per road. */
export interface Roads {
  /** Ascending. */
  wayIds: Float64Array;
  /** Indices into `ROAD_CLASSES`. */
  classes: Uint8Array;
  /** `Infinity` where the way has no limit. */
  maxSpeedsKmh: Float32Array;
  centreLats: Float32Array;
  centreLons: Float32Array;
}

/** One row per stretch of a road between two junctions. */
export interface Segments {
  roads: Int32Array;
  lengthsM: Float32Array;
}

/** The segments' polylines, each in its way's node order. */
export interface Points {
  segments: Int32Array;
  /** Planar metres from `RoadGraph.projectionOrigin`. */
  xs: Float32Array;
  ys: Float32Array;
  /** Position along the segment, from 0 to 1. */
  fractions: Float32Array;
}

/**
 * The directed graph that is searched. A vertex is a junction, or a copy of
 * one that a turn restriction requires; an arc drives along one edge.
 */
export interface Arcs {
  vertexCount: number;
  tails: Int32Array;
  heads: Int32Array;
  edges: Int32Array;
}

/** The main strongly connected component of the car network. */
export interface RoadGraph {
  projectionOrigin: Coordinates;
  roads: Roads;
  segments: Segments;
  points: Points;
  arcs: Arcs;
}

/** An edge is a segment in one direction; forward is the way's node order. */
export function getEdge(segment: number, isForward: boolean): number {
  return 2 * segment + (isForward ? 0 : 1);
}

export function getEdgeSegment(edge: number): number {
  return Math.floor(edge / 2);
}

export function isForwardEdge(edge: number): boolean {
  return edge % 2 === 0;
}

export function countEdges({ segments }: RoadGraph): number {
  return 2 * segments.roads.length;
}

/** Returns the row of `wayId` by binary search, or null if it is absent. */
export function findRoad({ wayIds }: Roads, wayId: number): number | null {
  let low = 0;
  let high = wayIds.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (wayIds[middle] < wayId) low = middle + 1;
    else high = middle;
  }
  return wayIds[low] === wayId ? low : null;
}
