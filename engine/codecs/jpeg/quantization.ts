import type { Plane } from '@/engine/codecs/planes';
import { BlockGrid, INDEX_BITS } from './BlockGrid';
import { getButterflyGain, loadBlock, transformBlock } from './forwardDct';
import { BLOCK_LENGTH, BLOCK_SIZE, ZIGZAG_POSITIONS } from './frame';

const DEAD_ZONE = 0.59;

export function quantizePlane(plane: Plane, steps: Uint16Array): BlockGrid {
  const blocks = new BlockGrid({
    width: Math.ceil(plane.width / BLOCK_SIZE),
    height: Math.ceil(plane.height / BLOCK_SIZE),
  });
  const factors = Float64Array.from(
    ZIGZAG_POSITIONS,
    (position, index) => 1 / (8 * getButterflyGain(position >> 3) * getButterflyGain(position & 7) * steps[index]),
  );
  const block = new Float64Array(BLOCK_LENGTH);
  for (let blockIndex = 0; blockIndex < blocks.blockCount; blockIndex++) {
    loadBlock(plane, (blockIndex % blocks.columnCount) * 8, Math.floor(blockIndex / blocks.columnCount) * 8, block);
    transformBlock(block);
    const entries = blocks.beginBlock();
    let end = blocks.acEntryCount;
    for (let index = 1; index < BLOCK_LENGTH; index++) {
      const value = block[ZIGZAG_POSITIONS[index]] * factors[index];
      if (Math.abs(value) >= DEAD_ZONE) entries[end++] = (Math.round(value) << INDEX_BITS) | index;
    }
    blocks.endBlock(blockIndex, Math.round(block[0] * factors[0]), end);
  }
  return blocks;
}
