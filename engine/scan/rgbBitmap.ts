import type { Size } from '@/domain/geometry';
import type { Bitmap } from '@/engine/codecs/bitmap';
import { computeLuma, createBitmap, flattenAlpha } from '@/engine/codecs/channels';
import { interleavePlanes } from '@/engine/codecs/planes';
import { resampleBitmap } from '@/engine/codecs/resample';

export interface RgbBitmap extends Bitmap {
  channelCount: 3;
}

export function createRgbBitmap(size: Size): RgbBitmap {
  return { ...createBitmap(size, 3), channelCount: 3 };
}

export function convertToRgb(bitmap: Bitmap): RgbBitmap {
  const rgb = bitmap.channelCount === 1 ? interleavePlanes([bitmap, bitmap, bitmap]) : flattenAlpha(bitmap);
  return { ...rgb, channelCount: 3 };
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
