import { PDFName } from 'pdf-lib';
import { createDamageError } from '@/engine/pdf/errors';
import { Token } from '@/engine/pdf/syntax/Lexer';
import { decodeLiteralString } from '@/engine/pdf/syntax/strings';
import { decodeLatin1 } from '@/engine/runtime/bytes';
import type { OperatorReader } from './OperatorReader';

const BACKSLASH = 0x5c;
const HEX_DIGIT_VALUES = Int8Array.from({ length: 256 }, (_, byte) =>
  '0123456789abcdef'.indexOf(String.fromCharCode(byte).toLowerCase()),
);

/** Throws unless the operand is a name. */
export function getNameOperand(reader: OperatorReader, index: number): PDFName {
  if (index >= reader.operandCount || reader.operandTokens[index] !== Token.Name) {
    throw createDamageError(`expected a name before offset ${reader.operatorStart}`);
  }
  const text = reader.getOperandText(index).slice(1);
  return PDFName.of(text.includes('#') ? text.replace(/#[0-9a-f]{2}/gi, (escape) => escape.toUpperCase()) : text);
}

export function isStringOperand(reader: OperatorReader, index: number): boolean {
  return reader.operandTokens[index] === Token.LiteralString || reader.operandTokens[index] === Token.HexString;
}

function readHexDigits(bytes: Uint8Array, start: number, end: number, output: number[]): number {
  let digitCount = 0;
  for (let offset = start; offset < end; offset++) {
    const value = HEX_DIGIT_VALUES[bytes[offset]];
    if (value < 0) continue;
    if (digitCount % 2 === 0) output[digitCount >> 1] = value << 4;
    else output[digitCount >> 1] |= value;
    digitCount++;
  }
  return (digitCount + 1) >> 1;
}

/** Decodes a string operand into the start of the reusable array `output`, and returns its length. */
export function readStringOperand(reader: OperatorReader, index: number, output: number[]): number {
  const { bytes } = reader;
  const start = reader.operandStarts[index] + 1;
  const end = reader.operandEnds[index] - 1;
  if (reader.operandTokens[index] === Token.HexString) return readHexDigits(bytes, start, end, output);
  let offset = start;
  for (; offset < end && bytes[offset] !== BACKSLASH; offset++) output[offset - start] = bytes[offset];
  let length = offset - start;
  if (offset < end) for (const byte of decodeLiteralString(decodeLatin1(bytes, offset, end))) output[length++] = byte;
  return length;
}
