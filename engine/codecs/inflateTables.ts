/** An element of a code table is `(symbol << SYMBOL_SHIFT) | codeLength`, or zero where no code matches. */
export const SYMBOL_SHIFT = 4;
export const CODE_LENGTH_MASK = 15;

const MAX_CODE_LENGTH = 15;
const SHORT_CODE_LENGTH = 10;
const SHORT_CODE_COUNT = 1 << SHORT_CODE_LENGTH;
const LONG_CODE_COUNT = 1 << MAX_CODE_LENGTH;

/** Each symbol stands for its base plus a number of extra bits, which grows by one every `groupSize` symbols. */
function createRanges(
  symbolCount: number,
  groupSize: number,
  firstBase: number,
): Record<'bases' | 'bitCounts', Uint16Array> {
  const bitCounts = new Uint16Array(symbolCount).map((_, index) => Math.max(0, Math.floor(index / groupSize) - 1));
  const bases = new Uint16Array(symbolCount).fill(firstBase);
  for (let index = 1; index < symbolCount; index++) bases[index] = bases[index - 1] + (1 << bitCounts[index - 1]);
  return { bases, bitCounts };
}

export const DISTANCE_RANGES = createRanges(30, 2, 1);
export const LENGTH_RANGES = createRanges(29, 4, 3);
// The last length is the one exception to the pattern (RFC 1951, 3.2.5).
LENGTH_RANGES.bases[28] = 258;
LENGTH_RANGES.bitCounts[28] = 0;

/** The first part is indexed by the next SHORT_CODE_LENGTH bits, and the rest by the next MAX_CODE_LENGTH bits. */
export function createCodeTable(): Uint16Array {
  return new Uint16Array(SHORT_CODE_COUNT + LONG_CODE_COUNT);
}

function reverseBits(bits: number, bitCount: number): number {
  let reversed = 0;
  for (let index = 0; index < bitCount; index++) reversed = (reversed << 1) | ((bits >> index) & 1);
  return reversed;
}

/** Returns the first canonical Huffman code of each length. */
function getFirstCodes(codeLengths: Uint8Array): Int32Array {
  const codes = new Int32Array(MAX_CODE_LENGTH + 2);
  for (let symbol = 0; symbol < codeLengths.length; symbol++) codes[codeLengths[symbol] + 1]++;
  codes[1] = 0;
  for (let length = 2; length < codes.length; length++) codes[length] = (codes[length - 1] + codes[length]) << 1;
  if (codes[MAX_CODE_LENGTH + 1] > 2 * LONG_CODE_COUNT) throw new Error('the Flate data has an oversubscribed code');
  return codes;
}

/** `codeLengths` has zero for each unused symbol. */
export function fillCodeTable(table: Uint16Array, codeLengths: Uint8Array): void {
  const nextCodes = getFirstCodes(codeLengths);
  table.fill(0);
  for (let symbol = 0; symbol < codeLengths.length; symbol++) {
    const length = codeLengths[symbol];
    if (length === 0) continue;
    const start = length <= SHORT_CODE_LENGTH ? 0 : SHORT_CODE_COUNT;
    const end = start + (length <= SHORT_CODE_LENGTH ? SHORT_CODE_COUNT : LONG_CODE_COUNT);
    for (let index = start + reverseBits(nextCodes[length]++, length); index < end; index += 1 << length) {
      table[index] = (symbol << SYMBOL_SHIFT) | length;
    }
  }
}

/** Returns the element of `table` for the code at the least significant end of `bits`. */
export function findCode(table: Uint16Array, bits: number): number {
  const code = table[bits & (SHORT_CODE_COUNT - 1)] || table[SHORT_CODE_COUNT + (bits & (LONG_CODE_COUNT - 1))];
  if (code === 0) throw new Error('the Flate data has an invalid Huffman code');
  return code;
}
