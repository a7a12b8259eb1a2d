import { openJpegFrame } from '@/engine/codecs/jpeg/decodeJpeg';
import { MARKERS, hasYccTransform } from '@/engine/codecs/jpeg/frame';
import { readJpegHeader } from '@/engine/codecs/jpeg/readHeader';
import { readJpeg } from '@/engine/codecs/jpeg/readJpeg';
import { MARKER_PREFIX } from '@/engine/codecs/jpeg/segments';
import { getBounds, type Plane } from '@/engine/codecs/planes';
import { decodeImageFile } from '@/engine/images/files/decodeImageFile';
import { translateDecoderErrors } from '@/engine/images/files/errors';
import { orientBitmap } from '@/engine/images/files/orientation';
import { readFrames } from '@/engine/images/files/readFrames';
import { divideSize } from '@/engine/images/mrc/blocks';
import type { AssetLoader } from '@/engine/runtime/host';
import { Photo, createPhoto } from './Photo';

function isYccJpeg(bytes: Uint8Array): boolean {
  if (bytes[0] !== MARKER_PREFIX || bytes[1] !== MARKERS.startOfImage) return false;
  const header = readJpegHeader(bytes);
  return header.components.length === 3 && hasYccTransform(header);
}

/** Keeps chroma at half size, as cameras store it, which takes a fraction of the time and memory of RGB. */
function decodeYccPlanes(bytes: Uint8Array): Plane[] {
  const image = openJpegFrame(readJpeg(bytes));
  const chromaSize = divideSize(image, 2);
  const chromaRegion = getBounds({ width: 2 * chromaSize.width, height: 2 * chromaSize.height });
  return [...image.readPlanes([0], image, getBounds(image)), ...image.readPlanes([1, 2], chromaSize, chromaRegion)];
}

/** Rejects as decodeImageFile does. */
export function decodePhoto(bytes: Uint8Array, assets: AssetLoader): Promise<Photo> {
  return translateDecoderErrors(async () => {
    if (!isYccJpeg(bytes)) return createPhoto(await decodeImageFile(bytes, assets));
    const [{ orientation }] = await readFrames(bytes, assets);
    return new Photo(decodeYccPlanes(bytes).map((plane) => orientBitmap(plane, orientation)));
  });
}
