import { concatTransformationMatrix, drawObject } from 'pdf-lib';
import type { Size } from '@/domain/geometry';
import type { Bitmap } from '@/engine/codecs/bitmap';
import { flattenAlpha } from '@/engine/codecs/channels';
import { createPdf } from '@/engine/pdf/PdfFile';
import { serializePdf } from '@/engine/pdf/writer/serializePdf';
import { withPdfium } from '@/engine/pdfium/pdfium';
import { PdfiumDocument } from '@/engine/pdfium/PdfiumDocument';
import { concatBytes } from '@/engine/runtime/bytes';
import type { AssetLoader } from '@/engine/runtime/host';
import { embedImage } from './embedImage';
import type { EncodedImage } from './encodedImage';

/** Paints `images` in order over white, with PDFium's colour conversion, to an RGB bitmap of the given size. */
export async function renderImages(
  images: EncodedImage[],
  { width, height }: Size,
  assets: AssetLoader,
): Promise<Bitmap> {
  const file = await createPdf();
  const page = file.document.addPage([width, height]);
  const names = images.map((image) => page.node.newXObject('Image', embedImage(file.document.context, image)));
  page.pushOperators(concatTransformationMatrix(width, 0, 0, height, 0, 0), ...names.map(drawObject));
  const bytes = concatBytes((await serializePdf(file)).chunks);
  return withPdfium(assets, (pdfium) => {
    const document = new PdfiumDocument(pdfium, bytes);
    try {
      return flattenAlpha(document.renderPage(0, { widthPixels: width }));
    } finally {
      document.close();
    }
  });
}
