// The AC scans of a progressive JPEG (ITU-T T.81, annex G).
import { processIndexes, processRanges } from '@/engine/codecs/kernels';
import { INDEX_BITS, INDEX_MASK, type BlockGrid } from './BlockGrid';
import { BLOCK_LENGTH } from './frame';
import { MAX_ZERO_RUN, type Band } from './scan';
import type { ScanWriter } from './ScanWriter';

const LAST_INDEX = BLOCK_LENGTH - 1;
const MAX_SHIFT = 3;
const SPLIT_INDEXES = [2, 5, 9, 20];
/** The search codes its sample about ten times. */
const MAX_SAMPLE_FRACTION = 0.1;
const MAX_SAMPLE_BLOCK_COUNT = 1500;

function writeFirstBits(
  startBlock: number,
  endBlock: number,
  writer: ScanWriter,
  { acStarts, acCounts, acEntries }: BlockGrid,
  firstIndex: number,
  lastIndex: number,
  shift: number,
): void {
  for (let blockIndex = startBlock; blockIndex < endBlock; blockIndex++) {
    let previousIndex = firstIndex - 1;
    for (let offset = acStarts[blockIndex], end = offset + acCounts[blockIndex]; offset < end; offset++) {
      const index = acEntries[offset] & INDEX_MASK;
      if (index > lastIndex) break;
      const value = acEntries[offset] >> INDEX_BITS;
      // Adding to a negative value makes the shift round toward zero.
      const shiftedValue = (value + ((value >> 31) & ((1 << shift) - 1))) >> shift;
      if (index < firstIndex || shiftedValue === 0) continue;
      // A longer run than one symbol can hold is divided by writing a zero as a value.
      while (previousIndex < index) {
        const zeroRun = Math.min(MAX_ZERO_RUN, index - previousIndex - 1);
        previousIndex += zeroRun + 1;
        writer.writeValue(previousIndex === index ? shiftedValue : 0, zeroRun, 0);
      }
    }
    if (previousIndex < lastIndex) writer.writeEndOfBlock();
  }
}

function getMagnitude(entry: number, shift: number): number {
  return Math.abs(entry >> INDEX_BITS) >> shift;
}

/** Writes one more bit of each entry, from `start` to before `end`, that an earlier scan made nonzero. */
function writeCorrections(writer: ScanWriter, entries: Int32Array, start: number, end: number, shift: number): void {
  for (let offset = start; offset < end; offset++) {
    const magnitude = getMagnitude(entries[offset], shift);
    if (magnitude > 1) writer.writeBits(magnitude, 1);
  }
}

/** Refines all AC coefficients. A zero run does not count the coefficients that are already nonzero. */
function writeRefinement(blockIndex: number, writer: ScanWriter, blocks: BlockGrid, shift: number): void {
  const { acEntries } = blocks;
  const start = blocks.acStarts[blockIndex];
  const end = start + blocks.acCounts[blockIndex];
  let newValuesEnd = end;
  while (newValuesEnd > start && getMagnitude(acEntries[newValuesEnd - 1], shift) !== 1) newValuesEnd--;
  let previousIndex = 0;
  for (let offset = start, correctionStart = start, zeroRun = 0; offset < newValuesEnd; offset++) {
    const entry = acEntries[offset];
    const magnitude = getMagnitude(entry, shift);
    if (magnitude === 0) continue;
    zeroRun += (entry & INDEX_MASK) - previousIndex - 1;
    previousIndex = entry & INDEX_MASK;
    for (; zeroRun > MAX_ZERO_RUN; zeroRun -= MAX_ZERO_RUN + 1, correctionStart = offset) {
      writer.writeValue(0, MAX_ZERO_RUN, 0);
      writeCorrections(writer, acEntries, correctionStart, offset, shift);
    }
    if (magnitude > 1) continue;
    writer.writeValue((entry >> 31) | 1, zeroRun, 0);
    writeCorrections(writer, acEntries, correctionStart, offset, shift);
    correctionStart = offset + 1;
    zeroRun = 0;
  }
  if (previousIndex < LAST_INDEX) writer.writeEndOfBlock();
  writeCorrections(writer, acEntries, newValuesEnd, end, shift);
}

export function writeAcBand(writer: ScanWriter, blocks: BlockGrid, band: Band): void {
  if (band.isRefinement) processIndexes(blocks.blockCount, writeRefinement, writer, blocks, band.shift);
  else processRanges(blocks.blockCount, writeFirstBits, writer, blocks, band.start, band.end, band.shift);
}

/** Finds, on a sample of the blocks, the division into scans that takes the fewest bytes. */
export function selectAcBands(writer: ScanWriter, blocks: BlockGrid): { bands: Band[]; estimatedBytes: number } {
  const sample = blocks.sampleBlocks(Math.min(MAX_SAMPLE_BLOCK_COUNT, blocks.blockCount * MAX_SAMPLE_FRACTION));
  // Bytes follow the number of coefficients, which is known exactly, more closely than the number of blocks.
  const scale = (blocks.acEntryCount + 1) / (sample.acEntryCount + 1);
  const measureBands = (bands: Band[]): number =>
    bands.reduce((total, band) => {
      writeAcBand(writer, sample, band);
      return total + writer.measureScan(scale);
    }, 0);
  const createBand = (start: number, end: number, shift: number, isRefinement = false): Band => ({
    start,
    end,
    shift,
    isRefinement,
  });

  const refinements: Band[] = [];
  let refinementBytes = 0;
  let firstBands = [createBand(1, LAST_INDEX, 0)];
  let firstBytes = measureBands(firstBands);
  while (refinements.length < MAX_SHIFT) {
    const refinement = createBand(1, LAST_INDEX, refinements.length, true);
    const shiftedBands = [createBand(1, LAST_INDEX, refinements.length + 1)];
    const shiftedBytes = measureBands(shiftedBands);
    const addedBytes = measureBands([refinement]);
    if (shiftedBytes + addedBytes >= firstBytes) break;
    refinementBytes += addedBytes;
    refinements.unshift(refinement);
    [firstBands, firstBytes] = [shiftedBands, shiftedBytes];
  }
  for (const splitIndex of SPLIT_INDEXES) {
    const bands = [
      createBand(1, splitIndex, refinements.length),
      createBand(splitIndex + 1, LAST_INDEX, refinements.length),
    ];
    const bytes = measureBands(bands);
    if (bytes < firstBytes) [firstBands, firstBytes] = [bands, bytes];
  }
  return { bands: [...firstBands, ...refinements], estimatedBytes: firstBytes + refinementBytes };
}
