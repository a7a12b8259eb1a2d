export type PagesErrorCode = never;

export type PagesOperations = Record<never, never>;
