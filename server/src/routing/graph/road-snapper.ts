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

/** Most positions are beside a road, so the search starts small. The last is the limit. */
const SNAP_RADII_M = [60, 250, 1000, 3000];
const MAX_MATCH_DISTANCE_M = 30;
const MAX_MATCH_ANGLE_DEGREES = 45;

export interface RoadPosition {
  segment: number;
  /** Position along the segment in its forward direction, from 0 to 1. */
  fraction: number;
  /** Straight-line distance between the snapped position and the road. */
  accessDistanceM: number;
}

export interface PositionSnapper {
  snapPosition(position: Coordinates): RoadPosition | null;
}

function getAngleBetween(bearing: number, otherBearing: number): number {
  const difference = Math.abs(bearing - otherBearing) % 360;
  return Math.min(difference, 360 - difference);
}

/** Maps coordinates to the road graph. */
export class RoadSnapper implements PositionSnapper {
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
    for (const radiusM of SNAP_RADII_M) {
      const roadPosition = this.snapWithinRadius(point, radiusM);
      if (roadPosition) return roadPosition;
    }
    return null;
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

  private snapWithinRadius(
    point: PlanarPoint,
    radiusM: number,
  ): RoadPosition | null {
    let nearestLine: number | null = null;
    let accessDistanceM = radiusM;
    for (const line of this.findLinesAround(point, radiusM)) {
      const distanceM = this.getDistanceM(point, line);
      if (distanceM <= accessDistanceM) {
        nearestLine = line;
        accessDistanceM = distanceM;
      }
    }
    if (nearestLine === null) return null;
    return {
      segment: this.points.segments[nearestLine],
      fraction: this.getSegmentFraction(point, nearestLine),
      accessDistanceM,
    };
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
