export const SPACING = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export const GUTTER = SPACING.lg;

export const RADIUS = { small: 8, control: 12, card: 20, pill: 999 } as const;

export const ICON_SIZE = {
  small: 16,
  medium: 20,
  large: 24,
  hero: 40,
} as const;

export const LARGE_TEXT_ICON_SCALE = 1.25;

export const SIZE = {
  border: 1,
  focusBorder: 2,
  touchTarget: 44,
  control: 48,
  chip: 36,
  row: 52,
  tabBar: 56,
  checkbox: 24,
  multilineField: 112,
  dialogMaxWidth: 360,
  contentMaxWidth: 640,
  illustration: { width: 168, height: 120 },
  skeletonLine: 14,
} as const;

export const OPACITY = { pressed: 0.65, disabled: 0.45 } as const;

export const DURATION_MS = {
  transition: 220,
  pulse: 800,
  toast: 4_000,
} as const;

export const SCROLL_EVENT_INTERVAL_MS = 16;

/** For controls that float over a map or over the page. */
export const FLOATING_SHADOW = '0 1px 6px rgba(0, 0, 0, 0.2)';
