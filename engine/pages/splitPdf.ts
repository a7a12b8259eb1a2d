import { SlimleafError, throwIfCancelled } from '@/domain/errors';
import type { CountProgress } from '@/domain/operations';
import type { ExtractPagesRequest, SplitPart, SplitRequest } from '@/domain/pages/operations';
import { assertPageIndex, listPageIndexes } from '@/domain/pages/pageRanges';
import { resolvePageSelection } from '@/domain/pages/pageSelection';
import { getSplitRanges } from '@/domain/pages/splitRule';
import type { PdfSummary } from '@/domain/pdf';
import { savePdf } from '@/engine/pdf/storage';
import type { OperationContext } from '@/engine/runtime/operation';
import { yieldToEventLoop } from '@/engine/runtime/WorkerPool';
import { loadEditedSource } from './applyEdits';
import { assertNoDynamicForm } from './dynamicForm';
import { PageSelector } from './PageSelector';

export async function extractPages(request: ExtractPagesRequest, context: OperationContext): Promise<PdfSummary> {
  const { file, pages } = await loadEditedSource(request, context);
  assertNoDynamicForm(file.document);
  const pageIndexes = resolvePageSelection(request, pages.length);
  if (pageIndexes.length === 0) throw new SlimleafError('invalidRequest', 'pageIndexes is empty');
  pageIndexes.forEach((pageIndex) => assertPageIndex(pageIndex, pages.length));
  const sourceIndexes = [...new Set(pageIndexes)].map((pageIndex) => pages[pageIndex].sourceIndex);
  return savePdf(
    context.host,
    request.outputUri,
    await new PageSelector(file, context.signal).selectPages(sourceIndexes),
  );
}

export async function splitPdf(request: SplitRequest, context: OperationContext<CountProgress>): Promise<SplitPart[]> {
  const { file, pages } = await loadEditedSource(request, context);
  assertNoDynamicForm(file.document);
  const ranges = getSplitRanges(request.rule, pages.length);
  const selector = new PageSelector(file, context.signal);
  const parts: SplitPart[] = [];
  for (const range of ranges) {
    await yieldToEventLoop();
    throwIfCancelled(context.signal);
    const uri = `${request.outputDirectoryUri}/part-${parts.length + 1}.pdf`;
    const part = await selector.selectPages(listPageIndexes(range).map((pageIndex) => pages[pageIndex].sourceIndex));
    parts.push({ ...(await savePdf(context.host, uri, part)), uri, range });
    context.reportProgress({ completedCount: parts.length, totalCount: ranges.length });
  }
  return parts;
}
