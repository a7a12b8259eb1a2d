import type { Size } from '@/domain/geometry';
import { clampNumber } from '@/domain/numbers';
import { createRgbBitmap, type RgbBitmap } from './rgbBitmap';

/** Morphology packs a pixel into one integer, with a spare bit above each channel, and treats all three at once. */
const CHANNEL_SHIFT = 9;
const SPARE_BITS = 0b100000000_100000000_100000000;
const CHANNEL_BITS = 0b011111111_011111111_011111111;

function packColor(red: number, green: number, blue: number): number {
  return red | (green << CHANNEL_SHIFT) | (blue << (2 * CHANNEL_SHIFT));
}

/** A spare bit survives the subtraction exactly when that channel of `first` is not the smaller. */
function getChannelMaximums(first: number, second: number): number {
  const survivors = ((first | SPARE_BITS) - second) & SPARE_BITS;
  const firstMask = survivors - (survivors >> 8);
  return (first & firstMask) | (second & ~firstMask);
}

/** Replaces each colour by the maximums over the `count` colours that start at it. Each pass doubles the span. */
function spreadMaximums(colors: Int32Array, count: number, stride: number): void {
  for (let span = 1; span < count; span *= 2) {
    const distance = Math.min(span, count - span) * stride;
    for (let index = 0, end = colors.length - distance; index < end; index++) {
      colors[index] = getChannelMaximums(colors[index], colors[index + distance]);
    }
  }
}

function dilateAndInvert(colors: Int32Array, { width, height }: Size, radius: number): void {
  const paddedWidth = width + 2 * radius;
  const padded = new Int32Array(paddedWidth * (height + 2 * radius));
  for (let y = 0; y < height; y++)
    padded.set(colors.subarray(y * width, (y + 1) * width), (y + radius) * paddedWidth + radius);
  spreadMaximums(padded, 2 * radius + 1, 1);
  spreadMaximums(padded, 2 * radius + 1, paddedWidth);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) colors[y * width + x] = padded[y * paddedWidth + x] ^ CHANNEL_BITS;
  }
}

function packColors({ data }: RgbBitmap): Int32Array {
  const colors = new Int32Array(data.length / 3);
  for (let index = 0; index < colors.length; index++)
    colors[index] = packColor(data[index * 3], data[index * 3 + 1], data[index * 3 + 2]);
  return colors;
}

function unpackColors(colors: Int32Array, { data }: RgbBitmap): void {
  for (let index = 0; index < colors.length; index++) {
    data[index * 3] = colors[index];
    data[index * 3 + 1] = colors[index] >> CHANNEL_SHIFT;
    data[index * 3 + 2] = colors[index] >> (2 * CHANNEL_SHIFT);
  }
}

/** Morphological closing: removes dark marks up to 2 x `radius` wide and leaves larger edges where they are. */
export function closeBitmap(bitmap: RgbBitmap, radius: number): RgbBitmap {
  const colors = packColors(bitmap);
  dilateAndInvert(colors, bitmap, radius);
  dilateAndInvert(colors, bitmap, radius);
  const closed = createRgbBitmap(bitmap);
  unpackColors(colors, closed);
  return closed;
}

function blurRow(sums: Float64Array, output: Float32Array, start: number, radius: number): void {
  const lastX = sums.length - 1;
  const weight = 1 / (2 * radius + 1) ** 2;
  let sum = sums[0] * (radius + 1);
  for (let x = 0; x < radius; x++) sum += sums[Math.min(x, lastX)];
  for (let x = 0; x <= lastX; x++) {
    sum += sums[x + radius > lastX ? lastX : x + radius] - sums[x > radius ? x - radius - 1 : 0];
    output[start + x] = sum * weight;
  }
}

/** Box blur of a plane with one value per pixel. */
export function blurPlane(values: Float32Array, { width, height }: Size, radius: number): Float32Array {
  const output = new Float32Array(values.length);
  const columnSums = new Float64Array(width);
  for (let y = -radius - 1; y < radius; y++) {
    const row = clampNumber(y, 0, height - 1) * width;
    for (let x = 0; x < width; x++) columnSums[x] += values[row + x];
  }
  for (let y = 0; y < height; y++) {
    const enteringRow = Math.min(y + radius, height - 1) * width;
    const leavingRow = Math.max(y - radius - 1, 0) * width;
    for (let x = 0; x < width; x++) columnSums[x] += values[enteringRow + x] - values[leavingRow + x];
    blurRow(columnSums, output, y * width, radius);
  }
  return output;
}
