import { PDFDocument, PDFName, concatTransformationMatrix, drawObject, type PDFContext, type PDFRef } from 'pdf-lib';
import type { Size } from '@/domain/geometry';
import { flattenAlpha } from '@/engine/codecs/channels';
import { embedImage } from '@/engine/images/embedImage';
import type { EncodedImage } from '@/engine/images/encodedImage';
import { renderPdfPage } from './pdfInspection';

type EmbedXObject = (context: PDFContext) => PDFRef | Promise<PDFRef>;

/** One page of `size` points, covered by an XObject that occupies the unit square. */
export async function createXObjectPdf({ width, height }: Size, embedXObject: EmbedXObject) {
  const document = await PDFDocument.create();
  const page = document.addPage([width, height]);
  page.node.setXObject(PDFName.of('Image'), await embedXObject(document.context));
  page.pushOperators(concatTransformationMatrix(width, 0, 0, height, 0, 0), drawObject('Image'));
  return document.save();
}

/** Renders with PDFium, over white, to an RGB bitmap of `size`. */
export async function renderXObject(size: Size, embedXObject: EmbedXObject) {
  return flattenAlpha(await renderPdfPage(await createXObjectPdf(size, embedXObject), { widthPixels: size.width }));
}

export function renderEncodedImage(image: EncodedImage) {
  return renderXObject(image, (context) => embedImage(context, image));
}
