/** Colours of the map tiles. `npm run build:geodata` renders one set per scheme. */
export const TILE_COLORS = {
  light: {
    sea: '#C5DAEA',
    land: '#F0EBDC',
    foreignLand: '#E4E0D7',
    border: '#BDB4A3',
    road: '#FFFFFF',
    roadCasing: '#E0D8C3',
    highway: '#E8C98B',
    cityLabel: '#3E3A35',
    townLabel: '#67625B',
  },
  dark: {
    sea: '#122233',
    land: '#262421',
    foreignLand: '#1B1A18',
    border: '#57524A',
    road: '#4A463F',
    roadCasing: '#1F1D1B',
    highway: '#7D6840',
    cityLabel: '#D9D4CB',
    townLabel: '#A9A49B',
  },
} as const;

export type TileScheme = keyof typeof TILE_COLORS;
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
