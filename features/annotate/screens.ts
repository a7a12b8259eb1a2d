export const ANNOTATE_SCREENS = {};
