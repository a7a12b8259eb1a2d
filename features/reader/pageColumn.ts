import { SPACING } from '@/constants/theme';
import { intersectRects, type Rect, type Size } from '@/domain/geometry';

export interface PageColumn {
  pageRects: Rect[];
  contentSize: Size;
}

export interface IndexRange {
  firstIndex: number;
  lastIndex: number;
}

export const PAGE_GAP = SPACING.md;
const MAX_PAGE_WIDTH = 820;
/** Lets the last page scroll clear of the floating bars. */
const END_PADDING = 88;
/** Absorbs rounding when two pages are equally visible. */
const VISIBILITY_TOLERANCE = 0.01;

/** Stacks the pages, each as wide as the column. */
export function layOutPageColumn(pageSizes: Size[], viewportWidth: number): PageColumn {
  const width = Math.min(MAX_PAGE_WIDTH, viewportWidth - 2 * PAGE_GAP);
  const pageRects: Rect[] = [];
  let y = PAGE_GAP;
  for (const pageSize of pageSizes) {
    const height = (width * pageSize.height) / pageSize.width;
    pageRects.push({ x: (viewportWidth - width) / 2, y, width, height });
    y += Math.round(height) + PAGE_GAP;
  }
  return { pageRects, contentSize: { width: viewportWidth, height: y + END_PADDING } };
}

/** Returns the pages in view and one more on each side. */
export function findMountedRange(pageRects: Rect[], visibleRect: Rect): IndexRange {
  const findIndexAt = (y: number): number => {
    const pageIndex = pageRects.findIndex((rect) => rect.y + rect.height >= y);
    return pageIndex === -1 ? pageRects.length - 1 : pageIndex;
  };
  return {
    firstIndex: Math.max(0, findIndexAt(visibleRect.y) - 1),
    lastIndex: Math.min(pageRects.length - 1, findIndexAt(visibleRect.y + visibleRect.height) + 1),
  };
}

export function listIndexes({ firstIndex, lastIndex }: IndexRange): number[] {
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_, offset) => firstIndex + offset);
}

/** Returns the page that is most fully in view. Among equals, `currentIndex` stays current. */
export function findCurrentIndex(pageRects: Rect[], visibleRect: Rect, currentIndex: number): number {
  const getVisibility = (pageIndex: number): number => {
    const rect = pageRects[pageIndex];
    return (intersectRects(rect, visibleRect)?.height ?? 0) / Math.min(rect.height, visibleRect.height - PAGE_GAP);
  };
  return listIndexes(findMountedRange(pageRects, visibleRect)).reduce(
    (bestIndex, pageIndex) =>
      getVisibility(pageIndex) > getVisibility(bestIndex) + VISIBILITY_TOLERANCE ? pageIndex : bestIndex,
    currentIndex,
  );
}
