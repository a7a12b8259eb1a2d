import { A4_SIZE, LETTER_SIZE } from '@/domain/paperSizes';
import { getQuadArea, type Quad } from '@/domain/scan/quad';
import { listGridPixels } from '@/engine/scan/homography';
import { estimatePagePose } from '@/engine/scan/pagePose';
import { getMean, saturateValue } from '@/engine/scan/statistics';
import type { EdgeMap } from './edgeMap';
import { measureSide, type SideEvidence } from './sideEvidence';
import { FEATURE_WEIGHTS, SCORE_BIAS, type PageFeatures } from './weights';

const GRID_SIZE = 12;
const MIN_PRINT_INK = 0.04;
const HALF_PRINT_DENSITY = 0.1;
const HALF_CHROMA = 80;
const HALF_AREA_FRACTION = 0.1;
const HALF_SKEW = 0.1;
const MAX_LIGHTNESS = 400;
const HALF_RATIO_ERROR = 0.08;
const A4_ELONGATION = Math.log(A4_SIZE.height / A4_SIZE.width);
const LETTER_ELONGATION = Math.log(LETTER_SIZE.height / LETTER_SIZE.width);

function measureFeatures(edges: EdgeMap, quad: Quad): PageFeatures {
  const sides = quad.flatMap((corner, index) => measureSide(edges, corner, quad[(index + 1) % 4]) ?? []);
  const getSideMean = (name: keyof SideEvidence): number => getMean(sides.map((side) => side[name]));
  const getSideMinimum = (name: keyof SideEvidence): number => Math.min(1, ...sides.map((side) => side[name]));
  const getSideMaximum = (name: keyof SideEvidence): number => Math.max(0, ...sides.map((side) => side[name]));
  const interior = listGridPixels(quad, edges, GRID_SIZE);
  const getInteriorMean = (getValue: (index: number) => number): number => getMean(interior.map(getValue));
  const [lightness, redness, yellowness] = edges.channels;
  const { aspectRatio, skew } = estimatePagePose(quad, edges);
  const elongation = Math.abs(Math.log(aspectRatio));
  const centerX = getMean(quad.map(({ x }) => x / edges.width));
  const centerY = getMean(quad.map(({ y }) => y / edges.height));
  return {
    support: getSideMean('support'),
    minSupport: getSideMinimum('support'),
    bow: getSideMean('bow'),
    maxOvershoot: getSideMaximum('overshoot'),
    minCoverage: getSideMinimum('coverage'),
    overshoot: getSideMean('overshoot'),
    lighterInside: getSideMean('lighterInside'),
    bluerInside: getSideMean('bluerInside'),
    stepConsistency: getSideMean('stepConsistency'),
    minStepConsistency: getSideMinimum('stepConsistency'),
    maxMarginInk: getSideMaximum('marginInk'),
    outsideInkRange: getSideMaximum('outsideInk') - getSideMinimum('outsideInk'),
    // A picture on a page is darker than the paper around it, and that paper has print.
    pictureOnPage:
      Math.max(0, -getSideMean('lighterInside')) * saturateValue(getSideMaximum('outsideInk'), HALF_PRINT_DENSITY),
    borderSideCount: quad.length - sides.length,
    size: saturateValue(getQuadArea(quad) / (edges.width * edges.height), HALF_AREA_FRACTION),
    centerOffset: Math.hypot(centerX - 0.5, centerY - 0.5),
    skew: saturateValue(skew, HALF_SKEW),
    elongation: Math.max(0, elongation - A4_ELONGATION),
    paperRatioError: saturateValue(
      Math.max(0, LETTER_ELONGATION - elongation, elongation - A4_ELONGATION),
      HALF_RATIO_ERROR,
    ),
    interiorLightness: getInteriorMean((index) => lightness[index]) / MAX_LIGHTNESS,
    interiorChroma: saturateValue(
      getInteriorMean((index) => Math.abs(redness[index]) + Math.abs(yellowness[index])),
      HALF_CHROMA,
    ),
    interiorPrint: saturateValue(
      getInteriorMean((index) => Number(edges.ink[index] > MIN_PRINT_INK)),
      HALF_PRINT_DENSITY,
    ),
    interiorEdges: getInteriorMean((index) => edges.strength[index]) * 4,
  };
}

/** Returns the log odds that `quad` outlines a page, against the image having no page. */
export function scorePage(edges: EdgeMap, quad: Quad): number {
  const features = measureFeatures(edges, quad);
  const names = Object.keys(FEATURE_WEIGHTS) as (keyof PageFeatures)[];
  return names.reduce((score, name) => score + FEATURE_WEIGHTS[name] * features[name], SCORE_BIAS);
}
