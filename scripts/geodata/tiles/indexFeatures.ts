import type { Point } from '../../../src/map/projection';
import {
  getBounds,
  getTilePath,
  getTileRange,
  getWorldSize,
  listTiles,
} from '../../../src/map/tileGrid';
import type { MapFeatures, Road } from './features';
import type { Label } from './layOutLabels';
import { getRoadWidth } from './roadWidths';

export interface TileContent {
  roads: Set<Road>;
  labels: Label[];
}

/** Exceeds half of the widest stroke, in points. */
const STROKE_MARGIN = 5;

/** Maps each tile's path to its content. A blank tile has no entry. */
export function indexFeatures(
  { landmasses, roads }: MapFeatures,
  labels: readonly Label[],
  zoom: number,
): Map<string, TileContent> {
  const index = new Map<string, TileContent>();
  const worldSize = getWorldSize(zoom);
  const margin = STROKE_MARGIN / worldSize;

  function addTilesBetween(from: Point, to: Point): TileContent[] {
    const bounds = getBounds([from, to]);
    const range = getTileRange(zoom, {
      minX: bounds.minX - margin,
      minY: bounds.minY - margin,
      maxX: bounds.maxX + margin,
      maxY: bounds.maxY + margin,
    });
    return listTiles(zoom, range).map(tile => {
      const tilePath = getTilePath(tile);
      const content = index.get(tilePath) ?? { roads: new Set(), labels: [] };
      index.set(tilePath, content);
      return content;
    });
  }

  function addTilesAlong(points: Point[]): TileContent[] {
    return points
      .slice(1)
      .flatMap((point, previousIndex) =>
        addTilesBetween(points[previousIndex], point),
      );
  }

  for (const landmass of landmasses) {
    addTilesAlong(landmass.points);
  }
  for (const road of roads) {
    if (getRoadWidth(road.roadClass, zoom) > 0) {
      addTilesAlong(road.points).forEach(content => content.roads.add(road));
    }
  }
  for (const label of labels) {
    const { minX, minY, maxX, maxY } = label.bounds;
    addTilesBetween(
      { x: minX / worldSize, y: minY / worldSize },
      { x: maxX / worldSize, y: maxY / worldSize },
    ).forEach(content => content.labels.push(label));
  }
  return index;
}
