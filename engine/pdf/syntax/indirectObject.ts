import { PDFDict, PDFName, PDFNumber, PDFRawStream, type PDFObject } from 'pdf-lib';
import { createDamageError } from '@/engine/pdf/errors';
import { findAscii, hasAsciiAt } from '@/engine/runtime/bytes';
import { CARRIAGE_RETURN, LINE_FEED, isWhitespace, type Lexer } from './Lexer';
import type { ObjectParser } from './ObjectParser';

export interface ObjectHeader {
  objectNumber: number;
  generationNumber: number;
}

export type ResolveObject = (object: PDFObject | undefined) => PDFObject | undefined;

/** Matches a prefix, because some producers write no separator after `obj` and `stream`. */
function skipPrefix(lexer: Lexer, prefix: string): boolean {
  lexer.skipWhitespace();
  const isMatch = hasAsciiAt(lexer.bytes, prefix, lexer.position);
  if (isMatch) lexer.position += prefix.length;
  return isMatch;
}

/** Reads `N G obj`. */
export function matchObjectHeader(lexer: Lexer): ObjectHeader | undefined {
  const objectNumber = lexer.matchInteger();
  const generationNumber = lexer.matchInteger();
  if (objectNumber === undefined || generationNumber === undefined || !skipPrefix(lexer, 'obj')) return undefined;
  return { objectNumber, generationNumber };
}

function skipLineEnd(bytes: Uint8Array, start: number): number {
  let position = start;
  while (hasAsciiAt(bytes, ' ', position)) position++;
  if (bytes[position] === CARRIAGE_RETURN) return bytes[position + 1] === LINE_FEED ? position + 2 : position + 1;
  return bytes[position] === LINE_FEED ? position + 1 : start;
}

function isStreamEnd(bytes: Uint8Array, start: number): boolean {
  let position = start;
  while (isWhitespace(bytes[position])) position++;
  return hasAsciiAt(bytes, 'endstream', position) || hasAsciiAt(bytes, 'endobj', position);
}

/** Trusts `declaredLength` only if the stream's terminator follows it. */
function findStreamEnd(bytes: Uint8Array, start: number, declaredLength: number): number {
  if (declaredLength >= 0 && isStreamEnd(bytes, start + declaredLength)) return start + declaredLength;
  let end = findAscii(bytes, 'endstream', start);
  if (end < 0) throw createDamageError(`the stream at offset ${start} is truncated`);
  if (bytes[end - 1] === LINE_FEED) end--;
  if (bytes[end - 1] === CARRIAGE_RETURN) end--;
  return Math.max(start, end);
}

/** Parses what follows an object header. A stream's contents are a view of the file, not a copy. */
export function parseObjectBody(parser: ObjectParser, resolveObject: ResolveObject = (object) => object): PDFObject {
  const { lexer } = parser;
  const object = parser.parseObject();
  if (!(object instanceof PDFDict) || !skipPrefix(lexer, 'stream')) return object;
  const start = skipLineEnd(lexer.bytes, lexer.position);
  const length = resolveObject(object.get(PDFName.Length));
  lexer.position = findStreamEnd(lexer.bytes, start, length instanceof PDFNumber ? length.asNumber() : -1);
  // The writer derives /Length from the contents.
  object.delete(PDFName.Length);
  return PDFRawStream.of(object, lexer.bytes.subarray(start, lexer.position));
}
