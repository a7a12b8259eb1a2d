import { getInitialOrdinal, locateMatch } from './matchNavigation';
import { findCurrentIndex, findMountedRange, layOutPageColumn } from './pageColumn';

describe('page column', () => {
  const { pageRects } = layOutPageColumn(Array(1000).fill({ width: 2, height: 1 }), 424);
  const getViewFrom = (pageIndex: number) => ({ x: 0, y: pageRects[pageIndex].y, width: 424, height: 700 });

  it('mounts only the pages in and beside the viewport', () => {
    expect(findMountedRange(pageRects, getViewFrom(500))).toEqual({ firstIndex: 499, lastIndex: 504 });
  });

  it('keeps the current page while it is fully in view', () => {
    expect(findCurrentIndex(pageRects, getViewFrom(500), 502)).toBe(502);
  });

  it('makes the first whole page current after a scroll', () => {
    expect(findCurrentIndex(pageRects, getViewFrom(500), 0)).toBe(500);
  });
});

describe('match navigation', () => {
  const MATCH_COUNTS = [2, 0, 3, 0];

  it('starts at the first match from the current page on', () => {
    expect(locateMatch(MATCH_COUNTS, getInitialOrdinal(MATCH_COUNTS, 1, true))).toEqual({
      pageIndex: 2,
      matchIndex: 0,
    });
  });

  it('wraps to the first match when none follows', () => {
    expect(getInitialOrdinal(MATCH_COUNTS, 3, true)).toBe(0);
  });

  it('has no current match while later pages are still being searched', () => {
    expect(locateMatch(MATCH_COUNTS, getInitialOrdinal(MATCH_COUNTS, 3, false))).toBeNull();
  });
});
