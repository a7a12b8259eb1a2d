import { PDFArray, PDFDict, PDFName, PDFNull, PDFRef, PDFStream, type PDFObject } from 'pdf-lib';
import { getSignatureContents, type Encryption } from '@/engine/pdf/encryption/Encryption';
import { isString } from '@/engine/pdf/objects';
import { isRegular } from '@/engine/pdf/syntax/Lexer';
import { createByteString, getStringBytes } from '@/engine/pdf/syntax/strings';
import { encodeLatin1 } from '@/engine/runtime/bytes';

/** Maps a value that is not a container to the one to write. */
export type MapLeaf = (leaf: PDFObject) => PDFObject;

/** Maps a reference in memory to its reference in the output. */
export type MapRef = (ref: PDFRef) => PDFObject;

function getSeparator(previousText: string, text: string): string {
  const endsInWord = previousText === '/' || isRegular(previousText.charCodeAt(previousText.length - 1));
  return endsInWord && isRegular(text.charCodeAt(0)) ? ' ' : '';
}

function formatEntries(dictionary: PDFDict, mapLeaf: MapLeaf, omittedKey?: PDFName): string {
  let text = '';
  for (const [key, value] of dictionary.entries()) {
    if (value === PDFNull || key === omittedKey) continue;
    const valueText = formatObject(value, mapLeaf);
    text += key.asString() + getSeparator(key.asString(), valueText) + valueText;
  }
  return text;
}

/** Returns the syntax of a direct object, one character per byte, with no optional whitespace. */
export function formatObject(object: PDFObject, mapLeaf: MapLeaf = (leaf) => leaf): string {
  if (object instanceof PDFDict) return `<<${formatEntries(object, mapLeaf)}>>`;
  if (object instanceof PDFStream) throw new Error('a stream must be registered as an indirect object');
  if (!(object instanceof PDFArray)) return mapLeaf(object).toString();
  let text = '[';
  let previousText = text;
  for (let index = 0; index < object.size(); index++) {
    const elementText = formatObject(object.get(index), mapLeaf);
    text += getSeparator(previousText, elementText) + elementText;
    previousText = elementText;
  }
  return `${text}]`;
}

/** Returns the bytes from `N G obj` to `endobj`. A stream's contents are not copied. */
export function formatIndirectObject(
  ref: PDFRef,
  object: PDFObject,
  encryption: Encryption | null,
  mapRef: MapRef = (target) => target,
): Uint8Array[] {
  const mapLeaf: MapLeaf = (leaf) => {
    if (leaf instanceof PDFRef) return mapRef(leaf);
    const isEncrypted = encryption && isString(leaf) && leaf !== getSignatureContents(object);
    return isEncrypted ? createByteString(encryption.encryptString(getStringBytes(leaf), ref)) : leaf;
  };
  const header = `${ref.objectNumber} ${ref.generationNumber} obj\n`;
  if (!(object instanceof PDFStream)) return [encodeLatin1(`${header}${formatObject(object, mapLeaf)}\nendobj\n`)];
  const contents = encryption ? encryption.encryptStream(object, ref) : object.getContents();
  const dictionaryText = `<<${formatEntries(object.dict, mapLeaf, PDFName.Length)}/Length ${contents.length}>>`;
  return [encodeLatin1(`${header}${dictionaryText}stream\n`), contents, encodeLatin1('\nendstream\nendobj\n')];
}
