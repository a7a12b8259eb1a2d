// Accessors that follow references and, unlike pdf-lib's `lookup`, return undefined for an entry of the wrong type.
import {
  PDFArray,
  PDFBool,
  PDFDict,
  PDFHexString,
  PDFName,
  PDFNull,
  PDFNumber,
  PDFRef,
  PDFStream,
  PDFString,
  type PDFObject,
} from 'pdf-lib';
import { hasAsciiAt } from '@/engine/runtime/bytes';
import { isInterned } from './syntax/interning';
import { createByteString, getStringBytes } from './syntax/strings';

const UTF8_BYTE_ORDER_MARK = '\xef\xbb\xbf';

/** Skips the escape decoding that PDFName.of repeats on every call. */
const keyCache = new Map<string, PDFName>();

function toKey(key: string): PDFName {
  const name = keyCache.get(key);
  if (name) return name;
  keyCache.set(key, PDFName.of(key));
  return PDFName.of(key);
}

const nameTexts = new Map<PDFName, string>();

/** Returns the name without its slash. Caches the result of `PDFName.decodeText`, which parses it on every call. */
export function getNameText(name: PDFName): string {
  const text = nameTexts.get(name) ?? name.decodeText();
  nameTexts.set(name, text);
  return text;
}

export function isString(object: PDFObject | undefined): object is PDFString | PDFHexString {
  return object instanceof PDFString || object instanceof PDFHexString;
}

export function getEntry(dictionary: PDFDict | undefined, key: string): PDFObject | undefined {
  // PDFDict.lookup does the same, but copies its arguments three times.
  const entry = dictionary?.get(toKey(key));
  const object = entry instanceof PDFRef ? dictionary?.context.lookup(entry) : entry;
  return object === PDFNull ? undefined : object;
}

export function getRef(dictionary: PDFDict | undefined, key: string): PDFRef | undefined {
  const entry = dictionary?.get(toKey(key));
  return entry instanceof PDFRef ? entry : undefined;
}

export function getDictionary(dictionary: PDFDict | undefined, key: string): PDFDict | undefined {
  const entry = getEntry(dictionary, key);
  return entry instanceof PDFDict ? entry : undefined;
}

export function getArray(dictionary: PDFDict | undefined, key: string): PDFArray | undefined {
  const entry = getEntry(dictionary, key);
  return entry instanceof PDFArray ? entry : undefined;
}

export function getStream(dictionary: PDFDict | undefined, key: string): PDFStream | undefined {
  const entry = getEntry(dictionary, key);
  return entry instanceof PDFStream ? entry : undefined;
}

export function getNumber(dictionary: PDFDict | undefined, key: string): number | undefined {
  const entry = getEntry(dictionary, key);
  return entry instanceof PDFNumber ? entry.asNumber() : undefined;
}

export function getBoolean(dictionary: PDFDict | undefined, key: string): boolean | undefined {
  const entry = getEntry(dictionary, key);
  return entry instanceof PDFBool ? entry.asBoolean() : undefined;
}

/** Returns the name without its slash. */
export function getName(dictionary: PDFDict | undefined, key: string): string | undefined {
  const entry = getEntry(dictionary, key);
  return entry instanceof PDFName ? getNameText(entry) : undefined;
}

export function getBytes(dictionary: PDFDict | undefined, key: string): Uint8Array | undefined {
  const entry = getEntry(dictionary, key);
  return isString(entry) ? getStringBytes(entry) : undefined;
}

/** Decodes a text string: PDFDocEncoding, UTF-16 or UTF-8. */
export function getText(dictionary: PDFDict | undefined, key: string): string | undefined {
  const bytes = getBytes(dictionary, key);
  if (!bytes) return undefined;
  return hasAsciiAt(bytes, UTF8_BYTE_ORDER_MARK, 0)
    ? new TextDecoder().decode(bytes)
    : createByteString(bytes).decodeText();
}

/** Returns the resolved elements of an array, a lone value as one element, and nothing for a missing entry. */
export function getElements(dictionary: PDFDict | undefined, key: string): PDFObject[] {
  const entry = getEntry(dictionary, key);
  if (entry instanceof PDFArray)
    return entry.asArray().map((element) => dictionary?.context.lookup(element) ?? PDFNull);
  return entry ? [entry] : [];
}

export function getDictionaries(dictionary: PDFDict | undefined, key: string): PDFDict[] {
  return getElements(dictionary, key).filter((element) => element instanceof PDFDict);
}

/** Returns undefined unless the entry is an array of numbers. */
export function getNumbers(dictionary: PDFDict | undefined, key: string): number[] | undefined {
  if (!getArray(dictionary, key)) return undefined;
  const elements = getElements(dictionary, key);
  return elements.every((element) => element instanceof PDFNumber)
    ? elements.map((element) => element.asNumber())
    : undefined;
}

/** Calls `visitRef` for each reference directly inside `object`. */
export function forEachRef(object: PDFObject | undefined, visitRef: (ref: PDFRef) => void): void {
  if (isInterned(object)) return;
  if (object instanceof PDFRef) {
    visitRef(object);
  } else if (object instanceof PDFDict) {
    for (const value of object.values()) forEachRef(value, visitRef);
  } else if (object instanceof PDFArray) {
    for (let index = 0; index < object.size(); index++) forEachRef(object.get(index), visitRef);
  } else if (object instanceof PDFStream) {
    forEachRef(object.dict, visitRef);
  }
}

/** Replaces, in place, each value directly inside `object` that is not itself a container. Returns the new `object`. */
export function replaceLeaves(object: PDFObject, replaceLeaf: (leaf: PDFObject) => PDFObject): PDFObject {
  if (object instanceof PDFDict) {
    object.entries().forEach(([key, value]) => object.set(key, replaceLeaves(value, replaceLeaf)));
  } else if (object instanceof PDFArray) {
    object.asArray().forEach((element, index) => object.set(index, replaceLeaves(element, replaceLeaf)));
  } else if (object instanceof PDFStream) {
    replaceLeaves(object.dict, replaceLeaf);
  } else {
    return replaceLeaf(object);
  }
  return object;
}
