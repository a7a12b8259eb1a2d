import { readFileSync } from 'node:fs';
import path from 'node:path';
import { PDFDocument } from 'pdf-lib';
import { createAgreementPdf } from '@/dev/samples/sampleDocuments';
import { convertToGrey } from '@/engine/codecs/channels';
import { encodeJpeg } from '@/engine/codecs/jpeg/encodeJpeg';
import { GENERATED_DIRECTORY } from '@/scripts/paths';
import { inspectWithPdfium } from './pdfInspection';

/** Reads one of the dev menu's sample documents, which `npm run build:preview` generates. */
export function readSample(name: 'guide' | 'portfolio' | 'agreement'): Uint8Array {
  return new Uint8Array(readFileSync(path.join(GENERATED_DIRECTORY, 'samples', `${name}.pdf`)));
}

/** A contract whose pages are each a different greyscale image of text. */
export async function createScannedPdf(pageCount: number) {
  const pageImages = await inspectWithPdfium(await createAgreementPdf(pageCount), undefined, (source) =>
    Array.from({ length: pageCount }, (_, index) =>
      encodeJpeg(convertToGrey(source.renderPage(index, { widthPixels: 1240 })), { quality: 85 }),
    ),
  );
  const document = await PDFDocument.create();
  for (const jpeg of pageImages) {
    const page = document.addPage();
    page.drawImage(await document.embedJpg(jpeg.slice()), page.getSize());
  }
  return document.save();
}
