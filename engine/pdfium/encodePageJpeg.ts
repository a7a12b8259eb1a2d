import type { Bitmap } from '@/engine/codecs/bitmap';
import { convertToGrey, isExactlyGrey } from '@/engine/codecs/channels';
import { encodeJpeg } from '@/engine/codecs/jpeg/encodeJpeg';

/** Encodes a rendered page, preferring speed to size. */
export function encodePageJpeg(bitmap: Bitmap, quality: number): Uint8Array {
  // Converting and subsampling colour is most of the encoding time, and a page of black text needs neither.
  const pixels = isExactlyGrey(bitmap) ? convertToGrey(bitmap) : bitmap;
  return encodeJpeg(pixels, { quality, content: 'text', optimizesScans: false });
}
