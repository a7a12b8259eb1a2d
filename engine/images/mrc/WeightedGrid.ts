import type { Size } from '@/domain/geometry';
import { createBitmap } from '@/engine/codecs/channels';
import { processIndexes, retainClass } from '@/engine/codecs/kernels';
import type { Plane } from '@/engine/codecs/planes';
import { divideSize } from './blocks';

/** Weighted samples of a smooth quantity that is known only in some cells, such as the colour of ink. */
export class WeightedGrid {
  readonly sums: Float32Array;
  readonly weights: Float32Array;

  constructor(readonly size: Size) {
    this.sums = new Float32Array(size.width * size.height);
    this.weights = new Float32Array(size.width * size.height);
  }

  /**
   * Push-pull interpolation: each cell's mean also takes in the estimate of a grid of half the resolution, with
   * `priorWeight`. That fills empty cells and suppresses the noise of sparse ones.
   */
  interpolateMeans(priorWeight: number): Plane {
    const plane = createBitmap(this.size, 1);
    new Uint8ClampedArray(plane.data.buffer).set(this.computeMeans(priorWeight));
    return plane;
  }

  private computeMeans(priorWeight: number): Float32Array {
    const { sums, weights, size } = this;
    if (sums.length === 1) return Float32Array.of(weights[0] > 0 ? sums[0] / weights[0] : 0);
    const coarse = new WeightedGrid(divideSize(size, 2));
    processIndexes(size.height, addRowToCoarseGrid, sums, size.width | 0, coarse.sums);
    processIndexes(size.height, addRowToCoarseGrid, weights, size.width | 0, coarse.weights);
    const priors = coarse.computeMeans(priorWeight);
    const means = new Float32Array(sums.length);
    processIndexes(size.height, computeRowMeans, sums, weights, size.width | 0, priors, priorWeight, means);
    return means;
  }
}

retainClass(new WeightedGrid({ width: 0, height: 0 }));

function addRowToCoarseGrid(y: number, values: Float32Array, width: number, coarseValues: Float32Array): void {
  const coarseOffset = (y >> 1) * ((width + 1) >> 1);
  for (let x = 0, index = y * width; x < width; x++, index++) coarseValues[coarseOffset + (x >> 1)] += values[index];
}

function computeRowMeans(
  y: number,
  sums: Float32Array,
  weights: Float32Array,
  width: number,
  priors: Float32Array,
  priorWeight: number,
  means: Float32Array,
): void {
  const coarseWidth = (width + 1) >> 1;
  const nearRow = (y >> 1) * coarseWidth;
  const farRow = getFarCell(y, (priors.length / coarseWidth) | 0) * coarseWidth;
  for (let x = 0, index = y * width; x < width; x++, index++) {
    const farX = getFarCell(x, coarseWidth);
    const nearSum = 3 * priors[nearRow + (x >> 1)] + priors[nearRow + farX];
    const prior = (3 * nearSum + 3 * priors[farRow + (x >> 1)] + priors[farRow + farX]) / 16;
    means[index] = (sums[index] + priorWeight * prior) / (weights[index] + priorWeight);
  }
}

/** Returns the second nearest coarse cell to fine cell `position`. */
function getFarCell(position: number, coarseLength: number): number {
  return position & 1 ? Math.min(coarseLength - 1, (position >> 1) + 1) : Math.max(0, (position >> 1) - 1);
}
