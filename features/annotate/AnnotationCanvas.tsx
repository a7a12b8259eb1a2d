import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { ZoomControls } from '@/components/page/ZoomControls';
import { useScrollZoom, type ScrollZoom } from '@/components/zoom/useScrollZoom';
import { ViewportBars } from '@/components/zoom/ViewportBars';
import { ZoomablePage, getPageScale } from '@/components/zoom/ZoomablePage';
import { ZoomViewport } from '@/components/zoom/ZoomViewport';
import { SPACING } from '@/constants/theme';
import { fitSize, transformRect, type Point, type Rect, type Size } from '@/domain/geometry';
import { getDisplaySize, type EditedPage } from '@/domain/pages/editedPage';
import type { PdfSource } from '@/domain/pdf';
import { createAnnotateEdit, type TextBox } from '@/domain/stamp/annotations';
import { createHighlight } from '@/domain/stamp/highlight';
import type { PageWord } from '@/domain/view/text';
import { PageSurface } from './PageSurface';
import { SelectedTextBox } from './SelectedTextBox';
import { TextBoxInput } from './TextBoxInput';
import type { Annotator } from './useAnnotator';

interface AnnotationCanvasProps {
  source: PdfSource;
  page: EditedPage;
  pageIndex: number;
  pageCount: number;
  viewport: Size;
  annotator: Annotator;
  pageStepper: ReactNode;
}

const PAGE_MARGIN = SPACING.md;
/** Under the page, for the floating bars. */
const BAR_SPACE = 62;
const MIN_PAGE_HEIGHT = 400;
/** In layout units: how far a tap may miss an annotation. */
const TAP_TOLERANCE = 4;
const MIN_TYPING_FONT_SIZE = 15;

/** Fits the page to the tallest viewport of this width, so that the keyboard or a banner does not shrink it. */
function usePageLayout(pageSize: Size, viewport: Size): { rect: Rect; contentSize: Size } {
  const [bounds, setBounds] = useState(viewport);
  if (viewport.width !== bounds.width || viewport.height > bounds.height) setBounds(viewport);
  const maxWidth = bounds.width - 2 * PAGE_MARGIN;
  // On a short screen the whole page would be too small to work on, so it scrolls.
  const maxHeight = Math.max(bounds.height - PAGE_MARGIN - BAR_SPACE, MIN_PAGE_HEIGHT);
  const { width, height } = fitSize(pageSize, { width: maxWidth, height: maxHeight });
  return {
    rect: { x: PAGE_MARGIN, y: PAGE_MARGIN, width, height },
    contentSize: { width: width + 2 * PAGE_MARGIN, height: height + PAGE_MARGIN + BAR_SPACE },
  };
}

/** Zooms until the text being typed is legible, and keeps it above the keyboard. */
function useTypingReveal(box: TextBox | undefined, zoom: ScrollZoom, unitsPerPoint: number): void {
  const revealBox = useEffectEvent(() => {
    if (!box) return;
    const rect = transformRect(box.rect, [unitsPerPoint, 0, 0, unitsPerPoint, PAGE_MARGIN, PAGE_MARGIN]);
    const legibleScale = MIN_TYPING_FONT_SIZE / (box.fontSize * unitsPerPoint);
    zoom.revealRect(rect, Math.min(legibleScale, (zoom.viewport.width - 2 * SPACING.xl) / rect.width));
  });
  useEffect(() => revealBox(), [box?.id, box?.rect.height, zoom.viewport]);
}

/** Adds the highlight being dragged, and leaves out the selected text box, which its own component draws. */
function getPreviewPage({ page, pageIndex, annotator }: AnnotationCanvasProps, draggedWords: PageWord[]): EditedPage {
  const { selected, color } = annotator;
  const changes = [
    ...(selected?.kind === 'textBox' ? [{ annotation: selected, isDeleted: true }] : []),
    ...(draggedWords.length > 0
      ? [{ annotation: { ...createHighlight(draggedWords, color), id: 'dragged' }, isDeleted: false }]
      : []),
  ];
  return { ...page, stamps: [...page.stamps, ...changes.map((change) => createAnnotateEdit(page, pageIndex, change))] };
}

export function AnnotationCanvas(props: AnnotationCanvasProps): ReactElement {
  const { viewport, annotator, pageStepper, page, ...imageProps } = props;
  const { tool, selected, isTyping } = annotator;
  const [draggedWords, setDraggedWords] = useState<PageWord[]>([]);
  const pageSize = getDisplaySize(page);
  const { rect, contentSize } = usePageLayout(pageSize, viewport);
  const zoom = useScrollZoom({ viewport, contentSize });
  const scale = getPageScale({ zoom, page, rect });
  const box = selected?.kind === 'textBox' ? selected : undefined;
  useTypingReveal(isTyping ? box : undefined, zoom, rect.width / pageSize.width);

  // One finger highlights, a pinch resizes a selected box, and while typing a drag selects text.
  const pan = zoom.gestures.pan.minPointers(tool === 'highlight' ? 2 : 1).enabled(!isTyping);
  const pinch = zoom.gestures.pinch.enabled(!box);
  const handleTap = (point: Point): void => annotator.handleTap(point, TAP_TOLERANCE / scale);

  return (
    <>
      <ZoomViewport zoom={zoom} gesture={Gesture.Simultaneous(pinch, pan)}>
        <ZoomablePage {...imageProps} page={getPreviewPage(props, draggedWords)} rect={rect} zoom={zoom}>
          <PageSurface annotator={annotator} scale={scale} onTap={handleTap} onDraggedWordsChange={setDraggedWords} />
          {box && isTyping && (
            <TextBoxInput
              box={box}
              pageSize={pageSize}
              scale={scale}
              onBoxUpdate={annotator.updateDraft}
              onBlur={annotator.saveDraft}
            />
          )}
          {box && !isTyping && (
            <SelectedTextBox
              key={box.id}
              box={box}
              pageSize={pageSize}
              scale={scale}
              onBoxChange={annotator.putAnnotation}
              onPress={() => annotator.startTyping(box)}
              onOutsidePress={handleTap}
            />
          )}
        </ZoomablePage>
      </ZoomViewport>
      {!isTyping && (
        <ViewportBars bottom={SPACING.sm}>
          {pageStepper}
          <ZoomControls scale={zoom.settled.scale} onZoomBy={zoom.zoomBy} />
        </ViewportBars>
      )}
    </>
  );
}
