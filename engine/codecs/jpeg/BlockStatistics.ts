import type { Size } from '@/domain/geometry';
import type { Plane } from '@/engine/codecs/planes';

const CELL_SIZE = 4;
/** The weight, beside 1 for the block itself, of each window that straddles one of its edges. */
const EDGE_WINDOW_WEIGHT = 0.08;

/** The cells have a border that repeats the edge of the plane. */
function getCellStart(cellPosition: number, planeLength: number): number {
  return Math.max(0, Math.min((cellPosition - 1) * CELL_SIZE, planeLength - CELL_SIZE));
}

/** Writes the mean, then the mean square, of each cell of one row. */
function averageCells(samples: Uint8Array, width: number, lefts: Int32Array, moments: Float32Array): void {
  const cellWidth = Math.min(CELL_SIZE, width);
  const scale = width / (cellWidth * samples.length);
  for (let column = 0; column < lefts.length; column++) {
    let sum = 0;
    let squareSum = 0;
    for (let start = lefts[column]; start < samples.length; start += width) {
      for (let offset = start; offset < start + cellWidth; offset++) {
        sum += samples[offset];
        squareSum += samples[offset] * samples[offset];
      }
    }
    moments[2 * column] = sum * scale;
    moments[2 * column + 1] = squareSum * scale;
  }
}

/** Writes the mean and variance of each window of 2 x 2 cells, from the moments of two rows of cells. */
function measureWindows(above: Float32Array, below: Float32Array, means: Float32Array, variances: Float32Array): void {
  for (let column = 0, offset = 0; offset + 3 < above.length; column++, offset += 2) {
    const mean = (above[offset] + above[offset + 2] + below[offset] + below[offset + 2]) / 4;
    const meanSquare = (above[offset + 1] + above[offset + 3] + below[offset + 1] + below[offset + 3]) / 4;
    means[column] = mean;
    variances[column] = meanSquare - mean * mean;
  }
}

/** Means and variances of 8 x 8 windows every 4 samples: each block, and the windows that straddle its edges. */
export class BlockStatistics {
  private readonly columnCount: number;
  private readonly means: Float32Array;
  private readonly variances: Float32Array;

  /** `maskingVariance` halves the visibility of an error, as the contrast constant of the SSIM index does. */
  constructor(
    { width, height, data }: Plane,
    sizeInBlocks: Size,
    private readonly maskingVariance: number,
  ) {
    const rowCount = 2 * sizeInBlocks.height + 1;
    this.columnCount = (2 * sizeInBlocks.width + 1) | 0;
    this.means = new Float32Array(this.columnCount * rowCount);
    this.variances = new Float32Array(this.means.length);
    const lefts = Int32Array.from({ length: this.columnCount + 1 }, (_, column) => getCellStart(column, width));
    const moments = [0, 1].map(() => new Float32Array(2 * lefts.length));
    for (let cellRow = 0; cellRow <= rowCount; cellRow++) {
      const top = getCellStart(cellRow, height);
      averageCells(data.subarray(top * width, (top + CELL_SIZE) * width), width | 0, lefts, moments[cellRow % 2]);
      const offset = Math.max(0, cellRow - 1) * this.columnCount;
      measureWindows(moments[0], moments[1], this.means.subarray(offset), this.variances.subarray(offset));
    }
  }

  getMean(column: number, row: number): number {
    return this.means[this.getWindowIndex(column, row)];
  }

  getVariance(column: number, row: number): number {
    return this.variances[this.getWindowIndex(column, row)];
  }

  /** How visible an error in a block is, from 0 to 1: it shows fully in or beside a flat area. Contrast masks it. */
  getSensitivity(column: number, row: number): number {
    const { columnCount } = this;
    const index = this.getWindowIndex(column, row);
    const horizontalSum = this.getWindowSensitivity(index - 1) + this.getWindowSensitivity(index + 1);
    const verticalSum = this.getWindowSensitivity(index - columnCount) + this.getWindowSensitivity(index + columnCount);
    return (
      (this.getWindowSensitivity(index) + EDGE_WINDOW_WEIGHT * (horizontalSum + verticalSum)) /
      (1 + 4 * EDGE_WINDOW_WEIGHT)
    );
  }

  private getWindowIndex(column: number, row: number): number {
    return (2 * row + 1) * this.columnCount + 2 * column + 1;
  }

  private getWindowSensitivity(windowIndex: number): number {
    return this.maskingVariance / (this.maskingVariance + this.variances[windowIndex]);
  }
}
