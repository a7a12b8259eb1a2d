/** A match on a displayed page. `matchIndex` counts within that page. */
export interface MatchLocation {
  pageIndex: number;
  matchIndex: number;
}

export function countMatchesBefore(matchCounts: number[], pageIndex = matchCounts.length): number {
  return matchCounts.slice(0, pageIndex).reduce((sum, count) => sum + count, 0);
}

/** `ordinal` counts through the document from 0. */
export function locateMatch(matchCounts: number[], ordinal: number): MatchLocation | null {
  let matchIndex = ordinal;
  for (const [pageIndex, count] of matchCounts.entries()) {
    if (matchIndex < count) return { pageIndex, matchIndex };
    matchIndex -= count;
  }
  return null;
}

/** Returns the ordinal of the first match from `pageIndex` on, wrapping around once every page has been searched. */
export function getInitialOrdinal(matchCounts: number[], pageIndex: number, isComplete: boolean): number {
  const ordinal = countMatchesBefore(matchCounts, pageIndex);
  return isComplete && ordinal === countMatchesBefore(matchCounts) ? 0 : ordinal;
}
