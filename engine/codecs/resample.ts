import type { Rect, Size } from '@/domain/geometry';
import { clampNumber } from '@/domain/numbers';
import type { Bitmap } from './bitmap';

/** For each output sample: `tapCount` fixed-point weights for the source samples from `starts[index]`. */
interface Filter {
  tapCount: number;
  starts: Int32Array;
  weights: Int32Array;
}

const KERNEL_RADIUS = 2;
const WEIGHT_BITS = 14;
/** The fraction bits that a sample keeps between the two passes. */
const ROW_BITS = 6;

/** The Catmull-Rom spline: sharper than a box or triangle, with less ringing than Lanczos. */
function evaluateKernel(distance: number): number {
  const x = Math.abs(distance);
  if (x < 1) return (1.5 * x - 2.5) * x * x + 1;
  return x < KERNEL_RADIUS ? ((2.5 - 0.5 * x) * x - 4) * x + 2 : 0;
}

function createFilter(sourceLength: number, length: number): Filter {
  const ratio = sourceLength / length;
  const stretch = Math.max(1, ratio);
  const tapCount = Math.min(sourceLength, Math.ceil(2 * KERNEL_RADIUS * stretch));
  const starts = new Int32Array(length);
  const weights = new Int32Array(length * tapCount);
  for (let index = 0; index < length; index++) {
    const center = (index + 0.5) * ratio - 0.5;
    const start = clampNumber(Math.floor(center - KERNEL_RADIUS * stretch) + 1, 0, sourceLength - tapCount);
    starts[index] = start;
    let total = 0;
    for (let tap = 0; tap < tapCount; tap++) total += evaluateKernel((start + tap - center) / stretch);
    // Rounding the running sum makes the weights add up to exactly one, so a flat colour stays the same.
    let sum = 0;
    for (let tap = 0; tap < tapCount; tap++) {
      const roundedSum = Math.round(sum);
      sum += (evaluateKernel((start + tap - center) / stretch) / total) * (1 << WEIGHT_BITS);
      weights[index * tapCount + tap] = Math.round(sum) - roundedSum;
    }
  }
  return { tapCount, starts, weights };
}

function filterColumns(source: Uint8Array, filter: Filter, y: number, row: Int32Array): void {
  const { length } = row;
  row.fill(0);
  for (let tap = 0; tap < filter.tapCount; tap++) {
    const weight = filter.weights[y * filter.tapCount + tap];
    const offset = (filter.starts[y] + tap) * length;
    if (weight !== 0) for (let x = 0; x < length; x++) row[x] += source[offset + x] * weight;
  }
}

function filterRow(row: Int32Array, filter: Filter, channelCount: number, output: Uint8ClampedArray): void {
  const { tapCount, starts, weights } = filter;
  for (let x = 0; x < starts.length; x++) {
    for (let channel = 0; channel < channelCount; channel++) {
      let sum = 1 << (WEIGHT_BITS + ROW_BITS - 1);
      for (let tap = 0, offset = starts[x] * channelCount + channel; tap < tapCount; tap++, offset += channelCount) {
        sum += (row[offset] >> (WEIGHT_BITS - ROW_BITS)) * weights[x * tapCount + tap];
      }
      output[x * channelCount + channel] = sum >> (WEIGHT_BITS + ROW_BITS);
    }
  }
}

/** Returns `bitmap` itself when it already has that size. Alpha is filtered like any other channel. */
export function resampleBitmap(bitmap: Bitmap, { width, height }: Size): Bitmap {
  if (width === bitmap.width && height === bitmap.height) return bitmap;
  const { channelCount } = bitmap;
  const horizontalFilter = createFilter(bitmap.width, width);
  const verticalFilter = createFilter(bitmap.height, height);
  const rowLength = width * channelCount;
  const data = new Uint8Array(rowLength * height);
  const row = new Int32Array(bitmap.width * channelCount);
  for (let y = 0; y < height; y++) {
    filterColumns(bitmap.data, verticalFilter, y, row);
    filterRow(row, horizontalFilter, channelCount, new Uint8ClampedArray(data.buffer, y * rowLength, rowLength));
  }
  return { width, height, channelCount, data };
}

/** `rect` is in whole pixels from the top left, and lies inside `bitmap`. */
export function cropBitmap(bitmap: Bitmap, { x, y, width, height }: Rect): Bitmap {
  if (width === bitmap.width && height === bitmap.height) return bitmap;
  const { channelCount } = bitmap;
  const rowLength = width * channelCount;
  const data = new Uint8Array(rowLength * height);
  for (let row = 0; row < height; row++) {
    const offset = ((y + row) * bitmap.width + x) * channelCount;
    data.set(bitmap.data.subarray(offset, offset + rowLength), row * rowLength);
  }
  return { width, height, channelCount, data };
}
