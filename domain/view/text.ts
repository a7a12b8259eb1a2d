export type TextOperations = Record<never, never>;
