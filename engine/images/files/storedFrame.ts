import type { Point, Size } from '@/domain/geometry';
import type { Bitmap } from '@/engine/codecs/bitmap';
import { splitAlpha } from '@/engine/codecs/channels';
import { encodeJpeg } from '@/engine/codecs/jpeg/encodeJpeg';
import { createJpegImage, type EncodedImage } from '@/engine/images/encodedImage';
import { encodeDirectImage } from '@/engine/images/flateImage';

const TRANSCODING_QUALITY = 92;

export interface FrameMetadata {
  /** The EXIF value, from 1 to 8. Any other value means upright. */
  orientation?: number;
  dpi?: Point;
  iccProfile?: Uint8Array;
}

/** One picture of an image file, before its orientation is applied. Pixels are decoded on demand. */
export interface StoredFrame extends Size, FrameMetadata {
  /** Absent for CMYK, which is converted by rendering the encoded image. */
  decodePixels?(): Promise<Bitmap>;
  encodeImage(): Promise<EncodedImage>;
}

/** For a lossy format that PDF lacks: stored without loss, its pixels would take ten times the file's size. */
export function transcodeLossyPixels(bitmap: Bitmap): EncodedImage {
  const { color, alpha } = splitAlpha(bitmap);
  const image = createJpegImage(encodeJpeg(color, { quality: TRANSCODING_QUALITY }), color, color.channelCount);
  return alpha ? { ...image, softMask: encodeDirectImage(alpha) } : image;
}
