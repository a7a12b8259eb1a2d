import type { Size } from '@/domain/geometry';
import { LANE_MASK, LANE_ONES, createDataView } from '@/engine/codecs/integers';
import { processIndexes } from '@/engine/codecs/kernels';
import type { Plane } from '@/engine/codecs/planes';
import { BLOCK_SIZE, averageWords, divideSize, getBlockStart } from './blocks';

/** Values are compared after XOR with one of these, so that one loop finds either extreme. */
export const MINIMUM = 255;
export const MAXIMUM = 0;

/** Each array has one value for each block. */
interface BlockExtremes {
  minima: Uint8Array;
  maxima: Uint8Array;
  /** Of the means of 2 x 2 samples. */
  smoothedMaxima: Uint8Array;
}

/** Returns the larger byte of each lane. It has no branch, because the noise of paper would make one unpredictable. */
function selectMaxima(first: number, second: number): number {
  const differences = (first | (LANE_ONES << 8)) - second;
  return second + (differences & Math.imul((differences >> 8) & LANE_ONES, 255));
}

function selectWordMaxima(maxima: number, word: number): number {
  return selectMaxima(selectMaxima(maxima, word & LANE_MASK), (word >> 8) & LANE_MASK);
}

function selectLargerLane(lanes: number): number {
  return selectMaxima(lanes & 0xff, lanes >> 16);
}

function measureBlockRow(
  row: number,
  source: DataView,
  width: number,
  height: number,
  { minima, maxima, smoothedMaxima }: BlockExtremes,
): void {
  const columnCount = Math.ceil(width / BLOCK_SIZE);
  const rowOffset = getBlockStart(row, height) * width;
  for (let column = 0, block = row * columnCount; column < columnCount; column++, block++) {
    let invertedMinimum = 0;
    let maximum = 0;
    let smoothedMaximum = 0;
    for (
      let y = 0, offset = rowOffset + getBlockStart(column, width), above = 0;
      y < BLOCK_SIZE;
      y++, offset += width
    ) {
      const word = source.getInt32(offset, true);
      invertedMinimum = selectWordMaxima(invertedMinimum, ~word);
      maximum = selectWordMaxima(maximum, word);
      if (y & 1) smoothedMaximum = selectMaxima(smoothedMaximum, averageWords(above, word));
      above = word;
    }
    minima[block] = ~selectLargerLane(invertedMinimum);
    maxima[block] = selectLargerLane(maximum);
    smoothedMaxima[block] = selectLargerLane(smoothedMaximum);
  }
}

export function findBlockExtremes({ width, height, data }: Plane): BlockExtremes {
  const gridSize = divideSize({ width, height }, BLOCK_SIZE);
  const [minima, maxima, smoothedMaxima] = [0, 1, 2].map(() => new Uint8Array(gridSize.width * gridSize.height));
  const extremes = { minima, maxima, smoothedMaxima };
  processIndexes(gridSize.height, measureBlockRow, createDataView(data), width | 0, height | 0, extremes);
  return extremes;
}

function spreadRow(y: number, values: Uint8Array, width: number, inversion: number, output: Uint8Array): void {
  const start = y * width;
  const above = y > 0 ? width : 0;
  const below = start + width < values.length ? width : 0;
  // Each step takes in one more column of three values, and completes the block before it.
  for (let x = 0, left = 0, center = 0; x <= width; x++) {
    const offset = start + Math.min(x, width - 1);
    const outer = selectMaxima(values[offset - above] ^ inversion, values[offset + below] ^ inversion);
    const right = selectMaxima(outer, values[offset] ^ inversion);
    output[start + Math.max(0, x - 1)] = selectMaxima(selectMaxima(left, center), right) ^ inversion;
    left = center;
    center = right;
  }
}

/** Returns the extreme of each 3 x 3 blocks. */
export function spreadExtremes(values: Uint8Array, { width, height }: Size, inversion: number): Uint8Array {
  const extremes = new Uint8Array(values.length);
  processIndexes(height, spreadRow, values, width | 0, inversion, extremes);
  return extremes;
}
