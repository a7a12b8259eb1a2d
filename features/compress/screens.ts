export const COMPRESS_SCREENS = {};
