import CRC32 from 'crc-32';
import type { Bitmap } from '@/engine/codecs/bitmap';
import { convertToGrey, isExactlyGrey, splitAlpha } from '@/engine/codecs/channels';
import { encodeFlate } from '@/engine/codecs/flate';
import { encodeUint32 } from '@/engine/codecs/integers';
import { concatBytes, encodeLatin1 } from '@/engine/runtime/bytes';
import { filterRows, selectFilterType } from './rowFilters';

export const PNG_SIGNATURE = '\x89PNG\r\n\x1a\n';
export const INCHES_PER_METRE = 1 / 0.0254;
const COLOR_TYPES = { 1: 0, 3: 2, 4: 6 };
const BIT_DEPTH = 8;
export const PNG_UNIT_METRE = 1;

export interface PngOptions {
  /** libdeflate's, from 1 to 12. */
  level?: number;
  dpi?: number;
}

function createChunk(type: string, data: Uint8Array): Uint8Array[] {
  const typeBytes = encodeLatin1(type);
  const checksum = CRC32.buf(data, CRC32.buf(typeBytes));
  return [Uint8Array.from(encodeUint32(data.length)), typeBytes, data, Uint8Array.from(encodeUint32(checksum))];
}

function createResolutionChunk(dpi: number): Uint8Array[] {
  const pixelsPerMetre = encodeUint32(Math.round(dpi * INCHES_PER_METRE));
  return createChunk('pHYs', Uint8Array.of(...pixelsPerMetre, ...pixelsPerMetre, PNG_UNIT_METRE));
}

function removeRedundantChannels(bitmap: Bitmap): Bitmap {
  const { color, alpha } = splitAlpha(bitmap);
  if (alpha) return bitmap;
  return isExactlyGrey(color) ? convertToGrey(color) : color;
}

/** Returns a PNG file. An opaque alpha channel is left out, and grey stored as RGB takes one channel. */
export function encodePng(bitmap: Bitmap, { level, dpi }: PngOptions = {}): Uint8Array<ArrayBuffer> {
  const { width, height, channelCount, data } = removeRedundantChannels(bitmap);
  const raster = { data, height, bytesPerPixel: channelCount };
  const header = [...encodeUint32(width), ...encodeUint32(height), BIT_DEPTH, COLOR_TYPES[channelCount], 0, 0, 0];
  return concatBytes([
    encodeLatin1(PNG_SIGNATURE),
    ...createChunk('IHDR', Uint8Array.from(header)),
    ...(dpi ? createResolutionChunk(dpi) : []),
    ...createChunk('IDAT', encodeFlate(filterRows(raster, selectFilterType(raster)), level)),
    ...createChunk('IEND', new Uint8Array()),
  ]);
}
