export const CODEC_ASSETS = {};
