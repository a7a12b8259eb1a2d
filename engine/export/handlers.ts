import { isTextFormat } from '@/domain/export/formats';
import type { ExportRequest } from '@/domain/export/operations';
import type { CountProgress } from '@/domain/operations';
import { withDocument } from '@/engine/pdfium/withDocument';
import type { OperationContext, OperationHandlers } from '@/engine/runtime/operation';
import { ExportOutput } from './ExportOutput';
import { exportPageImages } from './images/exportPageImages';
import { exportText, hasText } from './text/exportText';

/** Returns the number of pages or images that were skipped. */
async function addFiles(
  request: ExportRequest,
  output: ExportOutput,
  context: OperationContext<CountProgress>,
): Promise<number> {
  const { source, format } = request;
  if (format === 'images') {
    // Imported on demand, because the other formats do not need pdf-lib, which is slow to load.
    const { exportEmbeddedImages } = await import('./images/exportEmbeddedImages');
    return exportEmbeddedImages(request, output, context);
  }
  return withDocument(context.host, await context.host.readFile(source.uri), source.password, async (document) => {
    if (isTextFormat(format)) return exportText(document, { ...request, format }, output, context);
    await exportPageImages(document, { ...request, format }, output, context);
    return 0;
  });
}

export const handlers: OperationHandlers<'export'> = {
  'export.exportPdf': async (request, context) => {
    const output = new ExportOutput(request, context);
    const skippedCount = await addFiles(request, output, context);
    return { files: await output.finishFiles(), skippedCount };
  },

  'export.inspectContent': async ({ source }, { host, signal }) => {
    const { parsePdf } = await import('@/engine/pdf/parsePdf');
    const { listImages } = await import('./images/listImages');
    const bytes = await host.readFile(source.uri);
    const isTextFound = await withDocument(host, bytes, source.password, (pdfiumDocument) =>
      hasText(pdfiumDocument, signal),
    );
    const { document } = await parsePdf(bytes, source.password);
    return { hasText: isTextFound, imageCount: (await listImages(document, document.getPageIndices(), signal)).length };
  },
};
