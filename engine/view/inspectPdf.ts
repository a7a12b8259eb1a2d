import type { PdfInfo } from '@/domain/view/operations';
import { getPageGeometry } from '@/engine/pdf/pageGeometry';
import { parsePdf } from '@/engine/pdf/parsePdf';
import { hasDigitalSignature } from '@/engine/pdf/signatures';

/** Uses the parser that every edit uses, so a file that passes here can also be saved. */
export async function inspectPdf(bytes: Uint8Array, password?: string): Promise<PdfInfo> {
  const { document, encryption } = await parsePdf(bytes, password);
  const pageSizes = document.getPages().map((page) => getPageGeometry(page.node).displaySize);
  return {
    sizeBytes: bytes.length,
    pageCount: pageSizes.length,
    isEncrypted: encryption !== null,
    hasDigitalSignature: hasDigitalSignature(document),
    pageSizes,
  };
}
