import type { PDFArray, PDFPage } from 'pdf-lib';
import type { Rect } from '@/domain/geometry';
import { createByteString } from '@/engine/pdf/syntax/strings';
import { encodeLatin1 } from '@/engine/runtime/bytes';

/** Other schemes, such as javascript: and file:, would run or open something on the reader's device. */
const ALLOWED_URL = /^(https?:\/\/|mailto:|tel:)/i;

/** `top` is in points from the top of the page. */
export function createDestination(page: PDFPage, top: number): PDFArray {
  return page.doc.context.obj([page.ref, 'XYZ', null, page.getHeight() - top, null]);
}

/** A URI action holds 7-bit ASCII. */
function encodeUrl(url: string): Uint8Array {
  return encodeLatin1(url.replace(/\p{Cs}/gu, '').replace(/[^!-~]+/g, encodeURIComponent));
}

/** `rect` is from the top left of the page, and `target` is a URL or a destination. A URL that is not allowed is dropped. */
export function addLink(page: PDFPage, rect: Rect, target: string | PDFArray): void {
  if (typeof target === 'string' && !ALLOWED_URL.test(target)) return;
  const { context } = page.doc;
  const top = page.getHeight() - rect.y;
  const annotation = context.obj({
    Type: 'Annot',
    Subtype: 'Link',
    Rect: [rect.x, top - rect.height, rect.x + rect.width, top],
    Border: [0, 0, 0],
    ...(typeof target === 'string' ? { A: { S: 'URI', URI: createByteString(encodeUrl(target)) } } : { Dest: target }),
  });
  page.node.addAnnot(context.register(annotation));
}
