import type { Plane } from '@/engine/codecs/planes';
import { BlockGrid, INDEX_BITS } from './BlockGrid';
import { loadBlockRow, rowWords } from './blockRows';
import { measureBlocks, type BlockStatistics } from './blockStatistics';
import { MAX_RUN_BLOCK_COUNT, createTransformGains, runValues, transformBlocks } from './forwardDct';
import { BLOCK_LENGTH, BLOCK_SIZE, ZIGZAG_POSITIONS } from './frame';
import { getQualityScale } from './quantizationSteps';

/** The squared error of one step, in a block where it shows fully, is worth this many bits. */
const BITS_PER_SQUARED_STEP = 65;
const SENSITIVITY_EXPONENT = 0.8;
/** At quality 80 and above. The larger errors of a lower quality need more contrast to mask them. */
const MASKING_VARIANCE = 45;
const MASKING_EXPONENT = 1.5;
const MAX_DEAD_ZONE = 0.7;
/** A block whose AC coefficients together are under this many steps is coded as flat, with no transform. */
const MIN_AC_NORM = 0.9;
const MAX_OVERSHOOT = 30;
const LEVEL_SHIFT = 128;
/** Roughly the bits that a coefficient of magnitude 1 takes after each number of zeros. */
const RUN_BITS = Float64Array.from({ length: BLOCK_LENGTH }, (_, zeroRun) => 3 + 1.8 * Math.log2(1 + zeroRun));
const TRANSFORM_GAINS = createTransformGains(BLOCK_SIZE);
/** By zigzag index: the reciprocal of the quantization step times the gain of the transform. */
const factors = new Float64Array(BLOCK_LENGTH);
/** The indexes of the blocks in `runValues`. */
const runIndexes = new Int32Array(MAX_RUN_BLOCK_COUNT);

/** Rounds white and black outward, so that they stay exact: an image's background must match the page around it. */
function quantizeMean(mean: number): number {
  const rounding = 0.5 + 0.499 * (Number(mean === 255) - Number(mean === 0));
  return Math.floor((mean - LEVEL_SHIFT) * BLOCK_LENGTH * factors[0] + rounding);
}

/** Codes the blocks from `start` to before `end` as flat. Lists those that are not in `runIndexes`, and counts them. */
function selectDetailedBlocks(
  start: number,
  end: number,
  means: Float32Array,
  variances: Float32Array,
  minVariance: number,
  dcValues: Int16Array,
): number {
  let count = 0;
  for (let index = start; index < end; index++) {
    dcValues[index] = quantizeMean(means[index]);
    runIndexes[count] = index;
    count += variances[index] < minVariance ? 0 : 1;
  }
  return count;
}

/** White and black are pushed past their limit: the decoder clips them back, and with them the ringing around text. */
function overshootSample(sample: number, black: number, white: number): number {
  if (sample >= 254) return white;
  return sample === 0 ? black : sample;
}

function loadBlocks(runLength: number, columnCount: number, means: Float32Array): void {
  for (let position = 0, index = 0; position < runLength; position++) {
    const blockIndex = runIndexes[position];
    const white = 255 + Math.min(MAX_OVERSHOOT, (255 - means[blockIndex]) | 0);
    const black = 0 - Math.min(MAX_OVERSHOOT, means[blockIndex] | 0);
    const offset = 2 * (blockIndex % columnCount);
    for (let wordIndex = 0; wordIndex < 2 * BLOCK_SIZE; wordIndex++) {
      const word = rowWords[offset + (wordIndex & ~1) * columnCount + (wordIndex & 1)];
      runValues[index++] = overshootSample(word & 0xff, black, white) - LEVEL_SHIFT;
      runValues[index++] = overshootSample((word >> 8) & 0xff, black, white) - LEVEL_SHIFT;
      runValues[index++] = overshootSample((word >> 16) & 0xff, black, white) - LEVEL_SHIFT;
      runValues[index++] = overshootSample(word >>> 24, black, white) - LEVEL_SHIFT;
    }
  }
}

/** Ends each block where the error removed by its coefficients most exceeds the bits that they take. */
function quantizeBlocks(runLength: number, sensitivities: Float32Array, blocks: BlockGrid): void {
  for (let position = 0, base = 0; position < runLength; position++, base += BLOCK_LENGTH) {
    const bitsPerError = BITS_PER_SQUARED_STEP * sensitivities[runIndexes[position]] ** SENSITIVITY_EXPONENT;
    const deadZone = Math.min(MAX_DEAD_ZONE, 0.5 + 1 / bitsPerError);
    const entries = blocks.beginBlock();
    let end = blocks.acEntryCount;
    let bestEnd = end;
    for (let index = 1, previousIndex = 0, gain = 0; index < BLOCK_LENGTH; index++) {
      const value = runValues[base + ZIGZAG_POSITIONS[index]] * factors[index];
      const magnitude = Math.abs(value);
      if (magnitude < deadZone) continue;
      const rounded = (magnitude + 0.5) | 0;
      entries[end++] = ((value < 0 ? -rounded : rounded) << INDEX_BITS) | index;
      gain += bitsPerError * rounded * (2 * magnitude - rounded) - RUN_BITS[index - previousIndex - 1];
      previousIndex = index;
      if (rounded === 1 && gain < 0) continue;
      bestEnd = end;
      gain = 0;
    }
    blocks.endBlock(runIndexes[position], Math.round(runValues[base] * factors[0]) | 0, bestEnd);
  }
}

export function analyzePlane(plane: Plane, quality: number): BlockStatistics {
  return measureBlocks(plane, MASKING_VARIANCE * Math.max(1, getQualityScale(quality)) ** MASKING_EXPONENT);
}

/** `steps` is in zigzag order. */
export function quantizePlane(plane: Plane, statistics: BlockStatistics, steps: Uint16Array): BlockGrid {
  const { means, variances, sensitivities } = statistics;
  for (let index = 0; index < BLOCK_LENGTH; index++)
    factors[index] = 1 / (BLOCK_SIZE * TRANSFORM_GAINS[index] * steps[index]);
  const [width, height] = [plane.width, plane.height].map((length) => Math.ceil(length / BLOCK_SIZE) | 0);
  const blocks = new BlockGrid({ width, height });
  const minVariance = (MIN_AC_NORM * steps[1]) ** 2 / BLOCK_LENGTH;
  for (let row = 0; row < height; row++) {
    loadBlockRow(plane, row);
    for (let start = row * width, rowEnd = start + width; start < rowEnd; start += MAX_RUN_BLOCK_COUNT) {
      const end = Math.min(rowEnd, start + MAX_RUN_BLOCK_COUNT);
      const runLength = selectDetailedBlocks(start, end, means, variances, minVariance, blocks.dcValues);
      loadBlocks(runLength, width, means);
      transformBlocks(runLength);
      quantizeBlocks(runLength, sensitivities, blocks);
    }
  }
  return blocks;
}
