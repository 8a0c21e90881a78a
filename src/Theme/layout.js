export const SPACING = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
};
/** `button` makes a pill of one line, and keeps the corners clear of a label that wraps. */
export const RADII = {
  thumbnail: 12,
  card: 16,
  sheet: 24,
  button: 28,
  pill: 999,
};

export const SCREEN_MARGIN = SPACING.xl;
export const MIN_TARGET_SIZE = 44;
/** Keeps the end of a scroll view clear of the floating tab bar. */
export const BOTTOM_SCROLL_INSET = 120;
