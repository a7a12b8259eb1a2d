export const FEATURE_WEIGHTS: Record<string, number> = {straightSupport: 1};
export const SCORE_BIAS = 0;
export type PageFeatures = Record<keyof typeof FEATURE_WEIGHTS, number>;
