import type { Bitmap } from '@/engine/codecs/bitmap';
import { RANGE_LENGTH, retainClass } from '@/engine/codecs/kernels';

const HASH_MULTIPLIER = 0x9e3779b1;
const EMPTY_SLOT = -1;

/** The samples and the colour indexes of one range of pixels. */
const rangeSamples = new Uint8Array(3 * RANGE_LENGTH);
const rangeIndices = new Uint16Array(RANGE_LENGTH);

/** A hash table that numbers 24-bit colours in the order in which it first sees them. */
class ColorTable {
  readonly colors: number[] = [];
  private readonly slotColors: Int32Array;
  private readonly slotIndices: Uint16Array;

  constructor(capacity: number) {
    this.slotColors = new Int32Array(1 << (33 - Math.clz32(capacity))).fill(EMPTY_SLOT);
    this.slotIndices = new Uint16Array(this.slotColors.length);
  }

  getIndex(color: number): number {
    const { slotColors, slotIndices } = this;
    let slot = Math.imul(color, HASH_MULTIPLIER) >>> (Math.clz32(slotColors.length) + 1);
    do slot = (slot + 1) & (slotColors.length - 1);
    while (slotColors[slot] !== color && slotColors[slot] !== EMPTY_SLOT);
    if (slotColors[slot] === EMPTY_SLOT) {
      slotColors[slot] = color;
      slotIndices[slot] = this.colors.push(color) - 1;
    }
    return slotIndices[slot];
  }
}

retainClass(new ColorTable(0));

function indexRange(pixelCount: number, channelCount: number, table: ColorTable): void {
  for (let pixel = 0, offset = 0, runColor = EMPTY_SLOT, runIndex = 0; pixel < pixelCount; pixel++) {
    // A grey value is read three times.
    const redAndGreen = (rangeSamples[offset] << 8) | rangeSamples[offset + (channelCount >> 1)];
    offset += channelCount;
    const color = (redAndGreen << 8) | rangeSamples[offset - 1];
    if (color !== runColor) runIndex = table.getIndex(color);
    runColor = color;
    rangeIndices[pixel] = runIndex;
  }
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
  const table = new ColorTable(Math.min(maxColorCount + RANGE_LENGTH, indices.length));
  for (let start = 0; start < indices.length; start += RANGE_LENGTH) {
    const end = Math.min(indices.length, start + RANGE_LENGTH);
    rangeSamples.set(data.subarray(start * channelCount, end * channelCount));
    indexRange(end - start, channelCount, table);
    if (table.colors.length > maxColorCount) return null;
    indices.set(rangeIndices.subarray(0, end - start), start);
  }
  const colors = new Uint8Array(table.colors.length * channelCount);
  table.colors.forEach((color, index) => {
    for (let channel = 0; channel < channelCount; channel++)
      colors[index * channelCount + channel] = color >> (16 - 8 * channel);
  });
  return colors;
}
