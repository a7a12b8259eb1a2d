import type { Size } from '@/domain/geometry';
import type { Plane } from '@/engine/codecs/planes';

/** One element for each block, in row-major order. */
export interface BlockStatistics {
  means: Float32Array;
  variances: Float32Array;
  /** How visible an error is, from 0 to 1: it shows fully in or beside a flat area, and contrast masks it. */
  sensitivities: Float32Array;
}

const CELL_SIZE = 4;
/** The weight, beside 1 for the block itself, of each window that straddles one of its edges. */
const EDGE_WINDOW_WEIGHT = 0.08;

/** A grid of cells, with a border of one cell that repeats the edge of the plane. A window is 2 x 2 cells. */
class CellGrid {
  private readonly sums: Int32Array;
  private readonly squareSums: Int32Array;
  private readonly windowSampleCount: number;

  constructor(
    { width, height, data }: Plane,
    readonly columnCount: number,
    rowCount: number,
  ) {
    const cellWidth = Math.min(CELL_SIZE, width);
    const cellHeight = Math.min(CELL_SIZE, height);
    this.windowSampleCount = 4 * cellWidth * cellHeight;
    this.sums = new Int32Array(columnCount * rowCount);
    this.squareSums = new Int32Array(columnCount * rowCount);
    const lefts = Int32Array.from({ length: columnCount }, (_, column) => getCellStart(column, width));
    for (let row = 0; row < rowCount; row++) {
      const top = getCellStart(row, height);
      this.sumCellRow(data.subarray(top * width, (top + cellHeight) * width), width, lefts, row * columnCount);
    }
  }

  getWindowMean(cellIndex: number): number {
    return this.averageWindow(this.sums, cellIndex);
  }

  getWindowVariance(cellIndex: number): number {
    const mean = this.getWindowMean(cellIndex);
    return this.averageWindow(this.squareSums, cellIndex) - mean * mean;
  }

  private averageWindow(sums: Int32Array, cellIndex: number): number {
    const belowIndex = cellIndex + this.columnCount;
    return (sums[cellIndex] + sums[cellIndex + 1] + sums[belowIndex] + sums[belowIndex + 1]) / this.windowSampleCount;
  }

  private sumCellRow(samples: Uint8Array, width: number, lefts: Int32Array, firstCellIndex: number): void {
    const cellWidth = Math.min(CELL_SIZE, width);
    for (let column = 0; column < lefts.length; column++) {
      let sum = 0;
      let squareSum = 0;
      for (let start = lefts[column]; start < samples.length; start += width) {
        for (let offset = start; offset < start + cellWidth; offset++) {
          sum += samples[offset];
          squareSum += samples[offset] * samples[offset];
        }
      }
      this.sums[firstCellIndex + column] = sum;
      this.squareSums[firstCellIndex + column] = squareSum;
    }
  }
}

function getCellStart(cellPosition: number, planeLength: number): number {
  return Math.max(0, Math.min((cellPosition - 1) * CELL_SIZE, planeLength - CELL_SIZE));
}

/** `maskingVariance` halves the visibility of an error, as the contrast constant of the SSIM index does. */
export function measureBlocks(plane: Plane, { width, height }: Size, maskingVariance: number): BlockStatistics {
  const getSensitivity = (variance: number): number => maskingVariance / (maskingVariance + variance);
  const cells = new CellGrid(plane, 2 * width + 2, 2 * height + 2);
  const edgeOffsets = [-1, 1, -cells.columnCount, cells.columnCount];
  const [means, variances, sensitivities] = [0, 1, 2].map(() => new Float32Array(width * height));
  for (let row = 0, blockIndex = 0; row < height; row++) {
    for (let column = 0; column < width; column++, blockIndex++) {
      const cellIndex = (2 * row + 1) * cells.columnCount + 2 * column + 1;
      means[blockIndex] = cells.getWindowMean(cellIndex);
      variances[blockIndex] = cells.getWindowVariance(cellIndex);
      if (variances[blockIndex] === 0) continue;
      let sensitivity = getSensitivity(variances[blockIndex]);
      for (let edge = 0; edge < edgeOffsets.length; edge++) {
        sensitivity += EDGE_WINDOW_WEIGHT * getSensitivity(cells.getWindowVariance(cellIndex + edgeOffsets[edge]));
      }
      sensitivities[blockIndex] = sensitivity / (1 + edgeOffsets.length * EDGE_WINDOW_WEIGHT);
    }
  }
  return { means, variances, sensitivities };
}
