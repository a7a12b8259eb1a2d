import type { Plane } from '@/engine/codecs/planes';
import { BLOCK_LENGTH, BLOCK_SIZE, MAX_ROW_BLOCK_COUNT } from './frame';

const rowSamples = new Uint8Array(MAX_ROW_BLOCK_COUNT * BLOCK_LENGTH);
/** The eight lines that `loadBlockRow` copied last. Each has two words for every block. */
export const rowWords = new Int32Array(rowSamples.buffer);

/** Copies one row of blocks to `rowWords`. The last line and column of `plane` are repeated to fill whole blocks. */
export function loadBlockRow({ width, height, data }: Plane, row: number): void {
  const lineLength = BLOCK_SIZE * Math.ceil(width / BLOCK_SIZE);
  for (let y = 0; y < BLOCK_SIZE; y++) {
    const end = Math.min(row * BLOCK_SIZE + y + 1, height) * width;
    rowSamples.set(data.subarray(end - width, end), y * lineLength);
    rowSamples.fill(data[end - 1], y * lineLength + width, (y + 1) * lineLength);
  }
}
