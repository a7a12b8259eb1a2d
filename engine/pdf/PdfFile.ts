import { PDFDocument } from 'pdf-lib';
import type { Encryption } from './encryption/Encryption';

/** A document in memory. Its strings and streams are plaintext; saving encrypts them with `encryption`. */
export interface PdfFile {
  document: PDFDocument;
  /** The header's version, such as "1.7". */
  version: string;
  encryption: Encryption | null;
}

export async function createPdf(): Promise<PdfFile> {
  return { document: await PDFDocument.create({ updateMetadata: false }), version: '1.7', encryption: null };
}
