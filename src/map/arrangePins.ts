import type { MapPin } from '../platform/views';
import { MAP_SIZES } from '../theme/map';
import type { Point } from './projection';

export interface ArrangedPin {
  pin: MapPin;
  /** Displacement on screen, in points. */
  offset: Point;
}

/** Four decimals group the pins within about 10 m, which no zoom level separates. */
const POSITION_DECIMAL_COUNT = 4;
const MAX_PINS_PER_ROW = 3;

/**
 * Spreads the pins that share a position over rows so that each can be
 * pressed, and orders all of them from north to south for drawing.
 */
export function arrangePins(pins: readonly MapPin[]): ArrangedPin[] {
  const groups = new Map<string, MapPin[]>();
  for (const pin of [...pins].sort(
    (a, b) => b.lat - a.lat || (a.id < b.id ? -1 : 1),
  )) {
    const key = `${pin.lat.toFixed(POSITION_DECIMAL_COUNT)},${pin.lon.toFixed(POSITION_DECIMAL_COUNT)}`;
    groups.set(key, [...(groups.get(key) ?? []), pin]);
  }
  return [...groups.values()].flatMap(group =>
    group.map((pin, index) => {
      const row = Math.floor(index / MAX_PINS_PER_ROW);
      const rowCount = Math.ceil(group.length / MAX_PINS_PER_ROW);
      const columnCount = Math.min(
        MAX_PINS_PER_ROW,
        group.length - row * MAX_PINS_PER_ROW,
      );
      return {
        pin,
        offset: {
          x:
            ((index % MAX_PINS_PER_ROW) - (columnCount - 1) / 2) *
            MAP_SIZES.pinSpacing,
          y: (row - (rowCount - 1) / 2) * MAP_SIZES.pinSpacing,
        },
      };
    }),
  );
}
