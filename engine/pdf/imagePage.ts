import { concatTransformationMatrix, drawObject, type PDFDocument, type PDFRef } from 'pdf-lib';
import type { Size } from '@/domain/geometry';

/** Appends a page of `size` points that the XObject `imageRef` fills. */
export function addImagePage(document: PDFDocument, { width, height }: Size, imageRef: PDFRef): void {
  const page = document.addPage([width, height]);
  page.pushOperators(
    concatTransformationMatrix(width, 0, 0, height, 0, 0),
    drawObject(page.node.newXObject('Image', imageRef)),
  );
}
