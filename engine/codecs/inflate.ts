// A decoder for DEFLATE (RFC 1951).
import {
  CODE_LENGTH_MASK,
  DISTANCE_RANGES,
  LENGTH_RANGES,
  SYMBOL_SHIFT,
  createCodeTable,
  fillCodeTable,
  findCode,
} from './inflateTables';
import { retainClass } from './kernels';

class InflateState {
  bitOffset = 0;
  length = 0;

  constructor(
    readonly input: DataView,
    public output: Uint8Array<ArrayBuffer>,
  ) {}
}

retainClass(new InflateState(new DataView(new ArrayBuffer(0)), new Uint8Array()));

const BLOCK_TYPES = { stored: 0, fixed: 1, dynamic: 2 };
const END_OF_BLOCK = 256;
const LITERAL_SYMBOL_COUNT = 286;
const DISTANCE_SYMBOL_COUNT = 30;
const MAX_MATCH_LENGTH = 258;
const WORD_BYTES = 4;
/** A match is copied in whole words, without a check for the end of the output. */
const OUTPUT_MARGIN_BYTES = MAX_MATCH_LENGTH + WORD_BYTES;
/** Optimized code takes effect at the next call of a function, so one call decodes only this much. */
const RUN_BYTES = 4096;
const CODE_LENGTH_ORDER = [16, 17, 18, 0, 8, 7, 9, 6, 10, 5, 11, 4, 12, 3, 13, 2, 14, 1, 15];
const FIXED_LITERAL_LENGTHS = new Uint8Array(288).fill(8).fill(9, 144, 256).fill(7, 256, 280);
const FIXED_DISTANCE_LENGTHS = new Uint8Array(DISTANCE_SYMBOL_COUNT).fill(5);

/** Decoding is synchronous, so all streams share these. */
const literalTable = createCodeTable();
const distanceTable = createCodeTable();

/** Returns at least 25 bits, from the least significant. Throws a RangeError past the end of `input`. */
function peekBits(input: DataView, bitOffset: number): number {
  return input.getInt32(bitOffset >>> 3, true) >> (bitOffset & 7);
}

function readBits(state: InflateState, bitCount: number): number {
  const bits = peekBits(state.input, state.bitOffset) & ((1 << bitCount) - 1);
  state.bitOffset += bitCount;
  return bits;
}

function readDynamicTables(state: InflateState): void {
  const literalCount = readBits(state, 5) + 257;
  const lengths = new Uint8Array(literalCount + readBits(state, 5) + 1);
  const headerLengths = new Uint8Array(CODE_LENGTH_ORDER.length);
  for (const symbol of CODE_LENGTH_ORDER.slice(0, readBits(state, 4) + 4)) headerLengths[symbol] = readBits(state, 3);
  fillCodeTable(literalTable, headerLengths);
  for (let index = 0; index < lengths.length;) {
    const code = findCode(literalTable, peekBits(state.input, state.bitOffset));
    const symbol = code >> SYMBOL_SHIFT;
    state.bitOffset += code & CODE_LENGTH_MASK;
    if (symbol < 16) lengths[index++] = symbol;
    else if (symbol === 16) lengths.fill(lengths[index - 1], index, (index += 3 + readBits(state, 2)));
    else index += symbol === 17 ? 3 + readBits(state, 3) : 11 + readBits(state, 7);
  }
  fillCodeTable(literalTable, lengths.subarray(0, literalCount));
  fillCodeTable(distanceTable, lengths.subarray(literalCount));
}

function copyMatch(output: DataView, start: number, end: number, distance: number): void {
  let offset = start;
  let period = distance;
  if (distance < WORD_BYTES) {
    period *= WORD_BYTES;
    for (; offset < start + period; offset++) output.setUint8(offset, output.getUint8(offset - distance));
  }
  for (; offset < end; offset += WORD_BYTES) output.setInt32(offset, output.getInt32(offset - period, true), true);
}

