import { MARKERS } from './frame';

export const MARKER_PREFIX = 0xff;

export interface Segment {
  marker: number;
  body: Uint8Array;
  /** The entropy-coded bytes that follow a scan header. Empty for any other segment. */
  getScanData(): Uint8Array;
}

export function readUint16(bytes: Uint8Array, offset: number): number {
  return (bytes[offset] << 8) | bytes[offset + 1];
}

export function encodeUint16(value: number): number[] {
  return [value >> 8, value & 0xff];
}

export function isRestartMarker(marker: number): boolean {
  return (marker & 0xf8) === 0xd0;
}

/** Returns the offset of the next marker that is not part of entropy-coded data, or the length of `bytes`. */
function findMarker(bytes: Uint8Array, start: number): number {
  for (
    let offset = bytes.indexOf(MARKER_PREFIX, start);
    offset >= 0;
    offset = bytes.indexOf(MARKER_PREFIX, offset + 1)
  ) {
    const marker = bytes[offset + 1];
    if (marker !== 0 && marker !== MARKER_PREFIX && !isRestartMarker(marker)) return offset;
  }
  return bytes.length;
}

export function* readSegments(bytes: Uint8Array): Generator<Segment> {
  const start = findMarker(bytes, 0);
  if (bytes[start + 1] !== MARKERS.startOfImage) throw new Error('the JPEG has no start-of-image marker');
  for (let offset = findMarker(bytes, start + 2); offset + 4 <= bytes.length;) {
    const marker = bytes[offset + 1];
    if (marker === MARKERS.endOfImage) return;
    const end = offset + 2 + readUint16(bytes, offset + 2);
    if (end > bytes.length) throw new Error(`the JPEG segment at offset ${offset} is truncated`);
    let nextOffset: number | undefined;
    const findNextOffset = (): number => (nextOffset ??= findMarker(bytes, end));
    yield { marker, body: bytes.subarray(offset + 4, end), getScanData: () => bytes.subarray(end, findNextOffset()) };
    offset = findNextOffset();
  }
}

export function createSegment(marker: number, body: number[]): Uint8Array {
  return new Uint8Array([MARKER_PREFIX, marker, ...encodeUint16(body.length + 2), ...body]);
}
