import { useState } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Point, Size } from '@/domain/geometry';

/** Scales the content about its centre, then moves that centre from the viewport's by `x` and `y`. */
export interface ZoomTransform extends Point {
  scale: number;
}

export interface PinchZoom {
  /** Pinch, drag and double tap. Attach it to the viewport. */
  gesture: ComposedGesture;
  transform: SharedValue<ZoomTransform>;
  /** The transform when the last gesture ended. */
  settledTransform: ZoomTransform;
  isMoving: boolean;
  /** Zooms about the centre of the viewport. */
  zoomBy(factor: number): void;
}

export const ZOOM_RANGE = { min: 1, max: 8 };
const DOUBLE_TAP_SCALE = 4;

/** `contentSize` is the content's size at scale 1. */
export function usePinchZoom(viewport: Size, contentSize: Size, initialScale = ZOOM_RANGE.min): PinchZoom {
  const [settledTransform, setSettledTransform] = useState<ZoomTransform>({ scale: initialScale, x: 0, y: 0 });
  const [isMoving, setIsMoving] = useState(false);
  const transform = useSharedValue(settledTransform);
  const activeGestureCount = useSharedValue(0);
  const center = { x: viewport.width / 2, y: viewport.height / 2 };

  const confineTransform = ({ scale, x, y }: ZoomTransform): ZoomTransform => {
    'worklet';
    const maxX = Math.max(0, (contentSize.width * scale - viewport.width) / 2);
    const maxY = Math.max(0, (contentSize.height * scale - viewport.height) / 2);
    return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  };

  /** Keeps the content under `focus`, a point of the viewport, where it is. */
  const getZoomedTransform = (factor: number, focus: Point): ZoomTransform => {
    'worklet';
    const current = transform.get();
    const scale = clamp(current.scale * factor, ZOOM_RANGE.min, ZOOM_RANGE.max);
    const growth = scale / current.scale - 1;
    const x = current.x + (current.x + center.x - focus.x) * growth;
    const y = current.y + (current.y + center.y - focus.y) * growth;
    return confineTransform({ scale, x, y });
  };

  const settleAt = (finalTransform: ZoomTransform): void => {
    transform.set(finalTransform);
    setSettledTransform(finalTransform);
    setIsMoving(false);
  };
  const handleStart = (): void => {
    'worklet';
    activeGestureCount.set((count) => count + 1);
    scheduleOnRN(setIsMoving, true);
  };
  const handleEnd = (): void => {
    'worklet';
    activeGestureCount.set((count) => count - 1);
    if (activeGestureCount.get() === 0) scheduleOnRN(settleAt, transform.get());
  };

  const pinch = Gesture.Pinch()
    .onStart(handleStart)
    .onChange(({ scaleChange, focalX, focalY }) =>
      transform.set(getZoomedTransform(scaleChange, { x: focalX, y: focalY })),
    )
    .onEnd(handleEnd);
  const pan = Gesture.Pan()
    .averageTouches(true)
    .enableTrackpadTwoFingerGesture(true)
    .onStart(handleStart)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = transform.get();
      transform.set(confineTransform({ scale, x: x + changeX, y: y + changeY }));
    })
    .onEnd(handleEnd);
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd((tap) => {
      const { scale } = transform.get();
      const targetScale = scale < DOUBLE_TAP_SCALE ? DOUBLE_TAP_SCALE : ZOOM_RANGE.min;
      scheduleOnRN(settleAt, getZoomedTransform(targetScale / scale, tap));
    });

  return {
    gesture: Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan)),
    transform,
    settledTransform,
    isMoving,
    zoomBy: (factor) => settleAt(getZoomedTransform(factor, center)),
  };
}
