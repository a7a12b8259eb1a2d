export type ConvertErrorCode = never;

export type ConvertOperations = Record<never, never>;
