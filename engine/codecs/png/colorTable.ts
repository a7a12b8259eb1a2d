import type { Bitmap } from '@/engine/codecs/bitmap';

const HASH_MULTIPLIER = 0x9e3779b1;
const EMPTY_SLOT = -1;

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
  const hashShift = Math.clz32(capacity) - 1;
  const slotColors = new Int32Array(1 << (32 - hashShift)).fill(EMPTY_SLOT);
  const slotIndices = new Uint16Array(slotColors.length);
  const colors = new Uint8Array(capacity * channelCount);
  let colorCount = 0;
  for (let index = 0, offset = 0; index < indices.length; index++, offset += channelCount) {
    const color = channelCount === 1 ? data[offset] : (data[offset] << 16) | (data[offset + 1] << 8) | data[offset + 2];
    let slot = Math.imul(color, HASH_MULTIPLIER) >>> hashShift;
    while (slotColors[slot] !== color && slotColors[slot] !== EMPTY_SLOT) slot = (slot + 1) & (slotColors.length - 1);
    if (slotColors[slot] === EMPTY_SLOT) {
      if (colorCount === capacity) return null;
      for (let channel = 0; channel < channelCount; channel++) {
        colors[colorCount * channelCount + channel] = data[offset + channel];
      }
      slotColors[slot] = color;
      slotIndices[slot] = colorCount++;
    }
    indices[index] = slotIndices[slot];
  }
  return colors.slice(0, colorCount * channelCount);
}
