import { retainClass } from '@/engine/codecs/kernels';
import { SYMBOL_COUNT, createHuffmanCode, type HuffmanCode } from './huffmanCode';
import { MARKER_PREFIX } from './segments';

const MAX_EMPTY_BLOCK_COUNT = 0x7fff;
const MAX_TABLE_COUNT = 2;
/** Stands for bits that have no Huffman code before them. */
const NO_SYMBOL = MAX_TABLE_COUNT * SYMBOL_COUNT;
/** A token is `(bits << BITS_SHIFT) | (bitCount << BIT_COUNT_SHIFT) | (tableId * SYMBOL_COUNT + symbol)`. */
const BIT_COUNT_SHIFT = 10;
const BITS_SHIFT = 14;
const SYMBOL_MASK = (1 << BIT_COUNT_SHIFT) - 1;
const WORD_BYTES = 4;
/** The scan header and a Huffman table without its symbols. */
const SCAN_OVERHEAD_BYTES = 31;

export interface EncodedScan {
  huffmanCodes: HuffmanCode[];
  data: Uint8Array;
}

/** Adds each symbol to `frequencies`, and returns the number of bits that follow the symbols. */
function countTokens(tokens: Int32Array, frequencies: Uint32Array): number {
  let extraBitCount = 0;
  for (let index = 0; index < tokens.length; index++) {
    frequencies[tokens[index] & SYMBOL_MASK]++;
    extraBitCount += (tokens[index] >> BIT_COUNT_SHIFT) & 15;
  }
  return extraBitCount;
}

/** Writes a word at a time, so `output` needs WORD_BYTES to spare. */
function packTokens(tokens: Int32Array, codes: Uint16Array, lengths: Uint8Array, output: DataView): void {
  for (let index = 0, buffer = 0, bitOffset = 0; index < tokens.length; index++) {
    // A token has up to 31 bits, so its code and its extra bits enter the 32-bit buffer in separate steps.
    const token = tokens[index];
    const codeLength = lengths[token & SYMBOL_MASK];
    buffer = (buffer << codeLength) | codes[token & SYMBOL_MASK];
    output.setInt32(bitOffset >>> 3, buffer << (32 - (bitOffset & 7) - codeLength));
    bitOffset += codeLength;
    const bitCount = (token >> BIT_COUNT_SHIFT) & 15;
    buffer = (buffer << bitCount) | (token >> BITS_SHIFT);
    output.setInt32(bitOffset >>> 3, buffer << (32 - (bitOffset & 7) - bitCount));
    bitOffset += bitCount;
  }
}

/** Leaves a zero after each byte that would start a marker. Returns the length written to `output`. */
function stuffBytes(bytes: Uint8Array, output: Uint8Array): number {
  let length = 0;
  for (let offset = 0; offset < bytes.length; offset++) {
    output[length] = bytes[offset];
    length += bytes[offset] === MARKER_PREFIX ? 2 : 1;
  }
  return length;
}

/** Collects the symbols of one scan at a time, because their Huffman code is known only once all are counted. */
export class ScanWriter {
  private tokens = new Int32Array(SYMBOL_COUNT);
  private tokenCount = 0;
  private emptyBlockCount = 0;
  private emptyRunTokenIndex = 0;

  writeBits(bits: number, bitCount: number): void {
    this.appendToken(NO_SYMBOL, bits, bitCount);
  }

  /** Writes a DC difference, or an AC coefficient after `zeroRun` zeros. */
  writeValue(value: number, zeroRun: number, tableId: number): void {
    if (this.emptyBlockCount > 0) this.finishEmptyRun();
    const sign = value >> 31;
    const bitCount = 32 - Math.clz32((value ^ sign) - sign);
    this.appendToken(tableId * SYMBOL_COUNT + ((zeroRun << 4) | bitCount), value + sign, bitCount);
  }

  /** Consecutive ends of block share one symbol, whose token is reserved by the first of them. */
  writeEndOfBlock(): void {
    if (this.emptyBlockCount === MAX_EMPTY_BLOCK_COUNT) this.finishEmptyRun();
    if (this.emptyBlockCount++ > 0) return;
    this.emptyRunTokenIndex = this.tokenCount;
    this.appendToken(0, 0, 0);
  }

  /** Ends the scan and returns the bytes that it would take if it had `scale` times as many blocks. */
  measureScan(scale: number): number {
    const { frequencies, extraBitCount } = this.countSymbols();
    const usedFrequencies = frequencies.subarray(0, SYMBOL_COUNT).filter(Boolean);
    const total = usedFrequencies.reduce((sum, frequency) => sum + frequency, 0);
    const getCodeLength = (frequency: number): number => Math.max(1, Math.log2(total / frequency));
    const bitCount = usedFrequencies.reduce(
      (sum, frequency) => sum + frequency * getCodeLength(frequency),
      extraBitCount,
    );
    this.tokenCount = 0;
    return (scale * bitCount) / 8 + usedFrequencies.length + SCAN_OVERHEAD_BYTES;
  }

  finishScan(tableCount: number): EncodedScan {
    const { frequencies, extraBitCount } = this.countSymbols();
    const huffmanCodes = Array.from({ length: tableCount }, (_, tableId) =>
      createHuffmanCode(frequencies.subarray(tableId * SYMBOL_COUNT, (tableId + 1) * SYMBOL_COUNT)),
    );
    const codes = new Uint16Array(NO_SYMBOL + 1);
    const lengths = new Uint8Array(NO_SYMBOL + 1);
    huffmanCodes.forEach((code, tableId) => {
      codes.set(code.codes, tableId * SYMBOL_COUNT);
      lengths.set(code.lengths, tableId * SYMBOL_COUNT);
    });
    const bitCount = frequencies.reduce((sum, frequency, symbol) => sum + frequency * lengths[symbol], extraBitCount);
    // The last byte is padded with one bits.
    this.writeBits(-1, 7);
    const packed = new Uint8Array(Math.ceil(bitCount / 8) + WORD_BYTES);
    packTokens(this.tokens.subarray(0, this.tokenCount), codes, lengths, new DataView(packed.buffer));
    const stuffed = new Uint8Array(2 * packed.length);
    const data = stuffed.subarray(0, stuffBytes(packed.subarray(0, -WORD_BYTES), stuffed));
    this.tokenCount = 0;
    return { huffmanCodes, data };
  }

  private appendToken(symbol: number, bits: number, bitCount: number): void {
    if (this.tokenCount === this.tokens.length) this.growTokens();
    const maskedBits = bits & ((1 << bitCount) - 1);
    this.tokens[this.tokenCount++] = (maskedBits << BITS_SHIFT) | (bitCount << BIT_COUNT_SHIFT) | symbol;
  }

  private growTokens(): void {
    const tokens = new Int32Array(2 * this.tokens.length);
    tokens.set(this.tokens);
    this.tokens = tokens;
  }

  private finishEmptyRun(): void {
    const bitCount = 31 - Math.clz32(this.emptyBlockCount);
    const bits = this.emptyBlockCount - (1 << bitCount);
    this.tokens[this.emptyRunTokenIndex] = (bits << BITS_SHIFT) | (bitCount << BIT_COUNT_SHIFT) | (bitCount << 4);
    this.emptyBlockCount = 0;
  }

  private countSymbols(): { frequencies: Uint32Array; extraBitCount: number } {
    if (this.emptyBlockCount > 0) this.finishEmptyRun();
    const frequencies = new Uint32Array(NO_SYMBOL + 1);
    return { frequencies, extraBitCount: countTokens(this.tokens.subarray(0, this.tokenCount), frequencies) };
  }
}

retainClass(new ScanWriter());
