import { INDEX_BITS, type BlockGrid } from './BlockGrid';
import { BLOCK_LENGTH } from './frame';
import { MAX_ZERO_RUN, type Band } from './scan';
import type { ScanReader } from './ScanReader';
import { readDcValue, type ScanState } from './sequentialDecoder';

/** Accumulates the scans of one component of a progressive JPEG (ITU-T T.81, annex G). */
export class ProgressiveDecoder {
  private readonly coefficients: Int16Array;
  /** The zigzag index of each block's last nonzero coefficient. */
  private readonly lastIndexes: Uint8Array;

  constructor(private readonly blocks: BlockGrid) {
    this.coefficients = new Int16Array((blocks.blockCount + 1) * BLOCK_LENGTH);
    this.lastIndexes = new Uint8Array(blocks.blockCount + 1);
  }

  readBlock(reader: ScanReader, state: ScanState, band: Band, blockIndex: number): void {
    if (band.start > 0) this.readAcBand(reader, state, band, blockIndex);
    else if (band.isRefinement) this.blocks.dcValues[blockIndex] |= reader.readBits(1) << band.shift;
    else this.blocks.dcValues[blockIndex] = readDcValue(reader, state) << band.shift;
  }

  /** Stores the AC coefficients in the grid, after the last scan. */
  finishBlocks(): void {
    const { blocks, coefficients, lastIndexes } = this;
    for (let blockIndex = 0; blockIndex < blocks.blockCount; blockIndex++) {
      const entries = blocks.beginBlock();
      let end = blocks.acEntryCount;
      for (let index = 1; index <= lastIndexes[blockIndex]; index++) {
        const value = coefficients[blockIndex * BLOCK_LENGTH + index];
        if (value !== 0) entries[end++] = (value << INDEX_BITS) | index;
      }
      blocks.endBlock(blockIndex, blocks.dcValues[blockIndex], end);
    }
  }

  private readAcBand(reader: ScanReader, state: ScanState, band: Band, blockIndex: number): void {
    const offset = blockIndex * BLOCK_LENGTH;
    let index = band.start;
    for (; index <= band.end && state.emptyBlockCount === 0; index++) {
      const symbol = reader.readSymbol(state.acTable);
      const zeroRun = symbol >> 4;
      const bitCount = symbol & 15;
      if (bitCount === 0 && zeroRun < MAX_ZERO_RUN) {
        state.emptyBlockCount = (1 << zeroRun) + (zeroRun > 0 ? reader.readBits(zeroRun) : 0);
        break;
      }
      const value = bitCount > 0 ? reader.readValue(bitCount) : 0;
      if (band.isRefinement) index = this.refineValues(reader, band.shift, offset, index, band.end, zeroRun);
      else index += zeroRun;
      if (value === 0) continue;
      if (index > band.end) throw new Error('the JPEG scan has a coefficient outside its band');
      this.coefficients[offset + index] = value << band.shift;
      if (index > this.lastIndexes[blockIndex]) this.lastIndexes[blockIndex] = index;
    }
    if (state.emptyBlockCount === 0) return;
    state.emptyBlockCount--;
    const end = Math.min(band.end, this.lastIndexes[blockIndex]);
    if (band.isRefinement) this.refineValues(reader, band.shift, offset, index, end, BLOCK_LENGTH);
  }

  /** Adds a bit to each nonzero value while skipping `zeroRun` zeros. Returns the index of the next zero. */
  private refineValues(
    reader: ScanReader,
    shift: number,
    offset: number,
    start: number,
    end: number,
    zeroRun: number,
  ): number {
    const { coefficients } = this;
    let index = start;
    for (let zeroCount = 0; index <= end; index++) {
      const value = coefficients[offset + index];
      if (value !== 0) coefficients[offset + index] += (reader.readBits(1) * ((value >> 31) | 1)) << shift;
      else if (zeroCount++ === zeroRun) break;
    }
    return index;
  }
}

/** Reads the blocks at the positions from `start` to before `end` of a ScanOrder. */
export function readProgressiveBlocks(
  start: number,
  end: number,
  reader: ScanReader,
  componentIndexes: Uint8Array,
  blockIndexes: Int32Array,
  states: ScanState[],
  decoders: ProgressiveDecoder[],
  band: Band,
): void {
  for (let position = start; position < end; position++) {
    const componentIndex = componentIndexes[position % componentIndexes.length];
    decoders[componentIndex].readBlock(reader, states[componentIndex], band, blockIndexes[position]);
  }
}
