import { processIndexes } from '@/engine/codecs/kernels';
import type { Plane } from '@/engine/codecs/planes';
import { loadBlockRow, rowWords } from './blockRows';
import { BLOCK_LENGTH, BLOCK_SIZE } from './frame';

/** Each array has one value for each block. */
export interface BlockStatistics {
  means: Float32Array;
  variances: Float32Array;
  /** How visible an error is, from 0 to 1: it shows fully in or beside a flat area. Contrast masks it. */
  sensitivities: Float32Array;
}

/** A block has 2 x 2 cells. One line of a cell is one 32-bit word. */
const CELL_SIZE = 4;
/** A cell's sum takes these low bits of one integer, and its sum of squares the others. */
const SUM_BITS = 12;
const SUM_MASK = (1 << SUM_BITS) - 1;
/** The weight, beside 1 for the block itself, of each window that straddles one of its edges. */
const EDGE_WINDOW_WEIGHT = 0.08;
/** In cells, from the top left of a block: those windows, and last the block itself. */
const WINDOW_COLUMNS = Int8Array.of(-1, 1, 0, 0, 0);
const WINDOW_ROWS = Int8Array.of(0, 0, -1, 1, 0);
const EDGE_WINDOW_COUNT = 4;

/** Writes the sums of one row of cells, whose row of blocks has been loaded. */
function sumCells(row: number, columnCount: number, cells: Int32Array): void {
  for (let column = 0; column < columnCount; column++) {
    let sum = 0;
    let squareSum = 0;
    for (let y = 0, offset = (row & 1) * CELL_SIZE * columnCount + column; y < CELL_SIZE; y++, offset += columnCount) {
      const word = rowWords[offset];
      const first = word & 0xff;
      const second = (word >> 8) & 0xff;
      const third = (word >> 16) & 0xff;
      const fourth = word >>> 24;
      sum = (sum + first + second + third + fourth) | 0;
      squareSum = (squareSum + first * first + second * second + third * third + fourth * fourth) | 0;
    }
    cells[row * columnCount + column] = (squareSum << SUM_BITS) | sum;
  }
}

/** At the border of the plane, a window repeats its cells. */
function measureBlockRow(
  row: number,
  columnCount: number,
  cells: Int32Array,
  masking: number,
  means: Float32Array,
  variances: Float32Array,
  sensitivities: Float32Array,
): void {
  const stride = 2 * columnCount;
  for (let column = 0, block = row * columnCount; column < columnCount; column++, block++) {
    let visibility = 0;
    let mean = 0;
    let variance = 0;
    for (let window = 0; window <= EDGE_WINDOW_COUNT; window++) {
      const x = 2 * column + WINDOW_COLUMNS[window];
      const rowOffset = (2 * row + WINDOW_ROWS[window]) * stride;
      const left = Math.max(0, x);
      const right = Math.min(stride - 1, x + 1);
      const above = Math.max(0, rowOffset);
      const below = Math.min(cells.length - stride, rowOffset + stride);
      const first = cells[above + left];
      const second = cells[above + right];
      const third = cells[below + left];
      const fourth = cells[below + right];
      const squareSum = (first >>> SUM_BITS) + (second >>> SUM_BITS) + (third >>> SUM_BITS) + (fourth >>> SUM_BITS);
      mean = ((first & SUM_MASK) + (second & SUM_MASK) + (third & SUM_MASK) + (fourth & SUM_MASK)) * (1 / BLOCK_LENGTH);
      variance = squareSum * (1 / BLOCK_LENGTH) - mean * mean;
      visibility += (window < EDGE_WINDOW_COUNT ? EDGE_WINDOW_WEIGHT : 1) / (masking + variance);
    }
    means[block] = mean;
    variances[block] = variance;
    sensitivities[block] = (masking * visibility) / (1 + EDGE_WINDOW_COUNT * EDGE_WINDOW_WEIGHT);
  }
}

/**
 * Measures 8 x 8 windows: each block, and those that straddle its edges. `maskingVariance` halves the visibility of an
 * error, as the contrast constant of SSIM does.
 */
export function measureBlocks(plane: Plane, maskingVariance: number): BlockStatistics {
  const [columnCount, rowCount] = [plane.width, plane.height].map((length) => Math.ceil(length / BLOCK_SIZE) | 0);
  const cells = new Int32Array(4 * columnCount * rowCount);
  for (let row = 0; row < rowCount; row++) {
    loadBlockRow(plane, row);
    sumCells(2 * row, 2 * columnCount, cells);
    sumCells(2 * row + 1, 2 * columnCount, cells);
  }
  const [means, variances, sensitivities] = [0, 1, 2].map(() => new Float32Array(columnCount * rowCount));
  processIndexes(rowCount, measureBlockRow, columnCount, cells, maskingVariance, means, variances, sensitivities);
  return { means, variances, sensitivities };
}