/** Returns true at the end of the block, and false if the output reaches `maxLength` first. */
function readSymbols(state: InflateState, output: DataView, maxLength: number): boolean {
  const { input } = state;
  let { bitOffset, length } = state;
  let symbol = 0;
  while (length < maxLength && symbol !== END_OF_BLOCK) {
    const bits = peekBits(input, bitOffset);
    const code = findCode(literalTable, bits);
    symbol = code >> SYMBOL_SHIFT;
    bitOffset += code & CODE_LENGTH_MASK;
    if (symbol < END_OF_BLOCK) output.setUint8(length++, symbol);
    if (symbol <= END_OF_BLOCK) continue;

    const lengthIndex = symbol - END_OF_BLOCK - 1;
    const lengthBitCount = LENGTH_RANGES.bitCounts[lengthIndex];
    const end =
      length + LENGTH_RANGES.bases[lengthIndex] + ((bits >> (code & CODE_LENGTH_MASK)) & ((1 << lengthBitCount) - 1));
    const distanceCode = findCode(distanceTable, peekBits(input, bitOffset + lengthBitCount));
    const distanceIndex = distanceCode >> SYMBOL_SHIFT;
    const distanceBitCount = DISTANCE_RANGES.bitCounts[distanceIndex];
    bitOffset += lengthBitCount + (distanceCode & CODE_LENGTH_MASK);
    const distance =
      DISTANCE_RANGES.bases[distanceIndex] + (peekBits(input, bitOffset) & ((1 << distanceBitCount) - 1));
    bitOffset += distanceBitCount;
    if (symbol >= LITERAL_SYMBOL_COUNT || distanceIndex >= DISTANCE_SYMBOL_COUNT || distance > length) {
      throw new Error('the Flate data has an invalid match');
    }
    copyMatch(output, length, end, distance);
    length = end;
  }
  state.bitOffset = bitOffset;
  state.length = length;
  return symbol === END_OF_BLOCK;
}

/** Makes room for `byteCount` more bytes, or as many as `maxLength` allows. Returns the capacity. */
function reserveOutput(state: InflateState, byteCount: number, maxLength: number): number {
  const capacity = state.output.length - OUTPUT_MARGIN_BYTES;
  if (capacity >= Math.min(maxLength, state.length + byteCount)) return capacity;
  const output = new Uint8Array(Math.min(maxLength, 2 * (state.length + byteCount)) + OUTPUT_MARGIN_BYTES);
  output.set(state.output);
  state.output = output;
  return output.length - OUTPUT_MARGIN_BYTES;
}

function readStoredBlock(state: InflateState, maxLength: number): void {
  state.bitOffset += -state.bitOffset & 7;
  const blockLength = readBits(state, 16);
  if ((blockLength ^ readBits(state, 16)) !== 0xffff) throw new Error('the Flate data has an invalid block length');
  const byteCount = Math.min(blockLength, reserveOutput(state, blockLength, maxLength) - state.length);
  state.output.set(new Uint8Array(state.input.buffer, state.bitOffset >>> 3, byteCount), state.length);
  state.length += byteCount;
  state.bitOffset += 8 * byteCount;
}

function readBlock(state: InflateState, maxLength: number): void {
  const blockType = readBits(state, 2);
  if (blockType === BLOCK_TYPES.stored) return readStoredBlock(state, maxLength);
  if (blockType === BLOCK_TYPES.dynamic) {
    readDynamicTables(state);
  } else if (blockType === BLOCK_TYPES.fixed) {
    fillCodeTable(literalTable, FIXED_LITERAL_LENGTHS);
    fillCodeTable(distanceTable, FIXED_DISTANCE_LENGTHS);
  } else {
    throw new Error(`Flate blockType ${blockType} is reserved`);
  }
  for (let isFinished = false; !isFinished && state.length < maxLength;) {
    const capacity = reserveOutput(state, 1, maxLength);
    isFinished = readSymbols(state, new DataView(state.output.buffer), Math.min(capacity, state.length + RUN_BYTES));
  }
}

/** Stops after `maxLength` bytes. `expectedLength` is the first capacity. Throws on corrupt or truncated data. */
export function inflateBytes(bytes: Uint8Array, expectedLength: number, maxLength: number): Uint8Array<ArrayBuffer> {
  const paddedBytes = new Uint8Array(bytes.length + WORD_BYTES);
  paddedBytes.set(bytes);
  const output = new Uint8Array(Math.min(expectedLength, maxLength) + OUTPUT_MARGIN_BYTES);
  const state = new InflateState(new DataView(paddedBytes.buffer), output);
  for (let isLastBlock = false; !isLastBlock && state.length < maxLength;) {
    isLastBlock = readBits(state, 1) === 1;
    readBlock(state, maxLength);
  }
  if (state.bitOffset > 8 * bytes.length) throw new Error('the Flate data is truncated');
  return state.output.subarray(0, Math.min(state.length, maxLength));
}
