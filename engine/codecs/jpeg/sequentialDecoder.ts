import { INDEX_BITS, type BlockGrid } from './BlockGrid';
import { BLOCK_LENGTH } from './frame';
import { MAX_ZERO_RUN } from './scan';
import type { HuffmanTable, ScanReader } from './ScanReader';

/** The state of one component during one scan. */
export interface ScanState {
  dcTable: HuffmanTable;
  acTable: HuffmanTable;
  dcValue: number;
  /** In a progressive scan, the number of coming blocks that have no new coefficient. */
  emptyBlockCount: number;
}

export function readDcValue(reader: ScanReader, state: ScanState): number {
  const bitCount = reader.readSymbol(state.dcTable) & 15;
  if (bitCount > 0) state.dcValue += reader.readValue(bitCount);
  return state.dcValue;
}

export function readSequentialBlock(reader: ScanReader, state: ScanState, blocks: BlockGrid, blockIndex: number): void {
  const dcValue = readDcValue(reader, state);
  const { acTable } = state;
  const entries = blocks.beginBlock();
  let end = blocks.acEntryCount;
  for (let index = 1; index < BLOCK_LENGTH; index++) {
    const symbol = reader.readSymbol(acTable);
    const zeroRun = symbol >> 4;
    const bitCount = symbol & 15;
    index += zeroRun;
    if (bitCount > 0) {
      if (index >= BLOCK_LENGTH) throw new Error('the JPEG scan has a coefficient outside its block');
      entries[end++] = (reader.readValue(bitCount) << INDEX_BITS) | index;
    } else if (zeroRun < MAX_ZERO_RUN) {
      break;
    }
  }
  blocks.endBlock(blockIndex, dcValue, end);
}
