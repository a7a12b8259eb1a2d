import type { Size } from '@/domain/geometry';
import { createBitmap } from '@/engine/codecs/channels';
import { LANE_MASK, LANE_ONES, WORD_BYTES, createDataView } from '@/engine/codecs/integers';
import { processIndexes } from '@/engine/codecs/kernels';
import type { Plane } from '@/engine/codecs/planes';

/** Paper and ink colours are estimated for each block of 4 x 4 samples of a layer. */
export const BLOCK_SHIFT = 2;
export const BLOCK_SIZE = 1 << BLOCK_SHIFT;
/** The side of a luma block in mask pixels, which makes it one byte wide. */
export const MASK_BLOCK_SIZE = 2 * BLOCK_SIZE;

export function divideSize({ width, height }: Size, divisor: number): Size {
  return { width: Math.ceil(width / divisor), height: Math.ceil(height / divisor) };
}

/** Returns the first sample of a block along one axis. The last block is moved back, so that it lies inside. */
export function getBlockStart(blockIndex: number, length: number): number {
  return Math.min(blockIndex << BLOCK_SHIFT, length - BLOCK_SIZE);
}

/** Returns the means of the left and the right 2 x 2 samples of two words, in one lane each. */
export function averageWords(top: number, bottom: number): number {
  const sums = (top & LANE_MASK) + ((top >> 8) & LANE_MASK) + (bottom & LANE_MASK) + ((bottom >> 8) & LANE_MASK);
  return ((sums + 2 * LANE_ONES) >> 2) & LANE_MASK;
}

function halveRow(y: number, source: DataView, width: number, height: number, output: Uint8Array): void {
  const last = (2 * y + 1) * width - 1;
  const below = 2 * y + 1 < height ? width : 0;
  let offset = 2 * y * width;
  let index = y * ((width + 1) >> 1);
  for (; offset + WORD_BYTES <= last; offset += WORD_BYTES) {
    const means = averageWords(source.getInt32(offset, true), source.getInt32(offset + below, true));
    output[index++] = means;
    output[index++] = means >> 16;
  }
  for (; offset <= last; offset += 2) {
    const right = Math.min(offset + 1, last);
    const topSum = source.getUint8(offset) + source.getUint8(right);
    output[index++] = (topSum + source.getUint8(offset + below) + source.getUint8(right + below) + 2) >> 2;
  }
}

/** Averages each 2 x 2 samples. */
export function halvePlane(plane: Plane): Plane {
  const half = createBitmap(divideSize(plane, 2), 1);
  processIndexes(half.height, halveRow, createDataView(plane.data), plane.width | 0, plane.height | 0, half.data);
  return half;
}
