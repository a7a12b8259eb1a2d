import type { Rect, Size } from '@/domain/geometry';
import { clampNumber } from '@/domain/numbers';
import type { Bitmap } from './bitmap';
import { createBitmap } from './channels';
import { processIndexes } from './kernels';
import { extractPlane, getBounds, interleavePlanes, splitPlanes, type PlanarImage, type Plane } from './planes';

/** For each output sample: `tapCount` fixed-point weights for the source samples from `starts[index]`. */
interface Filter {
  tapCount: number;
  starts: Int32Array;
  weights: Int16Array;
}

const KERNEL_RADIUS = 2;
const UPSAMPLING_SLOPE = -0.5;
/** Sharpens slightly, which offsets the blur that a viewer's interpolation adds to the smaller image. */
const DOWNSAMPLING_SLOPE = -0.85;
const WEIGHT_BITS = 11;
const OUTPUT_SHIFT = 2 * WEIGHT_BITS;
const OUTPUT_ROUNDING = 1 << (OUTPUT_SHIFT - 1);
/** Both passes filter four samples at a time, which loads each weight once for all four. */
const GROUP_SIZE = 4;

/** Keys' cubic convolution kernel. */
function evaluateKernel(distance: number, slope: number): number {
  const x = Math.abs(distance);
  if (x < 1) return ((slope + 2) * x - slope - 3) * x * x + 1;
  return x < KERNEL_RADIUS ? slope * (((x - 5) * x + 8) * x - 4) : 0;
}

/** Writes the taps of output sample `index`. `values` has room for one value for each tap. */
function writeTaps(
  index: number,
  starts: Int32Array,
  weights: Int16Array,
  values: Float64Array,
  regionStart: number,
  ratio: number,
  maxStart: number,
): void {
  const center = regionStart + (index + 0.5) * ratio - 0.5;
  const slope = ratio < 1 ? UPSAMPLING_SLOPE : DOWNSAMPLING_SLOPE;
  starts[index] = clampNumber(Math.floor(center - values.length * 0.5) + 1, 0, maxStart);
  let total = 0;
  for (let tap = 0; tap < values.length; tap++) {
    values[tap] = evaluateKernel((starts[index] + tap - center) / Math.max(1, ratio), slope);
    total += values[tap];
  }
  // Rounding the running sum makes the weights add up to exactly one, so a flat colour stays the same.
  for (let tap = 0, offset = index * values.length, sum = 0, assignedSum = 0; tap < values.length; tap++, offset++) {
    sum += values[tap];
    weights[offset] = Math.round((sum / total) * (1 << WEIGHT_BITS)) - assignedSum;
    assignedSum += weights[offset];
  }
}

function createFilter(sourceLength: number, regionStart: number, regionLength: number, length: number): Filter {
  const ratio = regionLength / length;
  const tapCount = Math.min(sourceLength, Math.round(2 * KERNEL_RADIUS * Math.max(1, ratio))) | 0;
  const [starts, weights] = [new Int32Array(length), new Int16Array(length * tapCount)];
  processIndexes(
    length,
    writeTaps,
    starts,
    weights,
    new Float64Array(tapCount),
    regionStart,
    ratio,
    sourceLength - tapCount,
  );
  return { tapCount, starts, weights };
}

/** Paper, screenshots and chroma mostly repeat from row to row, and then need no arithmetic. */
function isRepeatedDown(source: DataView, offset: number, width: number, rowCount: number): boolean {
  const samples = source.getInt32(offset, true);
  let row = 1;
  while (row < rowCount && source.getInt32((offset += width), true) === samples) row++;
  return row === rowCount;
}

/** Writes output row `y`, at the source's width, to every fourth element of `rows`. */
function filterVertically(
  source: DataView,
  width: number,
  tapCount: number,
  starts: Int32Array,
  weights: Int16Array,
  y: number,
  rows: Int32Array,
): void {
  const firstTap = y * tapCount;
  const rowOffset = starts[y] * width;
  const rowIndex = y % GROUP_SIZE;
  for (let groupX = 0; groupX < width; groupX += GROUP_SIZE) {
    const x = Math.min(groupX, width - GROUP_SIZE);
    const isRepeated = isRepeatedDown(source, rowOffset + x, width, tapCount);
    const endTap = firstTap + (isRepeated ? 1 : tapCount);
    let sum0 = 0;
    let sum1 = 0;
    let sum2 = 0;
    let sum3 = 0;
    for (let tap = firstTap, offset = rowOffset + x; tap < endTap; tap++, offset += width) {
      const samples = source.getInt32(offset, true);
      const weight = isRepeated ? 1 << WEIGHT_BITS : weights[tap];
      sum0 = (sum0 + Math.imul(samples & 0xff, weight)) | 0;
      sum1 = (sum1 + Math.imul((samples >> 8) & 0xff, weight)) | 0;
      sum2 = (sum2 + Math.imul((samples >> 16) & 0xff, weight)) | 0;
      sum3 = (sum3 + Math.imul(samples >>> 24, weight)) | 0;
    }
    const index = x * GROUP_SIZE + rowIndex;
    rows[index] = sum0;
    rows[index + GROUP_SIZE] = sum1;
    rows[index + 2 * GROUP_SIZE] = sum2;
    rows[index + 3 * GROUP_SIZE] = sum3;
  }
}

