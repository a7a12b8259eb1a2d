import { retainClass } from '@/engine/codecs/kernels';
import { INDEX_BITS, type BlockGrid } from './BlockGrid';
import { BLOCK_LENGTH } from './frame';
import { MAX_ZERO_RUN } from './scan';
import type { HuffmanTable, ScanReader } from './ScanReader';

/** The state of one component during one scan. */
export class ScanState {
  dcValue = 0;
  /** In a progressive scan, the number of coming blocks that have no new coefficient. */
  emptyBlockCount = 0;

  constructor(
    readonly dcTable: HuffmanTable,
    readonly acTable: HuffmanTable,
  ) {}
}

retainClass(new ScanState(new Uint16Array(), new Uint16Array()));

export function readDcValue(reader: ScanReader, state: ScanState): number {
  const bitCount = reader.readSymbol(state.dcTable) & 15;
  if (bitCount > 0) state.dcValue += reader.readValue(bitCount);
  return state.dcValue;
}

/** Reads the blocks at the positions from `start` to before `end` of a ScanOrder. */
export function readSequentialBlocks(
  start: number,
  end: number,
  reader: ScanReader,
  componentIndexes: Uint8Array,
  blockIndexes: Int32Array,
  states: ScanState[],
  grids: BlockGrid[],
): void {
  for (let position = start; position < end; position++) {
    const componentIndex = componentIndexes[position % componentIndexes.length];
    const dcValue = readDcValue(reader, states[componentIndex]);
    const { acTable } = states[componentIndex];
    const blocks = grids[componentIndex];
    const entries = blocks.beginBlock();
    let acEnd = blocks.acEntryCount;
    for (let index = 1; index < BLOCK_LENGTH; index++) {
      const symbol = reader.readSymbol(acTable);
      const zeroRun = symbol >> 4;
      const bitCount = symbol & 15;
      index += zeroRun;
      if (bitCount > 0) {
        if (index >= BLOCK_LENGTH) throw new Error('the JPEG scan has a coefficient outside its block');
        entries[acEnd++] = (reader.readValue(bitCount) << INDEX_BITS) | index;
      } else if (zeroRun < MAX_ZERO_RUN) {
        break;
      }
    }
    blocks.endBlock(blockIndexes[position], dcValue, acEnd);
  }
}
