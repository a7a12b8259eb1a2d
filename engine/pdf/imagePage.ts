import { concatTransformationMatrix, drawObject, type PDFDocument, type PDFRef } from 'pdf-lib';
import type { Size } from '@/domain/geometry';

/** Appends a page of `size` points that each XObject fills, the last on top. */
export function addImagePage(document: PDFDocument, { width, height }: Size, ...imageRefs: PDFRef[]): void {
  const page = document.addPage([width, height]);
  page.pushOperators(
    concatTransformationMatrix(width, 0, 0, height, 0, 0),
    ...imageRefs.map((imageRef) => drawObject(page.node.newXObject('Image', imageRef))),
  );
}
