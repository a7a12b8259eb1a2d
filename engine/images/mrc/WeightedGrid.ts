import type { Size } from '@/domain/geometry';
import { createBitmap } from '@/engine/codecs/channels';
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
    const coarse = this.halveGrid();
    const priors = coarse.computeMeans(priorWeight);
    const means = new Float32Array(sums.length);
    for (let y = 0, index = 0; y < size.height; y++) {
      const nearRow = (y >> 1) * coarse.size.width;
      const farRow = getFarCell(y, coarse.size.height) * coarse.size.width;
      for (let x = 0; x < size.width; x++, index++) {
        const farX = getFarCell(x, coarse.size.width);
        const nearSum = 3 * priors[nearRow + (x >> 1)] + priors[nearRow + farX];
        const prior = (3 * nearSum + 3 * priors[farRow + (x >> 1)] + priors[farRow + farX]) / 16;
        means[index] = (sums[index] + priorWeight * prior) / (weights[index] + priorWeight);
      }
    }
    return means;
  }

  private halveGrid(): WeightedGrid {
    const coarse = new WeightedGrid(divideSize(this.size, 2));
    for (let y = 0, index = 0; y < this.size.height; y++) {
      for (let x = 0; x < this.size.width; x++, index++) {
        const coarseIndex = (y >> 1) * coarse.size.width + (x >> 1);
        coarse.sums[coarseIndex] += this.sums[index];
        coarse.weights[coarseIndex] += this.weights[index];
      }
    }
    return coarse;
  }
}

/** Returns the second nearest coarse cell to fine cell `position`. */
function getFarCell(position: number, coarseLength: number): number {
  return position & 1 ? Math.min(coarseLength - 1, (position >> 1) + 1) : Math.max(0, (position >> 1) - 1);
}
