/** Its accessors throw a RangeError past the end of `bytes`, which is how the font parsers detect truncation. */
export function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

/** Unlike `subarray`, throws unless the range is within `bytes`. */
export function getRange(bytes: Uint8Array, start: number, end: number): Uint8Array {
  if (!(start >= 0 && start <= end && end <= bytes.length)) {
    throw new RangeError(`range ${start} to ${end} is outside a buffer of length ${bytes.length}`);
  }
  return bytes.subarray(start, end);
}

/** Big-endian. A negative value is written in two's complement. */
export function encodeUint16s(values: readonly number[]): Uint8Array {
  const bytes = new Uint8Array(2 * values.length);
  const view = createView(bytes);
  values.forEach((value, index) => view.setUint16(2 * index, value));
  return bytes;
}

export function encodeUint32s(values: readonly number[]): Uint8Array {
  const bytes = new Uint8Array(4 * values.length);
  const view = createView(bytes);
  values.forEach((value, index) => view.setUint32(4 * index, value));
  return bytes;
}
