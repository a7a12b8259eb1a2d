import type { Bitmap } from '@/engine/codecs/bitmap';
import { convertToGrey, isExactlyGrey, splitAlpha } from '@/engine/codecs/channels';
import { encodeFlate } from '@/engine/codecs/flate';
import {
  MAX_PALETTE_COLOR_COUNT,
  getIndexBitCount,
  indexColors,
  packIndices,
  type IndexedBitmap,
} from '@/engine/codecs/png/palette';
import { FILTER_TYPES, filterRows, selectFilterType } from '@/engine/codecs/png/rowFilters';
import { getDeviceColorSpace, type EncodedImage } from './encodedImage';

/** Above this count an index takes 8 bits, as a grey value does, and predicts worse. */
const MAX_GREY_PALETTE_COLOR_COUNT = 16;
const PNG_PREDICTOR = 15;

type UncompressedImage = Omit<EncodedImage, 'filter'>;

/** `image.data` holds uncompressed rows, with `componentCount` samples for each pixel. */
export function encodeFlateSamples(image: UncompressedImage, componentCount: number, level?: number): EncodedImage {
  const raster = { data: image.data, height: image.height, bytesPerPixel: componentCount };
  const filterType = selectFilterType(raster);
  if (filterType === FILTER_TYPES.none)
    return { ...image, filter: 'FlateDecode', data: encodeFlate(image.data, level) };
  const filterParameters = {
    Predictor: PNG_PREDICTOR,
    Colors: componentCount,
    BitsPerComponent: image.bitsPerComponent,
    Columns: image.width,
  };
  const data = encodeFlate(filterRows(raster, filterType), level);
  return { ...image, filter: 'FlateDecode', filterParameters, data };
}

export function encodeIndexedImage(bitmap: IndexedBitmap, level?: number): EncodedImage {
  const { width, height, palette } = bitmap;
  const colorSpace = getDeviceColorSpace(bitmap.channelCount);
  const bitsPerComponent = getIndexBitCount(bitmap);
  return encodeFlateSamples(
    { width, height, colorSpace, palette, bitsPerComponent, data: packIndices(bitmap) },
    1,
    level,
  );
}

/** Encodes a grey or RGB bitmap with 8 bits and no palette, which is the form that a soft mask needs. */
export function encodeDirectImage({ width, height, channelCount, data }: Bitmap, level?: number): EncodedImage {
  const colorSpace = getDeviceColorSpace(channelCount);
  return encodeFlateSamples({ width, height, colorSpace, bitsPerComponent: 8, data }, channelCount, level);
}

/**
 * Encodes without loss, as a palette, grey or RGB. Alpha becomes a soft mask unless it is opaque.
 * `level` is libdeflate's.
 */
export function encodeFlateImage(bitmap: Bitmap, level?: number): EncodedImage {
  const { color, alpha } = splitAlpha(bitmap);
  const isGrey = isExactlyGrey(color);
  const reduced = isGrey ? convertToGrey(color) : color;
  const indexed = indexColors(reduced, isGrey ? MAX_GREY_PALETTE_COLOR_COUNT : MAX_PALETTE_COLOR_COUNT);
  const image = indexed ? encodeIndexedImage(indexed, level) : encodeDirectImage(reduced, level);
  return alpha ? { ...image, softMask: encodeDirectImage(alpha, level) } : image;
}
