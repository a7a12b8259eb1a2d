import { retainClass } from '@/engine/codecs/kernels';
import { MAX_CODE_LENGTH } from './huffmanCode';
import { MARKER_PREFIX, isRestartMarker } from './segments';

/**
 * Each element is `(codeLength << 8) | symbol`, or zero where no code matches. The first part is indexed by the next
 * SHORT_CODE_LENGTH bits, and stays in the processor's cache. The rest is indexed by the next MAX_CODE_LENGTH bits.
 */
export type HuffmanTable = Uint16Array;

const SHORT_CODE_LENGTH = 10;
const SHORT_CODE_COUNT = 1 << SHORT_CODE_LENGTH;
const LOOKAHEAD_BYTES = 4;

export function createHuffmanTable(codeCounts: Uint8Array, symbols: Uint8Array): HuffmanTable {
  const table = new Uint16Array(SHORT_CODE_COUNT + (1 << MAX_CODE_LENGTH));
  const [shortCodes, longCodes] = [table.subarray(0, SHORT_CODE_COUNT), table.subarray(SHORT_CODE_COUNT)];
  for (let length = 1, code = 0, index = 0; length <= MAX_CODE_LENGTH; length++, code <<= 1) {
    const isShort = length <= SHORT_CODE_LENGTH;
    const shift = (isShort ? SHORT_CODE_LENGTH : MAX_CODE_LENGTH) - length;
    for (const end = index + codeCounts[length - 1]; index < end; index++, code++) {
      (isShort ? shortCodes : longCodes).fill((length << 8) | symbols[index], code << shift, (code + 1) << shift);
    }
  }
  return table;
}

/** Reads the entropy-coded data of one scan. Reading past its end throws a RangeError. */
export class ScanReader {
  private readonly view: DataView;
  private readonly intervalEnds: number[] = [];
  private intervalIndex = 0;
  private bitOffset = 0;

  /** Stuffed zeros and restart markers are removed first, so that reading bits needs no check for them. */
  constructor(scanData: Uint8Array) {
    const bytes = new Uint8Array(scanData.length + LOOKAHEAD_BYTES);
    bytes.set(scanData);
    let length = 0;
    for (let start = 0; start < scanData.length;) {
      const prefixOffset = scanData.indexOf(MARKER_PREFIX, start);
      const end = prefixOffset < 0 ? scanData.length : prefixOffset;
      const marker = scanData[end + 1];
      bytes.copyWithin(length, start, end);
      length += end - start;
      if (marker === 0) bytes[length++] = MARKER_PREFIX;
      if (isRestartMarker(marker)) this.intervalEnds.push(length);
      start = end + (marker === MARKER_PREFIX ? 1 : 2);
    }
    this.intervalEnds.push(length);
    this.view = new DataView(bytes.buffer, 0, length + LOOKAHEAD_BYTES);
  }

  readSymbol(table: HuffmanTable): number {
    const bits = this.peekBits();
    const entry = table[bits >>> (32 - SHORT_CODE_LENGTH)] || table[SHORT_CODE_COUNT + (bits >>> MAX_CODE_LENGTH)];
    if (entry === 0) throw new Error('the JPEG scan has an invalid Huffman code');
    this.bitOffset += entry >> 8;
    return entry & 0xff;
  }

  /** `bitCount` is from 1 to 16. */
  readBits(bitCount: number): number {
    const bits = this.peekBits() >>> (32 - bitCount);
    this.bitOffset += bitCount;
    return bits & 0xffff;
  }

  /** Reads a nonzero value, whose first bit is zero if it is negative. */
  readValue(bitCount: number): number {
    const bits = this.readBits(bitCount);
    const negativeMask = (bits >> (bitCount - 1)) - 1;
    return bits + (negativeMask & (1 - (1 << bitCount)));
  }

  /** Moves past a restart marker or the end of the scan. */
  finishInterval(): void {
    const endBitOffset = 8 * this.intervalEnds[this.intervalIndex++];
    if (!(this.bitOffset <= endBitOffset)) throw new Error('the JPEG scan is truncated');
    this.bitOffset = endBitOffset;
  }

  /** Returns at least 25 bits, aligned to the most significant bit. */
  private peekBits(): number {
    return this.view.getInt32(this.bitOffset >>> 3) << (this.bitOffset & 7);
  }
}

retainClass(new ScanReader(new Uint8Array()));
