export const STAFF_SIZES = {
  positionMapHeight: 260,
  /** Side-by-side fields, buttons and tiles wrap when narrower, scaled by the text size. */
  minColumnWidth: 120,
  minTileWidth: 64,
} as const;
