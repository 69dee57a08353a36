export const MIN_TOUCH_SIZE = 48;
export const SCREEN_MARGIN = 16;
export const TAB_BAR_HEIGHT = 64;

/** The largest system text scale for labels in cells of fixed width, such as tabs and grids. */
export const COMPACT_MAX_FONT_SCALE = 1.3;