/** Filters four interleaved `rows` into four consecutive rows of `output`. */
function filterHorizontally(
  rows: Int32Array,
  tapCount: number,
  starts: Int32Array,
  weights: Int16Array,
  output: Uint8ClampedArray,
): void {
  const width = starts.length;
  for (let x = 0, tap = 0; x < width; x++) {
    let sum0 = OUTPUT_ROUNDING;
    let sum1 = OUTPUT_ROUNDING;
    let sum2 = OUTPUT_ROUNDING;
    let sum3 = OUTPUT_ROUNDING;
    for (let index = starts[x] * GROUP_SIZE, endTap = tap + tapCount; tap < endTap; tap++, index += GROUP_SIZE) {
      const weight = weights[tap];
      sum0 = (sum0 + Math.imul(rows[index], weight)) | 0;
      sum1 = (sum1 + Math.imul(rows[index + 1], weight)) | 0;
      sum2 = (sum2 + Math.imul(rows[index + 2], weight)) | 0;
      sum3 = (sum3 + Math.imul(rows[index + 3], weight)) | 0;
    }
    output[x] = sum0 >> OUTPUT_SHIFT;
    output[x + width] = sum1 >> OUTPUT_SHIFT;
    output[x + 2 * width] = sum2 >> OUTPUT_SHIFT;
    output[x + 3 * width] = sum3 >> OUTPUT_SHIFT;
  }
}

/** Repeats each column, so that the plane is at least one group wide. */
function resampleNarrowPlane(plane: Plane, size: Size, region: Rect): Plane {
  const data = Uint8Array.from({ length: plane.data.length * GROUP_SIZE }, (_, index) => plane.data[index >> 2]);
  const widenedRegion = { ...region, x: region.x * GROUP_SIZE, width: region.width * GROUP_SIZE };
  return resamplePlane({ ...plane, width: plane.width * GROUP_SIZE, data }, size, widenedRegion);
}

/** `region` is in pixels of `plane` and may be fractional. */
export function resamplePlane(plane: Plane, { width, height }: Size, region = getBounds(plane)): Plane {
  const isAligned = Number.isInteger(region.x) && Number.isInteger(region.y);
  if (isAligned && width === region.width && height === region.height) return cropBitmap(plane, region);
  if (plane.width < GROUP_SIZE) return resampleNarrowPlane(plane, { width, height }, region);
  const horizontal = createFilter(plane.width, region.x, region.width, width);
  const vertical = createFilter(plane.height, region.y, region.height, height);
  const source = new DataView(plane.data.buffer, plane.data.byteOffset, plane.data.length);
  const rows = new Int32Array(plane.width * GROUP_SIZE);
  const outputRows = new Uint8ClampedArray(width * GROUP_SIZE);
  const output = createBitmap({ width, height }, 1);
  for (let top = 0; top < height; top += GROUP_SIZE) {
    const bottom = Math.min(height, top + GROUP_SIZE);
    for (let y = top; y < bottom; y++) {
      filterVertically(source, plane.width | 0, vertical.tapCount, vertical.starts, vertical.weights, y, rows);
    }
    filterHorizontally(rows, horizontal.tapCount, horizontal.starts, horizontal.weights, outputRows);
    output.data.set(outputRows.subarray(0, (bottom - top) * width), top * width);
  }
  return output;
}

/** Returns `bitmap` itself when it already has that size. Alpha is filtered like any other channel. */
export function resampleBitmap(bitmap: Bitmap, size: Size): Bitmap {
  if (size.width === bitmap.width && size.height === bitmap.height) return bitmap;
  const planes = splitPlanes(bitmap.data, bitmap, bitmap.channelCount);
  return interleavePlanes(planes.map((plane) => resamplePlane(plane, size)));
}

/** `rect` is in whole pixels from the top left, and lies inside `bitmap`. */
export function cropBitmap(bitmap: Bitmap, { x, y, width, height }: Rect): Bitmap {
  if (width === bitmap.width && height === bitmap.height) return bitmap;
  const { channelCount } = bitmap;
  const rowLength = width * channelCount;
  const cropped = createBitmap({ width, height }, channelCount);
  for (let row = 0; row < height; row++) {
    const offset = ((y + row) * bitmap.width + x) * channelCount;
    cropped.data.set(bitmap.data.subarray(offset, offset + rowLength), row * rowLength);
  }
  return cropped;
}

/** Wraps interleaved components. It separates only the rows of the one plane that is being read. */
export function createInterleavedImage(samples: Uint8Array, { width, height }: Size, planeCount: number): PlanarImage {
  const readPlane = (planeIndex: number, size: Size, region: Rect): Plane => {
    const margin = KERNEL_RADIUS * Math.max(1, region.height / size.height);
    const top = Math.max(0, Math.floor(region.y - margin));
    const bottom = Math.min(height, Math.ceil(region.y + region.height + margin));
    const rows = samples.subarray(top * width * planeCount, bottom * width * planeCount);
    const plane = extractPlane(rows, { width, height: bottom - top }, planeCount, planeIndex);
    return resamplePlane(plane, size, { ...region, y: region.y - top });
  };
  return { width, height, planeCount, isYcc: false, readPlane };
}

/** Wraps colour components that are already decoded. */
export function createPlanarImage(planes: Plane[]): PlanarImage {
  const [{ width, height }] = planes;
  const readPlane = (index: number, size: Size, region: Rect): Plane => resamplePlane(planes[index], size, region);
  return { width, height, planeCount: planes.length, isYcc: false, readPlane };
}
