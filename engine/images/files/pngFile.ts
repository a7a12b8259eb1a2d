import decode, { init } from '@jsquash/png/decode';
import type { Point } from '@/domain/geometry';
import type { Bitmap } from '@/engine/codecs/bitmap';
import { decodeFlate } from '@/engine/codecs/flate';
import { createDataView } from '@/engine/codecs/integers';
import { INCHES_PER_METRE, PNG_SIGNATURE, PNG_UNIT_METRE } from '@/engine/codecs/png/encodePng';
import { encodeFlateImage } from '@/engine/images/flateImage';
import { hasAsciiAt } from '@/engine/runtime/bytes';
import type { AssetLoader } from '@/engine/runtime/host';
import type { StoredFrame } from './storedFrame';
import { readExif } from './TiffDirectory';

/** A chunk's length, type and checksum. */
const CHUNK_OVERHEAD = 12;
const WIDTH_OFFSET = 16;
const HEIGHT_OFFSET = 20;

let initialization: Promise<void> | null = null;

async function decodePng(bytes: Uint8Array, assets: AssetLoader): Promise<Bitmap> {
  await (initialization ??= assets.loadAsset('squoosh_png.wasm').then((module) => init({ module })));
  const { width, height, data } = await decode(new Uint8Array(bytes).buffer);
  return { width, height, channelCount: 4, data: new Uint8Array(data.buffer, data.byteOffset, data.length) };
}

function findChunk(bytes: Uint8Array, type: string): Uint8Array | undefined {
  const view = createDataView(bytes);
  for (let offset = PNG_SIGNATURE.length; offset + CHUNK_OVERHEAD <= bytes.length;) {
    const length = view.getUint32(offset);
    if (hasAsciiAt(bytes, type, offset + 4)) return bytes.subarray(offset + 8, offset + 8 + length);
    offset += length + CHUNK_OVERHEAD;
  }
  return undefined;
}

function readDpi(bytes: Uint8Array): Point | undefined {
  const chunk = findChunk(bytes, 'pHYs');
  if (chunk?.[8] !== PNG_UNIT_METRE) return undefined;
  const [x, y] = [0, 4].map((offset) => Math.round(createDataView(chunk).getUint32(offset) / INCHES_PER_METRE));
  return { x, y };
}

/** The profile follows its null-terminated name and a compression method byte. */
function readIccProfile(bytes: Uint8Array): Uint8Array | undefined {
  const chunk = findChunk(bytes, 'iCCP');
  return chunk && decodeFlate(chunk.subarray(chunk.indexOf(0) + 2));
}

export function readPngFrames(bytes: Uint8Array, assets: AssetLoader): StoredFrame[] {
  const view = createDataView(bytes);
  const frame: StoredFrame = {
    width: view.getUint32(WIDTH_OFFSET),
    height: view.getUint32(HEIGHT_OFFSET),
    orientation: readExif(findChunk(bytes, 'eXIf')).orientation,
    dpi: readDpi(bytes),
    iccProfile: readIccProfile(bytes),
    decodePixels: () => decodePng(bytes, assets),
    encodeImage: async () => encodeFlateImage(await decodePng(bytes, assets)),
  };
  return [frame];
}
