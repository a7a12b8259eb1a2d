import { fitSize, type Size } from '@/domain/geometry';
import type { SignatureGraphic } from '@/domain/security/signature';
import { encodePng } from '@/engine/codecs/png/encodePng';
import { createPdf } from '@/engine/pdf/PdfFile';
import { serializePdf } from '@/engine/pdf/writer/serializePdf';
import { withPdfium } from '@/engine/pdfium/pdfium';
import { PdfiumDocument } from '@/engine/pdfium/PdfiumDocument';
import { concatBytes } from '@/engine/runtime/bytes';
import type { EngineHost } from '@/engine/runtime/host';
import { createAppearance, drawAppearance } from './appearance';
import { createArtwork } from './artwork';

const MAX_IMAGE_SIZE: Size = { width: 900, height: 600 };

/** Renders the operators that signing writes, so a preview shows the same glyphs and curves as the signed page. */
export async function renderSignature(host: EngineHost, graphic: SignatureGraphic, outputUri: string): Promise<Size> {
  const file = await createPdf();
  const artwork = await createArtwork(file.document.context, graphic, host);
  const size = fitSize(artwork.size, MAX_IMAGE_SIZE);
  const page = file.document.addPage([size.width, size.height]);
  drawAppearance(page, createAppearance(page, artwork, { x: 0, y: 0, ...size }));
  const bytes = concatBytes((await serializePdf(file)).chunks);
  const bitmap = await withPdfium(host, (pdfium) => {
    const document = new PdfiumDocument(pdfium, bytes);
    try {
      return document.renderPage(0, { widthPixels: size.width, isTransparent: true });
    } finally {
      document.close();
    }
  });
  await host.writeFile(outputUri, [encodePng(bitmap)]);
  return artwork.size;
}
