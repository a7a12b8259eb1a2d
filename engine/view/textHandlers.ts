import { hasErrorCode } from '@/domain/errors';
import { intersectRects } from '@/domain/geometry';
import type { OperationResult } from '@/domain/operations';
import type { TextOperations, TextScope } from '@/domain/view/text';
import { readPageCharacters, readPageLines } from '@/engine/pdfium/pageText';
import type { PdfiumDocument } from '@/engine/pdfium/PdfiumDocument';
import { groupLines, type TextLine } from '@/engine/pdfium/textLines';
import type { OperationHandlers } from '@/engine/runtime/operation';
import { withCachedDocument } from './documentCache';
import { createFilterKey, createQueryPattern, createSearchableText, locateMatches } from './searchText';

const MAX_COUNTING_TIME_MS = 100;

/** Later queries of a document do not have to load its pages again. */
const textsByDocument = new WeakMap<PdfiumDocument, Map<string, string>>();

function getCachedText(document: PdfiumDocument, key: string, readText: () => string): string {
  const texts = textsByDocument.get(document) ?? new Map<string, string>();
  try {
    const text = texts.get(key) ?? readText();
    textsByDocument.set(document, texts.set(key, text));
    return text;
  } catch (error) {
    // One page that cannot be loaded must not end the search of the others.
    if (hasErrorCode(error, 'damagedPdf')) return '';
    throw error;
  }
}

/** A watermark's words lie across the others, where they would capture a drag that is meant for the text. */
function readLines(document: PdfiumDocument, { pageIndex, region }: TextScope): TextLine[] {
  const words = readPageLines(document, pageIndex).flatMap((line) => line.words);
  return groupLines(words.filter(({ rect, style }) => !style.isWatermark && (!region || intersectRects(rect, region))));
}

/** Reads the positions of a page's characters only if the page has the letters of the query. */
function countMatches(
  document: PdfiumDocument,
  scopes: TextScope[],
  query: string,
): OperationResult<'view.countMatches'> {
  const deadlineMs = performance.now() + MAX_COUNTING_TIME_MS;
  const [pattern, queryKey] = [createQueryPattern(query), createFilterKey(query)];
  const matchCounts: number[] = [];
  let hasText = false;
  for (const scope of scopes) {
    const readKey = (): string => createFilterKey(readPageCharacters(document, scope.pageIndex));
    const readText = (): string => createSearchableText(readLines(document, scope)).text;
    const pageKey = getCachedText(document, String(scope.pageIndex), readKey);
    const text = pageKey.includes(queryKey) ? getCachedText(document, JSON.stringify(scope), readText) : '';
    matchCounts.push(text.match(pattern)?.length ?? 0);
    hasText ||= pageKey !== '';
    if (performance.now() > deadlineMs) break;
  }
  return { matchCounts, hasText };
}

export const textHandlers: Pick<OperationHandlers<'view'>, keyof TextOperations> = {
  'view.readWords': ({ source, scope }, { host }) =>
    withCachedDocument(host, source, (document) => ({
      words: readLines(document, scope).flatMap(({ words }, lineIndex) =>
        words.map(({ text, rect, style }) => ({ text, rect, rotation: style.rotation, lineIndex })),
      ),
    })),

  'view.countMatches': ({ source, scopes, query }, { host }) =>
    withCachedDocument(host, source, (document) => countMatches(document, scopes, query)),

  'view.findMatches': ({ source, scope, query }, { host }) =>
    withCachedDocument(host, source, (document) => ({
      matches: locateMatches(createSearchableText(readLines(document, scope)), createQueryPattern(query)),
    })),
};
