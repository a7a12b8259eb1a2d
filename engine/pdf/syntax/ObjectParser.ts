import {
  PDFArray,
  PDFBool,
  PDFDict,
  PDFHexString,
  PDFNull,
  PDFNumber,
  PDFRef,
  PDFString,
  type PDFContext,
  type PDFName,
  type PDFObject,
} from 'pdf-lib';
import { assertNestingDepth } from '@/domain/limits';
import { createDamageError } from '@/engine/pdf/errors';
import { internName, internNumber } from './interning';
import { Token, type Lexer } from './Lexer';

export type CreateReference = (objectNumber: number, generationNumber: number) => PDFObject;

/** Builds pdf-lib objects from tokens. */
export class ObjectParser {
  constructor(
    readonly lexer: Lexer,
    private readonly context: PDFContext,
    private readonly createReference: CreateReference = PDFRef.of,
  ) {}

  /** Parses the object that begins with `token`, which the lexer has just read. */
  parseObject(token = this.lexer.readToken(), depth = 0): PDFObject {
    switch (token) {
      case Token.Number:
        return this.parseNumberOrReference();
      case Token.Name:
        return this.parseName();
      case Token.LiteralString:
        return PDFString.of(this.lexer.getTokenText(1, 1));
      case Token.HexString:
        return PDFHexString.of(this.lexer.getTokenText(1, 1).replace(/[^0-9a-f]/gi, ''));
      case Token.ArrayStart:
        return this.parseArray(depth + 1);
      case Token.DictionaryStart:
        return this.parseDictionary(depth + 1);
      case Token.Keyword:
        return this.parseKeyword();
      default:
        throw createDamageError(`expected an object at offset ${this.lexer.tokenStart}`);
    }
  }

  private parseName(): PDFName {
    const { bytes, tokenStart, position } = this.lexer;
    return internName(bytes, tokenStart + 1, position);
  }

  private parseNumberOrReference(): PDFObject {
    const { lexer } = this;
    const { numberValue, position } = lexer;
    if (Number.isInteger(numberValue) && numberValue >= 0) {
      const generationNumber = lexer.matchInteger();
      if (generationNumber !== undefined && lexer.matchKeyword('R')) {
        return this.createReference(numberValue, generationNumber);
      }
      lexer.position = position;
    }
    return internNumber(numberValue);
  }

  /** An unknown word is null and a malformed number its numeric prefix, as in viewers. */
  private parseKeyword(): PDFObject {
    const keyword = this.lexer.getTokenText();
    if (keyword === 'true') return PDFBool.True;
    if (keyword === 'false') return PDFBool.False;
    return /^[-+.\d]{1,64}$/.test(keyword) ? PDFNumber.of(parseFloat(keyword.replace(/^-+/, '-')) || 0) : PDFNull;
  }

  private parseArray(depth: number): PDFArray {
    assertNestingDepth(depth);
    const array = PDFArray.withContext(this.context);
    for (let token = this.readMember(Token.ArrayEnd); token !== null; token = this.readMember(Token.ArrayEnd)) {
      array.push(this.parseObject(token, depth));
    }
    return array;
  }

  private parseDictionary(depth: number): PDFDict {
    assertNestingDepth(depth);
    const dictionary = PDFDict.withContext(this.context);
    for (;;) {
      const keyToken = this.readMember(Token.DictionaryEnd);
      if (keyToken === null) return dictionary;
      if (keyToken !== Token.Name) continue;
      const key = this.parseName();
      const valueToken = this.readMember(Token.DictionaryEnd);
      if (valueToken === null) return dictionary;
      dictionary.set(key, this.parseObject(valueToken, depth));
    }
  }

  /** Reads the next token of a container. Returns null at `endToken`, and before an `endobj` that stands in for it. */
  private readMember(endToken: Token): Token | null {
    const { lexer } = this;
    const token = lexer.readToken();
    if (token === Token.End) throw createDamageError('the data ends inside an array or dictionary');
    if (token === Token.Keyword && lexer.getTokenText() === 'endobj') {
      lexer.position = lexer.tokenStart;
      return null;
    }
    return token === endToken ? null : token;
  }
}
