import { createCanvas, Path2D, type Canvas } from '@napi-rs/canvas';
import { LIGHT_PALETTE } from '../../../src/theme/palette';

/** The coordinate system of an Android adaptive icon, of which the central 72 units are visible. */
export const ICON_VIEWPORT = 108;
const VISIBLE_SIZE = 72;

export const BELL_PARTS = [
  {
    name: 'cross',
    color: '#F2CE85',
    path: 'M52.6,27h2.8v3.6h3.6v2.8h-3.6v6.6h-2.8v-6.6h-3.6v-2.8h3.6z',
  },
  {
    name: 'body',
    color: LIGHT_PALETTE.background,
    path: 'M54,39c-9,0 -14,6.5 -14,15.5v5c0,4 -2,6.5 -4.6,8.8c-1.5,1.4 -0.6,3.7 1.5,3.7h34.2c2.1,0 3,-2.3 1.5,-3.7c-2.6,-2.3 -4.6,-4.8 -4.6,-8.8v-5c0,-9 -5,-15.5 -14,-15.5z',
  },
  {
    name: 'clapper',
    color: '#F2CE85',
    path: 'M48.5,74.5h11a5.5,5.5 0 0 1 -11,0z',
  },
];

/** `cornerRatio` is the corner radius as a fraction of `size`: 0 is a square and 0.5 a disc. */
export function drawAppIcon(size: number, cornerRatio: number): Canvas {
  const canvas = createCanvas(size, size);
  const context = canvas.getContext('2d');
  context.fillStyle = LIGHT_PALETTE.accent;
  context.roundRect(0, 0, size, size, size * cornerRatio);
  context.fill();
  context.scale(size / VISIBLE_SIZE, size / VISIBLE_SIZE);
  const margin = (ICON_VIEWPORT - VISIBLE_SIZE) / 2;
  context.translate(-margin, -margin);
  for (const { color, path } of BELL_PARTS) {
    context.fillStyle = color;
    context.fill(new Path2D(path));
  }
  return canvas;
}
