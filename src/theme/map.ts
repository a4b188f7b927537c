/** Colours of the map tiles. `npm run build:geodata` renders one set per scheme. */
export const TILE_COLORS = {
  light: {
    sea: '#C5DAEA',
    land: '#EFE9D9',
    foreignLand: '#E4E0D7',
    border: '#BDB4A3',
    road: '#FFFFFF',
    highway: '#E8C98B',
    label: '#5C574F',
  },
  dark: {
    sea: '#14273B',
    land: '#2F2D29',
    foreignLand: '#232220',
    border: '#625D54',
    road: '#504C44',
    highway: '#826C42',
    label: '#B8B3AA',
  },
} as const;

export type TileColors = Record<keyof typeof TILE_COLORS.light, string>;

export const MAP_SIZES = {
  pinWidth: 30,
  pinHeight: 40,
  selectedPinScale: 1.35,
  /** Distance between pins that share a position. */
  pinSpacing: 36,
  referenceDot: 18,
  referenceDotBorder: 3,
  referenceHalo: 44,
  /** Space that the camera leaves around the positions that it fits. */
  fitPadding: 48,
} as const;

export const REFERENCE_HALO_OPACITY = 0.2;
export const ATTRIBUTION_OPACITY = 0.9;
export const ATTRIBUTION_MAX_TEXT_SCALE = 1.2;
