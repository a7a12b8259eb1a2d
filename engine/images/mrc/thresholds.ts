import type { Size } from '@/domain/geometry';
import { processRanges } from '@/engine/codecs/kernels';
import type { Plane } from '@/engine/codecs/planes';
import { MAXIMUM, MINIMUM, findBlockExtremes, spreadExtremes } from './blockExtremes';
import { BLOCK_SIZE, divideSize } from './blocks';

export const NO_INK = 0;

interface InkRule {
  /** Ink is darker than its paper by this many levels, plus MIN_INK_CONTRAST_SHARE of the paper's luma. */
  minContrast: number;
  /** From the ink (0) to the paper (1). */
  thresholdPosition: number;
}

/** A threshold past the middle keeps thin strokes whole, but would turn the grain of textured paper into specks. */
const SMOOTH_PAPER_RULE: InkRule = { minContrast: 28, thresholdPosition: 0.6 };
const TEXTURED_PAPER_RULE: InkRule = { minContrast: 36, thresholdPosition: 0.5 };
const MIN_INK_CONTRAST_SHARE = 0.12;
/** A block that is all darker than this share of its threshold is inside a solid shape. A lighter one is a tint. */
const SOLID_THRESHOLD_SHARE = 0.68;
const MAX_TINT_VARIATION = 32;

function writeThresholds(
  start: number,
  end: number,
  inks: Uint8Array,
  papers: Uint8Array,
  peaks: Uint8Array,
  isTextured: boolean,
  thresholds: Uint8Array,
): void {
  const { minContrast, thresholdPosition } = isTextured ? TEXTURED_PAPER_RULE : SMOOTH_PAPER_RULE;
  for (let block = start; block < end; block++) {
    const threshold = inks[block] + (peaks[block] - inks[block]) * thresholdPosition;
    const hasInk = papers[block] - inks[block] >= minContrast + MIN_INK_CONTRAST_SHARE * papers[block];
    thresholds[block] = hasInk ? threshold : NO_INK;
  }
}

/** The inside of a solid shape has no contrast of its own, so it takes the threshold of the shape's outline. */
function fillSolidShapes(thresholds: Uint8Array, maxima: Uint8Array, { width }: Size): void {
  const isSolid = (block: number): boolean => maxima[block] < thresholds[block] * SOLID_THRESHOLD_SHARE;
  const queue: number[] = [];
  for (let block = 0; block < thresholds.length; block++) if (isSolid(block)) queue.push(block);
  for (const block of queue) {
    for (const neighbour of [block - 1, block + 1, block - width, block + width]) {
      if (thresholds[neighbour] !== NO_INK) continue;
      thresholds[neighbour] = thresholds[block];
      if (isSolid(neighbour)) queue.push(neighbour);
    }
  }
}

/** The border of a tint or shadow has contrast, but nothing in it is darker than the flat area beside it. */
function clearTintBorders(thresholds: Uint8Array, inks: Uint8Array, papers: Uint8Array, gridSize: Size): void {
  const flatLevels = papers.map((paper, block) => (thresholds[block] === NO_INK ? paper : 255));
  const tints = spreadExtremes(spreadExtremes(flatLevels, gridSize, MINIMUM), gridSize, MINIMUM);
  for (let block = 0; block < thresholds.length; block++) {
    if (tints[block] - inks[block] <= MAX_TINT_VARIATION) thresholds[block] = NO_INK;
  }
}

/** Returns, for each block, the luma below which a pixel is ink. */
export function computeThresholds(halfLuma: Plane, isTextured: boolean): Uint8Array {
  const gridSize = divideSize(halfLuma, BLOCK_SIZE);
  // Averaging first keeps the highlights of grain and of sharpening from passing for paper.
  const { minima, maxima: highlights, smoothedMaxima: maxima } = findBlockExtremes(halfLuma);
  const inks = spreadExtremes(minima, gridSize, MINIMUM);
  const papers = spreadExtremes(maxima, gridSize, MAXIMUM);
  // It also dims thin light strokes on a dark ground, so on smooth paper the threshold uses the highlights.
  const peaks = isTextured ? papers : spreadExtremes(highlights, gridSize, MAXIMUM);
  const thresholds = new Uint8Array(inks.length);
  processRanges(inks.length, writeThresholds, inks, papers, peaks, isTextured, thresholds);
  fillSolidShapes(thresholds, maxima, gridSize);
  clearTintBorders(thresholds, inks, papers, gridSize);
  return thresholds;
}
