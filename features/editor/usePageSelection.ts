import { useMemo, useState } from 'react';
import type { EditedPage } from '@/domain/pages/editedPage';
import { listPageIndexes } from '@/domain/pages/pageRanges';

export interface Selection {
  /** Ascending indexes into the displayed pages. */
  pageIndexes: number[];
  togglePage(pageIndex: number): void;
  /** Adds the pages from the most recently selected one to `pageIndex`. */
  extendToPage(pageIndex: number): void;
  selectPages(pageIndexes: number[]): void;
}

/** Keeps pages selected as they move. A new `fileName` renumbers the pages, so it clears the selection. */
export function usePageSelection(pages: EditedPage[], fileName: string): Selection {
  const [state, setState] = useState({ fileName, sourceIndexes: [] as number[] });
  const displayIndexes = useMemo(() => new Map(pages.map((page, pageIndex) => [page.sourceIndex, pageIndex])), [pages]);
  const sourceIndexes = state.fileName === fileName ? state.sourceIndexes : [];
  const indexesByAge = sourceIndexes.flatMap((sourceIndex) => displayIndexes.get(sourceIndex) ?? []);

  const selectPages = (pageIndexes: number[]): void =>
    setState({ fileName, sourceIndexes: [...new Set(pageIndexes)].map((pageIndex) => pages[pageIndex].sourceIndex) });

  return {
    pageIndexes: [...indexesByAge].sort((first, second) => first - second),
    selectPages,
    togglePage(pageIndex) {
      const otherIndexes = indexesByAge.filter((index) => index !== pageIndex);
      selectPages(otherIndexes.length < indexesByAge.length ? otherIndexes : [...otherIndexes, pageIndex]);
    },
    extendToPage(lastIndex) {
      selectPages([...indexesByAge, ...listPageIndexes({ firstIndex: indexesByAge.at(-1) ?? lastIndex, lastIndex })]);
    },
  };
}
