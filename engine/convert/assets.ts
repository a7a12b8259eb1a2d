export const CONVERT_ASSETS = {};
