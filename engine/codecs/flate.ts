import { Inflate } from 'fflate';
import { zlib } from 'libdeflate';
import { MAX_EXPANDED_BYTES, assertFileSize } from '@/domain/limits';
import { concatBytes } from '@/engine/runtime/bytes';

export const DEFAULT_FLATE_LEVEL = 6;
const ZLIB_HEADER_LENGTH = 2;
/** Deflate expands at most 1,032 times, so one chunk overshoots the limit by at most 68 MB. */
const INPUT_CHUNK_BYTES = 1 << 16;

/** `level` is libdeflate's, from 1 to 12. */
export function encodeFlate(bytes: Uint8Array, level = DEFAULT_FLATE_LEVEL): Uint8Array {
  return zlib(bytes, level);
}

/** Yields the decoded bytes in chunks. Ignores the Adler-32 checksum, as viewers do. */
function* inflateChunks(bytes: Uint8Array): Generator<Uint8Array> {
  const chunks: Uint8Array[] = [];
  const inflater = new Inflate((chunk) => chunks.push(chunk));
  for (let offset = ZLIB_HEADER_LENGTH; offset < bytes.length; offset += INPUT_CHUNK_BYTES) {
    const end = offset + INPUT_CHUNK_BYTES;
    inflater.push(bytes.subarray(offset, end), end >= bytes.length);
    yield* chunks.splice(0);
  }
}

/** Throws on corrupt or truncated data and past MAX_EXPANDED_BYTES. */
export function decodeFlate(bytes: Uint8Array): Uint8Array {
  const chunks: Uint8Array[] = [];
  let decodedLength = 0;
  for (const chunk of inflateChunks(bytes)) {
    decodedLength += chunk.length;
    assertFileSize(decodedLength, MAX_EXPANDED_BYTES);
    chunks.push(chunk);
  }
  return chunks.length === 1 ? chunks[0] : concatBytes(chunks);
}

/** Stops after `maxLength` bytes. Knowing the length, it needs half the memory that `decodeFlate` does. */
export function decodeFlatePrefix(bytes: Uint8Array, maxLength: number): Uint8Array {
  assertFileSize(maxLength, MAX_EXPANDED_BYTES);
  const output = new Uint8Array(maxLength);
  let length = 0;
  for (const chunk of inflateChunks(bytes)) {
    output.set(chunk.subarray(0, maxLength - length), length);
    length += chunk.length;
    if (length >= maxLength) break;
  }
  return output.subarray(0, length);
}
