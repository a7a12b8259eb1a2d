import { createBilevelBitmap, getBilevelRowLength } from '@/engine/codecs/bilevel';
import type { BilevelBitmap } from '@/engine/codecs/bitmap';
import { LANE_MASK, LANE_ONES, createDataView } from '@/engine/codecs/integers';
import type { Plane } from '@/engine/codecs/planes';
import { MASK_BLOCK_SIZE } from './blocks';
import { NO_INK, computeThresholds } from './thresholds';

const FILTER_RADIUS = 2;
/** The filter's gain. */
const CENTER_WEIGHT = 4;
/** A lane that starts at this power of two keeps its bit unless a subtraction takes it lower. */
const SIGN_SHIFT = 14;

/** Returns the sample at `offset` in the high lane, and the one two after it in the low lane. */
function readLanes(source: DataView, offset: number): number {
  return (source.getInt32(offset) >> 8) & LANE_MASK;
}

/** Sums the four samples `distance` away from each of the two that `readLanes` returns. */
function sumNeighbours(source: DataView, offset: number, width: number, distance: number): number {
  const horizontalSums = readLanes(source, offset - distance) + readLanes(source, offset + distance);
  return horizontalSums + readLanes(source, offset - distance * width) + readLanes(source, offset + distance * width);
}

/**
 * Thresholds eight samples, two at a time, after a band-pass filter. That boosts detail of the width of a stroke, which
 * keeps hairlines beside heavy stems and small counters open, more than single-pixel noise, which costs bytes.
 */
function thresholdSharpened(source: DataView, start: number, width: number, threshold: number): number {
  const limits = Math.imul((1 << SIGN_SHIFT) + CENTER_WEIGHT * threshold - 1, LANE_ONES);
  let bits = 0;
  for (let pair = 0; pair < MASK_BLOCK_SIZE / 2; pair++) {
    const x = pair + (pair & 2);
    const offset = start + x;
    const detail = sumNeighbours(source, offset, width, 1) - sumNeighbours(source, offset, width, 2);
    const inkLanes = ((limits - CENTER_WEIGHT * readLanes(source, offset) - detail) >> SIGN_SHIFT) & LANE_ONES;
    bits |= (((inkLanes >> 14) | inkLanes) & 0b101) << (5 - x);
  }
  return bits;
}

function thresholdSamples(source: DataView, start: number, count: number, threshold: number): number {
  let bits = 0;
  for (let x = 0; x < count; x++) bits |= ((source.getUint8(start + x) - threshold) >>> 31) << (7 - x);
  return bits;
}

function thresholdRow(
  y: number,
  source: DataView,
  width: number,
  thresholds: Uint8Array,
  canFilterRow: boolean,
  mask: Uint8Array,
): void {
  const rowLength = getBilevelRowLength(width);
  const firstBlock = ((y / MASK_BLOCK_SIZE) | 0) * rowLength;
  for (let column = 0; column < rowLength; column++) {
    const threshold = thresholds[firstBlock + column];
    if (threshold === NO_INK) continue;
    const left = column * MASK_BLOCK_SIZE;
    const canFilter = left + MASK_BLOCK_SIZE + FILTER_RADIUS < width && left > 0 && canFilterRow;
    mask[y * rowLength + column] = canFilter
      ? thresholdSharpened(source, y * width + left, width, threshold)
      : thresholdSamples(source, y * width + left, Math.min(MASK_BLOCK_SIZE, width - left), threshold);
  }
}

export function findInkMask(luma: Plane, halfLuma: Plane, isTextured: boolean): BilevelBitmap {
  const { width, height } = luma;
  const source = createDataView(luma.data);
  const thresholds = computeThresholds(halfLuma, isTextured);
  const mask = createBilevelBitmap(luma);
  for (let y = 0; y < height; y++) {
    const canFilterRow = y >= FILTER_RADIUS && y + FILTER_RADIUS < height && !isTextured;
    thresholdRow(y, source, width | 0, thresholds, canFilterRow, mask.data);
  }
  return mask;
}
