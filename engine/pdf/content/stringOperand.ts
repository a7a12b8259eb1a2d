// Decodes strings in place of syntax/strings.ts where speed matters: it allocates nothing and does not load pdf-lib.
import { CARRIAGE_RETURN, LINE_FEED, Token } from '@/engine/pdf/syntax/Lexer';
import type { OperatorReader } from './OperatorReader';

export const BACKSLASH = 0x5c;
const MAX_OCTAL_DIGIT_COUNT = 3;
const DIGIT_VALUES = Int8Array.from({ length: 256 }, (_, byte) =>
  '0123456789abcdef'.indexOf(String.fromCharCode(byte).toLowerCase()),
);
const UNESCAPED_BYTES = Uint8Array.from(
  { length: 256 },
  (_, byte) => '\n\r\t\b\f'['nrtbf'.indexOf(String.fromCharCode(byte))]?.charCodeAt(0) ?? byte,
);

export function isStringOperand(reader: OperatorReader, index: number): boolean {
  return reader.operandTokens[index] === Token.LiteralString || reader.operandTokens[index] === Token.HexString;
}

function isOctalDigit(byte: number): boolean {
  return DIGIT_VALUES[byte] >= 0 && DIGIT_VALUES[byte] < 8;
}

function readHexString(bytes: Uint8Array, start: number, end: number, output: number[]): number {
  let digitCount = 0;
  for (let offset = start; offset < end; offset++) {
    const value = DIGIT_VALUES[bytes[offset]];
    if (value < 0) continue;
    if (digitCount % 2 === 0) output[digitCount >> 1] = value << 4;
    else output[digitCount >> 1] |= value;
    digitCount++;
  }
  return (digitCount + 1) >> 1;
}

function readLiteralString(bytes: Uint8Array, start: number, end: number, output: number[]): number {
  let length = 0;
  for (let offset = start; offset < end;) {
    const byte = bytes[offset++];
    if (byte !== BACKSLASH) {
      output[length++] = byte;
    } else if (isOctalDigit(bytes[offset])) {
      const digitsEnd = offset + MAX_OCTAL_DIGIT_COUNT;
      let value = 0;
      while (offset < digitsEnd && isOctalDigit(bytes[offset])) value = value * 8 + DIGIT_VALUES[bytes[offset++]];
      output[length++] = value & 255;
    } else {
      const escapedByte = bytes[offset++];
      if (escapedByte === CARRIAGE_RETURN && bytes[offset] === LINE_FEED) offset++;
      if (escapedByte !== CARRIAGE_RETURN && escapedByte !== LINE_FEED) output[length++] = UNESCAPED_BYTES[escapedByte];
    }
  }
  return length;
}

/** Decodes a string operand into the start of the reusable array `output`, and returns its length. */
export function readStringOperand(reader: OperatorReader, index: number, output: number[]): number {
  const readString = reader.operandTokens[index] === Token.HexString ? readHexString : readLiteralString;
  return readString(reader.bytes, reader.operandStarts[index] + 1, reader.operandEnds[index] - 1, output);
}
