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

/** Returns undefined if the image is stored upright. */
export function getUprightMatrix(orientation = 1): Matrix | undefined {
  return UPRIGHT_MATRICES[orientation];
}

export function areAxesSwapped(orientation: number | undefined): boolean {
  return getUprightMatrix(orientation)?.[0] === 0;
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
  const step = getUprightOffset({ x: 1, y: 0 }) - getUprightOffset({ x: 0, y: 0 });
  const output = upright.data;
  for (let y = 0, offset = 0; y < height; y++) {
    for (let x = 0, uprightOffset = getUprightOffset({ x, y }); x < width; x++, uprightOffset += step) {
      for (let channel = 0; channel < channelCount; channel++) output[uprightOffset + channel] = data[offset++];
    }
  }
  return upright;
}
