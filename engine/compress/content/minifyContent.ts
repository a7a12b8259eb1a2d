import { OperatorReader } from '@/engine/pdf/content/OperatorReader';
import { BACKSLASH, isStringOperand, readStringOperand } from '@/engine/pdf/content/stringOperand';
import { CARRIAGE_RETURN, LINE_FEED, Token, isRegular } from '@/engine/pdf/syntax/Lexer';
import { encodeLatin1 } from '@/engine/runtime/bytes';

const [SPACE, LEFT_PARENTHESIS, RIGHT_PARENTHESIS, PLUS, MINUS, PERIOD, SLASH, ZERO, LETTER_R] =
  encodeLatin1(' ()+-./0r');

/** Writes the operation that a reader has just read, each token in its shortest form. */
class ContentWriter {
  readonly bytes: Uint8Array;
  length = 0;
  private readonly stringBytes: number[] = [];

  constructor(private readonly reader: OperatorReader) {
    // At worst, every byte gains an escape or a separator.
    this.bytes = new Uint8Array(2 * reader.bytes.length + 1);
  }

  writeOperation(): void {
    const { reader } = this;
    for (let index = 0; index < reader.operandCount; index++) {
      if (reader.operandTokens[index] === Token.Number) this.writeNumber(index);
      else if (isStringOperand(reader, index)) this.writeString(index);
      else this.writeToken(reader.operandStarts[index], reader.operandEnds[index]);
    }
    this.writeToken(reader.operatorStart, reader.operatorEnd);
    this.bytes[this.length++] = LINE_FEED;
  }

  private writeToken(start: number, end: number): void {
    if (isRegular(this.reader.bytes[start])) this.separateWords();
    this.copyBytes(start, end);
  }

  private separateWords(): void {
    const lastByte = this.length > 0 ? this.bytes[this.length - 1] : SPACE;
    if (isRegular(lastByte) || lastByte === SLASH) this.bytes[this.length++] = SPACE;
  }

  private copyBytes(start: number, end: number): void {
    for (let offset = start; offset < end; offset++) this.bytes[this.length++] = this.reader.bytes[offset];
  }

  /** Works on the digits, so the value is exactly the same at any precision. */
  private writeNumber(index: number): void {
    const source = this.reader.bytes;
    const value = this.reader.operandNumbers[index];
    let start = this.reader.operandStarts[index];
    let end = this.reader.operandEnds[index];
    this.separateWords();
    if (value <= 0) this.bytes[this.length++] = value === 0 ? ZERO : MINUS;
    if (value === 0) return;
    while (source[start] === MINUS || source[start] === PLUS || source[start] === ZERO) start++;
    let periodOffset = start;
    while (periodOffset < end && source[periodOffset] !== PERIOD) periodOffset++;
    while (end > periodOffset && source[end - 1] === ZERO) end--;
    // An integer past 32 bits overflows in viewers, where the same real number does not.
    if (end === periodOffset + 1 && value === (value | 0)) end--;
    this.copyBytes(start, end);
  }

  private writeString(index: number): void {
    const { reader, bytes, stringBytes } = this;
    const length = readStringOperand(reader, index, stringBytes);
    bytes[this.length++] = LEFT_PARENTHESIS;
    for (let offset = 0; offset < length; offset++) {
      const byte = stringBytes[offset];
      if (byte === LEFT_PARENTHESIS || byte === RIGHT_PARENTHESIS || byte === BACKSLASH || byte === CARRIAGE_RETURN) {
        bytes[this.length++] = BACKSLASH;
      }
      bytes[this.length++] = byte === CARRIAGE_RETURN ? LETTER_R : byte;
    }
    bytes[this.length++] = RIGHT_PARENTHESIS;
  }
}

/** Returns the same operations in their shortest syntax. Throws on malformed content. */
export function minifyContent(bytes: Uint8Array): Uint8Array {
  const reader = new OperatorReader(bytes);
  const writer = new ContentWriter(reader);
  while (reader.readOperator() !== null) writer.writeOperation();
  return writer.bytes.subarray(0, writer.length);
}
