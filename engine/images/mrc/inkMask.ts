import { createBilevelBitmap, getBilevelRowLength } from '@/engine/codecs/bilevel';
import type { BilevelBitmap } from '@/engine/codecs/bitmap';
import { processIndexes } from '@/engine/codecs/kernels';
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

function thresholdRow(
  y: number,
  data: Uint8Array,
  width: number,
  thresholds: Uint8Array,
  isTextured: boolean,
  mask: Uint8Array,
  rowLength: number,
): void {
  const canFilterRow = (y + FILTER_RADIUS) * width < data.length && y >= FILTER_RADIUS && !isTextured;
  const firstBlock = ((y / MASK_BLOCK_SIZE) | 0) * rowLength;
  for (let column = 0; column < rowLength; column++) {
    const threshold = thresholds[firstBlock + column];
    if (threshold === NO_INK) continue;
    const left = column * MASK_BLOCK_SIZE;
    const right = Math.min(width, left + MASK_BLOCK_SIZE);
    const canFilter = right + FILTER_RADIUS <= width && left > 0 && canFilterRow;
    let bits = 0;
    for (let offset = y * width + left, end = y * width + right; offset < end; offset++) {
      let value = data[offset];
      if (canFilter) value = sharpenPixel(data, offset, width);
      bits = (bits << 1) | ((value - threshold) >>> 31);
    }
    mask[y * rowLength + column] = bits << (MASK_BLOCK_SIZE - (right - left));
  }
}

export function findInkMask(luma: Plane, halfLuma: Plane, isTextured: boolean): BilevelBitmap {
  const { width, height, data } = luma;
  const thresholds = computeThresholds(halfLuma, isTextured);
  const mask = createBilevelBitmap(luma);
  processIndexes(height, thresholdRow, data, width | 0, thresholds, isTextured, mask.data, getBilevelRowLength(width));
  return mask;
}
