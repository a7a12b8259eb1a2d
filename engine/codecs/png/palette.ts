import type { Size } from '@/domain/geometry';
import type { Bitmap } from '@/engine/codecs/bitmap';

export const MAX_PALETTE_COLOR_COUNT = 256;
const HASH_BIT_COUNT = 11;
const HASH_MULTIPLIER = 0x9e3779b1;
const EMPTY_SLOT = -1;

export interface IndexedBitmap extends Size {
  /** 1: `palette` holds grey values. 3: it holds RGB triples. */
  channelCount: number;
  palette: Uint8Array;
  /** One byte for each pixel. */
  indices: Uint8Array;
}

/** Indexes a grey or RGB bitmap without loss. Returns null if it has more than `maxColorCount` colours. */
export function indexColors(
  { width, height, channelCount, data }: Bitmap,
  maxColorCount: number,
): IndexedBitmap | null {
  const slotColors = new Int32Array(1 << HASH_BIT_COUNT).fill(EMPTY_SLOT);
  const slotIndices = new Uint8Array(slotColors.length);
  const palette = new Uint8Array(maxColorCount * channelCount);
  const indices = new Uint8Array(width * height);
  let colorCount = 0;
  for (let index = 0, offset = 0; index < indices.length; index++, offset += channelCount) {
    const color = channelCount === 1 ? data[offset] : (data[offset] << 16) | (data[offset + 1] << 8) | data[offset + 2];
    let slot = Math.imul(color, HASH_MULTIPLIER) >>> (32 - HASH_BIT_COUNT);
    while (slotColors[slot] !== color && slotColors[slot] !== EMPTY_SLOT) slot = (slot + 1) % slotColors.length;
    if (slotColors[slot] === EMPTY_SLOT) {
      if (colorCount === maxColorCount) return null;
      palette.set(data.subarray(offset, offset + channelCount), colorCount * channelCount);
      slotColors[slot] = color;
      slotIndices[slot] = colorCount++;
    }
    indices[index] = slotIndices[slot];
  }
  return { width, height, channelCount, palette: palette.slice(0, colorCount * channelCount), indices };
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
