import type { Size } from '@/domain/geometry';
import { processIndexes } from '@/engine/codecs/kernels';
import type { Plane } from '@/engine/codecs/planes';
import { BLOCK_SHIFT, BLOCK_SIZE, divideSize, halvePlane } from './blocks';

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
/** Values are compared after XOR with one of these, so that one loop finds either extreme. */
const MINIMUM = 0;
const MAXIMUM = 255;

/** Has no branch, because the noise of paper would make one unpredictable. */
function selectExtreme(first: number, second: number, inversion: number): number {
  const secondMask = ((second ^ inversion) - (first ^ inversion)) >> 31;
  return first ^ ((first ^ second) & secondMask);
}

function addRowExtremes(
  y: number,
  data: Uint8Array,
  width: number,
  shift: number,
  inversion: number,
  extremes: Uint8Array,
): void {
  const rowEnd = (y + 1) * width;
  for (let offset = y * width, block = (y >> shift) * (((width - 1) >> shift) + 1); offset < rowEnd; block++) {
    let extreme = extremes[block];
    for (const end = Math.min(rowEnd, offset + (1 << shift)); offset < end; offset++) {
      extreme = selectExtreme(extreme, data[offset], inversion);
    }
    extremes[block] = extreme;
  }
}

/** Returns the extreme of each square of `1 << shift` samples. */
function findBlockExtremes({ width, height, data }: Plane, shift: number, inversion: number): Uint8Array {
  const gridSize = divideSize({ width, height }, 1 << shift);
  const extremes = new Uint8Array(gridSize.width * gridSize.height).fill(255 ^ inversion);
  processIndexes(height, addRowExtremes, data, width | 0, shift, inversion, extremes);
  return extremes;
}

function spreadAlongLine(
  line: number,
  input: Uint8Array,
  step: number,
  lineLength: number,
  inversion: number,
  output: Uint8Array,
): void {
  for (let first = line * lineLength, second = first + step; second < (line + 1) * lineLength; first++, second++) {
    output[second] = selectExtreme(input[second], input[first], inversion);
    output[first] = selectExtreme(output[first], input[second], inversion);
  }
}

/** Returns the extreme of each 3 x 3 blocks. */
function spreadExtremes(values: Uint8Array, { width, height }: Size, inversion: number): Uint8Array {
  const rowExtremes = values.slice();
  processIndexes(height, spreadAlongLine, values, 1, width | 0, inversion, rowExtremes);
  const extremes = rowExtremes.slice();
  spreadAlongLine(0, rowExtremes, width | 0, values.length, inversion, extremes);
  return extremes;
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
  const { minContrast, thresholdPosition } = isTextured ? TEXTURED_PAPER_RULE : SMOOTH_PAPER_RULE;
  const gridSize = divideSize(halfLuma, BLOCK_SIZE);
  const inks = spreadExtremes(findBlockExtremes(halfLuma, BLOCK_SHIFT, MINIMUM), gridSize, MINIMUM);
  // Averaging first keeps the highlights of grain and of sharpening from passing for paper.
  const maxima = findBlockExtremes(halvePlane(halfLuma), BLOCK_SHIFT - 1, MAXIMUM);
  const papers = spreadExtremes(maxima, gridSize, MAXIMUM);
  // It also dims thin light strokes on a dark ground, so on smooth paper the threshold uses the highlights.
  const peaks = isTextured
    ? papers
    : spreadExtremes(findBlockExtremes(halfLuma, BLOCK_SHIFT, MAXIMUM), gridSize, MAXIMUM);
  const thresholds = inks.map((ink, block) => {
    const hasInk = papers[block] - ink >= minContrast + MIN_INK_CONTRAST_SHARE * papers[block];
    return hasInk ? ink + (peaks[block] - ink) * thresholdPosition : NO_INK;
  });
  fillSolidShapes(thresholds, maxima, gridSize);
  clearTintBorders(thresholds, inks, papers, gridSize);
  return thresholds;
}
