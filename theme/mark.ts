/** The app's mark and the vane's arrow as SVG paths in a 100 × 100 box. */

export const DROP_PATH = 'M50 2C59 19 83 42 83 65.5A33 33 0 0 1 17 65.5C17 42 41 19 50 2Z';

/** Points up, and turns about (50, 50). */
export const ARROW_PATH = 'M50 17L58 35H51.8V66L57.5 73V84L50 78L42.5 84V73L48.2 66V35H42Z';

/** Places the arrow inside the drop. */
export const MARK_ARROW_TRANSFORM = 'translate(50 65) rotate(55) scale(0.78) translate(-50 -50)';

export const MARK_COLORS = { drop: '#FFFFFF', arrow: '#1760B8', pivot: '#FFC53D' };
