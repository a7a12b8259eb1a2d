import type { ReactElement } from 'react';
import { TextMarks } from '@/components/page/stamps/TextMarks';
import type { ScrollZoom } from '@/components/zoom/useScrollZoom';
import { ZoomablePage, getPageScale } from '@/components/zoom/ZoomablePage';
import type { Rect } from '@/domain/geometry';
import type { EditedPage } from '@/domain/pages/editedPage';
import type { PdfSource } from '@/domain/pdf';
import { HIGHLIGHT_COLORS } from '@/domain/stamp/colors';
import { usePageMatches, type TextSearch } from './useTextSearch';

interface ReaderPageProps {
  source: PdfSource;
  page: EditedPage;
  pageIndex: number;
  pageCount: number;
  rect: Rect;
  zoom: ScrollZoom;
  search: TextSearch;
}

/** A page with its search matches marked. */
export function ReaderPage({ search, ...pageProps }: ReaderPageProps): ReactElement {
  const { source, page, pageIndex } = pageProps;
  const { query, matchCounts, currentMatch } = search;
  const matches = usePageMatches(source, matchCounts[pageIndex] > 0 ? page : null, query);
  const marks = matches?.map((rects, matchIndex) => {
    const isCurrent = currentMatch?.pageIndex === pageIndex && currentMatch.matchIndex === matchIndex;
    const color = isCurrent ? HIGHLIGHT_COLORS.pink : HIGHLIGHT_COLORS.yellow;
    return <TextMarks key={matchIndex} rects={rects} color={color} scale={getPageScale(pageProps)} />;
  });
  return <ZoomablePage {...pageProps} sourceOverlay={marks} />;
}
