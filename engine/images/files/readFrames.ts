import { SlimleafError } from '@/domain/errors';
import { PNG_SIGNATURE } from '@/engine/codecs/png/encodePng';
import { hasAsciiAt } from '@/engine/runtime/bytes';
import type { AssetLoader } from '@/engine/runtime/host';
import { assertImageSize, createUnsupportedImageError } from './errors';
import type { StoredFrame } from './storedFrame';

type FrameReader = (bytes: Uint8Array, assets: AssetLoader) => StoredFrame[];

const HEIC_BRANDS = ['heic', 'heix', 'hevc', 'heim', 'heis', 'mif1', 'msf1'];

/** The signature decides, since downloads and messaging apps often give an image the wrong extension. */
async function importFrameReader(bytes: Uint8Array): Promise<FrameReader> {
  const hasSignature = (signature: string, offset = 0): boolean => hasAsciiAt(bytes, signature, offset);
  if (hasSignature('\xff\xd8\xff')) return (await import('./jpegFile')).readJpegFrames;
  if (hasSignature(PNG_SIGNATURE)) return (await import('./pngFile')).readPngFrames;
  if (hasSignature('GIF8')) return (await import('./gifFile')).readGifFrames;
  if (hasSignature('RIFF') && hasSignature('WEBP', 8)) return (await import('./webpFile')).readWebpFrames;
  if (hasSignature('II*\0') || hasSignature('MM\0*')) return (await import('./tiffFile')).readTiffFrames;
  if (HEIC_BRANDS.some((brand) => hasSignature(`ftyp${brand}`, 4))) {
    throw new SlimleafError('heicNotSupported', 'HEIC images open only in the phone app; convert the file to JPEG');
  }
  throw createUnsupportedImageError('an image format other than JPEG, PNG, GIF, WebP and TIFF');
}

/** Returns at least one frame. Every size is checked before any pixel is decoded. */
export async function readFrames(bytes: Uint8Array, assets: AssetLoader): Promise<StoredFrame[]> {
  const frames = (await importFrameReader(bytes))(bytes, assets);
  if (frames.length === 0) throw createUnsupportedImageError('an image file with no full-resolution picture');
  frames.forEach(assertImageSize);
  return frames;
}
