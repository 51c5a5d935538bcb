/** The app's mark on a 100 × 100 canvas: a clock face whose hands form a tick, with a ball leaving its rim. */
export const APP_MARK_SHAPES = {
  strokePath: 'M 57.5 22 A 29 29 0 1 0 78.6 45 M 37 51 L 47 61 L 62 40',
  strokeWidth: 8,
  ball: { cx: 72.5, cy: 27.5, r: 7 },
} as const;
