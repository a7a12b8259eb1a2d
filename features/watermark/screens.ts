export const WATERMARK_SCREENS = {};
