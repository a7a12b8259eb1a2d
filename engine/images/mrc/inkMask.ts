import { createBilevelBitmap, getBilevelRowLength } from '@/engine/codecs/bilevel';
import type { BilevelBitmap } from '@/engine/codecs/bitmap';
import type { Plane } from '@/engine/codecs/planes';
import { MASK_BLOCK_SIZE } from './blocks';
import { NO_INK, computeThresholds } from './thresholds';

const FILTER_RADIUS = 2;

/**
 * A band-pass filter. It boosts detail of the width of a stroke, which keeps hairlines
 * beside heavy stems and small counters open, more than single-pixel noise, which costs bytes.
 */
function sharpenPixel(data: Uint8Array, offset: number, width: number): number {
  const nearSum = data[offset - 1] + data[offset + 1] + data[offset - width] + data[offset + width];
  const farSum = data[offset - 2] + data[offset + 2] + data[offset - 2 * width] + data[offset + 2 * width];
  return (4 * data[offset] + nearSum - farSum) >> 2;
}

export function findInkMask(luma: Plane, halfLuma: Plane, isTextured: boolean): BilevelBitmap {
  const { width, height, data } = luma;
  const thresholds = computeThresholds(halfLuma, isTextured);
  const mask = createBilevelBitmap(luma);
  const rowLength = getBilevelRowLength(width);
  for (let y = 0; y < height; y++) {
    const isInnerRow = y >= FILTER_RADIUS && y < height - FILTER_RADIUS;
    const firstBlock = Math.floor(y / MASK_BLOCK_SIZE) * rowLength;
    for (let column = 0; column < rowLength; column++) {
      const threshold = thresholds[firstBlock + column];
      if (threshold === NO_INK) continue;
      const left = column * MASK_BLOCK_SIZE;
      const right = Math.min(width, left + MASK_BLOCK_SIZE);
      const canFilter = !isTextured && isInnerRow && left > 0 && right + FILTER_RADIUS <= width;
      let bits = 0;
      for (let offset = y * width + left; offset < y * width + right; offset++) {
        const value = canFilter ? sharpenPixel(data, offset, width) : data[offset];
        bits = (bits << 1) | ((value - threshold) >>> 31);
      }
      mask.data[y * rowLength + column] = bits << (MASK_BLOCK_SIZE - (right - left));
    }
  }
  return mask;
}
