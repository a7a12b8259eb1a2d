// Pixel loops take one row per call: a JavaScript engine optimises a function that is called often much sooner.
import type { Bitmap } from '@/engine/codecs/bitmap';

export function getRow({ width, channelCount, data }: Bitmap, y: number): Uint8Array {
  return data.subarray(y * width * channelCount, (y + 1) * width * channelCount);
}

/** A view that limits the values written to it to the range 0 to 255. */
export function getClampedRow(bitmap: Bitmap, y: number): Uint8ClampedArray {
  const { buffer, byteOffset, length } = getRow(bitmap, y);
  return new Uint8ClampedArray(buffer, byteOffset, length);
}
