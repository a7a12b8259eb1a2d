import { transformPoint, type Matrix, type Point } from '@/domain/geometry';
import type { Bitmap } from '@/engine/codecs/bitmap';
import { createBitmap } from '@/engine/codecs/channels';

/** For each EXIF orientation other than upright: maps the stored image's unit square, y up, to the upright one. */
const UPRIGHT_MATRICES: Partial<Record<number, Matrix>> = {
  2: [-1, 0, 0, 1, 1, 0],
  3: [-1, 0, 0, -1, 1, 1],
  4: [1, 0, 0, -1, 0, 1],
  5: [0, -1, -1, 0, 1, 1],
  6: [0, -1, 1, 0, 0, 1],
  7: [0, 1, 1, 0, 0, 0],
  8: [0, 1, -1, 0, 1, 0],
};

/** A quarter turn writes each column to another row. This many rows stay in the processor's cache. */
const STRIP_WIDTH = 128;

/** Returns undefined if the image is stored upright. */
export function getUprightMatrix(orientation = 1): Matrix | undefined {
  return UPRIGHT_MATRICES[orientation];
}

export function areAxesSwapped(orientation: number | undefined): boolean {
  return getUprightMatrix(orientation)?.[0] === 0;
}

function copySamples(
  input: Uint8Array,
  inputOffset: number,
  inputStep: number,
  output: Uint8Array,
  outputOffset: number,
  outputStep: number,
  count: number,
): void {
  for (let index = 0; index < count; index++, inputOffset += inputStep, outputOffset += outputStep) {
    output[outputOffset] = input[inputOffset];
  }
}

export function orientBitmap(bitmap: Bitmap, orientation: number | undefined): Bitmap {
  const matrix = getUprightMatrix(orientation);
  if (!matrix) return bitmap;
  const { width, height, channelCount, data } = bitmap;
  const upright = createBitmap(areAxesSwapped(orientation) ? { width: height, height: width } : bitmap, channelCount);
  const getUprightOffset = (pixel: Point): number => {
    const { x, y } = transformPoint({ x: (pixel.x + 0.5) / width, y: 1 - (pixel.y + 0.5) / height }, matrix);
    return (Math.floor((1 - y) * upright.height) * upright.width + Math.floor(x * upright.width)) * channelCount;
  };
  const origin = getUprightOffset({ x: 0, y: 0 });
  const columnStep = (getUprightOffset({ x: 1, y: 0 }) - origin) | 0;
  const rowStep = getUprightOffset({ x: 0, y: 1 }) - origin;
  for (let x = 0; x < width; x += STRIP_WIDTH) {
    const count = Math.min(STRIP_WIDTH, width - x) | 0;
    for (let y = 0; y < height; y++) {
      const offset = ((y * width + x) * channelCount) | 0;
      const uprightOffset = (origin + x * columnStep + y * rowStep) | 0;
      for (let channel = 0; channel < channelCount; channel++) {
        copySamples(data, offset + channel, channelCount, upright.data, uprightOffset + channel, columnStep, count);
      }
    }
  }
  return upright;
}
