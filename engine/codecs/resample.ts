// Both passes filter the four samples of a 32-bit word at once: the even bytes in the two 16-bit lanes of one sum, and
// the odd bytes in those of another.
import type { Rect, Size } from '@/domain/geometry';
import type { Bitmap } from './bitmap';
import { createBitmap } from './channels';
import { LANE_MASK, LANE_ONES, WORD_BYTES, createDataView } from './integers';
import { extractPlane, getBounds, interleavePlanes, listIndexes, type PlanarImage, type Plane } from './planes';
import { WEIGHT_BITS, createResampleFilter } from './resampleFilter';

/** Keeps a lane positive where the negative weights undershoot black. */
const LANE_BIAS = 128;
const INITIAL_SUMS = (LANE_BIAS + 0.5) * (1 << WEIGHT_BITS) * LANE_ONES;

function scaleLanes(word: number, weight: number): number {
  return Math.imul(word & LANE_MASK, weight);
}

/** Returns each lane's sample, clamped to a byte. */
function clampLanes(sums: number): number {
  // Each lane becomes its sample plus 256. Bit 8 is then set if the sample is in range, and bit 9 if it is above.
  const values = (((sums >>> WEIGHT_BITS) & (511 * LANE_ONES)) + (256 - LANE_BIAS) * LANE_ONES) | 0;
  return (values & Math.imul((values >> 8) & LANE_ONES, 255)) | Math.imul((values >> 9) & LANE_ONES, 255);
}

/** Paper, screenshots and chroma mostly repeat, and then need no arithmetic. */
function isWordRepeated(source: DataView, start: number, stride: number, count: number): boolean {
  const word = source.getInt32(start, true);
  let offset = start + Math.imul(count - 1, stride);
  while (offset > start && source.getInt32(offset, true) === word) offset -= stride;
  return offset === start;
}

/** Returns the weighted sum of the `tapCount` words that start at `start`, `stride` bytes apart. */
function filterWord(
  source: DataView,
  start: number,
  stride: number,
  weights: Int16Array,
  firstTap: number,
  tapCount: number,
): number {
  if (isWordRepeated(source, start, stride, tapCount)) return source.getInt32(start, true);
  let evenSums = INITIAL_SUMS;
  let oddSums = INITIAL_SUMS;
  for (let tap = firstTap, endTap = tap + tapCount, offset = start; tap < endTap; tap += 2, offset += 2 * stride) {
    const first = source.getInt32(offset, true);
    const second = source.getInt32(offset + stride, true);
    evenSums = (evenSums + scaleLanes(first, weights[tap]) + scaleLanes(second, weights[tap + 1])) | 0;
    oddSums = (oddSums + scaleLanes(first >> 8, weights[tap]) + scaleLanes(second >> 8, weights[tap + 1])) | 0;
  }
  return clampLanes(evenSums) | (clampLanes(oddSums) << 8);
}

function scatterWord(word: number, output: Uint8Array, offset: number, stride: number): void {
  output[offset] = word;
  output[offset + stride] = word >> 8;
  output[offset + 2 * stride] = word >> 16;
  output[offset + 3 * stride] = word >> 24;
}

/** Filters the source's bytes from `startX` to `endX` for output row `y`, into one byte of each word of `rows`. */
function filterVertically(
  source: DataView,
  rowLength: number,
  startX: number,
  endX: number,
  tapCount: number,
  starts: Int32Array,
  weights: Int16Array,
  y: number,
  rows: Uint8Array,
): void {
  const firstTap = y * tapCount;
  const rowOffset = starts[y] * rowLength;
  const rowIndex = y % WORD_BYTES;
  const lastX = Math.max(0, rowLength - WORD_BYTES);
  for (let wordX = startX; wordX < endX; wordX += WORD_BYTES) {
    const x = Math.min(wordX, lastX);
    const word = filterWord(source, rowOffset + x, rowLength, weights, firstTap, tapCount);
    scatterWord(word, rows, x * WORD_BYTES + rowIndex, WORD_BYTES);
  }
}

