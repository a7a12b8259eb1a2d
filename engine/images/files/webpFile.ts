import decode, { init } from '@jsquash/webp/decode';
import type { Size } from '@/domain/geometry';
import type { Bitmap } from '@/engine/codecs/bitmap';
import { createDataView } from '@/engine/codecs/integers';
import { encodeFlateImage } from '@/engine/images/flateImage';
import { decodeLatin1 } from '@/engine/runtime/bytes';
import type { AssetLoader } from '@/engine/runtime/host';
import { createDamagedImageError, createUnsupportedImageError } from './errors';
import { transcodeLossyPixels, type StoredFrame } from './storedFrame';
import { readExif } from './TiffDirectory';

const FILE_HEADER_LENGTH = 12;
const CHUNK_HEADER_LENGTH = 8;
const FOURTEEN_BITS = 0x3fff;

let initialization: Promise<void> | null = null;

async function initializeDecoder(assets: AssetLoader): Promise<void> {
  // Without locateFile, Emscripten builds a URL from import.meta.url, which a bundled worker lacks.
  const options = { wasmBinary: await assets.loadAsset('webp_dec.wasm'), locateFile: (name: string) => name };
  await init(options);
}

async function decodeWebp(bytes: Uint8Array, assets: AssetLoader): Promise<Bitmap> {
  await (initialization ??= initializeDecoder(assets));
  const { width, height, data } = await decode(new Uint8Array(bytes).buffer);
  return { width, height, channelCount: 4, data: new Uint8Array(data.buffer, data.byteOffset, data.length) };
}

function readChunks(bytes: Uint8Array): Map<string, Uint8Array> {
  const view = createDataView(bytes);
  const chunks = new Map<string, Uint8Array>();
  for (let offset = FILE_HEADER_LENGTH; offset + CHUNK_HEADER_LENGTH <= bytes.length;) {
    const length = view.getUint32(offset + 4, true);
    const start = offset + CHUNK_HEADER_LENGTH;
    chunks.set(decodeLatin1(bytes, offset, offset + 4), bytes.subarray(start, start + length));
    offset = start + length + (length & 1);
  }
  return chunks;
}

/** The first chunk holds the size, in a layout of its own for the extended, lossless and lossy formats. */
function readSize(chunks: Map<string, Uint8Array>): Size {
  const [[type, chunk] = []] = chunks;
  if (!chunk) throw createDamagedImageError('the WebP file has no chunk');
  const view = createDataView(chunk);
  switch (type) {
    case 'VP8X':
      return { width: (view.getUint32(3, true) >>> 8) + 1, height: (view.getUint32(6, true) >>> 8) + 1 };
    case 'VP8L': {
      const bits = view.getUint32(1, true);
      return { width: (bits & FOURTEEN_BITS) + 1, height: ((bits >> 14) & FOURTEEN_BITS) + 1 };
    }
    default:
      return { width: view.getUint16(6, true) & FOURTEEN_BITS, height: view.getUint16(8, true) & FOURTEEN_BITS };
  }
}

export function readWebpFrames(bytes: Uint8Array, assets: AssetLoader): StoredFrame[] {
  const chunks = readChunks(bytes);
  if (chunks.has('ANIM')) throw createUnsupportedImageError('an animated WebP');
  const encodePixels = chunks.has('VP8L') ? encodeFlateImage : transcodeLossyPixels;
  const frame: StoredFrame = {
    ...readSize(chunks),
    ...readExif(chunks.get('EXIF')),
    iccProfile: chunks.get('ICCP'),
    decodePixels: () => decodeWebp(bytes, assets),
    encodeImage: async () => encodePixels(await decodeWebp(bytes, assets)),
  };
  return [frame];
}
