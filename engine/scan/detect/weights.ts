/**
 * A softmax regression over the candidate outlines of a photo and "no page". docs/scanning.md describes the data.
 * A name that starts with min or max is the extreme of the four sides; other side measures are their mean.
 */
export const FEATURE_WEIGHTS = {
  straightSupport: -1,
  curvedSupport: 5.1,
  minCurvedSupport: 2.1,
  bow: 0.2,
  maxOvershoot: -4,
  coverage: 0.9,
  minCoverage: 3.6,
  overshoot: -11,
  lighterInside: 2.3,
  minLighterInside: 0.5,
  bluerInside: 2.6,
  stepConsistency: 10.7,
  minStepConsistency: 1.7,
  marginInk: 4.4,
  maxMarginInk: -6.6,
  outsideInkRange: -11.7,
  borderSideCount: -5.5,
  size: 3.8,
  centerOffset: -14.5,
  skew: -0.8,
  elongation: -3,
  paperRatioError: -2.3,
  interiorLightness: 11.9,
  interiorChroma: -6.8,
  interiorPrint: 4,
  interiorEdges: -3.2,
};

export const SCORE_BIAS = -17.3;

export type PageFeatures = Record<keyof typeof FEATURE_WEIGHTS, number>;
