import type { Size } from '@/domain/geometry';
import type { Bitmap } from './bitmap';

const OPAQUE = 255;

export function createBitmap({ width, height }: Size, channelCount: Bitmap['channelCount']): Bitmap {
  return { width, height, channelCount, data: new Uint8Array(width * height * channelCount) };
}

/** BT.601 luma, as in JPEG. */
export function computeLuma(red: number, green: number, blue: number): number {
  return (77 * red + 150 * green + 29 * blue + 128) >> 8;
}

/** Ignores alpha. Returns `bitmap` itself if it has one channel. */
export function convertToGrey(bitmap: Bitmap): Bitmap {
  const { data, channelCount } = bitmap;
  if (channelCount === 1) return bitmap;
  const grey = createBitmap(bitmap, 1);
  const output = grey.data;
  for (let index = 0, offset = 0; index < output.length; index++, offset += channelCount) {
    output[index] = computeLuma(data[offset], data[offset + 1], data[offset + 2]);
  }
  return grey;
}

/** True if every pixel has equal red, green and blue values. */
export function isExactlyGrey({ data, channelCount }: Bitmap): boolean {
  if (channelCount === 1) return true;
  for (let offset = 0; offset < data.length; offset += channelCount) {
    if (data[offset] !== data[offset + 1] || data[offset] !== data[offset + 2]) return false;
  }
  return true;
}

/** `alpha` is null if every pixel is opaque. */
export function splitAlpha(bitmap: Bitmap): { color: Bitmap; alpha: Bitmap | null } {
  if (bitmap.channelCount !== 4) return { color: bitmap, alpha: null };
  const color = createBitmap(bitmap, 3);
  const alpha = createBitmap(bitmap, 1);
  const [input, colors, opacities] = [bitmap.data, color.data, alpha.data];
  let commonBits = OPAQUE;
  for (let index = 0; index < opacities.length; index++) {
    colors[index * 3] = input[index * 4];
    colors[index * 3 + 1] = input[index * 4 + 1];
    colors[index * 3 + 2] = input[index * 4 + 2];
    opacities[index] = input[index * 4 + 3];
    commonBits &= opacities[index];
  }
  return { color, alpha: commonBits === OPAQUE ? null : alpha };
}

/** Composites over white. Returns `bitmap` itself if it has no alpha channel. */
export function flattenAlpha(bitmap: Bitmap): Bitmap {
  const { color, alpha } = splitAlpha(bitmap);
  if (!alpha) return color;
  const [colors, opacities] = [color.data, alpha.data];
  for (let index = 0; index < opacities.length; index++) {
    for (let offset = index * 3; offset < index * 3 + 3; offset++) {
      colors[offset] = 255 - Math.round(((255 - colors[offset]) * opacities[index]) / OPAQUE);
    }
  }
  return color;
}
