export const PAGE_NUMBERS_SCREENS = {};
