export const OFFICE_ASSETS = {};
