export const CONVERT_SCREENS = {};
