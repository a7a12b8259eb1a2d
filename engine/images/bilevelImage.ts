import type { BilevelBitmap } from '@/engine/codecs/bitmap';
import { encodeJbig2 } from '@/engine/codecs/jbig2/encodeJbig2';
import type { EncodedImage } from './encodedImage';

/** An opaque black and white image, as lossless JBIG2. */
export function encodeBilevelImage(bitmap: BilevelBitmap): EncodedImage {
  const { width, height } = bitmap;
  const data = encodeJbig2(bitmap);
  return { width, height, colorSpace: 'DeviceGray', bitsPerComponent: 1, filter: 'JBIG2Decode', data };
}

/** A stencil that paints the black pixels of `bitmap`, as lossless JBIG2. */
export function encodeStencilImage(bitmap: BilevelBitmap): EncodedImage {
  return { ...encodeBilevelImage(bitmap), colorSpace: null };
}
