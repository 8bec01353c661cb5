/** Lengths are in points. */
export const GUTTER = 16;
export const CARD_GAP = 12;
export const CARD_PADDING = 18;
export const CARD_RADIUS = 24;
export const BANNER_RADIUS = 18;
export const PILL_RADIUS = 999;
export const MIN_TOUCH_SIZE = 44;

export const WIDE_LAYOUT_MIN_WIDTH = 700;
export const MAX_COLUMN_WIDTH = 560;

/** An icon beside text, as in the banners above a forecast. */
export const BANNER_ROW = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: 10,
  paddingHorizontal: 14,
  paddingVertical: 7,
  borderRadius: BANNER_RADIUS,
} as const;

export const TRANSITION_MS = 180;

/** Props that make a `LinearGradient` run from left to right. */
export const HORIZONTAL_GRADIENT = { start: { x: 0, y: 0 }, end: { x: 1, y: 0 } };
