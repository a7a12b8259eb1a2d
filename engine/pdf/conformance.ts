import { PDFName, type PDFDocument } from 'pdf-lib';
import { decodeLatin1, encodeLatin1 } from '@/engine/runtime/bytes';
import { getStream } from './objects';
import { decodeStream } from './streams';

const PART_PATTERN = /pdfaid:part\s*(?:=\s*["']|>)\s*(\d)/;
const CLAIM_PATTERN = /<pdfaid:(\w+)[^>]*>[^<]*<\/pdfaid:\1\s*>|\spdfaid:\w+\s*=\s*("[^"]*"|'[^']*')/g;

/** One character per byte. Undecodable metadata claims nothing. */
function readMetadata(document: PDFDocument): string {
  const stream = getStream(document.catalog, 'Metadata');
  try {
    return stream ? decodeLatin1(decodeStream(stream)) : '';
  } catch {
    return '';
  }
}

/** Returns the part of PDF/A, from 1 to 4, that the document's XMP metadata claims. */
export function getPdfaPart(document: PDFDocument): number | undefined {
  const match = PART_PATTERN.exec(readMetadata(document));
  return match ? Number(match[1]) : undefined;
}

export function removeFromMetadata(document: PDFDocument, pattern: RegExp): void {
  const metadata = readMetadata(document);
  const remainder = metadata.replace(pattern, '');
  if (remainder === metadata) return;
  const { catalog, context } = document;
  const stream = context.stream(encodeLatin1(remainder), { Type: 'Metadata', Subtype: 'XML' });
  catalog.set(PDFName.of('Metadata'), context.register(stream));
}

/** Call this after a change that can break PDF/A conformance. The other metadata stays. */
export function removePdfaClaim(document: PDFDocument): void {
  removeFromMetadata(document, CLAIM_PATTERN);
}
