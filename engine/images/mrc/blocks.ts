import type { Size } from '@/domain/geometry';
import { createBitmap } from '@/engine/codecs/channels';
import type { Plane } from '@/engine/codecs/planes';

/** Paper and ink colours are estimated for each block of 4 x 4 samples of a layer. */
export const BLOCK_SHIFT = 2;
export const BLOCK_SIZE = 1 << BLOCK_SHIFT;
/** The side of a luma block in mask pixels, which makes it one byte wide. */
export const MASK_BLOCK_SIZE = 2 * BLOCK_SIZE;

export function divideSize({ width, height }: Size, divisor: number): Size {
  return { width: Math.ceil(width / divisor), height: Math.ceil(height / divisor) };
}

/** Averages each 2 x 2 samples. */
export function halvePlane(plane: Plane): Plane {
  const { width, height, data } = plane;
  const half = createBitmap(divideSize(plane, 2), 1);
  const output = half.data;
  for (let y = 0, index = 0; y < height; y += 2) {
    const below = y + 1 < height ? width : 0;
    const last = (y + 1) * width - 1;
    for (let offset = y * width; offset < last; offset += 2) {
      output[index++] = (data[offset] + data[offset + 1] + data[offset + below] + data[offset + below + 1] + 2) >> 2;
    }
    if (width & 1) output[index++] = (data[last] + data[last + below]) >> 1;
  }
  return half;
}
