import { decodeLatin1, hasAsciiAt } from '@/engine/runtime/bytes';

export enum Token {
  End,
  Number,
  Name,
  LiteralString,
  HexString,
  ArrayStart,
  ArrayEnd,
  DictionaryStart,
  DictionaryEnd,
  /** Any other word, such as `obj`, `true` or a content operator, and any stray delimiter. */
  Keyword,
}

const REGULAR = 0;
const WHITESPACE = 1;
const DELIMITER = 2;

const BYTE_CLASSES = new Uint8Array(256);
for (const character of '\0\t\n\f\r ') BYTE_CLASSES[character.charCodeAt(0)] = WHITESPACE;
for (const character of '()<>[]{}/%') BYTE_CLASSES[character.charCodeAt(0)] = DELIMITER;

export const LINE_FEED = 0x0a;
export const CARRIAGE_RETURN = 0x0d;
const PERCENT = 0x25;
const LEFT_PARENTHESIS = 0x28;
const RIGHT_PARENTHESIS = 0x29;
const PLUS = 0x2b;
const MINUS = 0x2d;
const PERIOD = 0x2e;
const SLASH = 0x2f;
const DIGIT_ZERO = 0x30;
const DIGIT_NINE = 0x39;
const LESS_THAN = 0x3c;
const GREATER_THAN = 0x3e;
const LEFT_BRACKET = 0x5b;
const BACKSLASH = 0x5c;
const RIGHT_BRACKET = 0x5d;

export function isWhitespace(byte: number): boolean {
  return BYTE_CLASSES[byte] === WHITESPACE;
}

export function isRegular(byte: number): boolean {
  return BYTE_CLASSES[byte] === REGULAR;
}

/** Splits PDF objects and content streams into tokens (ISO 32000-2, 7.2) without allocating. */
export class Lexer {
  /** The last token spans `tokenStart` to `position`, delimiters included. */
  tokenStart = 0;
  /** The value of the last `Token.Number`. */
  numberValue = 0;

  constructor(
    readonly bytes: Uint8Array,
    public position = 0,
  ) {}

  readToken(): Token {
    this.skipWhitespace();
    this.tokenStart = this.position;
    if (this.position >= this.bytes.length) return Token.End;
    const byte = this.bytes[this.position++];
    switch (byte) {
      case SLASH:
        this.skipRegularBytes();
        return Token.Name;
      case LEFT_PARENTHESIS:
        return this.finishLiteralString();
      case LESS_THAN:
        return this.skipByte(LESS_THAN) ? Token.DictionaryStart : this.finishHexString();
      case GREATER_THAN:
        return this.skipByte(GREATER_THAN) ? Token.DictionaryEnd : Token.Keyword;
      case LEFT_BRACKET:
        return Token.ArrayStart;
      case RIGHT_BRACKET:
        return Token.ArrayEnd;
      default:
        if (!isRegular(byte)) return Token.Keyword;
        this.skipRegularBytes();
        return byte <= DIGIT_NINE && this.parseNumber() ? Token.Number : Token.Keyword;
    }
  }

  /** Returns the last token as written, without its first `prefixLength` and last `suffixLength` bytes. */
  getTokenText(prefixLength = 0, suffixLength = 0): string {
    return decodeLatin1(this.bytes, this.tokenStart + prefixLength, this.position - suffixLength);
  }

  /** Consumes the next token if it is `keyword`. */
  matchKeyword(keyword: string): boolean {
    const start = this.position;
    this.skipWhitespace();
    const end = this.position + keyword.length;
    const hasPrefix = hasAsciiAt(this.bytes, keyword, this.position);
    if (hasPrefix && this.readToken() === Token.Keyword && this.position === end) return true;
    this.position = start;
    return false;
  }

  /** Consumes the next token if it is a non-negative integer, and returns its value. */
  matchInteger(): number | undefined {
    const start = this.position;
    if (this.readToken() === Token.Number && Number.isInteger(this.numberValue) && this.numberValue >= 0) {
      return this.numberValue;
    }
    this.position = start;
    return undefined;
  }

  /** Also skips comments. */
  skipWhitespace(): void {
    const { bytes } = this;
    let { position } = this;
    let isInComment = false;
    for (; position < bytes.length; position++) {
      const byte = bytes[position];
      if (byte === LINE_FEED || byte === CARRIAGE_RETURN) isInComment = false;
      else if (byte === PERCENT) isInComment = true;
      else if (!isInComment && !isWhitespace(byte)) break;
    }
    this.position = position;
  }

  private skipByte(byte: number): boolean {
    const isMatch = this.bytes[this.position] === byte;
    if (isMatch) this.position++;
    return isMatch;
  }

  private skipRegularBytes(): void {
    const { bytes } = this;
    let { position } = this;
    while (position < bytes.length && isRegular(bytes[position])) position++;
    this.position = position;
  }

  private finishLiteralString(): Token {
    const { bytes } = this;
    let depth = 1;
    while (this.position < bytes.length) {
      const byte = bytes[this.position++];
      if (byte === BACKSLASH) this.position++;
      else if (byte === LEFT_PARENTHESIS) depth++;
      else if (byte === RIGHT_PARENTHESIS && --depth === 0) return Token.LiteralString;
    }
    return Token.End;
  }

  private finishHexString(): Token {
    const end = this.bytes.indexOf(GREATER_THAN, this.position);
    this.position = end < 0 ? this.bytes.length : end + 1;
    return end < 0 ? Token.End : Token.HexString;
  }

  private parseNumber(): boolean {
    const { bytes, position: end } = this;
    const isNegative = bytes[this.tokenStart] === MINUS;
    const start = isNegative || bytes[this.tokenStart] === PLUS ? this.tokenStart + 1 : this.tokenStart;
    let digits = 0;
    let divisor = 0;
    for (let index = start; index < end; index++) {
      const byte = bytes[index];
      if (byte >= DIGIT_ZERO && byte <= DIGIT_NINE) {
        digits = digits * 10 + (byte - DIGIT_ZERO);
        divisor *= 10;
      } else if (byte === PERIOD && divisor === 0) divisor = 1;
      else return false;
    }
    const magnitude = divisor > 1 ? digits / divisor : digits;
    this.numberValue = isNegative && magnitude > 0 ? -magnitude : magnitude;
    return start < end && Number.isFinite(magnitude);
  }
}
