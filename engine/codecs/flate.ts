import { zlib } from 'libdeflate';
import { MAX_EXPANDED_BYTES, assertFileSize } from '@/domain/limits';
import { inflateBytes } from './inflate';

export const DEFAULT_FLATE_LEVEL = 6;
const ZLIB_HEADER_LENGTH = 2;
const TYPICAL_COMPRESSION_RATIO = 5;

/** `level` is libdeflate's, from 1 to 12. */
export function encodeFlate(bytes: Uint8Array, level = DEFAULT_FLATE_LEVEL): Uint8Array {
  return zlib(bytes, level);
}

/** Throws on corrupt or truncated data and past MAX_EXPANDED_BYTES. Ignores the Adler-32 checksum, as viewers do. */
export function decodeFlate(bytes: Uint8Array): Uint8Array {
  if (bytes.length <= ZLIB_HEADER_LENGTH) return new Uint8Array();
  const expectedLength = bytes.length * TYPICAL_COMPRESSION_RATIO;
  const decoded = inflateBytes(bytes.subarray(ZLIB_HEADER_LENGTH), expectedLength, MAX_EXPANDED_BYTES + 1);
  assertFileSize(decoded.length, MAX_EXPANDED_BYTES);
  return decoded.slice();
}

/** Stops after `maxLength` bytes. Knowing the length, it needs half the memory that `decodeFlate` does. */
export function decodeFlatePrefix(bytes: Uint8Array, maxLength: number): Uint8Array {
  assertFileSize(maxLength, MAX_EXPANDED_BYTES);
  return inflateBytes(bytes.subarray(ZLIB_HEADER_LENGTH), maxLength, maxLength);
}
