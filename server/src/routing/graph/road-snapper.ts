import type { Coordinates } from '@naqous/domain';
import Flatbush from 'flatbush';
import { getLineBearing, getPoint, type LineIndex } from './lines.js';
import {
  findNearestFraction,
  getDistanceToLineM,
  type PlanarPoint,
  Projection,
} from './projection.js';
import {
  countEdges,
  getEdge,
  type Points,
  type RoadGraph,
} from './road-graph.js';

export const MAX_SNAP_DISTANCE_M = 3000;
const MAX_MATCH_DISTANCE_M = 30;
const MAX_MATCH_ANGLE_DEGREES = 45;

export interface RoadPosition {
  segment: number;
  /** Position along the segment in its forward direction, from 0 to 1. */
  fraction: number;
  /** Straight-line distance between the snapped position and the road. */
  accessDistanceM: number;
}

function getAngleBetween(bearing: number, otherBearing: number): number {
  const difference = Math.abs(bearing - otherBearing) % 360;
  return Math.min(difference, 360 - difference);
}

/** Maps coordinates to the road graph. */
export class RoadSnapper {
  private readonly points: Points;
  private readonly projection: Projection;
  private readonly lines: Int32Array;
  private readonly tree: Flatbush;
  private readonly isEdgeDrivable: Uint8Array;

  constructor(graph: RoadGraph, { lines, tree }: LineIndex) {
    this.points = graph.points;
    this.projection = new Projection(graph.projectionOrigin);
    this.lines = lines;
    this.tree = Flatbush.from(tree.buffer, tree.byteOffset);
    this.isEdgeDrivable = new Uint8Array(countEdges(graph));
    for (const edge of graph.arcs.edges) this.isEdgeDrivable[edge] = 1;
  }

  /** Returns the nearest point on a road, or null beyond the snap limit. */
  snapPosition(position: Coordinates): RoadPosition | null {
    const point = this.projection.toPlanarPoint(position);
    const [item] = this.tree.neighbors(
      point.x,
      point.y,
      1,
      MAX_SNAP_DISTANCE_M,
    );
    if (item === undefined) return null;

    // The nearest bounding box need not hold the nearest line, but its line
    // bounds the radius in which to look.
    let nearestLine = this.lines[item];
    let accessDistanceM = this.getDistanceM(point, nearestLine);
    for (const line of this.findLinesAround(point, accessDistanceM)) {
      const distanceM = this.getDistanceM(point, line);
      if (distanceM < accessDistanceM) {
        nearestLine = line;
        accessDistanceM = distanceM;
      }
    }
    if (accessDistanceM > MAX_SNAP_DISTANCE_M) return null;
    return {
      segment: this.points.segments[nearestLine],
      fraction: this.getSegmentFraction(point, nearestLine),
      accessDistanceM,
    };
  }

  /** Returns the nearest edge that a car may drive along `bearing`, or null. */
  matchEdge(position: Coordinates, bearing: number): number | null {
    const point = this.projection.toPlanarPoint(position);
    let nearestEdge: number | null = null;
    let nearestDistanceM = MAX_MATCH_DISTANCE_M;
    for (const line of this.findLinesAround(point, MAX_MATCH_DISTANCE_M)) {
      const angle = getAngleBetween(bearing, getLineBearing(this.points, line));
      const edge = getEdge(this.points.segments[line], angle <= 90);
      const isAligned = Math.min(angle, 180 - angle) <= MAX_MATCH_ANGLE_DEGREES;
      if (!isAligned || !this.isEdgeDrivable[edge]) continue;
      const distanceM = this.getDistanceM(point, line);
      if (distanceM <= nearestDistanceM) {
        nearestEdge = edge;
        nearestDistanceM = distanceM;
      }
    }
    return nearestEdge;
  }

  private findLinesAround({ x, y }: PlanarPoint, radiusM: number): number[] {
    return this.tree
      .search(x - radiusM, y - radiusM, x + radiusM, y + radiusM)
      .map(item => this.lines[item]);
  }

  private getDistanceM(point: PlanarPoint, line: number): number {
    return getDistanceToLineM(
      point,
      getPoint(this.points, line),
      getPoint(this.points, line + 1),
    );
  }

  private getSegmentFraction(point: PlanarPoint, line: number): number {
    const { fractions } = this.points;
    const lineFraction = findNearestFraction(
      point,
      getPoint(this.points, line),
      getPoint(this.points, line + 1),
    );
    return (
      fractions[line] + lineFraction * (fractions[line + 1] - fractions[line])
    );
  }
}
