export const WORD_BYTES = 4;
/** A word has two lanes of 16 bits, each with room to add or scale a byte. These select and repeat that byte. */
export const LANE_MASK = 0x00ff00ff;
export const LANE_ONES = 0x00010001;

/** Returns the four bytes of `value`, most significant first. */
export function encodeUint32(value: number): number[] {
  return [value >>> 24, (value >> 16) & 0xff, (value >> 8) & 0xff, value & 0xff];
}

export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}
