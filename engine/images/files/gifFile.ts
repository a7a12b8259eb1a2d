import { GifReader } from 'omggif';
import type { Bitmap } from '@/engine/codecs/bitmap';
import { createBitmap } from '@/engine/codecs/channels';
import { encodeFlateImage } from '@/engine/images/flateImage';
import { createDamagedImageError } from './errors';
import type { StoredFrame } from './storedFrame';

/** An animation gives its first frame. */
export function readGifFrames(bytes: Uint8Array): StoredFrame[] {
  const reader = new GifReader(bytes);
  const size = { width: reader.width, height: reader.height };
  const frame = reader.frameInfo(0);
  if (frame.x + frame.width > size.width || frame.y + frame.height > size.height) {
    throw createDamagedImageError('the first frame of the GIF file lies outside its logical screen');
  }
  const decodePixels = async (): Promise<Bitmap> => {
    const bitmap = createBitmap(size, 4);
    reader.decodeAndBlitFrameRGBA(0, bitmap.data);
    return bitmap;
  };
  return [{ ...size, decodePixels, encodeImage: async () => encodeFlateImage(await decodePixels()) }];
}
