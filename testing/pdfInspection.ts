// Reads output with PDFium, which shares no code with the engine's parser and writer.
import type { Bitmap } from '@/engine/codecs/bitmap';
import { withPdfium } from '@/engine/pdfium/pdfium';
import { PdfiumDocument } from '@/engine/pdfium/PdfiumDocument';
import { installedAssets } from './memoryHost';

export function inspectWithPdfium<Result>(
  bytes: Uint8Array,
  password: string | undefined,
  inspectDocument: (document: PdfiumDocument) => Result,
) {
  return withPdfium(installedAssets, (pdfium) => {
    const document = new PdfiumDocument(pdfium, bytes, password);
    try {
      return inspectDocument(document);
    } finally {
      document.close();
    }
  });
}

export function readPageTexts(bytes: Uint8Array, password?: string) {
  return inspectWithPdfium(bytes, password, (document) =>
    Array.from({ length: document.pageCount }, (_, pageIndex) =>
      document.withPage(pageIndex, (page) => {
        const { pdfium } = document;
        const textPage = pdfium.FPDFText_LoadPage(page);
        const characters = Array.from({ length: pdfium.FPDFText_CountChars(textPage) }, (__, index) =>
          String.fromCodePoint(pdfium.FPDFText_GetUnicode(textPage, index)),
        );
        pdfium.FPDFText_ClosePage(textPage);
        return characters.join('');
      }),
    ),
  );
}

/** The default width gives one pixel per point on A4. */
export function renderPdfPage(
  bytes: Uint8Array,
  { pageIndex = 0, widthPixels = 595, password = undefined as string | undefined } = {},
) {
  return inspectWithPdfium(bytes, password, (document) => document.renderPage(pageIndex, { widthPixels }));
}

/** Returns the colour channels of one pixel, without alpha. */
export function getPixel({ data, width, channelCount }: Bitmap, x: number, y: number) {
  const offset = (Math.floor(y) * width + Math.floor(x)) * channelCount;
  return [...data.subarray(offset, offset + Math.min(3, channelCount))];
}

/** Mean absolute difference per channel value, from 0 to 255. */
export function computeMeanDifference(first: Bitmap, second: Bitmap) {
  if (first.data.length !== second.data.length) throw new Error('the bitmaps differ in size');
  let sum = 0;
  for (let index = 0; index < first.data.length; index++) sum += Math.abs(first.data[index] - second.data[index]);
  return sum / first.data.length;
}
