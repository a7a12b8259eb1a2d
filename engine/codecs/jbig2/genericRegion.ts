// Generic region coding with template 0: ITU-T T.88, 6.2.
import type { Point } from '@/domain/geometry';
import { getBilevelRowLength } from '@/engine/codecs/bilevel';
import type { BilevelBitmap } from '@/engine/codecs/bitmap';
import { ArithmeticEncoder } from './ArithmeticEncoder';

const CONTEXT_COUNT = 1 << 16;

/** Moves bit N of a byte to bit 4N, so that four bytes interleave into one nibble for each pixel. */
const SPREAD_BITS = Int32Array.from({ length: 256 }, (_, byte) => parseInt(byte.toString(2), 16));

/** A bitmap with white margins, so that reading a context pixel needs no bounds check. */
interface PaddedBitmap {
  data: Uint8Array;
  stride: number;
  /** The offset of the byte that holds pixel 0,0. */
  origin: number;
}

export function padBitmap({ width, height, data }: BilevelBitmap, marginPixels: number): PaddedBitmap {
  const rowLength = getBilevelRowLength(width);
  const stride = rowLength + getBilevelRowLength(marginPixels) + 1;
  const origin = (marginPixels + 1) * stride;
  const padded = new Uint8Array(origin + (height + 1) * stride);
  const lastByteMask = 0xff << (rowLength * 8 - width);
  for (let y = 0; y < height; y++) {
    padded.set(data.subarray(y * rowLength, (y + 1) * rowLength), origin + y * stride);
    padded[origin + y * stride + rowLength - 1] &= lastByteMask;
  }
  return { data: padded, stride, origin };
}

/** Returns the eight pixels that start `bitOffset` bits from the byte at `offset`. */
export function readEightPixels(data: Uint8Array, offset: number, bitOffset: number): number {
  const start = offset + (bitOffset >> 3);
  return (((data[start] << 8) | data[start + 1]) >> (8 - (bitOffset & 7))) & 0xff;
}

/** Records, for each byte column, the first row whose contexts no black pixel of `row` can reach. */
function markBlackBytes(row: Uint8Array, whiteFromRows: Int32Array, y: number, marginPixels: number): void {
  const marginBytes = getBilevelRowLength(marginPixels);
  for (let column = 0; column < whiteFromRows.length; column++) {
    if (row[column] === 0) continue;
    for (let index = Math.max(0, column - marginBytes); index <= column + marginBytes; index++) {
      whiteFromRows[index] = y + marginPixels + 1;
    }
  }
}

/** Context numbers differ from the standard's, which only typical prediction would observe. */
function encodeRow(
  y: number,
  encoder: ArithmeticEncoder,
  data: Uint8Array,
  rowOffset: number,
  stride: number,
  width: number,
  adaptiveOffsets: Int32Array,
  whiteFromRows: Int32Array,
): void {
  let whiteRunLength = 0;
  for (let x = 0, offset = rowOffset; x < width; x += 8, offset++) {
    const pixelCount = Math.min(8, width - x);
    if (whiteFromRows[x >> 3] <= y) {
      whiteRunLength += pixelCount;
      continue;
    }
    const above = offset - stride;
    const top = above - stride;
    // Each window holds the pixels of its row that the contexts of these eight pixels read.
    const topWindow = ((data[top - 1] & 1) << 9) | (data[top] << 1) | (data[top + 1] >> 7);
    const aboveWindow = ((data[above - 1] & 3) << 10) | (data[above] << 2) | (data[above + 1] >> 6);
    const rowWindow = ((data[offset - 1] & 15) << 8) | data[offset];
    const adaptiveNibbles =
      SPREAD_BITS[readEightPixels(data, offset, adaptiveOffsets[0])] |
      (SPREAD_BITS[readEightPixels(data, offset, adaptiveOffsets[1])] << 1) |
      (SPREAD_BITS[readEightPixels(data, offset, adaptiveOffsets[2])] << 2) |
      (SPREAD_BITS[readEightPixels(data, offset, adaptiveOffsets[3])] << 3);
    if ((topWindow | aboveWindow | rowWindow | adaptiveNibbles) === 0) {
      whiteRunLength += pixelCount;
      continue;
    }
    if (whiteRunLength > 0) encoder.encodeRun(0, 0, whiteRunLength);
    whiteRunLength = 0;
    for (let shift = 7; shift >= 8 - pixelCount; shift--) {
      const context =
        (((topWindow >> shift) & 7) << 13) |
        (((aboveWindow >> shift) & 31) << 8) |
        (((rowWindow >> (shift + 1)) & 15) << 4) |
        ((adaptiveNibbles >> (shift * 4)) & 15);
      encoder.encodeBit(context, (rowWindow >> shift) & 1);
    }
  }
  encoder.encodeRun(0, 0, whiteRunLength);
}

export function encodeGenericRegion(bitmap: BilevelBitmap, adaptivePixels: readonly Point[]): Uint8Array {
  const encoder = new ArithmeticEncoder(CONTEXT_COUNT);
  const marginPixels = Math.max(2, ...adaptivePixels.flatMap(({ x, y }) => [Math.abs(x), -y]));
  const { data, stride, origin } = padBitmap(bitmap, marginPixels);
  const adaptiveOffsets = Int32Array.from(adaptivePixels, ({ x, y }) => y * stride * 8 + x);
  const whiteFromRows = new Int32Array(stride);
  for (let y = 0, offset = origin; y < bitmap.height; y++, offset += stride) {
    markBlackBytes(data.subarray(offset), whiteFromRows, y, marginPixels);
    encodeRow(y, encoder, data, offset, stride, bitmap.width | 0, adaptiveOffsets, whiteFromRows);
  }
  return encoder.finishStream();
}
