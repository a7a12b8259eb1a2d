export const SIGN_SCREENS = {};
