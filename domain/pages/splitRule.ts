import { SlimleafError } from '@/domain/errors';
import { parsePageRanges, type PageRange } from './pageRanges';

export type SplitRule = { type: 'every'; pagesPerPart: number } | { type: 'ranges'; text: string };

/** Returns the pages of each part. */
export function getSplitRanges(rule: SplitRule, pageCount: number): PageRange[] {
  if (rule.type === 'ranges') return parsePageRanges(rule.text, pageCount);
  const { pagesPerPart } = rule;
  if (!Number.isInteger(pagesPerPart) || pagesPerPart < 1) {
    throw new SlimleafError('invalidRequest', `pagesPerPart ${pagesPerPart} is not a positive integer`);
  }
  return Array.from({ length: Math.ceil(pageCount / pagesPerPart) }, (_, partIndex) => ({
    firstIndex: partIndex * pagesPerPart,
    lastIndex: Math.min((partIndex + 1) * pagesPerPart, pageCount) - 1,
  }));
}

/** Returns ranges that cover the document, in which each of the ascending `pageIndexes` starts a range. */
export function getRangesStartingAt(pageIndexes: number[], pageCount: number): PageRange[] {
  const firstIndexes = [...new Set([0, ...pageIndexes])];
  return firstIndexes.map((firstIndex, index) => ({
    firstIndex,
    lastIndex: (firstIndexes[index + 1] ?? pageCount) - 1,
  }));
}
