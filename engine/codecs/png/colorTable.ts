import type { Bitmap } from '@/engine/codecs/bitmap';

const HASH_MULTIPLIER = 0x9e3779b1;
const EMPTY_SLOT = -1;

/** Fills a hash table with the colours. Returns their count, or null if `colors` has no room for all of them. */
function indexPixels(
  data: Uint8Array,
  channelCount: number,
  indices: Uint8Array | Uint16Array,
  slotColors: Int32Array,
  slotIndices: Uint16Array,
  colors: Uint8Array,
): number | null {
  let colorCount = 0;
  for (let index = 0, offset = 0, slot = 0; index < indices.length; index++, offset += channelCount) {
    // A grey value is read three times.
    const color = (data[offset] << 16) | (data[offset + (channelCount >> 1)] << 8) | data[offset + channelCount - 1];
    if (slotColors[slot] !== color) {
      slot = Math.imul(color, HASH_MULTIPLIER) >>> (Math.clz32(slotColors.length) + 1);
      do slot = (slot + 1) & (slotColors.length - 1);
      while (slotColors[slot] !== color && slotColors[slot] !== EMPTY_SLOT);
      if (slotColors[slot] === EMPTY_SLOT) {
        if (colorCount * channelCount === colors.length) return null;
        for (let channel = 0; channel < channelCount; channel++) {
          colors[colorCount * channelCount + channel] = data[offset + channel];
        }
        slotColors[slot] = color;
        slotIndices[slot] = colorCount++;
      }
    }
    indices[index] = slotIndices[slot];
  }
  return colorCount;
}

/**
 * Writes the colour index of each pixel of a grey or RGB bitmap to `indices`, and returns the distinct colours,
 * interleaved. Returns null if there are more than `maxColorCount`.
 */
export function collectColors(
  { channelCount, data }: Bitmap,
  maxColorCount: number,
  indices: Uint8Array | Uint16Array,
): Uint8Array | null {
  const capacity = Math.min(maxColorCount, indices.length);
  const slotColors = new Int32Array(1 << (33 - Math.clz32(capacity))).fill(EMPTY_SLOT);
  const slotIndices = new Uint16Array(slotColors.length);
  const colors = new Uint8Array(capacity * channelCount);
  const colorCount = indexPixels(data, channelCount, indices, slotColors, slotIndices, colors);
  return colorCount === null ? null : colors.slice(0, colorCount * channelCount);
}
