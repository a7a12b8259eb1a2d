export type ScanErrorCode = never;

export type ScanOperations = Record<never, never>;
