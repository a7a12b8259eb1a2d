import { SlimleafError, throwIfCancelled } from '@/domain/errors';
import type { TextFormat } from '@/domain/export/formats';
import type { ExportRequest } from '@/domain/export/operations';
import type { CountProgress } from '@/domain/operations';
import { parsePageIndexes } from '@/domain/pages/pageRanges';
import type { ExportOutput } from '@/engine/export/ExportOutput';
import { readPageLines } from '@/engine/pdfium/pageText';
import type { PdfiumDocument } from '@/engine/pdfium/PdfiumDocument';
import { groupLines, type TextLine } from '@/engine/pdfium/textLines';
import type { OperationContext } from '@/engine/runtime/operation';
import { yieldToEventLoop } from '@/engine/runtime/WorkerPool';
import { formatMarkdown } from './formatMarkdown';
import { formatPlainText } from './formatPlainText';
import { splitIntoSegments, type Segment } from './segments';
import { findStructure, type TextBlock } from './structure';

async function encodeBlocks(blocks: TextBlock[], format: TextFormat): Promise<Uint8Array> {
  if (format === 'docx') return (await import('./createDocx')).createDocx(blocks);
  return new TextEncoder().encode(format === 'md' ? formatMarkdown(blocks) : formatPlainText(blocks));
}

function readBodyLines(document: PdfiumDocument, pageIndex: number): TextLine[] {
  document.trimCaches();
  const words = readPageLines(document, pageIndex).flatMap((line) => line.words);
  return groupLines(words.filter(({ style }) => !style.isWatermark));
}

export async function hasText(document: PdfiumDocument, signal: AbortSignal): Promise<boolean> {
  for (let pageIndex = 0; pageIndex < document.pageCount; pageIndex++) {
    if (readBodyLines(document, pageIndex).length > 0) return true;
    await yieldToEventLoop();
    throwIfCancelled(signal);
  }
  return false;
}

/** Returns the number of pages that have no text. */
export async function exportText(
  document: PdfiumDocument,
  { format, pageList }: ExportRequest & { format: TextFormat },
  output: ExportOutput,
  { signal, reportProgress }: OperationContext<CountProgress>,
): Promise<number> {
  const pageIndexes = parsePageIndexes(pageList, document.pageCount);
  const pages: Segment[][][] = [];
  for (const [position, pageIndex] of pageIndexes.entries()) {
    const lines = readBodyLines(document, pageIndex);
    if (lines.length > 0) pages.push(splitIntoSegments(lines));
    reportProgress({ completedCount: position + 1, totalCount: pageIndexes.length });
    await yieldToEventLoop();
    throwIfCancelled(signal);
  }
  if (pages.length === 0) throw new SlimleafError('noTextFound', 'No text found; scan-only pages');
  await output.addFile('', format, await encodeBlocks(findStructure(pages), format));
  return pageIndexes.length - pages.length;
}
