export const PROTECT_SCREENS = {};
