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

/** Returns 1 for each covered sample and its eight neighbours. */
function dilateCoverage({ width, height, data }: Plane): Uint8Array {
  // A spare row above and below takes the writes from the first and last rows.
  const padded = new Uint8Array(data.length + 2 * width);
  for (let y = 0, offset = 0; y < height; y++) {
    for (let x = 0; x < width; x++, offset++) {
      if (data[offset] === 0) continue;
      const leftStep = x > 0 ? 1 : 0;
      const rightStep = x < width - 1 ? 1 : 0;
      for (let middle = offset; middle <= offset + 2 * width; middle += width) {
        padded[middle - leftStep] = padded[middle] = padded[middle + rightStep] = 1;
      }
    }
  }
  return padded.subarray(width, width + data.length);
}

function countMembers(membership: Uint8Array): number {
  let count = 0;
  for (let offset = 0; offset < membership.length; offset++) count += membership[offset];
  return count;
}

export function findInkRegion(coverage: Plane): InkRegion {
  const { width, height } = coverage;
  const gridSize = divideSize(coverage, BLOCK_SIZE);
  const membership = dilateCoverage(coverage);
  const offsets = new Int32Array(countMembers(membership));
  const blocks = new Int32Array(offsets.length);
  const region = { gridSize, coverage: coverage.data, membership, offsets, blocks };
  for (let y = 0, offset = 0, index = 0; y < height; y++) {
    const firstBlock = (y >> BLOCK_SHIFT) * gridSize.width;
    for (let x = 0; x < width; x++, offset++) {
      if (membership[offset] === 0) continue;
      offsets[index] = offset;
      blocks[index++] = firstBlock + (x >> BLOCK_SHIFT);
    }
  }
  return region;
}
