import { createCanvas, Path2D, type Canvas } from '@napi-rs/canvas';
import {
  getPinColors,
  getPinSize,
  PIN_CROSS,
  PIN_OUTLINE,
} from '../../../src/map/pinShape';
import { MAP_SIZES, REFERENCE_HALO_OPACITY } from '../../../src/theme/map';
import type { Palette } from '../../../src/theme/palette';

export const MARKER_PIXEL_RATIO = 3;

export function drawPin(
  colors: Palette,
  isApproximate: boolean,
  isSelected: boolean,
): Canvas {
  const { width, height } = getPinSize(isSelected);
  const canvas = createCanvas(
    Math.round(width * MARKER_PIXEL_RATIO),
    Math.round(height * MARKER_PIXEL_RATIO),
  );
  const context = canvas.getContext('2d');
  const { fill, stroke } = getPinColors(colors, isApproximate);
  context.scale(
    canvas.width / MAP_SIZES.pinWidth,
    canvas.height / MAP_SIZES.pinHeight,
  );
  context.fillStyle = fill;
  context.strokeStyle = stroke;
  context.lineCap = 'round';
  context.lineJoin = 'round';
  context.fill(new Path2D(PIN_OUTLINE.path));
  for (const { path, strokeWidth } of [PIN_OUTLINE, PIN_CROSS]) {
    context.lineWidth = strokeWidth;
    context.stroke(new Path2D(path));
  }
  return canvas;
}

export function drawReferenceDot(colors: Palette): Canvas {
  const { referenceHalo, referenceDot, referenceDotBorder } = MAP_SIZES;
  const size = referenceHalo * MARKER_PIXEL_RATIO;
  const canvas = createCanvas(size, size);
  const context = canvas.getContext('2d');
  const discs = [
    {
      diameter: referenceHalo,
      color: colors.accent,
      opacity: REFERENCE_HALO_OPACITY,
    },
    { diameter: referenceDot, color: colors.surface, opacity: 1 },
    {
      diameter: referenceDot - 2 * referenceDotBorder,
      color: colors.accent,
      opacity: 1,
    },
  ];
  for (const { diameter, color, opacity } of discs) {
    context.globalAlpha = opacity;
    context.fillStyle = color;
    context.beginPath();
    context.arc(
      size / 2,
      size / 2,
      (diameter * MARKER_PIXEL_RATIO) / 2,
      0,
      2 * Math.PI,
    );
    context.fill();
  }
  return canvas;
}
