import { Path2D, type SKRSContext2D } from '@napi-rs/canvas';
import type { Point } from '../../../src/map/projection';
import { getWorldSize, TILE_SIZE, type Tile } from '../../../src/map/tileGrid';
import { ROAD_CLASSES, type Landmass, type Road } from './features';
import type { TileContent } from './indexFeatures';
import type { Label } from './layOutLabels';
import { KEY_COLORS } from './palette';
import { getRoadWidth } from './roadWidths';

const BORDER_WIDTH = 2;
const HALO_WIDTH = 3;

function createPath(lines: Point[][], tile: Tile): Path2D {
  const worldSize = getWorldSize(tile.zoom);
  const path = new Path2D();
  for (const points of lines) {
    points.forEach((point, index) => {
      const x = point.x * worldSize - tile.x * TILE_SIZE;
      const y = point.y * worldSize - tile.y * TILE_SIZE;
      if (index === 0) {
        path.moveTo(x, y);
      } else {
        path.lineTo(x, y);
      }
    });
  }
  return path;
}

function strokePath(
  context: SKRSContext2D,
  path: Path2D,
  color: string,
  width: number,
): void {
  context.strokeStyle = color;
  context.lineWidth = width;
  context.stroke(path);
}

function drawGround(
  context: SKRSContext2D,
  tile: Tile,
  landmasses: Landmass[],
): void {
  const createLandPath = (isLebanon: boolean) =>
    createPath(
      landmasses
        .filter(landmass => landmass.isLebanon === isLebanon)
        .map(landmass => landmass.points),
      tile,
    );
  const foreignLand = createLandPath(false);
  const lebanon = createLandPath(true);

  context.fillStyle = KEY_COLORS.sea;
  context.fillRect(0, 0, TILE_SIZE, TILE_SIZE);
  context.fillStyle = KEY_COLORS.foreignLand;
  context.fill(foreignLand);
  // The stroke closes the gaps between the outlines of neighbouring countries.
  strokePath(context, foreignLand, KEY_COLORS.foreignLand, BORDER_WIDTH);

  // Clipping to the neighbours leaves the coast without a border line.
  context.save();
  context.clip(foreignLand);
  strokePath(context, lebanon, KEY_COLORS.border, BORDER_WIDTH);
  context.restore();
  context.fillStyle = KEY_COLORS.land;
  context.fill(lebanon);
}

function drawRoads(context: SKRSContext2D, tile: Tile, roads: Road[]): void {
  for (const roadClass of ROAD_CLASSES) {
    const lines = roads
      .filter(road => road.roadClass === roadClass)
      .map(road => road.points);
    const color =
      roadClass === 'highway' ? KEY_COLORS.highway : KEY_COLORS.road;
    strokePath(
      context,
      createPath(lines, tile),
      color,
      getRoadWidth(roadClass, tile.zoom),
    );
  }
}

function drawLabels(context: SKRSContext2D, tile: Tile, labels: Label[]): void {
  context.textAlign = 'center';
  context.fillStyle = KEY_COLORS.label;
  context.strokeStyle = KEY_COLORS.land;
  context.lineWidth = HALO_WIDTH;
  for (const { font, lines } of labels) {
    const tileLines = lines.map(({ text, x, y }) => ({
      text,
      x: x - tile.x * TILE_SIZE,
      y: y - tile.y * TILE_SIZE,
    }));
    context.font = font;
    tileLines.forEach(({ text, x, y }) => context.strokeText(text, x, y));
    tileLines.forEach(({ text, x, y }) => context.fillText(text, x, y));
  }
}

/** Draws in `KEY_COLORS`, scaled to the size of the canvas. */
export function drawTile(
  context: SKRSContext2D,
  tile: Tile,
  { landmasses, roads, labels }: TileContent & { landmasses: Landmass[] },
): void {
  const scale = context.canvas.width / TILE_SIZE;
  context.reset();
  context.scale(scale, scale);
  context.lineCap = 'round';
  context.lineJoin = 'round';
  drawGround(context, tile, landmasses);
  drawRoads(context, tile, [...roads]);
  drawLabels(context, tile, labels);
}
