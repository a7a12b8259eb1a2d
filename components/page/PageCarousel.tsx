import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MOTION, SPACING } from '@/constants/theme';
import { fitSize, type Size } from '@/domain/geometry';
import { getDisplaySize, type EditedPage } from '@/domain/pages/editedPage';
import type { PdfSource } from '@/domain/pdf';
import type { StampEdit } from '@/domain/stamp/edits';
import { useElementSize } from '@/hooks/useElementSize';
import { EditedPageImage, type EditedPageImageProps } from './EditedPageImage';
import { PageFrame } from './PageFrame';
import { PageStepper } from './PageStepper';

interface PageCarouselProps {
  source: PdfSource;
  pages: EditedPage[];
  /** Shown on every page, although it is not in the edit session yet. */
  draftEdit: StampEdit | null;
}

interface SlideProps extends Omit<EditedPageImageProps, 'size'> {
  bounds: Size;
  pitch: number;
  /** The index of the centred page, with a fraction during a swipe. */
  position: SharedValue<number>;
}

interface SlideTrackProps extends PageCarouselProps {
  viewport: Size;
  currentIndex: number;
  onCurrentIndexChange: (pageIndex: number) => void;
}

const NEIGHBOR_COUNT = 2;
/** A swipe ends on the page that it would reach in this time at its final speed. */
const FLING_SECONDS = 0.15;
/** Under this height, as with the keyboard open, the stepper's space goes to the page. */
const MIN_HEIGHT_FOR_STEPPER = 260;
const SLIDE_TIMING = { duration: MOTION.sheetMs };

function Slide({ bounds, pitch, position, ...imageProps }: SlideProps): ReactElement {
  const { page, pageIndex } = imageProps;
  const size = fitSize(getDisplaySize(page), bounds);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: (pageIndex - position.get()) * pitch }] }));
  return (
    <Animated.View style={[styles.slide, slideStyle]}>
      <PageFrame size={size}>
        <EditedPageImage {...imageProps} size={size} />
      </PageFrame>
    </Animated.View>
  );
}

function SlideTrack(props: SlideTrackProps): ReactElement {
  const { source, pages, draftEdit, viewport, currentIndex, onCurrentIndexChange } = props;
  const { bounds, pitch } = useMemo(() => {
    const pageBounds = {
      width: viewport.width - 2 * SPACING.xl,
      height: Math.max(1, viewport.height - 2 * SPACING.md),
    };
    const widths = pages.map((page) => fitSize(getDisplaySize(page), pageBounds).width);
    return { bounds: pageBounds, pitch: Math.max(...widths) + SPACING.md };
  }, [pages, viewport]);
  const position = useSharedValue(currentIndex);
  useEffect(() => position.set(withTiming(currentIndex, SLIDE_TIMING)), [position, currentIndex]);

  const firstIndex = Math.max(0, currentIndex - NEIGHBOR_COUNT);
  const lastIndex = Math.min(pages.length - 1, currentIndex + NEIGHBOR_COUNT);
  const swipe = Gesture.Pan()
    .onChange(({ changeX }) => position.set(position.get() - changeX / pitch))
    .onEnd(({ velocityX }) => {
      const flingDistance = clamp((velocityX * FLING_SECONDS) / pitch, -0.5, 0.5);
      const targetIndex = clamp(Math.round(position.get() - flingDistance), firstIndex, lastIndex);
      position.set(withTiming(targetIndex, SLIDE_TIMING));
      scheduleOnRN(onCurrentIndexChange, targetIndex);
    });

  return (
    <GestureDetector gesture={swipe}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {pages.slice(firstIndex, lastIndex + 1).map((page, offset) => (
          <Slide
            key={page.sourceIndex}
            source={source}
            page={draftEdit ? { ...page, stamps: [...page.stamps, draftEdit] } : page}
            pageIndex={firstIndex + offset}
            pageCount={pages.length}
            bounds={bounds}
            pitch={pitch}
            position={position}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

/** The live preview of an edit: one page between its neighbours, changed by a swipe or the stepper. */
export function PageCarousel(props: PageCarouselProps): ReactElement {
  const [pageIndex, setPageIndex] = useState(0);
  const [size, handleLayout] = useElementSize();
  const [viewport, handleViewportLayout] = useElementSize();
  const pageCount = props.pages.length;
  return (
    <View onLayout={handleLayout} style={styles.area}>
      <View onLayout={handleViewportLayout} style={styles.viewport}>
        {viewport && (
          <SlideTrack {...props} viewport={viewport} currentIndex={pageIndex} onCurrentIndexChange={setPageIndex} />
        )}
      </View>
      {pageCount > 1 && (size?.height ?? Infinity) >= MIN_HEIGHT_FOR_STEPPER && (
        <PageStepper
          pageIndex={pageIndex}
          pageCount={pageCount}
          onPageIndexChange={setPageIndex}
          style={styles.stepper}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  viewport: { flex: 1, overflow: 'hidden' },
  slide: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  stepper: { alignSelf: 'center', marginTop: -SPACING.xs, marginBottom: SPACING.sm },
});
