export const STAFF_SIZES = {
  positionMapHeight: 260,
  /** Side-by-side fields, buttons and tiles wrap when narrower, scaled by the text size. */
  minColumnWidth: 120,
  minTileWidth: 64,
  /** Space left above a field that a form scrolls to. */
  errorScrollMargin: 120,
  /** In a shorter window, the sign-in picture would push the field under the keyboard. */
  minIllustratedWindowHeight: 800,
} as const;
