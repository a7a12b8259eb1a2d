export const SCANNER_SCREENS = {};
