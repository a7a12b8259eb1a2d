import { retainClass } from '@/engine/codecs/kernels';
import type { Size } from '@/domain/geometry';
import { getSamplePosition } from '@/engine/codecs/samplePosition';

export const INDEX_BITS = 6;
export const INDEX_MASK = (1 << INDEX_BITS) - 1;
const SAMPLE_RUN_LENGTH = 24;

/**
 * The quantized DCT blocks of one component, in row-major order. Most AC coefficients are zero, so only the others
 * are stored: memory and time then follow the compressed size of an image, not its pixel count.
 */
export class BlockGrid {
  readonly columnCount: number;
  readonly rowCount: number;
  readonly blockCount: number;
  /** These three arrays have a spare element at index `blockCount`, for the blocks that only pad an MCU. */
  readonly dcValues: Int16Array;
  readonly acStarts: Int32Array;
  readonly acCounts: Uint8Array;
  /** Each entry is `(value << INDEX_BITS) | zigzagIndex`. A block's entries are in ascending index order. */
  acEntries: Int32Array;
  acEntryCount = 0;

  constructor(sizeInBlocks: Size, acEntries: Int32Array = new Int32Array(0)) {
    this.columnCount = sizeInBlocks.width;
    this.rowCount = sizeInBlocks.height;
    this.blockCount = this.columnCount * this.rowCount;
    this.dcValues = new Int16Array(this.blockCount + 1);
    this.acStarts = new Int32Array(this.blockCount + 1);
    this.acCounts = new Uint8Array(this.blockCount + 1);
    this.acEntries = acEntries;
  }

  /** Returns `acEntries`, with room for one block from `acEntryCount`. */
  beginBlock(): Int32Array {
    if (this.acEntryCount + INDEX_MASK > this.acEntries.length) this.growEntries();
    return this.acEntries;
  }

  /** `acEnd` is the offset after the last entry written since `beginBlock`. */
  endBlock(blockIndex: number, dcValue: number, acEnd: number): void {
    this.dcValues[blockIndex] = dcValue;
    this.acStarts[blockIndex] = this.acEntryCount;
    this.acCounts[blockIndex] = acEnd - this.acEntryCount;
    this.acEntryCount = acEnd;
  }

  /** Returns about `blockCount` blocks, as evenly spaced runs that share this grid's entries. */
  sampleBlocks(blockCount: number): BlockGrid {
    const width = Math.min(SAMPLE_RUN_LENGTH, this.blockCount);
    const sample = new BlockGrid({ width, height: Math.ceil(blockCount / width) }, this.acEntries);
    for (let run = 0; run < sample.rowCount; run++) {
      const start = Math.floor(getSamplePosition(run, sample.rowCount) * (this.blockCount - width));
      sample.dcValues.set(this.dcValues.subarray(start, start + width), run * width);
      sample.acStarts.set(this.acStarts.subarray(start, start + width), run * width);
      sample.acCounts.set(this.acCounts.subarray(start, start + width), run * width);
    }
    sample.acEntryCount = sample.acCounts.reduce((total, count) => total + count, 0);
    return sample;
  }

  private growEntries(): void {
    const entries = new Int32Array(2 * (this.acEntryCount + INDEX_MASK) + Math.min(this.blockCount, this.acEntryCount));
    entries.set(this.acEntries.subarray(0, this.acEntryCount));
    this.acEntries = entries;
  }
}

retainClass(new BlockGrid({ width: 0, height: 0 }));
