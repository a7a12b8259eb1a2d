import { withPdfium } from '@/engine/pdfium/pdfium';
import { PdfiumDocument } from '@/engine/pdfium/PdfiumDocument';
import type { AssetLoader } from '@/engine/runtime/host';

export function withDocument<Result>(
  assets: AssetLoader,
  bytes: Uint8Array,
  password: string | undefined,
  action: (document: PdfiumDocument) => Promise<Result>,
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
