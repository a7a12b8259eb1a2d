import { processIndexes } from '@/engine/codecs/kernels';
import type { Plane } from '@/engine/codecs/planes';
import { BLOCK_SIZE } from './frame';

/** Each array has one value for each block. */
export interface BlockStatistics {
  means: Float32Array;
  variances: Float32Array;
  /** How visible an error is, from 0 to 1: it shows fully in or beside a flat area. Contrast masks it. */
  sensitivities: Float32Array;
}

/** One row of a cell is one 32-bit word. */
const CELL_SIZE = 4;
/** The weight, beside 1 for the block itself, of each window that straddles one of its edges. */
const EDGE_WINDOW_WEIGHT = 0.08;

/** Writes the sum, then the sum of squares, of each cell of one row. */
function sumCells(row: number, words: Int32Array, columnCount: number, sums: Int32Array): void {
  for (let column = 0, index = 2 * row * columnCount; column < columnCount; column++) {
    let sum = 0;
    let squareSum = 0;
    for (let y = 0, offset = row * CELL_SIZE * columnCount + column; y < CELL_SIZE; y++, offset += columnCount) {
      const word = words[offset];
      const first = word & 0xff;
      const second = (word >> 8) & 0xff;
      const third = (word >> 16) & 0xff;
      const fourth = word >>> 24;
      sum = (sum + first + second + third + fourth) | 0;
      squareSum = (squareSum + first * first + second * second + third * third + fourth * fourth) | 0;
    }
    sums[index++] = sum;
    sums[index++] = squareSum;
  }
}

/** Writes the mean and variance of each window of 2 x 2 cells in one row. At the border, a window repeats its cells. */
function measureWindows(
  row: number,
  sums: Int32Array,
  cellColumnCount: number,
  means: Float32Array,
  variances: Float32Array,
): void {
  const rowLength = 2 * cellColumnCount;
  const above = Math.max(0, row - 1) * rowLength;
  const below = Math.min(row * rowLength, sums.length - rowLength);
  for (let offset = 0, index = row * (cellColumnCount + 1); offset <= rowLength; offset += 2, index++) {
    const left = Math.max(0, offset - 2);
    const right = Math.min(offset, rowLength - 2);
    const mean = (sums[above + left] + sums[above + right] + sums[below + left] + sums[below + right]) / 64;
    const squareSum =
      sums[above + left + 1] + sums[above + right + 1] + sums[below + left + 1] + sums[below + right + 1];
    means[index] = mean;
    variances[index] = squareSum / 64 - mean * mean;
  }
}

function getFirstWindowIndex(row: number, columnCount: number): number {
  return (2 * row + 1) * (2 * columnCount + 1) + 1;
}

function copyBlockValues(row: number, columnCount: number, windowValues: Float32Array, output: Float32Array): void {
  const firstIndex = getFirstWindowIndex(row, columnCount);
  for (let column = 0; column < columnCount; column++) {
    output[row * columnCount + column] = windowValues[firstIndex + 2 * column];
  }
}

function computeSensitivities(
  row: number,
  columnCount: number,
  variances: Float32Array,
  masking: number,
  output: Float32Array,
): void {
  const stride = 2 * columnCount + 1;
  for (let column = 0, index = getFirstWindowIndex(row, columnCount); column < columnCount; column++, index += 2) {
    const horizontalSum = 1 / (masking + variances[index - 1]) + 1 / (masking + variances[index + 1]);
    const verticalSum = 1 / (masking + variances[index - stride]) + 1 / (masking + variances[index + stride]);
    const sum = 1 / (masking + variances[index]) + EDGE_WINDOW_WEIGHT * (horizontalSum + verticalSum);
    output[row * columnCount + column] = (masking * sum) / (1 + 4 * EDGE_WINDOW_WEIGHT);
  }
}

/**
 * Measures 8 x 8 windows every 4 samples: each block, and the windows that straddle its edges. `plane` has whole blocks
 * and a buffer of its own. `maskingVariance` halves the visibility of an error, as the contrast constant of SSIM does.
 */
export function measureBlocks({ width, height, data }: Plane, maskingVariance: number): BlockStatistics {
  const [columnCount, rowCount] = [(width / BLOCK_SIZE) | 0, height / BLOCK_SIZE];
  const sums = new Int32Array(8 * columnCount * rowCount);
  processIndexes(2 * rowCount, sumCells, new Int32Array(data.buffer), 2 * columnCount, sums);
  const windowMeans = new Float32Array((2 * columnCount + 1) * (2 * rowCount + 1));
  const windowVariances = new Float32Array(windowMeans.length);
  processIndexes(2 * rowCount + 1, measureWindows, sums, 2 * columnCount, windowMeans, windowVariances);
  const [means, variances, sensitivities] = [0, 1, 2].map(() => new Float32Array(columnCount * rowCount));
  processIndexes(rowCount, copyBlockValues, columnCount, windowMeans, means);
  processIndexes(rowCount, copyBlockValues, columnCount, windowVariances, variances);
  processIndexes(rowCount, computeSensitivities, columnCount, windowVariances, maskingVariance, sensitivities);
  return { means, variances, sensitivities };
}
