import { PDFDict, PDFName, PDFStream, type PDFContext, type PDFObject } from 'pdf-lib';
import { hasErrorCode } from '@/domain/errors';
import { getName } from '@/engine/pdf/objects';
import { findAscii } from '@/engine/runtime/bytes';
import type { CrossReference } from './crossReference';
import { matchObjectHeader, parseObjectBody } from './indirectObject';
import { Lexer, isWhitespace } from './Lexer';
import { ObjectParser } from './ObjectParser';

const TRAILER_KEYS = ['Root', 'Info', 'Encrypt', 'ID'].map(PDFName.of);

function isDigit(byte: number): boolean {
  return byte >= 0x30 && byte <= 0x39;
}

/** Steps back from an `obj` keyword over its two numbers. */
function findHeaderStart(bytes: Uint8Array, keywordOffset: number): number {
  let position = keywordOffset;
  for (const isSkipped of [isWhitespace, isDigit, isWhitespace, isDigit]) {
    while (position > 0 && isSkipped(bytes[position - 1])) position--;
  }
  return position;
}

function parseBodyIfIntact(parser: ObjectParser): PDFObject | undefined {
  try {
    return parseObjectBody(parser);
  } catch (error) {
    if (hasErrorCode(error, 'damagedPdf')) return undefined;
    throw error;
  }
}

function mergeTrailer(trailer: PDFDict, source: PDFDict): void {
  for (const key of TRAILER_KEYS) {
    const value = source.get(key);
    if (value) trailer.set(key, value);
  }
}

/**
 * Locates objects by scanning for their headers; of two definitions, the later one wins. An object that does not
 * parse keeps its entry, so that loading fails if the document needs it.
 */
export function rebuildCrossReference(bytes: Uint8Array, context: PDFContext): CrossReference {
  const trailer = PDFDict.withContext(context);
  const result: CrossReference = { entries: new Map(), trailer, lastSection: null, unindexedStreamNumbers: [] };
  const lexer = new Lexer(bytes);
  const parser = new ObjectParser(lexer, context);
  const findNext = (keyword: string, offset: number): number =>
    findAscii(bytes, keyword, Math.max(offset + 1, lexer.position));

  for (
    let keywordOffset = findAscii(bytes, 'obj');
    keywordOffset >= 0;
    keywordOffset = findNext('obj', keywordOffset)
  ) {
    const offset = findHeaderStart(bytes, keywordOffset);
    lexer.position = offset;
    const header = matchObjectHeader(lexer);
    if (!header) continue;
    result.entries.set(header.objectNumber, {
      type: 'uncompressed',
      offset,
      generationNumber: header.generationNumber,
    });
    const object = parseBodyIfIntact(parser);
    if (!(object instanceof PDFStream)) continue;
    if (getName(object.dict, 'Type') === 'XRef') mergeTrailer(trailer, object.dict);
    if (getName(object.dict, 'Type') === 'ObjStm') result.unindexedStreamNumbers.push(header.objectNumber);
  }

  for (let offset = findAscii(bytes, 'trailer'); offset >= 0; offset = findNext('trailer', offset)) {
    lexer.position = offset + 'trailer'.length;
    const dictionary = parseBodyIfIntact(parser);
    if (dictionary instanceof PDFDict) mergeTrailer(trailer, dictionary);
  }
  return result;
}
