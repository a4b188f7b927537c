import { RADIANS_PER_DEGREE } from '@naqous/domain';
import Flatbush from 'flatbush';
import type { PlanarPoint } from './projection.js';
import type { Points } from './road-graph.js';

// A line joins two consecutive points of a segment and has the first's index.

export function getPoint({ xs, ys }: Points, index: number): PlanarPoint {
  return { x: xs[index], y: ys[index] };
}

function listLines({ segments }: Points): Int32Array {
  return segments
    .map((_, index) => index)
    .filter(index => segments[index] === segments[index + 1]);
}

/** Returns the forward direction of `line` in degrees clockwise from north. */
export function getLineBearing({ xs, ys }: Points, line: number): number {
  const radians = Math.atan2(xs[line + 1] - xs[line], ys[line + 1] - ys[line]);
  return (radians / RADIANS_PER_DEGREE + 360) % 360;
}

/** A serialized R-tree whose item `i` is the bounding box of `lines[i]`. */
export interface LineIndex {
  lines: Int32Array;
  tree: Uint8Array;
}

const TREE_NODE_SIZE = 8;

export function buildLineIndex(points: Points): LineIndex {
  const { xs, ys } = points;
  const lines = listLines(points);
  const tree = new Flatbush(lines.length, TREE_NODE_SIZE, Float32Array);
  for (const line of lines) {
    tree.add(
      Math.min(xs[line], xs[line + 1]),
      Math.min(ys[line], ys[line + 1]),
      Math.max(xs[line], xs[line + 1]),
      Math.max(ys[line], ys[line + 1]),
    );
  }
  tree.finish();
  return { lines, tree: new Uint8Array(tree.data) };
}
