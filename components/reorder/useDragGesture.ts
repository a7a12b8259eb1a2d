import { Gesture, PointerType, type ComposedGesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Point } from '@/domain/geometry';

interface DragGestureOptions {
  /** A vertical strip in which a finger drags without a long press. `inset` is from the right edge. */
  handle?: { inset: number; width: number };
  onDragStart: (point: Point) => void;
  onDragMove: (point: Point) => void;
  /** `isDropped` is false when the system cancels the gesture. */
  onDragEnd: (isDropped: boolean) => void;
}

const LONG_PRESS_MS = 300;
const MOUSE_DRAG_DISTANCE = 5;

/** The callbacks run on the JavaScript thread. `pointer` follows the finger on the UI thread, however busy that is. */
export function useDragGesture(options: DragGestureOptions): { gesture: ComposedGesture; pointer: SharedValue<Point> } {
  const { handle, onDragStart, onDragMove, onDragEnd } = options;
  const pointer = useSharedValue<Point>({ x: 0, y: 0 });

  const createPan = (): PanGesture =>
    Gesture.Pan()
      .maxPointers(1)
      .onBegin(({ x, y }) => pointer.set({ x, y }))
      .onStart(() => scheduleOnRN(onDragStart, pointer.get()))
      .onUpdate(({ x, y }) => {
        pointer.set({ x, y });
        scheduleOnRN(onDragMove, { x, y });
      })
      .onEnd((_, isDropped) => scheduleOnRN(onDragEnd, isDropped));

  const longPressPan = createPan().withTestId('reorder.longPress').activateAfterLongPress(LONG_PRESS_MS);
  // The Babel plugin makes worklets only of callbacks that are chained directly to `Gesture`.
  const mousePan = createPan()
    .manualActivation(true)
    .onTouchesMove(({ pointerType, changedTouches: [touch] }, state) => {
      'worklet';
      if (pointerType !== PointerType.MOUSE) state.fail();
      else if (Math.hypot(touch.x - pointer.get().x, touch.y - pointer.get().y) > MOUSE_DRAG_DISTANCE) state.activate();
    });
  const handlePans = handle ? [createPan().minDistance(1).hitSlop({ right: -handle.inset, width: handle.width })] : [];
  return { gesture: Gesture.Race(longPressPan, mousePan, ...handlePans), pointer };
}
