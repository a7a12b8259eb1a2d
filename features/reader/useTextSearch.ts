import { useCallback, useEffect, useState } from 'react';
import { throwIfCancelled } from '@/domain/errors';
import type { EditedPage } from '@/domain/pages/editedPage';
import type { PdfSource } from '@/domain/pdf';
import { getTextScope, type TextMatch } from '@/domain/view/text';
import { useErrorReporter } from '@/hooks/useAction';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { useServices } from '@/hooks/useServices';
import { countMatchesBefore, getInitialOrdinal, locateMatch, type MatchLocation } from './matchNavigation';

interface SearchProgress {
  query: string;
  /** For the pages searched so far. */
  matchCounts: number[];
  hasText: boolean;
  isComplete: boolean;
  hasFailed?: boolean;
}

export interface TextSearch extends SearchProgress {
  totalCount: number;
  /** Of `currentMatch`, counted through the document from 0. */
  ordinal: number;
  currentMatch: MatchLocation | null;
  /** The first match from `startIndex` on becomes current. */
  setQuery(query: string, startIndex: number): void;
  stepMatch(direction: -1 | 1): void;
}

const NO_PROGRESS = { matchCounts: [], hasText: false, isComplete: false };
const TYPING_DELAY_MS = 150;
const MAX_PAGES_PER_REQUEST = 500;

function useSearchProgress(source: PdfSource, pages: EditedPage[] | undefined, query: string): SearchProgress {
  const { engine } = useServices();
  const reportError = useErrorReporter();
  const [progress, setProgress] = useState<SearchProgress>({ ...NO_PROGRESS, query });
  useEffect(() => {
    if (!pages || query.trim() === '') return;
    const controller = new AbortController();
    const { signal } = controller;
    const searchPages = async (): Promise<void> => {
      let matchCounts: number[] = [];
      let hasText = false;
      while (matchCounts.length < pages.length) {
        const scopes = pages.slice(matchCounts.length, matchCounts.length + MAX_PAGES_PER_REQUEST).map(getTextScope);
        const result = await engine.run('view.countMatches', { source, scopes, query }, { signal });
        throwIfCancelled(signal);
        matchCounts = [...matchCounts, ...result.matchCounts];
        hasText ||= result.hasText;
        setProgress({ query, matchCounts, hasText, isComplete: matchCounts.length === pages.length });
      }
    };
    const handleFailure = (error: unknown): void => {
      if (signal.aborted) return;
      setProgress({ ...NO_PROGRESS, query, hasFailed: true });
      reportError(error);
    };
    const timer = setTimeout(() => searchPages().catch(handleFailure), TYPING_DELAY_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [engine, source, pages, query, reportError]);
  return progress.query === query ? progress : { ...NO_PROGRESS, query };
}

export function useTextSearch(source: PdfSource, pages: EditedPage[] | undefined): TextSearch {
  const [cursor, setCursor] = useState<{ query: string; startIndex: number; ordinal?: number }>({
    query: '',
    startIndex: 0,
  });
  const progress = useSearchProgress(source, pages, cursor.query);
  const { matchCounts, isComplete } = progress;
  const totalCount = countMatchesBefore(matchCounts);
  const ordinal = cursor.ordinal ?? getInitialOrdinal(matchCounts, cursor.startIndex, isComplete);
  return {
    ...progress,
    totalCount,
    ordinal,
    currentMatch: locateMatch(matchCounts, ordinal),
    setQuery: (query, startIndex) => setCursor({ query, startIndex }),
    stepMatch: (direction) => {
      if (totalCount > 0) setCursor({ ...cursor, ordinal: (ordinal + direction + totalCount) % totalCount });
    },
  };
}

/** Returns the matches on `page`, in source space. */
export function usePageMatches(source: PdfSource, page: EditedPage | null, query: string): TextMatch[] | undefined {
  const { engine } = useServices();
  const loadMatches = useCallback(
    async (signal: AbortSignal) =>
      page && engine.run('view.findMatches', { source, scope: getTextScope(page), query }, { signal }),
    [engine, source, page, query],
  );
  return useAsyncValue(loadMatches).value?.matches;
}
