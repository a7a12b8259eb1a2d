import { createDamageError } from '@/engine/pdf/errors';
import { Lexer, Token } from '@/engine/pdf/syntax/Lexer';
import { decodeLatin1, encodeLatin1 } from '@/engine/runtime/bytes';
import { findInlineImageEnd } from './inlineImage';

const OPERATORS =
  'b B b* B* BDC BI BMC BT BX c cm CS cs d d0 d1 Do DP EMC ET EX f F f* G g gs h i ID j J K k l m M MP n q Q re RG rg ' +
  'ri s S SC sc SCN scn sh T* Tc Td TD Tf Tj TJ TL Tm Tr Ts Tw Tz v w W W* y \' "';
const MAX_OPERATOR_LENGTH = 3;
/** Includes numbers such as `0.00-10`, which Google Slides writes for values near 0. */
const OPERAND_KEYWORD_PATTERN = /^(?:true|false|null|-?0\.0+-\d+)$/;

function packKeyword(bytes: Uint8Array, start = 0, end = bytes.length): number {
  let key = 0;
  for (let index = start; index < end; index++) key = (key << 8) | bytes[index];
  return key;
}

/** Finds an operator without allocating a string. `Object.keys` interns the names, so `switch` compares pointers. */
const OPERATORS_BY_KEY = new Map(
  Object.keys(Object.fromEntries(OPERATORS.split(' ').map((operator) => [operator, true]))).map((operator) => [
    packKeyword(encodeLatin1(operator)),
    operator,
  ]),
);

/**
 * Reads a content stream one operator at a time (ISO 32000-2, 7.8.2). Operands are a flat list of tokens, in which
 * the brackets of an array or dictionary are tokens too.
 */
export class OperatorReader {
  operandCount = 0;
  readonly operandTokens: Token[] = [];
  /** 0 where the token is not a number. */
  readonly operandNumbers: number[] = [];
  readonly operandStarts: number[] = [];
  readonly operandEnds: number[] = [];
  operatorStart = 0;
  operatorEnd = 0;
  private readonly lexer: Lexer;

  constructor(readonly bytes: Uint8Array) {
    this.lexer = new Lexer(bytes);
  }

  /**
   * Returns the next operator, or null at the end. An inline image is `BI`, then `ID`, whose operands are the image's
   * entries and whose span includes the data and `EI`. Throws on an unknown operator and on truncated data, because
   * viewers recover from those in different ways.
   */
  readOperator(): string | null {
    const { lexer } = this;
    this.operandCount = 0;
    for (let token = lexer.readToken(); token !== Token.End; token = lexer.readToken()) {
      const operator = token === Token.Keyword ? this.identifyKeyword() : undefined;
      if (operator === undefined) {
        this.addOperand(token);
        continue;
      }
      this.operatorStart = lexer.tokenStart;
      if (operator === 'ID') lexer.position = findInlineImageEnd(this.bytes, lexer.position, this.listOperandTexts());
      this.operatorEnd = lexer.position;
      return operator;
    }
    if (this.operandCount > 0 || lexer.tokenStart < this.bytes.length) {
      throw createDamageError('a content stream ends inside an operation');
    }
    return null;
  }

  /** Returns the operand as written, delimiters included. */
  getOperandText(index: number): string {
    return decodeLatin1(this.bytes, this.operandStarts[index], this.operandEnds[index]);
  }

  /** Throws unless the operands are exactly `count` numbers. The result is valid until the next operator. */
  getNumbers(count: number): readonly number[] {
    let isValid = this.operandCount === count;
    for (let index = 0; isValid && index < count; index++) {
      isValid = this.operandTokens[index] === Token.Number || this.operandTokens[index] === Token.Keyword;
    }
    if (!isValid) throw createDamageError(`expected ${count} numbers before offset ${this.operatorStart}`);
    return this.operandNumbers;
  }

  private listOperandTexts(): string[] {
    return Array.from({ length: this.operandCount }, (_, index) => this.getOperandText(index));
  }

  /** Returns undefined for a keyword that is an operand. */
  private identifyKeyword(): string | undefined {
    const { tokenStart, position } = this.lexer;
    const isShort = position - tokenStart <= MAX_OPERATOR_LENGTH;
    const operator = isShort ? OPERATORS_BY_KEY.get(packKeyword(this.bytes, tokenStart, position)) : undefined;
    if (operator !== undefined || OPERAND_KEYWORD_PATTERN.test(this.lexer.getTokenText())) return operator;
    throw createDamageError(`unknown content operator at offset ${tokenStart}`);
  }

  private addOperand(token: Token): void {
    const index = this.operandCount++;
    this.operandTokens[index] = token;
    this.operandNumbers[index] = token === Token.Number ? this.lexer.numberValue : 0;
    this.operandStarts[index] = this.lexer.tokenStart;
    this.operandEnds[index] = this.lexer.position;
  }
}
