import type { Size } from '@/domain/geometry';
import type { Bitmap } from '@/engine/codecs/bitmap';
import { createBitmap } from '@/engine/codecs/channels';

/** `getColor` returns 1, 3 or 4 channel values. */
export function drawBitmap(size: Size, getColor: (x: number, y: number) => number[]) {
  const bitmap = createBitmap(size, getColor(0, 0).length as Bitmap['channelCount']);
  for (let y = 0; y < size.height; y++) {
    for (let x = 0; x < size.width; x++) bitmap.data.set(getColor(x, y), (y * size.width + x) * bitmap.channelCount);
  }
  return bitmap;
}
