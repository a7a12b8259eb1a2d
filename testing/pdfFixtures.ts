import { PDFDocument, PDFHexString, PDFName, PDFString, StandardFonts } from 'pdf-lib';
import { Encryption } from '@/engine/pdf/encryption/Encryption';
import { parsePdf } from '@/engine/pdf/parsePdf';
import type { PdfFile } from '@/engine/pdf/PdfFile';
import { serializePdf } from '@/engine/pdf/writer/serializePdf';
import { concatBytes } from '@/engine/runtime/bytes';

export const A4_SIZE: [number, number] = [595, 842];

/** A4 pages that each show "LABEL N". */
export async function createTextDocument(pageCount = 1, label = 'Page') {
  const document = await PDFDocument.create();
  const font = await document.embedFont(StandardFonts.Helvetica);
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
    document.addPage(A4_SIZE).drawText(`${label} ${pageNumber}`, { x: 72, y: 700, size: 48, font });
  }
  return document;
}

/** Written by pdf-lib, with a cross-reference table. */
export async function createTextPdf(pageCount = 1, label = 'Page') {
  return (await createTextDocument(pageCount, label)).save({ useObjectStreams: false });
}

export async function serializeToBytes(file: PdfFile) {
  return concatBytes((await serializePdf(file)).chunks);
}

export async function encryptPdf(bytes: Uint8Array, password: string) {
  const file = await parsePdf(bytes);
  return serializeToBytes({ ...file, encryption: Encryption.createAes256(file.document.context, password) });
}

/** Adds a filled signature field, shown as a blue box at 100,100 to 300,150. Its value is not a valid signature. */
export async function addSignatureField(bytes: Uint8Array) {
  const document = await PDFDocument.load(bytes);
  const { context } = document;
  const appearance = context.stream('0 0 1 rg 0 0 200 50 re f', { Subtype: 'Form', BBox: [0, 0, 200, 50] });
  const value = context.obj({ Type: 'Sig', ByteRange: [0, 10, 20, 10], Contents: PDFHexString.of('3000') });
  const field = context.register(
    context.obj({
      Type: 'Annot',
      Subtype: 'Widget',
      FT: 'Sig',
      T: PDFString.of('Signature1'),
      F: 4,
      Rect: [100, 100, 300, 150],
      AP: { N: context.register(appearance) },
      V: context.register(value),
    }),
  );
  document.getPage(0).node.addAnnot(field);
  document.catalog.set(PDFName.of('AcroForm'), context.obj({ Fields: [field], SigFlags: 3 }));
  return document.save({ useObjectStreams: false });
}

/** One blank page, in fewer bytes than any rewrite of it. */
export const MINIMAL_PDF = `%PDF-1.4
1 0 obj<</Type/Catalog/Pages 2 0 R>>endobj
2 0 obj<</Type/Pages/Kids[3 0 R]/Count 1>>endobj
3 0 obj<</Type/Page/Parent 2 0 R>>endobj
trailer<</Root 1 0 R>>
%%EOF`;
