// A file repeats few distinct numbers and names, and pdf-lib is slow to create either: `PDFNumber.of` formats the
// value, and `PDFName.of` runs a regular expression. Both classes are immutable, so equal values share an instance.
import { PDFName, PDFNumber, type PDFObject } from 'pdf-lib';
import { decodeLatin1, hasAsciiAt } from '@/engine/runtime/bytes';

const MAX_NUMBER_COUNT = 50_000;
/** Keeps a hash within the integers that JavaScript engines store unboxed. */
const HASH_MASK = 0xffffff;

const numbersByValue = new Map<number, PDFNumber>();
const namesByHash = new Map<number, { text: string; name: PDFName }>();

/** The identity of such an object says nothing about where in a document it occurs. */
export function isInterned(object: PDFObject | undefined): boolean {
  return object instanceof PDFNumber || object instanceof PDFName;
}

export function internNumber(value: number): PDFNumber {
  const cachedNumber = numbersByValue.get(value);
  if (cachedNumber) return cachedNumber;
  if (numbersByValue.size >= MAX_NUMBER_COUNT) numbersByValue.clear();
  const number = PDFNumber.of(value);
  numbersByValue.set(value, number);
  return number;
}

/** Returns the name that is written, without its slash, from `start` to `end`. */
export function internName(bytes: Uint8Array, start: number, end: number): PDFName {
  let hash = 0;
  for (let index = start; index < end; index++) hash = (hash * 31 + bytes[index]) & HASH_MASK;
  const entry = namesByHash.get(hash);
  if (entry?.text.length === end - start && hasAsciiAt(bytes, entry.text, start)) return entry.name;
  const text = decodeLatin1(bytes, start, end);
  // PDFName.of decodes only upper-case escapes.
  const name = PDFName.of(text.replace(/#[0-9a-f]{2}/gi, (escape) => escape.toUpperCase()));
  namesByHash.set(hash, { text, name });
  return name;
}
