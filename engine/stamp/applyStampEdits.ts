import { throwIfCancelled } from '@/domain/errors';
import type { EditedPage } from '@/domain/pages/editedPage';
import { listPageStamps } from '@/domain/stamp/pageStamps';
import { removeFromMetadata, removePdfaClaim } from '@/engine/pdf/conformance';
import type { PdfFile } from '@/engine/pdf/PdfFile';
import { removePdfxClaim } from '@/engine/pdf/pdfx';
import type { OperationContext } from '@/engine/runtime/operation';
import { yieldToEventLoop } from '@/engine/runtime/WorkerPool';
import { writeAnnotationChanges } from './annotations/writeAnnotations';
import { PageStamper } from './PageStamper';
import { createStampTarget } from './stampForm';

const TRANSPARENCY_VERSION = '1.4';
const PAGES_PER_YIELD = 200;
const PDFUA_CLAIM_PATTERN = /<(pdfuaid:\w+)[^>]*>[^<]*<\/\1\s*>|\spdfuaid:\w+\s*=\s*("[^"]*"|'[^']*')/g;

/** Stamps use transparency and device RGB, which PDF/A and PDF/X restrict. PDF/UA requires annotations to be tagged. */
function updateConformance(file: PdfFile, pages: EditedPage[]): void {
  if (file.version < TRANSPARENCY_VERSION) file.version = TRANSPARENCY_VERSION;
  removePdfaClaim(file.document);
  removePdfxClaim(file.document);
  const hasAnnotationEdits = pages.some((page) => page.stamps.some((edit) => edit.type === 'annotate'));
  if (hasAnnotationEdits) removeFromMetadata(file.document, PDFUA_CLAIM_PATTERN);
}

/** `file` has its pages in source order, already rotated and cropped. `pages` is in the final order. */
export async function applyStampEdits(
  file: PdfFile,
  pages: EditedPage[],
  { host, signal }: OperationContext,
): Promise<void> {
  const target = createStampTarget(file.document.context, host);
  const stamper = new PageStamper(target);
  const sourcePages = file.document.getPages();
  for (const [pageIndex, page] of pages.entries()) {
    if (pageIndex % PAGES_PER_YIELD === 0) await yieldToEventLoop();
    throwIfCancelled(signal);
    const sourcePage = sourcePages[page.sourceIndex];
    for (const stamp of listPageStamps(page, pageIndex, pages.length)) await stamper.drawStamp(sourcePage.node, stamp);
    await writeAnnotationChanges(target, sourcePage, page);
  }
  target.embedder.writeFonts();
  updateConformance(file, pages);
}
