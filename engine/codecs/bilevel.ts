import type { Size } from '@/domain/geometry';
import type { BilevelBitmap, Bitmap } from './bitmap';
import { convertToGrey, createBitmap } from './channels';

const MID_GREY = 128;
const DITHER_SAMPLE_ROW_STEP = 7;
const MAX_DITHER_PERIOD = 5;
const MIN_DITHER_RUN_FRACTION = 0.3;

export function getBilevelRowLength(width: number): number {
  return (width + 7) >> 3;
}

export function createBilevelBitmap({ width, height }: Size): BilevelBitmap {
  return { width, height, data: new Uint8Array(getBilevelRowLength(width) * height) };
}

/** A pixel whose luma is below `threshold` becomes black. */
export function thresholdBitmap(bitmap: Bitmap, threshold = MID_GREY): BilevelBitmap {
  const { width, height, data } = convertToGrey(bitmap);
  const bilevel = createBilevelBitmap(bitmap);
  const output = bilevel.data;
  const rowLength = getBilevelRowLength(width);
  for (let y = 0, index = 0; y < height; y++) {
    for (let x = 0; x < width; x++, index++) {
      if (data[index] < threshold) output[y * rowLength + (x >> 3)] |= 0x80 >> (x & 7);
    }
  }
  return bilevel;
}

/** Returns a grey bitmap of the values 0 and 255. */
export function expandBilevel(bilevel: BilevelBitmap): Bitmap {
  const { width, height, data } = bilevel;
  const grey = createBitmap(bilevel, 1);
  const output = grey.data.fill(255);
  const rowLength = getBilevelRowLength(width);
  for (let y = 0; y < height; y++) {
    for (let column = 0; column < rowLength; column++) {
      let bits = data[y * rowLength + column];
      for (let x = column * 8; bits !== 0 && x < width; x++, bits = (bits << 1) & 0xff) {
        if (bits & 0x80) output[y * width + x] = 0;
      }
    }
  }
  return grey;
}

/**
 * Writes the start and the exclusive end of each black run of row `y` to `edges`, which needs `width + 1` elements.
 * Returns the number of elements written.
 */
export function findRunEdges({ width, data }: BilevelBitmap, y: number, edges: Int32Array): number {
  const rowLength = getBilevelRowLength(width);
  let edgeCount = 0;
  let previousBit = 0;
  for (let column = 0, offset = y * rowLength; column < rowLength; column++, offset++) {
    const byte = data[offset];
    let changes = byte ^ ((byte >> 1) | (previousBit << 7));
    previousBit = byte & 1;
    while (changes !== 0) {
      const bitIndex = Math.clz32(changes) - 24;
      if (column * 8 + bitIndex < width) edges[edgeCount++] = column * 8 + bitIndex;
      changes ^= 0x80 >> bitIndex;
    }
  }
  if (edgeCount & 1) edges[edgeCount++] = width;
  return edgeCount;
}

/** True if many black runs are closer together than the strokes of text can be. */
export function isDithered(bitmap: BilevelBitmap): boolean {
  const edges = new Int32Array(bitmap.width + 1);
  let runCount = 0;
  let closeRunCount = 0;
  for (let y = 0; y < bitmap.height; y += DITHER_SAMPLE_ROW_STEP) {
    const edgeCount = findRunEdges(bitmap, y, edges);
    runCount += edgeCount / 2;
    for (let index = 2; index < edgeCount; index += 2) {
      if (edges[index] - edges[index - 2] <= MAX_DITHER_PERIOD) closeRunCount++;
    }
  }
  return closeRunCount > runCount * MIN_DITHER_RUN_FRACTION;
}
