import { CHUNK_BYTES, sliceChunk } from '@/domain/engineProtocol';
import { areBytesEqual } from '@/engine/runtime/bytes';
import { decodeChunk, readInChunks, writeInChunks } from './chunkedTransfer';

const FILE = new Uint8Array(5 * CHUNK_BYTES + 7).map((_, index) => index % 251);

describe('readInChunks', () => {
  it('assembles the file', async () => {
    expect(areBytesEqual(await readInChunks(async (position) => decodeChunk(sliceChunk(FILE, position))), FILE)).toBe(
      true,
    );
  });

  it('refuses a file over the limit after one chunk', async () => {
    const readChunk = jest.fn(async (position) => decodeChunk(sliceChunk(FILE, position)));
    await expect(readInChunks(readChunk, 1_000_000)).rejects.toMatchObject({
      code: 'fileTooLarge',
      details: { limit: 1 },
    });
    expect(readChunk).toHaveBeenCalledTimes(1);
  });

  it('fails on a short read instead of leaving a gap', async () => {
    await expect(readInChunks(async () => decodeChunk({ base64: btoa('abc'), sizeBytes: 10 }))).rejects.toThrow(
      'expected 10',
    );
  });
});

describe('writeInChunks', () => {
  it('never sends more than one chunk in a message', async () => {
    const lengths: number[] = [];
    await writeInChunks([FILE], async (_, chunk) => void lengths.push(chunk.length));
    expect(lengths).toEqual([...Array(5).fill(CHUNK_BYTES), 7]);
  });
});
