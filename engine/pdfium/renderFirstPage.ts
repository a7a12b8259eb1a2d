import type { Bitmap } from '@/engine/codecs/bitmap';
import type { PdfFile } from '@/engine/pdf/PdfFile';
import { serializePdf } from '@/engine/pdf/writer/serializePdf';
import { concatBytes } from '@/engine/runtime/bytes';
import type { AssetLoader } from '@/engine/runtime/host';
import type { RenderOptions } from './PdfiumDocument';
import { withDocument } from './withDocument';

/** Renders a document that exists only in memory. */
export async function renderFirstPage(assets: AssetLoader, file: PdfFile, options: RenderOptions): Promise<Bitmap> {
  const bytes = concatBytes((await serializePdf(file)).chunks);
  return withDocument(assets, bytes, undefined, (document) => document.renderPage(0, options));
}
