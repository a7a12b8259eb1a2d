import type { Size } from '@/domain/geometry';
import type { Bitmap } from '@/engine/codecs/bitmap';
import { computeLuma, flattenAlpha } from '@/engine/codecs/channels';
import { interleavePlanes } from '@/engine/codecs/planes';
import { resampleBitmap } from '@/engine/codecs/resample';

export interface RgbBitmap extends Bitmap {
  channelCount: 3;
}

/** Reads single pixels as RGB, however the image is stored. */
export interface ColorSampler extends Size {
  readSample(pixelIndex: number, channel: number): number;
}

export function createRgbSampler({ width, height, data }: RgbBitmap): ColorSampler {
  return { width, height, readSample: (pixelIndex, channel) => data[pixelIndex * 3 + channel] };
}

export function createRgbBitmap({ width, height }: Size): RgbBitmap {
  return { width, height, channelCount: 3, data: new Uint8Array(width * height * 3) };
}

export function convertToRgb(bitmap: Bitmap): RgbBitmap {
  const { width, height, data } =
    bitmap.channelCount === 1 ? interleavePlanes([bitmap, bitmap, bitmap]) : flattenAlpha(bitmap);
  return { width, height, channelCount: 3, data };
}

export function getPixelLuma({ data }: RgbBitmap, pixelIndex: number): number {
  return computeLuma(data[pixelIndex * 3], data[pixelIndex * 3 + 1], data[pixelIndex * 3 + 2]);
}

/** Returns a size in whole pixels with the aspect ratio of `size`. */
export function scaleToLongEdge({ width, height }: Size, longEdgePixels: number): Size {
  const scale = longEdgePixels / Math.max(width, height);
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** Never enlarges. */
export function shrinkBitmap(bitmap: RgbBitmap, longEdgePixels: number): RgbBitmap {
  if (Math.max(bitmap.width, bitmap.height) <= longEdgePixels) return bitmap;
  return convertToRgb(resampleBitmap(bitmap, scaleToLongEdge(bitmap, longEdgePixels)));
}

function getBlockMean(data: Uint8Array, offset: number, below: number): number {
  return (data[offset] + data[offset + 3] + data[offset + below] + data[offset + below + 3] + 2) >> 2;
}

/** A box filter: several times faster than resampling. */
export function halveBitmap({ width, height, data }: RgbBitmap): RgbBitmap {
  const half = createRgbBitmap({ width: width >> 1, height: height >> 1 });
  const output = half.data;
  const below = width * 3;
  for (let y = 0, outputOffset = 0; y < half.height; y++) {
    for (let x = 0, start = 2 * y * below; x < half.width; x++, start += 6) {
      output[outputOffset++] = getBlockMean(data, start, below);
      output[outputOffset++] = getBlockMean(data, start + 1, below);
      output[outputOffset++] = getBlockMean(data, start + 2, below);
    }
  }
  return half;
}
