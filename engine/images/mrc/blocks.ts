import type { Size } from '@/domain/geometry';
import { createBitmap } from '@/engine/codecs/channels';
import { processIndexes } from '@/engine/codecs/kernels';
import type { Plane } from '@/engine/codecs/planes';

/** Paper and ink colours are estimated for each block of 4 x 4 samples of a layer. */
export const BLOCK_SHIFT = 2;
export const BLOCK_SIZE = 1 << BLOCK_SHIFT;
/** The side of a luma block in mask pixels, which makes it one byte wide. */
export const MASK_BLOCK_SIZE = 2 * BLOCK_SIZE;

export function divideSize({ width, height }: Size, divisor: number): Size {
  return { width: Math.ceil(width / divisor), height: Math.ceil(height / divisor) };
}

function halveRow(y: number, data: Uint8Array, width: number, output: Uint8Array): void {
  const last = (2 * y + 1) * width - 1;
  const below = last + 1 < data.length ? width : 0;
  for (let offset = 2 * y * width, index = y * ((width + 1) >> 1); offset <= last; offset += 2) {
    const right = Math.min(offset + 1, last);
    output[index++] = (data[offset] + data[right] + data[offset + below] + data[right + below] + 2) >> 2;
  }
}

/** Averages each 2 x 2 samples. */
export function halvePlane(plane: Plane): Plane {
  const half = createBitmap(divideSize(plane, 2), 1);
  processIndexes(half.height, halveRow, plane.data, plane.width | 0, half.data);
  return half;
}
