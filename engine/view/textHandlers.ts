import { hasErrorCode } from '@/domain/errors';
import { intersectRects } from '@/domain/geometry';
import type { TextOperations, TextScope } from '@/domain/view/text';
import { readPageLines } from '@/engine/pdfium/pageText';
import type { PdfiumDocument } from '@/engine/pdfium/PdfiumDocument';
import { groupLines, type TextLine } from '@/engine/pdfium/textLines';
import type { OperationHandlers } from '@/engine/runtime/operation';
import { withCachedDocument } from './documentCache';
import { createQueryPattern, createSearchableText, locateMatches } from './searchText';

const MAX_COUNTING_TIME_MS = 100;

/** By the JSON of a TextScope. Only the first query of a document has to load its pages. */
const pageTextsByDocument = new WeakMap<PdfiumDocument, Map<string, string>>();

/** A watermark's words lie across the others, where they would capture a drag that is meant for the text. */
function readLines(document: PdfiumDocument, { pageIndex, region }: TextScope): TextLine[] {
  try {
    const words = readPageLines(document, pageIndex).flatMap((line) => line.words);
    return groupLines(
      words.filter(({ rect, style }) => !style.isWatermark && (!region || intersectRects(rect, region))),
    );
  } catch (error) {
    // One page that cannot be loaded must not end the search of the others.
    if (hasErrorCode(error, 'damagedPdf')) return [];
    throw error;
  }
}

function getPageText(document: PdfiumDocument, scope: TextScope): string {
  const pageTexts = pageTextsByDocument.get(document) ?? new Map<string, string>();
  const key = JSON.stringify(scope);
  const text = pageTexts.get(key) ?? createSearchableText(readLines(document, scope)).text;
  pageTextsByDocument.set(document, pageTexts.set(key, text));
  return text;
}

export const textHandlers: Pick<OperationHandlers<'view'>, keyof TextOperations> = {
  'view.readWords': ({ source, scope }, { host }) =>
    withCachedDocument(host, source, (document) => ({
      words: readLines(document, scope).flatMap(({ words }, lineIndex) =>
        words.map(({ text, rect, style }) => ({ text, rect, rotation: style.rotation, lineIndex })),
      ),
    })),

  'view.countMatches': ({ source, scopes, query }, { host }) =>
    withCachedDocument(host, source, (document) => {
      const deadlineMs = performance.now() + MAX_COUNTING_TIME_MS;
      const texts: string[] = [];
      for (const scope of scopes) {
        texts.push(getPageText(document, scope));
        if (performance.now() > deadlineMs) break;
      }
      const pattern = createQueryPattern(query);
      return { matchCounts: texts.map((text) => text.match(pattern)?.length ?? 0), hasText: texts.some(Boolean) };
    }),

  'view.findMatches': ({ source, scope, query }, { host }) =>
    withCachedDocument(host, source, (document) => ({
      matches: locateMatches(createSearchableText(readLines(document, scope)), createQueryPattern(query)),
    })),
};
