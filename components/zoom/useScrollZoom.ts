import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Gesture, type PanGesture, type PinchGesture, type TapGesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  clamp,
  useAnimatedReaction,
  useSharedValue,
  withDecay,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { ZOOM_RANGE } from '@/components/page/usePinchZoom';
import type { Point, Rect, Size } from '@/domain/geometry';
import { confineTransform, getOffsetRange, getRevealingTransform, type ContentTransform } from './contentTransform';

export type LiveTransform = Record<keyof ContentTransform, SharedValue<number>>;

interface ScrollZoomOptions {
  viewport: Size;
  /** At scale 1. */
  contentSize: Size;
  initialY?: number;
  /** Called for every frame of a movement. */
  onMove?: (transform: ContentTransform) => void;
}

export interface ScrollZoom extends Pick<ScrollZoomOptions, 'viewport' | 'contentSize'> {
  live: LiveTransform;
  /** The transform when the content last came to rest. */
  settled: ContentTransform;
  gestures: { pinch: PinchGesture; pan: PanGesture; doubleTap: TapGesture };
  /** Moves the content, so a positive `y` scrolls towards the top. */
  moveBy(offset: Point): void;
  /** Keeps the content under `focus`, by default the viewport's centre, where it is. */
  zoomBy(factor: number, focus?: Point): void;
  scrollTo(contentY: number): void;
  /** Brings a rectangle of the content into view, at `minScale` or more. */
  revealRect(rect: Rect, minScale?: number): void;
}

const DOUBLE_TAP_SCALE = 2.5;
const SETTLE_DELAY_MS = 120;

function useSettledTransform(
  { scale, x, y }: LiveTransform,
  initialTransform: ContentTransform,
  onMove: ScrollZoomOptions['onMove'],
): ContentTransform {
  const [settled, setSettled] = useState(initialTransform);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const handleMove = (transform: ContentTransform): void => {
    onMove?.(transform);
    clearTimeout(timerRef.current);
    timerRef.current = setTimeout(() => setSettled(transform), SETTLE_DELAY_MS);
  };
  useAnimatedReaction(
    () => ({ scale: scale.get(), x: x.get(), y: y.get() }),
    (current, previous) => {
      const hasMoved = current.scale !== previous?.scale || current.x !== previous.x || current.y !== previous.y;
      if (hasMoved) scheduleOnRN(handleMove, current);
    },
  );
  useEffect(() => () => clearTimeout(timerRef.current), []);
  return settled;
}

/** Scrolls, with momentum, and zooms content of any length. The gestures run on the UI thread. */
export function useScrollZoom({ viewport, contentSize, initialY = 0, onMove }: ScrollZoomOptions): ScrollZoom {
  const initialTransform = confineTransform({ scale: 1, x: 0, y: -initialY }, contentSize, viewport);
  const scale = useSharedValue(initialTransform.scale);
  const x = useSharedValue(initialTransform.x);
  const y = useSharedValue(initialTransform.y);
  const live = { scale, x, y };
  const settled = useSettledTransform(live, initialTransform, onMove);

  const setTransform = (transform: ContentTransform): void => {
    'worklet';
    const confined = confineTransform(transform, contentSize, viewport);
    scale.set(confined.scale);
    x.set(confined.x);
    y.set(confined.y);
  };
  const moveBy = (offset: Point): void => {
    'worklet';
    setTransform({ scale: scale.get(), x: x.get() + offset.x, y: y.get() + offset.y });
  };
  const zoomBy = (factor: number, focus?: Point): void => {
    'worklet';
    const origin = focus ?? { x: viewport.width / 2, y: viewport.height / 2 };
    const nextScale = clamp(scale.get() * factor, ZOOM_RANGE.min, ZOOM_RANGE.max);
    const ratio = nextScale / scale.get();
    setTransform({
      scale: nextScale,
      x: origin.x + (x.get() - origin.x) * ratio,
      y: origin.y + (y.get() - origin.y) * ratio,
    });
  };
  const confineContent = useEffectEvent(() => moveBy({ x: 0, y: 0 }));
  useEffect(() => confineContent(), [viewport.width, viewport.height, contentSize.width, contentSize.height]);

  const pinch = Gesture.Pinch()
    .withTestId('scrollZoom.pinch')
    .onChange(({ scaleChange, focalX, focalY }) => zoomBy(scaleChange, { x: focalX, y: focalY }));
  const pan = Gesture.Pan()
    .withTestId('scrollZoom.pan')
    .averageTouches(true)
    .onTouchesDown(() => {
      cancelAnimation(x);
      cancelAnimation(y);
    })
    .onChange(({ changeX, changeY }) => moveBy({ x: changeX, y: changeY }))
    .onEnd(({ velocityX, velocityY }) => {
      x.set(withDecay({ velocity: velocityX, clamp: getOffsetRange(contentSize.width * scale.get(), viewport.width) }));
      y.set(
        withDecay({ velocity: velocityY, clamp: getOffsetRange(contentSize.height * scale.get(), viewport.height) }),
      );
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart((tap) => zoomBy(scale.get() > ZOOM_RANGE.min ? 1 / ZOOM_RANGE.max : DOUBLE_TAP_SCALE, tap));

  return {
    viewport,
    contentSize,
    live,
    settled,
    gestures: { pinch, pan, doubleTap },
    moveBy,
    zoomBy,
    scrollTo: (contentY) => setTransform({ scale: scale.get(), x: x.get(), y: -contentY * scale.get() }),
    revealRect: (rect, minScale = ZOOM_RANGE.min) => {
      const current = { scale: scale.get(), x: x.get(), y: y.get() };
      setTransform(getRevealingTransform(current, rect, clamp(minScale, current.scale, ZOOM_RANGE.max), viewport));
    },
  };
}
