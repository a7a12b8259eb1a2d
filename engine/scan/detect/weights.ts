/**
 * A softmax regression over the candidate outlines of a photo and "no page". docs/scanning.md describes the data.
 * A name that starts with min or max is the extreme of the four sides; other side measures are their mean.
 */
export const FEATURE_WEIGHTS = {
  support: 5.3,
  minSupport: 4.9,
  bow: -1.3,
  maxOvershoot: -2.9,
  pictureOnPage: -5,
  minCoverage: 3.2,
  overshoot: -11.9,
  lighterInside: 2.5,
  bluerInside: 2.5,
  stepConsistency: 9.4,
  minStepConsistency: 2.2,
  marginInk: 2.9,
  maxMarginInk: -7.9,
  outsideInkRange: -11.5,
  borderSideCount: -5.2,
  size: 3.3,
  centerOffset: -18.5,
  skew: -1.9,
  elongation: -0.9,
  paperRatioError: -1.4,
  interiorLightness: 14.6,
  interiorChroma: -6.3,
  interiorPrint: 5.8,
  interiorEdges: -2.6,
};

export const SCORE_BIAS = -18.5;

export type PageFeatures = Record<keyof typeof FEATURE_WEIGHTS, number>;
