import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { getRectStyle } from '@/components/page/rectStyle';
import { LIGHT_THEME, SPACING } from '@/constants/theme';
import { uniteRects, type Point, type Rect } from '@/domain/geometry';
import { listAnnotationRects } from '@/domain/stamp/annotations';
import { groupWordsByLine, selectWords } from '@/domain/stamp/highlight';
import type { PageWord } from '@/domain/view/text';
import type { Annotator } from './useAnnotator';

interface PageSurfaceProps {
  annotator: Annotator;
  /** Layout units per point. */
  scale: number;
  onTap: (point: Point) => void;
  /** Called with the words under a drag as it moves, and with none when it is over. */
  onDraggedWordsChange: (words: PageWord[]) => void;
}

interface ScreenReaderTargetProps {
  label: string;
  rects: Rect[];
  scale: number;
  onActivate: () => void;
}

const MIN_DRAG_DISTANCE = 6;
/** In layout units: how far from any text a drag may both start and end. */
const DRAG_TOLERANCE = 24;

/** Gives a screen reader what a tap or a drag does. */
function ScreenReaderTarget({ label, rects, scale, onActivate }: ScreenReaderTargetProps): ReactElement {
  return (
    <View
      accessible
      aria-label={label}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={onActivate}
      onAccessibilityTap={onActivate}
      style={getRectStyle(rects.reduce(uniteRects), scale)}
    />
  );
}

function ScreenReaderTargets({ annotator, scale }: Pick<PageSurfaceProps, 'annotator' | 'scale'>): ReactElement {
  const { t } = useTranslation();
  const { tool, words, annotations, addHighlight, selectAnnotation } = annotator;
  return (
    <>
      {groupWordsByLine(tool === 'highlight' ? words : []).map((lineWords) => (
        <ScreenReaderTarget
          key={lineWords[0].lineIndex}
          label={lineWords.map(({ text }) => text).join(' ')}
          rects={lineWords.map(({ rect }) => rect)}
          scale={scale}
          onActivate={() => addHighlight(lineWords)}
        />
      ))}
      {annotations.map((annotation) => (
        <ScreenReaderTarget
          key={annotation.id}
          label={annotation.kind === 'highlight' ? t('tools.names.highlight') : annotation.text}
          rects={listAnnotationRects(annotation)}
          scale={scale}
          onActivate={() => selectAnnotation(annotation)}
        />
      ))}
    </>
  );
}

/** Covers the page, and takes the taps and the highlighting drags. */
export function PageSurface({ annotator, scale, onTap, onDraggedWordsChange }: PageSurfaceProps): ReactElement {
  const { tool, words, selected, addHighlight } = annotator;
  const dragStart = useSharedValue<Point>({ x: 0, y: 0 });
  const toPagePoint = ({ x, y }: Point): Point => ({ x: x / scale, y: y / scale });
  const findWords = (start: Point, end: Point): PageWord[] =>
    selectWords(words, toPagePoint(start), toPagePoint(end), DRAG_TOLERANCE / scale);
  const handleDragMove = (start: Point, end: Point): void => onDraggedWordsChange(findWords(start, end));
  const handleDragEnd = (start: Point, end: Point, isCompleted: boolean): void => {
    onDraggedWordsChange([]);
    if (isCompleted) addHighlight(findWords(start, end));
  };
  const handleTap = (point: Point): void => onTap(toPagePoint(point));

  const drag = Gesture.Pan()
    .withTestId('annotate.drag')
    .enabled(tool === 'highlight')
    .maxPointers(1)
    .minDistance(MIN_DRAG_DISTANCE)
    .onBegin(({ x, y }) => dragStart.set({ x, y }))
    .onUpdate(({ x, y }) => scheduleOnRN(handleDragMove, dragStart.get(), { x, y }))
    .onEnd(({ x, y }, isCompleted) => scheduleOnRN(handleDragEnd, dragStart.get(), { x, y }, isCompleted));
  const tap = Gesture.Tap()
    .maxDistance(SPACING.md)
    .onStart(({ x, y }) => scheduleOnRN(handleTap, { x, y }));

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <ScreenReaderTargets annotator={annotator} scale={scale} />
        {selected?.kind === 'highlight' &&
          selected.rects.map((rect, index) => <View key={index} style={[styles.outline, getRectStyle(rect, scale)]} />)}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: 2, boxShadow: `0 0 0 1.5px ${LIGHT_THEME.colors.brandSolid}` },
});
