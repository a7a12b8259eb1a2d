export const FONT_ASSETS = {};
