import type { Size } from '@/domain/geometry';
import { getBilevelRowLength } from '@/engine/codecs/bilevel';
import type { BilevelBitmap } from '@/engine/codecs/bitmap';
import { createBitmap } from '@/engine/codecs/channels';
import { processIndexes } from '@/engine/codecs/kernels';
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

function addRowCoverage(y: number, mask: Uint8Array, rowLength: number, coverage: Uint8Array, width: number): void {
  for (let column = 0; column < rowLength; column++) {
    let offset = (y >> 1) * width + column * 4;
    for (let bits = mask[y * rowLength + column]; bits !== 0; bits = (bits << 2) & 0xff) {
      coverage[offset++] += ((bits >> 7) + ((bits >> 6) & 1)) * (FULL_COVERAGE / 4);
    }
  }
}

/** Returns the coverage of each 2 x 2 pixels of `mask`. */
export function measureCoverage(mask: BilevelBitmap): Plane {
  const coverage = createBitmap(divideSize(mask, 2), 1);
  const rowLength = getBilevelRowLength(mask.width);
  processIndexes(mask.height, addRowCoverage, mask.data, rowLength, coverage.data, coverage.width | 0);
  return coverage;
}

/** Writes 1 for each sample of row `y` that is covered or has a covered sample among its eight neighbours. */
function dilateRow(y: number, coverage: Uint8Array, width: number, membership: Uint8Array): void {
  const start = y * width;
  const end = start + width;
  const above = y > 0 ? width : 0;
  const below = end < coverage.length ? width : 0;
  for (let offset = start; offset < end; offset++) {
    if ((coverage[offset - above] | coverage[offset] | coverage[offset + below]) === 0) continue;
    membership[Math.max(start, offset - 1)] = membership[offset] = membership[Math.min(end - 1, offset + 1)] = 1;
  }
}

/** Appends the members in row `y` to `offsets` and `blocks` from `startIndex`, and returns the next index. */
function listRowMembers(
  y: number,
  membership: Uint8Array,
  width: number,
  offsets: Int32Array,
  blocks: Int32Array,
  startIndex: number,
): number {
  const firstBlock = (y >> BLOCK_SHIFT) * ((width + BLOCK_SIZE - 1) >> BLOCK_SHIFT);
  let index = startIndex;
  for (let x = 0, offset = y * width; x < width; x++, offset++) {
    if (membership[offset] === 0) continue;
    offsets[index] = offset;
    blocks[index++] = firstBlock + (x >> BLOCK_SHIFT);
  }
  return index;
}

function countMembers(membership: Uint8Array): number {
  let count = 0;
  for (let offset = 0; offset < membership.length; offset++) count += membership[offset];
  return count;
}

export function findInkRegion(coverage: Plane): InkRegion {
  const width = coverage.width | 0;
  const membership = new Uint8Array(coverage.data.length);
  processIndexes(coverage.height, dilateRow, coverage.data, width, membership);
  const offsets = new Int32Array(countMembers(membership));
  const blocks = new Int32Array(offsets.length);
  for (let y = 0, index = 0; y < coverage.height; y++)
    index = listRowMembers(y, membership, width, offsets, blocks, index);
  return { gridSize: divideSize(coverage, BLOCK_SIZE), coverage: coverage.data, membership, offsets, blocks };
}
