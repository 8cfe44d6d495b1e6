export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const RADIUS = { control: 12, button: 16, card: 20, sheet: 28, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 48;

/** Extends a control that is drawn 40 high to `MIN_TOUCH_SIZE`, without covering its neighbors. */
export const VERTICAL_HIT_SLOP = { top: 4, bottom: 4 } as const;

/** Width of the centered content column on a tablet. */
export const MAX_CONTENT_WIDTH = 600;

export const TRANSITION_DURATION_MS = 200;
