import { SlimleafError, toSlimleafError } from '@/domain/errors';
import type { Size } from '@/domain/geometry';
import { MAX_IMAGE_PIXEL_COUNT } from '@/domain/limits';

const PIXELS_PER_MEGAPIXEL = 1_000_000;

export function createDamagedImageError(reason: string): SlimleafError {
  return new SlimleafError('damagedImage', `the image is damaged: ${reason}`);
}

export function createUnsupportedImageError(feature: string): SlimleafError {
  return new SlimleafError('unsupportedFile', `${feature} is not supported`);
}

export function assertImageSize({ width, height }: Size): void {
  if (!(width > 0 && height > 0)) throw createDamagedImageError(`its size is ${width} x ${height} pixels`);
  if (width * height <= MAX_IMAGE_PIXEL_COUNT) return;
  const limit = MAX_IMAGE_PIXEL_COUNT / PIXELS_PER_MEGAPIXEL;
  const message = `image size ${width} x ${height} exceeds the limit of ${limit} megapixels`;
  throw new SlimleafError('imageTooLarge', message, { limit });
}

/** Reports a decoder's own exception, or a read past the end of the file, as `damagedImage`. */
export async function translateDecoderErrors<Result>(action: () => Promise<Result>): Promise<Result> {
  try {
    return await action();
  } catch (error) {
    throw error instanceof SlimleafError ? error : createDamagedImageError(toSlimleafError(error).message);
  }
}
