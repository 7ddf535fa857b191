export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { inset: 8, card: 12, sheet: 20, pill: 999 } as const;

export const BORDER_WIDTH = 1.5;
export const TOUCH_TARGET_SIZE = 48;
export const CARD_SHADOW = '0 2px 3px rgba(11, 30, 63, 0.05)';

export const SIDEBAR_WIDTH = 236;
export const MAX_FORM_WIDTH = 720;

/** Window widths from which the tablet layout and the split view apply. */
export const breakpoints = { tablet: 600, split: 900 } as const;

/** How far a list renders beyond its viewport. FlashList's default differs by platform. */
export const LIST_DRAW_DISTANCE = 250;
