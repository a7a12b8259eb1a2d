import { SlimleafError } from '@/domain/errors';
import { isInRange, parseDecimal } from '@/domain/numbers';

/** Consecutive pages. Both indexes start at 0 and are inclusive. */
export interface PageRange {
  firstIndex: number;
  lastIndex: number;
}

/** Hyphens, dashes, the minus sign, and the tildes and prolonged sound mark that CJK keyboards type for a range. */
const DASH_PATTERN = / ?[-\u2010-\u2015\u2212~\u301c\u30fc] ?/g;
const SEPARATOR_PATTERN = /[ ,;\u3001]+/;
const RANGE_PATTERN = /^(\d+)(?:-(\d*))?$/;

function createSyntaxError(range: string): SlimleafError {
  return new SlimleafError('invalidPageRange', `invalid page range "${range}"; expected a list like 2,5-7`, { range });
}

export function assertPageIndex(pageIndex: number, pageCount: number): void {
  if (Number.isInteger(pageIndex) && pageIndex >= 0 && pageIndex < pageCount) return;
  const page = pageIndex + 1;
  throw new SlimleafError('pageOutOfRange', `page ${page} is out of range 1-${pageCount}`, { page, pageCount });
}

function splitRangeList(text: string): string[] {
  const normalized = text.normalize('NFKC').replace(/\s+/g, ' ').replace(DASH_PATTERN, '-');
  const tokens = normalized.split(SEPARATOR_PATTERN).filter((token) => token !== '');
  if (tokens.length === 0) throw createSyntaxError(text);
  return tokens;
}

/** The result can be descending. */
function parseRangeToken(token: string, pageCount: number): PageRange {
  const match = RANGE_PATTERN.exec(token);
  if (!match) throw createSyntaxError(token);
  const [, first, last = first] = match;
  const range = { firstIndex: Number(first) - 1, lastIndex: (last === '' ? pageCount : Number(last)) - 1 };
  assertPageIndex(range.firstIndex, pageCount);
  assertPageIndex(range.lastIndex, pageCount);
  return range;
}

export function listPageIndexes({ firstIndex, lastIndex }: PageRange): number[] {
  const step = lastIndex < firstIndex ? -1 : 1;
  return Array.from({ length: Math.abs(lastIndex - firstIndex) + 1 }, (_, offset) => firstIndex + offset * step);
}

/**
 * Parses typed page numbers, such as "1-3, 5, 8-", where "8-" runs to the last page.
 * Throws `invalidPageRange` or `pageOutOfRange`.
 */
export function parsePageRanges(text: string, pageCount: number): PageRange[] {
  return splitRangeList(text).map((token) => {
    const range = parseRangeToken(token, pageCount);
    if (range.lastIndex < range.firstIndex) throw createSyntaxError(token);
    return range;
  });
}

/** Returns each page of `parsePageRanges` once, in the order typed. */
export function parsePageIndexes(text: string, pageCount: number): number[] {
  return [...new Set(parsePageRanges(text, pageCount).flatMap(listPageIndexes))];
}

/** Parses a permutation of all pages, in which a range can descend: "10-1" reverses ten pages. */
export function parsePageOrder(text: string, pageCount: number): number[] {
  const pageIndexes = splitRangeList(text).flatMap((token) => listPageIndexes(parseRangeToken(token, pageCount)));
  if (pageIndexes.length !== pageCount || new Set(pageIndexes).size !== pageCount) {
    const message = `page order "${text}" must list each of the ${pageCount} pages exactly once`;
    throw new SlimleafError('invalidPageOrder', message, { pageCount });
  }
  return pageIndexes;
}

/** Returns null unless `text` is an integer from 1 to `max`. */
export function parsePageNumber(text: string, max: number): number | null {
  const value = parseDecimal(text);
  return value !== null && Number.isInteger(value) && isInRange(value, { min: 1, max }) ? value : null;
}

/** Returns page numbers, such as "4" or "5-7". */
export function formatPageRange({ firstIndex, lastIndex }: PageRange): string {
  return firstIndex === lastIndex ? `${firstIndex + 1}` : `${firstIndex + 1}-${lastIndex + 1}`;
}
