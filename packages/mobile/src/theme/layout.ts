export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  edge: 20,
  xl: 24,
  xxl: 32,
};

export const radii = { field: 16, card: 20, sheet: 28, pill: 999 };

export const sizes = {
  control: 56,
  row: 62,
  chip: 36,
  badge: 40,
  touchTarget: 44,
  /** Extends one line of caption text to a touch target. */
  lineHitSlop: 13,
};

export const MOTION_DURATION_MS = 200;
