import { SlimleafError, throwIfCancelled, toSlimleafError } from '@/domain/errors';
import { BYTES_PER_MEGABYTE, assertPageCount } from '@/domain/limits';
import type { CountProgress, OperationRequest } from '@/domain/operations';
import { markTransferable } from '@/domain/rpc';
import type { ScanInput, ScanResult } from '@/domain/scan/operations';
import { embedImage } from '@/engine/images/embedImage';
import { addImagePage } from '@/engine/pdf/imagePage';
import { createPdf } from '@/engine/pdf/PdfFile';
import { savePdf } from '@/engine/pdf/storage';
import type { OperationContext } from '@/engine/runtime/operation';
import { scanPageTask, type ScannedPage } from './scanPageTask';

/** A 12-megapixel photo and its page take about half; the previous page's buffers await garbage collection. */
const PAGE_MEMORY_BYTES = 200 * BYTES_PER_MEGABYTE;

type Context = OperationContext<CountProgress>;

/** The message of an error gives the number of the image. */
async function scanPage(inputs: ScanInput[], pageIndex: number, { host, pool }: Context): Promise<ScannedPage> {
  const input = inputs[pageIndex];
  try {
    const bytes = await host.readFile(input.imageUri);
    // A worker would add only its start-up time to a single page.
    if (inputs.length === 1) return await scanPageTask.run({ bytes, input }, host);
    return await pool.runTask(scanPageTask, () => markTransferable({ bytes, input }, [bytes]), {
      memoryBytes: PAGE_MEMORY_BYTES,
    });
  } catch (error) {
    const { code, message, details } = toSlimleafError(error);
    throw new SlimleafError(code, `image ${pageIndex + 1}: ${message}`, details);
  }
}

/** Reads a photo only when a worker is free for it, so that memory does not grow with the page count. */
async function scanPages(inputs: ScanInput[], context: Context): Promise<ScannedPage[]> {
  const pages: ScannedPage[] = [];
  const pendingIndexes = inputs.map((_, pageIndex) => pageIndex);
  let completedCount = 0;
  const scanPendingPages = async (): Promise<void> => {
    for (let pageIndex = pendingIndexes.shift(); pageIndex !== undefined; pageIndex = pendingIndexes.shift()) {
      throwIfCancelled(context.signal);
      pages[pageIndex] = await scanPage(inputs, pageIndex, context);
      context.reportProgress({ completedCount: ++completedCount, totalCount: inputs.length });
    }
  };
  try {
    await Promise.all(Array.from({ length: context.pool.concurrency }, scanPendingPages));
  } finally {
    // After a failure, this stops the other loops.
    pendingIndexes.length = 0;
  }
  return pages;
}

export async function createScanPdf(
  request: OperationRequest<'scan.createPdf'>,
  context: Context,
): Promise<ScanResult> {
  if (request.pages.length === 0) throw new SlimleafError('invalidRequest', 'pages is empty');
  assertPageCount(request.pages.length);
  const pages = await scanPages(request.pages, context);
  const file = await createPdf();
  const { document } = file;
  for (const { paperSize, images } of pages) {
    addImagePage(document, paperSize, ...images.map((image) => embedImage(document.context, image)));
  }
  const summary = await savePdf(context.host, request.outputUri, file);
  return { summary, pages: pages.map(({ imageSize, corners }) => ({ imageSize, corners })) };
}
