export const SPACING = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
} as const;

export const RADIUS = {
  chip: 9,
  input: 12,
  button: 14,
  card: 16,
  header: 20,
  pill: 999,
} as const;

export const TOUCH_TARGET_SIZE = 48;
export const LARGE_TOUCH_TARGET_SIZE = 52;

/** Keeps content in a readable column on a tablet. */
export const CONTENT_COLUMN = {
  width: '100%',
  maxWidth: 680,
  alignSelf: 'center',
} as const;
