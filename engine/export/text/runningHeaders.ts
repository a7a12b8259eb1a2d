import { groupIntoRows } from './readingOrder';
import { getBottom, getBounds, type Segment } from './segments';

const MAX_MARGIN_ROW_COUNT = 3;
/** In line heights: the blank space that sets a header or footer apart from the body. */
const MIN_BODY_GAP = 0.7;
/** Larger text that repeats is a title, as on slides. */
const MAX_FONT_SIZE_RATIO = 1.25;
const MAX_FONT_SIZE = 14;
const POSITION_TOLERANCE = 12;
const PAGE_NUMBER = /\b\d{1,4}\b/g;
const ROMAN_PAGE_NUMBER = /^[ivxlc]+$/;

/** Takes rows from an edge of the page inwards, and returns the segments that a gap sets apart, or a lone number. */
function listMarginSegments(rows: Segment[][]): Segment[] {
  for (let rowCount = 1; rowCount <= Math.min(MAX_MARGIN_ROW_COUNT, rows.length - 1); rowCount++) {
    const [outer, inner] = [getBounds(rows[rowCount - 1]), getBounds(rows[rowCount])];
    const gap = Math.max(inner.y - getBottom(outer), outer.y - getBottom(inner));
    if (gap >= MIN_BODY_GAP * outer.height) return rows.slice(0, rowCount).flat();
  }
  return rows.length > 1 && rows[0].length === 1 && /^\d+$/.test(rows[0][0].text) ? rows[0] : [];
}

/**
 * Segments repeat if they share a key: they are at the same height, and their text is equal except for one number
 * that rises with the page. So a total at the foot of each page is never taken for a header.
 */
function listRepetitionKeys({ text, rect }: Segment, pageIndex: number): string[] {
  const numberedTexts = Array.from(text.matchAll(PAGE_NUMBER), ({ 0: digits, index }) => {
    return `${text.slice(0, index)}{page + ${Number(digits) - pageIndex}}${text.slice(index + digits.length)}`;
  });
  return [text.replace(ROMAN_PAGE_NUMBER, '{roman}'), ...numberedTexts].map(
    (key) => `${Math.round(rect.y / POSITION_TOLERANCE)} ${key}`,
  );
}

/** Removes the running headers, footers and page numbers from the segments of each page. */
export function removeRunningHeaders(pages: Segment[][], bodyFontSize: number): Segment[][] {
  const maxFontSize = Math.min(MAX_FONT_SIZE, bodyFontSize * MAX_FONT_SIZE_RATIO);
  const segmentsByKey = new Map<string, { segments: Segment[]; pageIndexes: Set<number> }>();
  pages.forEach((segments, pageIndex) => {
    const rows = groupIntoRows(segments);
    for (const segment of [...listMarginSegments(rows), ...listMarginSegments(rows.reverse())]) {
      if (segment.fontSize > maxFontSize) continue;
      for (const key of listRepetitionKeys(segment, pageIndex)) {
        const entry = segmentsByKey.get(key) ?? { segments: [], pageIndexes: new Set() };
        entry.segments.push(segment);
        entry.pageIndexes.add(pageIndex);
        segmentsByKey.set(key, entry);
      }
    }
  });
  const minPageCount = pages.length > 3 ? 3 : 2;
  const repeated = new Set(
    [...segmentsByKey.values()].flatMap((entry) => (entry.pageIndexes.size >= minPageCount ? entry.segments : [])),
  );
  return pages.map((segments) => {
    const body = segments.filter((segment) => !repeated.has(segment));
    return body.length > 0 ? body : segments;
  });
}
