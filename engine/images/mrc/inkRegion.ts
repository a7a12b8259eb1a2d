import type { Size } from '@/domain/geometry';
import { getBilevelRowLength } from '@/engine/codecs/bilevel';
import type { BilevelBitmap } from '@/engine/codecs/bitmap';
import { createBitmap } from '@/engine/codecs/channels';
import type { Plane } from '@/engine/codecs/planes';
import { BLOCK_SHIFT, BLOCK_SIZE, divideSize } from './blocks';

export const FULL_COVERAGE = 16;

/** The samples of a layer that the mask covers or touches: a scanner's blur spreads ink that far. */
export interface InkRegion {
  gridSize: Size;
  /** For every sample of the layer, the part that the mask covers, from 0 to FULL_COVERAGE. */
  coverage: Uint8Array;
  /** For every sample of the layer, 1 if it is in the region. */
  membership: Uint8Array;
  /** For each sample of the region, its offset in the layer and the index of its block. */
  offsets: Int32Array;
  blocks: Int32Array;
}

/** Returns the coverage of each 2 x 2 pixels of `mask`. */
export function measureCoverage(mask: BilevelBitmap): Plane {
  const coverage = createBitmap(divideSize(mask, 2), 1);
  const rowLength = getBilevelRowLength(mask.width);
  for (let y = 0; y < mask.height; y++) {
    for (let column = 0; column < rowLength; column++) {
      let offset = (y >> 1) * coverage.width + column * 4;
      for (let bits = mask.data[y * rowLength + column]; bits !== 0; bits = (bits << 2) & 0xff) {
        coverage.data[offset++] += ((bits >> 7) + ((bits >> 6) & 1)) * (FULL_COVERAGE / 4);
      }
    }
  }
  return coverage;
}

export function findInkRegion({ width, height, data: coverage }: Plane): InkRegion {
  const gridSize = divideSize({ width, height }, BLOCK_SIZE);
  const membership = new Uint8Array(coverage.length);
  let sampleCount = 0;
  for (let y = 0, offset = 0; y < height; y++) {
    for (let x = 0; x < width; x++, offset++) {
      if (coverage[offset] === 0) continue;
      const [left, right] = [Math.max(0, x - 1), Math.min(width - 1, x + 1)];
      for (let row = Math.max(0, y - 1); row <= y + 1 && row < height; row++) {
        for (let index = row * width + left; index <= row * width + right; index++) {
          sampleCount += 1 - membership[index];
          membership[index] = 1;
        }
      }
    }
  }
  const offsets = new Int32Array(sampleCount);
  const blocks = new Int32Array(sampleCount);
  for (let y = 0, offset = 0, index = 0; y < height; y++) {
    for (let x = 0; x < width; x++, offset++) {
      if (membership[offset] === 0) continue;
      offsets[index] = offset;
      blocks[index++] = (y >> BLOCK_SHIFT) * gridSize.width + (x >> BLOCK_SHIFT);
    }
  }
  return { gridSize, coverage, membership, offsets, blocks };
}
