export const PURCHASE_SCREENS = {};
