import { getPageImageSize, type PageImageFormat } from '@/domain/export/formats';
import type { ExportRequest } from '@/domain/export/operations';
import { POINTS_PER_INCH, type Size } from '@/domain/geometry';
import type { CountProgress } from '@/domain/operations';
import { parsePageIndexes } from '@/domain/pages/pageRanges';
import { formatFileNumber, type ExportOutput } from '@/engine/export/ExportOutput';
import { getHeap, withMemory } from '@/engine/pdfium/pdfium';
import type { PdfiumDocument } from '@/engine/pdfium/PdfiumDocument';
import type { OperationContext } from '@/engine/runtime/operation';
import { encodeInPool, runJobs } from './runJobs';

/** Unlike loading the page, this does not parse its content. */
function readPageSize({ pdfium, handle }: PdfiumDocument, pageIndex: number): Size {
  return withMemory(pdfium, 2 * Float32Array.BYTES_PER_ELEMENT, (pointer) => {
    pdfium.FPDF_GetPageSizeByIndexF(handle, pageIndex, pointer);
    const [width, height] = new Float32Array(getHeap(pdfium).buffer, pointer, 2);
    return { width, height };
  });
}

export function exportPageImages(
  document: PdfiumDocument,
  { format, pageList, dpi }: ExportRequest & { format: PageImageFormat },
  output: ExportOutput,
  context: OperationContext<CountProgress>,
): Promise<void> {
  const jobs = parsePageIndexes(pageList, document.pageCount).map((pageIndex) => async () => {
    document.trimCaches();
    const pageSize = readPageSize(document, pageIndex);
    const size = getPageImageSize(pageSize, dpi);
    const bytes = await encodeInPool(context.pool, size, () => ({
      bitmap: document.renderPage(pageIndex, { widthPixels: size.width }),
      format,
      dpi: Math.round((size.width / pageSize.width) * POINTS_PER_INCH),
    }));
    await output.addFile(`-page-${formatFileNumber(pageIndex + 1, document.pageCount)}`, format, bytes);
  });
  return runJobs(jobs, context);
}
