export const SCREEN_MARGIN = 16;
export const CARD_GAP = 10;
export const CARD_PADDING = 16;
export const CARD_RADIUS = 18;
export const BUTTON_HEIGHT = 46;
export const TOUCH_TARGET = 44;
/** How far the first card of a tab overlaps the header. */
export const HEADER_OVERLAP = 38;
