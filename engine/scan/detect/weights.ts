/**
 * A softmax regression over the candidate outlines of a photo and "no page". docs/scanning.md describes the data.
 * A name that starts with min or max is the extreme of the four sides; other side measures are their mean.
 */
export const FEATURE_WEIGHTS = {
  support: 6.2,
  minSupport: 3.8,
  bow: -0.7,
  maxOvershoot: -2.5,
  minCoverage: 2.4,
  overshoot: -12.9,
  lighterInside: 3.1,
  bluerInside: 2.3,
  stepConsistency: 9.6,
  minStepConsistency: 0.9,
  maxMarginInk: -7.8,
  outsideInkRange: -10.3,
  borderSideCount: -4.5,
  size: 6.5,
  centerOffset: -12.1,
  skew: -1.3,
  elongation: -1.9,
  paperRatioError: -1.3,
  interiorLightness: 16.1,
  interiorChroma: -3,
  interiorPrint: 5,
  interiorEdges: -6.5,
  // Not fitted: cropping to a picture loses the text around it, which costs more than a missed dark cover.
  pictureOnPage: -10,
};

export const SCORE_BIAS = -23.6;

export type PageFeatures = Record<keyof typeof FEATURE_WEIGHTS, number>;
