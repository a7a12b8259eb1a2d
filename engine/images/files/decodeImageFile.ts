import type { Bitmap } from '@/engine/codecs/bitmap';
import type { AssetLoader } from '@/engine/runtime/host';
import { translateDecoderErrors } from './errors';
import { orientBitmap } from './orientation';
import { readFrames } from './readFrames';
import type { StoredFrame } from './storedFrame';

async function decodeFrame(frame: StoredFrame, assets: AssetLoader): Promise<Bitmap> {
  if (frame.decodePixels) return frame.decodePixels();
  const { renderImages } = await import('@/engine/images/renderImages');
  return renderImages([await frame.encodeImage()], frame, assets);
}

/**
 * Returns the first picture of a JPEG, PNG, WebP or TIFF file, upright, with 1, 3 or 4 channels.
 * Rejects with `unsupportedFile`, `heicNotSupported`, `damagedImage` or `imageTooLarge`.
 */
export function decodeImageFile(bytes: Uint8Array, assets: AssetLoader): Promise<Bitmap> {
  return translateDecoderErrors(async () => {
    const [frame] = await readFrames(bytes, assets);
    return orientBitmap(await decodeFrame(frame, assets), frame.orientation);
  });
}
