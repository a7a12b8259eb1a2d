// A chunk is base64 only between the app and the page. Between the page and a thread it is transferred as bytes,
// because a string would be copied twice.
import { toByteArray } from 'base64-js';
import { CHUNK_BYTES, type FileChunk } from '@/domain/engineProtocol';
import { assertFileSize } from '@/domain/limits';
import { markTransferable } from '@/domain/rpc';
import { decodeLatin1, regroupChunks } from '@/engine/runtime/bytes';

/** Enough to hide the bridge's latency, while the app holds only a few megabytes. */
const CONCURRENT_READ_COUNT = 3;

export interface DecodedChunk {
  chunk: Uint8Array;
  /** The size of the whole file. */
  sizeBytes: number;
}

export function decodeChunk({ base64, sizeBytes }: FileChunk): DecodedChunk {
  const chunk = toByteArray(base64);
  return markTransferable({ chunk, sizeBytes }, [chunk]);
}

export function encodeChunk(chunk: Uint8Array): string {
  return btoa(decodeLatin1(chunk));
}

/**
 * Frees `buffer` now, by transferring it to a closed port. JavaScriptCore would collect the chunks of a file only once
 * they took as much memory as the file.
 */
function releaseBuffer(buffer: ArrayBufferLike): void {
  const { port1 } = new MessageChannel();
  port1.close();
  port1.postMessage(null, [buffer]);
}

export async function readInChunks(
  readChunk: (position: number) => Promise<DecodedChunk>,
  maxBytes = Infinity,
): Promise<Uint8Array<ArrayBuffer>> {
  const firstChunk = await readChunk(0);
  assertFileSize(firstChunk.sizeBytes, maxBytes);
  const bytes = new Uint8Array(firstChunk.sizeBytes);
  const storeChunk = ({ chunk }: DecodedChunk, position: number): void => {
    const expectedLength = Math.min(CHUNK_BYTES, bytes.length - position);
    if (chunk.length !== expectedLength) {
      throw new Error(`read ${chunk.length} bytes at position ${position}, expected ${expectedLength}`);
    }
    bytes.set(chunk, position);
    releaseBuffer(chunk.buffer);
  };
  storeChunk(firstChunk, 0);

  let nextPosition = CHUNK_BYTES;
  const readRemainingChunks = async (): Promise<void> => {
    while (nextPosition < bytes.length) {
      const position = nextPosition;
      nextPosition += CHUNK_BYTES;
      storeChunk(await readChunk(position), position);
    }
  };
  await Promise.all(Array.from({ length: CONCURRENT_READ_COUNT }, readRemainingChunks));
  return bytes;
}

/** Waits for each chunk to be acknowledged before it sends the next. Each chunk has a buffer of its own. */
export async function writeInChunks(
  chunks: readonly Uint8Array[],
  writeChunk: (position: number, chunk: Uint8Array) => Promise<void>,
): Promise<void> {
  let position = 0;
  for (const chunk of regroupChunks(chunks, CHUNK_BYTES)) {
    await writeChunk(position, chunk.slice());
    position += chunk.length;
  }
  if (position === 0) await writeChunk(0, new Uint8Array());
}
