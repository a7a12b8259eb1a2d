export const COMPRESS_ASSETS = {};
