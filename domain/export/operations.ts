export type ExportErrorCode = never;

export type ExportOperations = Record<never, never>;
