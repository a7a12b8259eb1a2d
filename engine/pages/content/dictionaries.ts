import { PDFArray, PDFDict, PDFName, PDFStream, type PDFContext, type PDFObject } from 'pdf-lib';
import { getArray } from '@/engine/pdf/objects';

/** Returns the entry as stored, without following a reference. */
export function getRawEntry(dictionary: PDFDict | undefined, key: string): PDFObject | undefined {
  return dictionary?.get(PDFName.of(key));
}

/** Like `getElements`, but without following the elements' references. */
export function getRawElements(dictionary: PDFDict | undefined, key: string): PDFObject[] {
  const entry = getRawEntry(dictionary, key);
  return getArray(dictionary, key)?.asArray() ?? (entry ? [entry] : []);
}

/** Deletes the entry if `value` is undefined. */
export function setEntry(dictionary: PDFDict | undefined, key: string, value: PDFObject | undefined): void {
  if (value) dictionary?.set(PDFName.of(key), value);
  else dictionary?.delete(PDFName.of(key));
}

export function deleteEntries(dictionary: PDFDict | undefined, keys: string[]): void {
  keys.forEach((key) => setEntry(dictionary, key, undefined));
}

/** Returns every dictionary of the document: indirect, nested, or that of a stream. */
export function listDictionaries(context: PDFContext): PDFDict[] {
  const dictionaries: PDFDict[] = [];
  const visitObject = (object: PDFObject): void => {
    if (object instanceof PDFStream) visitObject(object.dict);
    else if (object instanceof PDFArray) object.asArray().forEach(visitObject);
    else if (object instanceof PDFDict) {
      dictionaries.push(object);
      object.values().forEach(visitObject);
    }
  };
  context.enumerateIndirectObjects().forEach(([, object]) => visitObject(object));
  return dictionaries;
}
