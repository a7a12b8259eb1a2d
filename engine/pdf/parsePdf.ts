import { PDFDict, PDFName, PDFNull, PDFRef, type PDFContext, type PDFDocument } from 'pdf-lib';
import { hasErrorCode, toSlimleafError } from '@/domain/errors';
import { findAscii } from '@/engine/runtime/bytes';
import { Encryption } from './encryption/Encryption';
import { createDamageError } from './errors';
import { readHeader } from './header';
import { getElements, getName, getRef, isString } from './objects';
import { buildPageTree } from './pageTree';
import { createPdf, type PdfFile } from './PdfFile';
import { readCrossReference, type CrossReference } from './syntax/crossReference';
import { ObjectReader } from './syntax/ObjectReader';
import { rebuildCrossReference } from './syntax/rebuildCrossReference';
import { getStringBytes } from './syntax/strings';

export interface ParsedPdf extends PdfFile {
  /** The file as read. Unencrypted streams are views of it. */
  bytes: Uint8Array;
  headerOffset: number;
  crossReference: CrossReference;
}

type LocateObjects = (bytes: Uint8Array, context: PDFContext) => CrossReference;

const END_MARKER_SEARCH_LENGTH = 4096;

function findCatalogRef({ trailer, entries }: CrossReference, reader: ObjectReader): PDFRef {
  const declaredRef = getRef(trailer, 'Root');
  for (const objectNumber of declaredRef ? [declaredRef.objectNumber] : entries.keys()) {
    const ref = reader.createReference(objectNumber);
    if (!(ref instanceof PDFRef)) continue;
    const object = reader.readObject(ref);
    if (object instanceof PDFDict && (declaredRef || getName(object, 'Type') === 'Catalog')) return ref;
  }
  throw createDamageError('the catalog is missing');
}

/** Replaces the contents of the new, empty `document` with the objects that `reader` finds. */
function loadObjects(document: PDFDocument, crossReference: CrossReference, reader: ObjectReader): void {
  const { catalog, context } = document;
  const catalogRef = findCatalogRef(crossReference, reader);
  const info = crossReference.trailer.get(PDFName.of('Info'));
  context.enumerateIndirectObjects().forEach(([ref]) => context.delete(ref));
  reader.loadReachableObjects(context.obj([catalogRef, info]));
  for (const objectNumber of crossReference.entries.keys()) {
    context.largestObjectNumber = Math.max(context.largestObjectNumber, objectNumber);
  }
  catalog.delete(PDFName.of('Pages'));
  for (const [key, value] of context.lookup(catalogRef, PDFDict).entries()) catalog.set(key, value);
  context.assign(catalogRef, catalog);
  context.trailerInfo.Root = catalogRef;
  const infoRef = info instanceof PDFDict ? context.register(info) : info;
  if (context.lookup(infoRef) instanceof PDFDict) context.trailerInfo.Info = infoRef;
  buildPageTree(document);
}

async function parseWith(locateObjects: LocateObjects, bytes: Uint8Array, password?: string): Promise<ParsedPdf> {
  const { offset: headerOffset, version } = readHeader(bytes);
  const body = bytes.subarray(headerOffset);
  const { document } = await createPdf();
  const { context } = document;
  const crossReference = locateObjects(body, context);
  const { entries, trailer } = crossReference;

  const plaintextReader = new ObjectReader(body, entries, context);
  const encryptionDictionary = plaintextReader.readDirectObject(trailer.get(PDFName.of('Encrypt')) ?? PDFNull);
  trailer.set(PDFName.of('ID'), plaintextReader.readDirectObject(trailer.get(PDFName.of('ID')) ?? PDFNull));
  const fileIds = getElements(trailer, 'ID').filter(isString);
  if (fileIds.length === 2) context.trailerInfo.ID = context.obj(fileIds);
  const fileId = fileIds.map(getStringBytes)[0] ?? new Uint8Array();
  const encryption =
    encryptionDictionary instanceof PDFDict
      ? Encryption.openWithPassword(encryptionDictionary, fileId, password)
      : null;

  const reader = new ObjectReader(body, entries, context, encryption?.decryptObject.bind(encryption));
  crossReference.unindexedStreamNumbers.forEach((streamNumber) => reader.indexObjectStream(streamNumber));
  loadObjects(document, crossReference, reader);
  const isTruncated = !crossReference.lastSection && findAscii(body.subarray(-END_MARKER_SEARCH_LENGTH), '%%EOF') < 0;
  if (isTruncated && reader.danglingRefCount > 0) throw createDamageError('the file is truncated');
  return { document, version, encryption, bytes, headerOffset, crossReference };
}

/** Corrupt data also surfaces as plain errors from decoders. */
function classifyParseError(error: unknown): Error {
  const parseError = toSlimleafError(error);
  return parseError.code === 'internal' ? createDamageError(parseError.message) : parseError;
}

/** Parses through the file's cross-reference sections and, if they are wrong, by scanning for its objects. */
export async function parsePdf(bytes: Uint8Array, password?: string): Promise<ParsedPdf> {
  try {
    return await parseWith(readCrossReference, bytes, password);
  } catch (error) {
    if (!hasErrorCode(classifyParseError(error), 'damagedPdf')) throw error;
  }
  try {
    return await parseWith(rebuildCrossReference, bytes, password);
  } catch (error) {
    throw classifyParseError(error);
  }
}

/** Reads every object of a file that the engine wrote, with no repair, and returns its page count. */
export async function countWrittenPages(bytes: Uint8Array, encryption: Encryption | null): Promise<number> {
  const body = bytes.subarray(readHeader(bytes).offset);
  const { document } = await createPdf();
  const crossReference = readCrossReference(body, document.context);
  const decryptObject = encryption?.decryptObject.bind(encryption);
  loadObjects(
    document,
    crossReference,
    new ObjectReader(body, crossReference.entries, document.context, decryptObject),
  );
  return document.catalog.Pages().Count().asNumber();
}
