import { createBitmap } from '@/engine/codecs/channels';
import { processRanges } from '@/engine/codecs/kernels';
import type { Plane } from '@/engine/codecs/planes';
import { BlockGrid, INDEX_BITS } from './BlockGrid';
import { measureBlocks, type BlockStatistics } from './blockStatistics';
import { MAX_RUN_BLOCK_COUNT, getButterflyGain, runValues, transformBlocks } from './forwardDct';
import { BLOCK_LENGTH, BLOCK_SIZE, ZIGZAG_POSITIONS } from './frame';
import { getQualityScale } from './quantizationSteps';

interface AnalyzedPlane extends BlockStatistics {
  padded: Plane;
}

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
/** By zigzag index: the reciprocal of the quantization step times the gain of the transform. */
const factors = new Float64Array(BLOCK_LENGTH);

/** Repeats the last row and column, to fill whole blocks. */
function padPlane({ width, height, data }: Plane): Plane {
  const roundUp = (length: number): number => (BLOCK_SIZE * Math.ceil(length / BLOCK_SIZE)) | 0;
  const padded = createBitmap({ width: roundUp(width), height: roundUp(height) }, 1);
  for (let y = 0; y < padded.height; y++) {
    const end = Math.min(y + 1, height) * width;
    padded.data.set(data.subarray(end - width, end), y * padded.width);
    padded.data.fill(data[end - 1], y * padded.width + width, (y + 1) * padded.width);
  }
  return padded;
}

/** Rounds white and black outward, so that they stay exact: an image's background must match the page around it. */
function quantizeMeans(start: number, end: number, means: Float32Array, dcValues: Int16Array): void {
  for (let index = start; index < end; index++) {
    const rounding = 0.5 + 0.499 * (Number(means[index] === 255) - Number(means[index] === 0));
    dcValues[index] = Math.floor((means[index] - LEVEL_SHIFT) * BLOCK_LENGTH * factors[0] + rounding);
  }
}

/** Writes the indexes of the blocks that are not flat to `blockIndexes`, and returns their count. */
function listDetailedBlocks(variances: Float32Array, minVariance: number, blockIndexes: Int32Array): number {
  let count = 0;
  for (let index = 0; index < variances.length; index++) {
    blockIndexes[count] = index;
    count += variances[index] < minVariance ? 0 : 1;
  }
  return count;
}

/** White and black are pushed past their limit: the decoder clips them back, and with them the ringing around text. */
function overshootSample(sample: number, black: number, white: number): number {
  if (sample >= 254) return white;
  return sample === 0 ? black : sample;
}

/** A row of a block is two of `words`. */
function loadBlocks(run: Int32Array, words: Int32Array, columnCount: number, means: Float32Array): void {
  for (let position = 0, index = 0; position < run.length; position++) {
    const blockIndex = run[position];
    const white = 255 + Math.min(MAX_OVERSHOOT, (255 - means[blockIndex]) | 0);
    const black = 0 - Math.min(MAX_OVERSHOOT, means[blockIndex] | 0);
    const column = blockIndex % columnCount;
    const offset = 2 * ((blockIndex - column) * BLOCK_SIZE + column);
    for (let wordIndex = 0; wordIndex < 2 * BLOCK_SIZE; wordIndex++) {
      const word = words[offset + (wordIndex & ~1) * columnCount + (wordIndex & 1)];
      runValues[index++] = overshootSample(word & 0xff, black, white) - LEVEL_SHIFT;
      runValues[index++] = overshootSample((word >> 8) & 0xff, black, white) - LEVEL_SHIFT;
      runValues[index++] = overshootSample((word >> 16) & 0xff, black, white) - LEVEL_SHIFT;
      runValues[index++] = overshootSample(word >>> 24, black, white) - LEVEL_SHIFT;
    }
  }
}

/** Ends each block where the error removed by its coefficients most exceeds the bits that they take. */
function quantizeBlocks(run: Int32Array, sensitivities: Float32Array, blocks: BlockGrid): void {
  for (let position = 0, base = 0; position < run.length; position++, base += BLOCK_LENGTH) {
    const bitsPerError = BITS_PER_SQUARED_STEP * sensitivities[run[position]] ** SENSITIVITY_EXPONENT;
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
    blocks.endBlock(run[position], Math.round(runValues[base] * factors[0]) | 0, bestEnd);
  }
}

export function analyzePlane(plane: Plane, quality: number): AnalyzedPlane {
  const padded = padPlane(plane);
  const maskingVariance = MASKING_VARIANCE * Math.max(1, getQualityScale(quality)) ** MASKING_EXPONENT;
  return { padded, ...measureBlocks(padded, maskingVariance) };
}

/** `steps` is in zigzag order. */
export function quantizePlane(
  { padded, means, variances, sensitivities }: AnalyzedPlane,
  steps: Uint16Array,
): BlockGrid {
  ZIGZAG_POSITIONS.forEach((position, index) => {
    factors[index] = 1 / (BLOCK_SIZE * getButterflyGain(position >> 3) * getButterflyGain(position & 7) * steps[index]);
  });
  const blocks = new BlockGrid({ width: (padded.width / BLOCK_SIZE) | 0, height: (padded.height / BLOCK_SIZE) | 0 });
  processRanges(blocks.blockCount, quantizeMeans, means, blocks.dcValues);
  const blockIndexes = new Int32Array(blocks.blockCount);
  const detailedCount = listDetailedBlocks(variances, (MIN_AC_NORM * steps[1]) ** 2 / BLOCK_LENGTH, blockIndexes);
  const words = new Int32Array(padded.data.buffer);
  for (let start = 0; start < detailedCount; start += MAX_RUN_BLOCK_COUNT) {
    const run = blockIndexes.subarray(start, Math.min(detailedCount, start + MAX_RUN_BLOCK_COUNT));
    loadBlocks(run, words, blocks.columnCount, means);
    transformBlocks(run.length);
    quantizeBlocks(run, sensitivities, blocks);
  }
  return blocks;
}
