import { PDFDict, PDFStream, type PDFContext, type PDFRef } from 'pdf-lib';
import { createDamageError } from '@/engine/pdf/errors';
import { getNumber, getNumbers } from '@/engine/pdf/objects';
import { decodeStream } from '@/engine/pdf/streams';
import { decodeLatin1 } from '@/engine/runtime/bytes';
import { matchObjectHeader, parseObjectBody } from './indirectObject';
import { Lexer } from './Lexer';
import { ObjectParser } from './ObjectParser';

/** `ref` caches the result of `PDFRef.of`, which builds a string on every call. */
export type CrossReferenceEntry =
  | { type: 'free' }
  | { type: 'uncompressed'; offset: number; generationNumber: number; ref?: PDFRef }
  | { type: 'compressed'; streamNumber: number; ref?: PDFRef };

export interface SectionLocation {
  offset: number;
  isStream: boolean;
}

export interface CrossReference {
  entries: Map<number, CrossReferenceEntry>;
  trailer: PDFDict;
  /** The section that `startxref` names. Null when the entries were rebuilt by scanning the file. */
  lastSection: SectionLocation | null;
  /** Object streams, in file order, that scanning found and whose members are not in `entries` yet. */
  unindexedStreamNumbers: number[];
}

type NumberedEntry = [objectNumber: number, entry: CrossReferenceEntry];

interface Section {
  entries: NumberedEntry[];
  trailer: PDFDict;
  isStream: boolean;
}

const STARTXREF_SEARCH_LENGTH = 4096;

function readStartOffset(bytes: Uint8Array): number {
  const searchStart = Math.max(0, bytes.length - STARTXREF_SEARCH_LENGTH);
  const index = decodeLatin1(bytes, searchStart).lastIndexOf('startxref');
  const offset = index < 0 ? undefined : new Lexer(bytes, searchStart + index + 'startxref'.length).matchInteger();
  if (offset === undefined) throw createDamageError('startxref is missing');
  return offset;
}

function readTableEntry(lexer: Lexer): CrossReferenceEntry {
  const offset = lexer.matchInteger();
  const generationNumber = lexer.matchInteger();
  const isInUse = lexer.matchKeyword('n');
  if (offset === undefined || generationNumber === undefined || !(isInUse || lexer.matchKeyword('f'))) {
    throw createDamageError(`invalid cross-reference entry at offset ${lexer.position}`);
  }
  return isInUse && offset > 0 ? { type: 'uncompressed', offset, generationNumber } : { type: 'free' };
}

function readTableSection(parser: ObjectParser): Section {
  const { lexer } = parser;
  const entries: NumberedEntry[] = [];
  for (let firstNumber = lexer.matchInteger(); firstNumber !== undefined; firstNumber = lexer.matchInteger()) {
    const entryCount = lexer.matchInteger() ?? 0;
    for (let index = 0; index < entryCount; index++) entries.push([firstNumber + index, readTableEntry(lexer)]);
  }
  const trailer = lexer.matchKeyword('trailer') ? parser.parseObject() : undefined;
  if (!(trailer instanceof PDFDict)) throw createDamageError('the trailer is missing');
  return { entries, trailer, isStream: false };
}

function createStreamEntry([type, second, third]: number[]): CrossReferenceEntry {
  if (type === 1 && second > 0) return { type: 'uncompressed', offset: second, generationNumber: third };
  return type === 2 ? { type: 'compressed', streamNumber: second } : { type: 'free' };
}

function readStreamSection(parser: ObjectParser): Section {
  const stream = matchObjectHeader(parser.lexer) && parseObjectBody(parser);
  if (!(stream instanceof PDFStream)) throw createDamageError('expected a cross-reference stream');
  const widths = getNumbers(stream.dict, 'W');
  if (widths?.length !== 3 || widths[1] < 1) throw createDamageError('invalid /W in a cross-reference stream');
  const ranges = getNumbers(stream.dict, 'Index') ?? [0, getNumber(stream.dict, 'Size') ?? 0];
  const data = decodeStream(stream);
  let position = 0;
  const readField = (width: number, fieldIndex: number): number => {
    let value = width === 0 && fieldIndex === 0 ? 1 : 0;
    if (position + width > data.length) throw createDamageError('a cross-reference stream is truncated');
    for (let index = 0; index < width; index++) value = value * 256 + data[position++];
    return value;
  };
  const entries: NumberedEntry[] = [];
  for (let rangeIndex = 0; rangeIndex + 1 < ranges.length; rangeIndex += 2) {
    for (let index = 0; index < ranges[rangeIndex + 1]; index++) {
      entries.push([ranges[rangeIndex] + index, createStreamEntry(widths.map(readField))]);
    }
  }
  return { entries, trailer: stream.dict, isStream: true };
}

function readSection(bytes: Uint8Array, offset: number, context: PDFContext): Section {
  const parser = new ObjectParser(new Lexer(bytes, offset), context);
  if (!parser.lexer.matchKeyword('xref')) return readStreamSection(parser);
  const section = readTableSection(parser);
  const hybridOffset = getNumber(section.trailer, 'XRefStm');
  if (!hybridOffset) return section;
  // A hybrid file lists as free in its table the objects that its stream locates (ISO 32000-2, 7.5.8.4).
  const { entries: hiddenEntries } = readStreamSection(new ObjectParser(new Lexer(bytes, hybridOffset), context));
  const usedEntries = section.entries.filter(([, entry]) => entry.type !== 'free');
  return { ...section, entries: [...usedEntries, ...hiddenEntries, ...section.entries] };
}

/** Follows the chain of sections from `startxref`. The first entry found for an object is its newest. */
export function readCrossReference(bytes: Uint8Array, context: PDFContext): CrossReference {
  const startOffset = readStartOffset(bytes);
  const lastSection = readSection(bytes, startOffset, context);
  const sections = new Map([[startOffset, lastSection]]);
  const entries = new Map<number, CrossReferenceEntry>();
  for (const section of sections.values()) {
    for (const [objectNumber, entry] of section.entries) {
      if (!entries.has(objectNumber)) entries.set(objectNumber, entry);
    }
    const previousOffset = getNumber(section.trailer, 'Prev');
    if (previousOffset && !sections.has(previousOffset)) {
      sections.set(previousOffset, readSection(bytes, previousOffset, context));
    }
  }
  return {
    entries,
    trailer: lastSection.trailer,
    lastSection: { offset: startOffset, isStream: lastSection.isStream },
    unindexedStreamNumbers: [],
  };
}
