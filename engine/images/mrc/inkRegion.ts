import type { Size } from '@/domain/geometry';
import { getBilevelRowLength } from '@/engine/codecs/bilevel';
import type { BilevelBitmap } from '@/engine/codecs/bitmap';
import { createBitmap } from '@/engine/codecs/channels';
import { WORD_BYTES, createDataView } from '@/engine/codecs/integers';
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

/**
 * Appends, from `startIndex`, each sample of row `y` that is covered or has a covered sample among its eight
 * neighbours. Returns the next index.
 */
function listRowMembers(y: number, coverage: DataView, width: number, region: InkRegion, startIndex: number): number {
  const { membership, offsets, blocks } = region;
  const start = y * width;
  const end = start + width;
  const above = y > 0 ? width : 0;
  const below = end < membership.length ? width : 0;
  const firstBlock = (y >> BLOCK_SHIFT) * ((width + BLOCK_SIZE - 1) >> BLOCK_SHIFT);
  let index = startIndex;
  for (let wordStart = start, member = start; wordStart < end; wordStart += WORD_BYTES) {
    const offset = Math.min(wordStart, end - WORD_BYTES);
    const word = coverage.getInt32(offset - above) | coverage.getInt32(offset) | coverage.getInt32(offset + below);
    if (word === 0) continue;
    // Every sample of a word between two covered ones is a neighbour of one of them.
    const firstCovered = offset + (Math.clz32(word) >> 3);
    const lastCovered = offset + (Math.clz32(word & -word) >> 3);
    for (member = Math.max(member, firstCovered - 1); member <= lastCovered + 1 && member < end; member++) {
      membership[member] = 1;
      offsets[index] = member;
      blocks[index++] = firstBlock + ((member - start) >> BLOCK_SHIFT);
    }
  }
  return index;
}

export function findInkRegion({ width, height, data }: Plane): InkRegion {
  // The lists have room for every sample, but memory that is never written is not committed.
  const [offsets, blocks] = [new Int32Array(data.length), new Int32Array(data.length)];
  const gridSize = divideSize({ width, height }, BLOCK_SIZE);
  const region = { gridSize, coverage: data, membership: new Uint8Array(data.length), offsets, blocks };
  const coverage = createDataView(data);
  let count = 0;
  for (let y = 0; y < height; y++) count = listRowMembers(y, coverage, width | 0, region, count);
  return { ...region, offsets: offsets.subarray(0, count), blocks: blocks.subarray(0, count) };
}
