import { createView } from '@/engine/fonts/binary';
import { ESCAPE, encodeInteger, getIntegerLength, isIntegerPrefix, readInteger } from './charstringSyntax';

const LONG_INTEGER_PREFIX = 29;
const REAL_PREFIX = 30;
const LAST_OPERATOR = 21;
const REAL_NIBBLES = ['0', '1', '2', '3', '4', '5', '6', '7', '8', '9', '.', 'e+', 'e-', '', '-'];
const END_NIBBLE = 15;

function readReal(view: DataView, start: number): { value: number; end: number } {
  let text = '';
  for (let offset = start; ; offset++) {
    const byte = view.getUint8(offset);
    for (const nibble of [byte >> 4, byte & 15]) {
      if (nibble === END_NIBBLE) return { value: Number(text), end: offset + 1 };
      text += REAL_NIBBLES[nibble];
    }
  }
}

/** Returns the operands of a DICT by operator. */
export function readDictionary(bytes: Uint8Array): Map<number, number[]> {
  const view = createView(bytes);
  const entries = new Map<number, number[]>();
  let operands: number[] = [];
  for (let offset = 0; offset < bytes.length;) {
    const byte = bytes[offset];
    if (byte <= LAST_OPERATOR) {
      entries.set(byte === ESCAPE ? view.getUint16(offset) : byte, operands);
      operands = [];
      offset += byte === ESCAPE ? 2 : 1;
    } else if (byte === LONG_INTEGER_PREFIX) {
      operands.push(view.getInt32(offset + 1));
      offset += 5;
    } else if (byte === REAL_PREFIX) {
      const { value, end } = readReal(view, offset + 1);
      operands.push(value);
      offset = end;
    } else if (isIntegerPrefix(byte)) {
      operands.push(readInteger(bytes, offset));
      offset += getIntegerLength(byte);
    } else {
      throw new Error(`byte ${byte} is reserved in a CFF dictionary`);
    }
  }
  return entries;
}

/** Always five bytes, so that an offset can be written without changing the offsets after it. */
export function encodeLongInteger(value: number): number[] {
  return [LONG_INTEGER_PREFIX, (value >> 24) & 255, (value >> 16) & 255, (value >> 8) & 255, value & 255];
}

export function encodeDictionaryNumber(value: number): number[] {
  if (!Number.isFinite(value)) throw new Error(`CFF dictionary operand ${value} is not finite`);
  if (value === (value | 0)) return Math.abs(value) < 0x8000 ? encodeInteger(value) : encodeLongInteger(value);
  const nibbles = (String(value).match(/e[-+]|./g) ?? []).map((symbol) => REAL_NIBBLES.indexOf(symbol));
  const bytes = [REAL_PREFIX];
  for (let index = 0; index <= nibbles.length; index += 2) {
    bytes.push(((nibbles[index] ?? END_NIBBLE) << 4) | (nibbles[index + 1] ?? END_NIBBLE));
  }
  return bytes;
}