/** Filters one channel of the four interleaved `rows` into four consecutive rows of `output`. */
function filterHorizontally(
  rows: DataView,
  channel: number,
  channelCount: number,
  tapCount: number,
  starts: Int32Array,
  weights: Int16Array,
  output: Uint8Array,
): void {
  const width = starts.length;
  const stride = channelCount * WORD_BYTES;
  const channelOffset = channel * WORD_BYTES;
  for (let x = 0, tap = 0; x < width; x++, tap += tapCount) {
    const start = Math.imul(starts[x], stride) + channelOffset;
    scatterWord(filterWord(rows, start, stride, weights, tap, tapCount), output, x, width);
  }
}

function padBytes(bytes: Uint8Array, minLength: number): Uint8Array {
  if (bytes.length >= minLength) return bytes;
  const padded = new Uint8Array(minLength);
  padded.set(bytes);
  return padded;
}

/** Returns one plane for each of `channels`. `region` is in pixels of `bitmap` and may be fractional. */
function resampleChannels(bitmap: Bitmap, channels: number[], { width, height }: Size, region: Rect): Plane[] {
  const { channelCount } = bitmap;
  const isAligned = Number.isInteger(region.x) && Number.isInteger(region.y);
  if (isAligned && width === region.width && height === region.height) {
    const { data } = cropBitmap(bitmap, region);
    return channels.map((channel) => extractPlane(data, region, channelCount, channel));
  }
  const horizontal = createResampleFilter(bitmap.width, region.x, region.width, width);
  const vertical = createResampleFilter(bitmap.height, region.y, region.height, height);
  const rowLength = (bitmap.width * channelCount) | 0;
  const startX = horizontal.starts[0] * channelCount;
  const endX = Math.min(rowLength, (horizontal.starts[width - 1] + horizontal.tapCount) * channelCount);
  // A bitmap narrower than a word, or lower than the filter, is read past its end.
  const readLength = Math.max(bitmap.height, vertical.tapCount) * rowLength + Math.max(0, WORD_BYTES - rowLength);
  const source = createDataView(padBytes(bitmap.data, readLength));
  const rows = new Uint8Array(Math.max(bitmap.width, horizontal.tapCount) * channelCount * WORD_BYTES);
  const [rowWords, outputRows] = [createDataView(rows), new Uint8Array(width * WORD_BYTES)];
  const planes = channels.map(() => createBitmap({ width, height }, 1));
  for (let top = 0; top < height; top += WORD_BYTES) {
    const bottom = Math.min(height, top + WORD_BYTES);
    for (let y = top; y < bottom; y++) {
      filterVertically(source, rowLength, startX, endX, vertical.tapCount, vertical.starts, vertical.weights, y, rows);
    }
    channels.forEach((channel, index) => {
      const { tapCount, starts, weights } = horizontal;
      filterHorizontally(rowWords, channel, channelCount, tapCount, starts, weights, outputRows);
      planes[index].data.set(outputRows.subarray(0, (bottom - top) * width), top * width);
    });
  }
  return planes;
}

/** `region` is in pixels of `plane` and may be fractional. */
export function resamplePlane(plane: Plane, size: Size, region = getBounds(plane)): Plane {
  return resampleChannels(plane, [0], size, region)[0];
}

/** Returns `bitmap` itself when it already has that size. Alpha is filtered like any other channel. */
export function resampleBitmap(bitmap: Bitmap, size: Size): Bitmap {
  if (size.width === bitmap.width && size.height === bitmap.height) return bitmap;
  return interleavePlanes(resampleChannels(bitmap, listIndexes(bitmap.channelCount), size, getBounds(bitmap)));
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

/** Wraps interleaved components. */
export function createInterleavedImage(bitmap: Bitmap): PlanarImage {
  const { width, height, channelCount } = bitmap;
  const readPlanes: PlanarImage['readPlanes'] = (indexes, size, region) =>
    resampleChannels(bitmap, indexes, size, region);
  return { width, height, planeCount: channelCount, isYcc: false, readPlanes };
}

/** Wraps colour components that are already decoded. */
export function createPlanarImage(planes: Plane[]): PlanarImage {
  const [{ width, height }] = planes;
  const readPlanes: PlanarImage['readPlanes'] = (indexes, size, region) =>
    indexes.map((index) => resamplePlane(planes[index], size, region));
  return { width, height, planeCount: planes.length, isYcc: false, readPlanes };
}
