export const BATCH_SCREENS = {};
