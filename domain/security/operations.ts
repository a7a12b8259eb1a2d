export type SecurityErrorCode = never;

export type SecurityOperations = Record<never, never>;
