// The MQ coder of ITU-T T.88, Annex E. The three tables are the columns of Table E.1.
import { retainClass } from '@/engine/codecs/kernels';

const LPS_PROBABILITIES = [
  0x5601, 0x3401, 0x1801, 0x0ac1, 0x0521, 0x0221, 0x5601, 0x5401, 0x4801, 0x3801, 0x3001, 0x2401, 0x1c01, 0x1601,
  0x5601, 0x5401, 0x5101, 0x4801, 0x3801, 0x3401, 0x3001, 0x2801, 0x2401, 0x2201, 0x1c01, 0x1801, 0x1601, 0x1401,
  0x1201, 0x1101, 0x0ac1, 0x09c1, 0x08a1, 0x0521, 0x0441, 0x02a1, 0x0221, 0x0141, 0x0111, 0x0085, 0x0049, 0x0025,
  0x0015, 0x0009, 0x0005, 0x0001, 0x5601,
];
const NEXT_INDEX_AFTER_MPS = [
  1, 2, 3, 4, 5, 38, 7, 8, 9, 10, 11, 12, 13, 29, 15, 16, 17, 18, 19, 20, 21, 22, 23, 24, 25, 26, 27, 28, 29, 30, 31,
  32, 33, 34, 35, 36, 37, 38, 39, 40, 41, 42, 43, 44, 45, 45, 46,
];
const NEXT_INDEX_AFTER_LPS = [
  1, 6, 9, 12, 29, 33, 6, 14, 14, 14, 17, 18, 20, 21, 14, 14, 15, 16, 17, 18, 19, 19, 20, 21, 22, 23, 24, 25, 26, 27,
  28, 29, 30, 31, 32, 33, 34, 35, 36, 37, 38, 39, 40, 41, 42, 43, 46,
];
const MPS_SWITCH_INDICES = [0, 6, 14];

/** A context's state is its table index times two, plus its more probable symbol (MPS). */
function createStateTable(getValue: (index: number, mps: number) => number): Uint16Array {
  return Uint16Array.from({ length: LPS_PROBABILITIES.length * 2 }, (_, state) => getValue(state >> 1, state & 1));
}

const PROBABILITY = createStateTable((index) => LPS_PROBABILITIES[index]);
const STATE_AFTER_MPS = createStateTable((index, mps) => NEXT_INDEX_AFTER_MPS[index] * 2 + mps);
const STATE_AFTER_LPS = createStateTable(
  (index, mps) => NEXT_INDEX_AFTER_LPS[index] * 2 + (MPS_SWITCH_INDICES.includes(index) ? 1 - mps : mps),
);

const MIN_INTERVAL = 0x8000;
const CARRY_BIT = 0x8000000;
const INITIAL_CAPACITY = 16;

export class ArithmeticEncoder {
  private readonly states: Uint8Array;
  private interval = MIN_INTERVAL;
  private code = 0;
  private freeBitCount = 12;
  /** Byte 0 precedes the output, as the standard's initialization requires. */
  private bytes = new Uint8Array(INITIAL_CAPACITY);
  private lastOffset = 0;

  constructor(contextCount: number) {
    this.states = new Uint8Array(contextCount);
  }

  encodeBit(context: number, bit: number): void {
    const state = this.states[context];
    const probability = PROBABILITY[state];
    const interval = this.interval - probability;
    const isMps = (state & 1) === bit;
    if (isMps && interval >= MIN_INTERVAL) {
      this.interval = interval;
      this.code += probability;
      return;
    }
    this.states[context] = isMps ? STATE_AFTER_MPS[state] : STATE_AFTER_LPS[state];
    // The MPS takes the larger of the two subintervals.
    if (isMps === interval >= probability) this.renormalizeInterval(interval, this.code + probability);
    else this.renormalizeInterval(probability, this.code);
  }

  /** Equals `count` calls of encodeBit, with one step for all the bits between two renormalizations. */
  encodeRun(context: number, bit: number, count: number): void {
    for (let remaining = count; remaining > 0; remaining--) {
      const state = this.states[context];
      if ((state & 1) === bit) {
        const probability = PROBABILITY[state];
        const skippedCount = Math.min(remaining - 1, ((this.interval - MIN_INTERVAL) / probability) | 0);
        this.interval -= skippedCount * probability;
        this.code += skippedCount * probability;
        remaining -= skippedCount;
      }
      this.encodeBit(context, bit);
    }
  }

  /** Returns the coded data, with its terminating marker. */
  finishStream(): Uint8Array {
    const upperBound = this.code + this.interval;
    this.code |= 0xffff;
    if (this.code >= upperBound) this.code -= MIN_INTERVAL;
    this.emitByte();
    this.emitByte();
    if (this.bytes[this.lastOffset] !== 0xff) this.appendByte(0xff);
    this.appendByte(0xac);
    return this.bytes.slice(1, this.lastOffset + 1);
  }

  private renormalizeInterval(interval: number, code: number): void {
    let shift = Math.clz32(interval) - 16;
    this.interval = interval << shift;
    this.code = code;
    while (shift >= this.freeBitCount) {
      shift -= this.freeBitCount;
      this.emitByte();
    }
    this.code <<= shift;
    this.freeBitCount -= shift;
  }

  private emitByte(): void {
    this.code <<= this.freeBitCount;
    if (this.bytes[this.lastOffset] !== 0xff && this.code >= CARRY_BIT) {
      this.bytes[this.lastOffset]++;
      this.code -= CARRY_BIT;
    }
    // The byte after 0xFF has seven code bits: its top bit absorbs a carry.
    const isStuffed = this.bytes[this.lastOffset] === 0xff;
    const shift = isStuffed ? 20 : 19;
    this.appendByte(this.code >> shift);
    this.code &= (1 << shift) - 1;
    this.freeBitCount = isStuffed ? 7 : 8;
  }

  private appendByte(value: number): void {
    if (++this.lastOffset === this.bytes.length) {
      const grown = new Uint8Array(this.bytes.length * 2);
      grown.set(this.bytes);
      this.bytes = grown;
    }
    this.bytes[this.lastOffset] = value;
  }
}

retainClass(new ArithmeticEncoder(0));
