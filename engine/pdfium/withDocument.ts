import type { AssetLoader } from '@/engine/runtime/host';
import { withPdfium } from './pdfium';
import { PdfiumDocument } from './PdfiumDocument';

/** Opens `bytes` in PDFium for the duration of `action`. */
export function withDocument<Result>(
  assets: AssetLoader,
  bytes: Uint8Array,
  password: string | undefined,
  action: (document: PdfiumDocument) => Result | Promise<Result>,
): Promise<Result> {
  return withPdfium(assets, async (pdfium) => {
    const document = new PdfiumDocument(pdfium, bytes, password);
    try {
      return await action(document);
    } finally {
      document.close();
    }
  });
}
