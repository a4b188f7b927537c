import { createCanvas, loadImage } from '@napi-rs/canvas';
import type { Capture } from './captureVariant';

const COLUMN_COUNT = 4;
const CELL_WIDTH = 390;
const GAP = 16;
const LABEL_HEIGHT = 28;

/** Draws the captures in a labelled grid, at one pixel per point. */
export async function drawContactSheet(captures: Capture[]): Promise<Buffer> {
  const images = await Promise.all(captures.map(({ png }) => loadImage(png)));
  const heights = images.map(
    (image, index) =>
      (image.height * captures[index].variant.width) / image.width,
  );
  const rowHeight = LABEL_HEIGHT + Math.max(...heights) + GAP;
  const canvas = createCanvas(
    GAP + Math.min(captures.length, COLUMN_COUNT) * (CELL_WIDTH + GAP),
    Math.ceil(captures.length / COLUMN_COUNT) * rowHeight,
  );
  const context = canvas.getContext('2d');
  context.fillStyle = '#5A5A5E';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.fillStyle = '#FFFFFF';
  context.font = '15px sans-serif';
  context.imageSmoothingQuality = 'high';

  captures.forEach(({ variant, errors }, index) => {
    const x = GAP + (index % COLUMN_COUNT) * (CELL_WIDTH + GAP);
    const y = Math.floor(index / COLUMN_COUNT) * rowHeight + LABEL_HEIGHT;
    const label = errors.length > 0 ? `${variant.name} (failed)` : variant.name;
    context.fillText(label, x, y - 8);
    context.drawImage(images[index], x, y, variant.width, heights[index]);
  });
  return canvas.encode('png');
}
