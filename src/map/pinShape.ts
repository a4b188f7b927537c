import { MAP_SIZES } from '../theme/map';
import type { Palette } from '../theme/palette';

/** SVG paths in a box of `MAP_SIZES.pinWidth` by `pinHeight`, with the tip at the bottom centre. */
export const PIN_OUTLINE = {
  path: 'M15 38.5C10.5 33 1.5 24 1.5 15a13.5 13.5 0 0 1 27 0c0 9-9 18-13.5 23.5Z',
  strokeWidth: 1.8,
};
export const PIN_CROSS = { path: 'M15 8v15M10 13h10', strokeWidth: 2.2 };

export function getPinSize(isSelected: boolean): {
  width: number;
  height: number;
} {
  const scale = isSelected ? MAP_SIZES.selectedPinScale : 1;
  return {
    width: MAP_SIZES.pinWidth * scale,
    height: MAP_SIZES.pinHeight * scale,
  };
}

export function getPinColors(
  colors: Palette,
  isApproximate: boolean,
): { fill: string; stroke: string } {
  return isApproximate
    ? { fill: colors.surface, stroke: colors.accent }
    : { fill: colors.accent, stroke: colors.onAccent };
}
