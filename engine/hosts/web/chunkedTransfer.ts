import { toByteArray } from 'base64-js';
import { CHUNK_BYTES, type FileChunk } from '@/domain/engineProtocol';
import { assertFileSize } from '@/domain/limits';
import { decodeLatin1, regroupChunks } from '@/engine/runtime/bytes';

/** Enough to hide the bridge's latency, while the app holds only a few megabytes. */
const CONCURRENT_READ_COUNT = 3;

export async function readInChunks(
  readChunk: (position: number) => Promise<FileChunk>,
  maxBytes = Infinity,
): Promise<Uint8Array<ArrayBuffer>> {
  const firstChunk = await readChunk(0);
  assertFileSize(firstChunk.sizeBytes, maxBytes);
  const bytes = new Uint8Array(firstChunk.sizeBytes);
  const storeChunk = ({ base64 }: FileChunk, position: number): void => {
    const chunk = toByteArray(base64);
    const expectedLength = Math.min(CHUNK_BYTES, bytes.length - position);
    if (chunk.length !== expectedLength) {
      throw new Error(`read ${chunk.length} bytes at position ${position}, expected ${expectedLength}`);
    }
    bytes.set(chunk, position);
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

/** Waits for each chunk to be acknowledged before it sends the next. */
export async function writeInChunks(
  chunks: readonly Uint8Array[],
  writeChunk: (position: number, base64: string) => Promise<void>,
): Promise<void> {
  let position = 0;
  for (const chunk of regroupChunks(chunks, CHUNK_BYTES)) {
    await writeChunk(position, btoa(decodeLatin1(chunk)));
    position += chunk.length;
  }
  if (position === 0) await writeChunk(0, '');
}
