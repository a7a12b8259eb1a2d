/** Window widths from which the layout changes. */
export const BREAKPOINTS = { regular: 360, wide: 600, sidebar: 900, toolPanel: 1200 } as const;

export const MAX_FORM_WIDTH = 560;
export const SIDEBAR_WIDTH = 264;
export const TOOL_PANEL_WIDTH = 380;
export const TAB_BAR_HEIGHT = 58;

/** From this font scale, grids drop a column. */
export const LARGE_FONT_SCALE = 1.3;
/** Text in bars of fixed height stops growing here. */
export const MAX_BAR_FONT_SCALE = 1.3;
