export type StampErrorCode = never;

export type StampOperations = Record<never, never>;
