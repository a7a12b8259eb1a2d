import type { Size } from '@/domain/geometry';
import type { Bitmap } from '@/engine/codecs/bitmap';
import { collectColors } from './colorTable';

export const MAX_PALETTE_COLOR_COUNT = 256;

export interface IndexedBitmap extends Size {
  /** 1: `palette` holds grey values. 3: it holds RGB triples. */
  channelCount: number;
  palette: Uint8Array;
  /** One byte for each pixel. */
  indices: Uint8Array;
}

/** Indexes a grey or RGB bitmap without loss. Returns null if it has more than `maxColorCount` colours. */
export function indexColors(bitmap: Bitmap, maxColorCount: number): IndexedBitmap | null {
  const { width, height, channelCount } = bitmap;
  const indices = new Uint8Array(width * height);
  const palette = collectColors(bitmap, maxColorCount, indices);
  return palette && { width, height, channelCount, palette, indices };
}

export function getIndexBitCount({ palette, channelCount }: IndexedBitmap): 1 | 2 | 4 | 8 {
  return ([1, 2, 4] as const).find((bitCount) => palette.length / channelCount <= 1 << bitCount) ?? 8;
}

/** Packs the indices into getIndexBitCount bits each, with every row padded to a whole byte. */
export function packIndices(bitmap: IndexedBitmap): Uint8Array {
  const { width, height, indices } = bitmap;
  const bitCount = getIndexBitCount(bitmap);
  if (bitCount === 8) return indices;
  const rowLength = Math.ceil((width * bitCount) / 8);
  const packed = new Uint8Array(rowLength * height);
  for (let y = 0, index = 0; y < height; y++) {
    for (let bitOffset = 0; bitOffset < width * bitCount; bitOffset += bitCount, index++) {
      packed[y * rowLength + (bitOffset >> 3)] |= indices[index] << (8 - bitCount - (bitOffset & 7));
    }
  }
  return packed;
}
