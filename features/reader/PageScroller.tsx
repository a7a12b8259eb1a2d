import {
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
  type Dispatch,
  type ReactElement,
  type SetStateAction,
} from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { PageStepper } from '@/components/page/PageStepper';
import { ZoomControls } from '@/components/page/ZoomControls';
import { getVisibleContentRect, type ContentTransform } from '@/components/zoom/contentTransform';
import { useScrollZoom, type ScrollZoom } from '@/components/zoom/useScrollZoom';
import { ViewportBars } from '@/components/zoom/ViewportBars';
import { getSourceToContentMatrix } from '@/components/zoom/ZoomablePage';
import { ZoomViewport } from '@/components/zoom/ZoomViewport';
import { transformRect, type Rect, type Size } from '@/domain/geometry';
import { getDisplaySize, type EditedPage } from '@/domain/pages/editedPage';
import type { PdfSource } from '@/domain/pdf';
import { useLayout } from '@/hooks/useLayout';
import { MatchBar } from './MatchBar';
import { PAGE_GAP, findCurrentIndex, findMountedRange, layOutPageColumn, listIndexes } from './pageColumn';
import { ReaderPage } from './ReaderPage';
import { ScrollThumb } from './ScrollThumb';
import { usePageMatches, type TextSearch } from './useTextSearch';

interface PageScrollerProps {
  source: PdfSource;
  pages: EditedPage[];
  viewport: Size;
  search: TextSearch;
  currentIndex: number;
  setCurrentIndex: Dispatch<SetStateAction<number>>;
}

/** In viewport heights. */
const MIN_LENGTH_FOR_THUMB = 4;

function useMatchReveal({ source, pages, search }: PageScrollerProps, pageRects: Rect[], zoom: ScrollZoom): void {
  const { currentMatch, query } = search;
  const matches = usePageMatches(source, currentMatch && pages[currentMatch.pageIndex], query);
  const matchRect = currentMatch && matches?.[currentMatch.matchIndex]?.[0];
  const revealMatch = useEffectEvent(() => {
    if (!currentMatch || !matchRect) return;
    const { pageIndex } = currentMatch;
    zoom.revealRect(transformRect(matchRect, getSourceToContentMatrix(pages[pageIndex], pageRects[pageIndex])));
  });
  useEffect(() => revealMatch(), [matchRect]);
}

/** The pages in one column. Only those near the viewport are mounted. */
export function PageScroller(props: PageScrollerProps): ReactElement {
  const { source, pages, viewport, search, currentIndex, setCurrentIndex } = props;
  const { bottomInset } = useLayout();
  const { pageRects, contentSize } = useMemo(
    () => layOutPageColumn(pages.map(getDisplaySize), viewport.width),
    [pages, viewport.width],
  );
  const [firstIndex, setFirstIndex] = useState(currentIndex);
  const [lastIndex, setLastIndex] = useState(currentIndex);
  const handleMove = (transform: ContentTransform): void => {
    const visibleRect = getVisibleContentRect(transform, viewport);
    const range = findMountedRange(pageRects, visibleRect);
    setFirstIndex(range.firstIndex);
    setLastIndex(range.lastIndex);
    setCurrentIndex((pageIndex) => findCurrentIndex(pageRects, visibleRect, pageIndex));
  };
  const zoom = useScrollZoom({
    viewport,
    contentSize,
    initialY: pageRects[currentIndex].y - PAGE_GAP,
    onMove: handleMove,
  });
  const { pinch, pan, doubleTap } = zoom.gestures;
  useMatchReveal(props, pageRects, zoom);

  const showPage = (pageIndex: number): void => {
    setCurrentIndex(pageIndex);
    zoom.scrollTo(pageRects[pageIndex].y - PAGE_GAP);
  };

  return (
    <>
      <ZoomViewport zoom={zoom} gesture={Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan))}>
        {listIndexes({ firstIndex, lastIndex }).map((pageIndex) => (
          <ReaderPage
            key={pages[pageIndex].sourceIndex}
            source={source}
            page={pages[pageIndex]}
            pageIndex={pageIndex}
            pageCount={pages.length}
            rect={pageRects[pageIndex]}
            zoom={zoom}
            search={search}
          />
        ))}
      </ZoomViewport>
      {contentSize.height > MIN_LENGTH_FOR_THUMB * viewport.height && <ScrollThumb zoom={zoom} />}
      <ViewportBars bottom={bottomInset}>
        {search.query.trim() === '' ? (
          <>
            <PageStepper pageIndex={currentIndex} pageCount={pages.length} onPageIndexChange={showPage} />
            <ZoomControls scale={zoom.settled.scale} onZoomBy={zoom.zoomBy} />
          </>
        ) : (
          <MatchBar search={search} />
        )}
      </ViewportBars>
    </>
  );
}
