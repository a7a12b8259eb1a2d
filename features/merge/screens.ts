export const MERGE_SCREENS = {};
