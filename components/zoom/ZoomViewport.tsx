import { useEffect, useEffectEvent, useRef, type KeyboardEvent, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, type ComposedGesture } from 'react-native-gesture-handler';
import type { ScrollZoom } from './useScrollZoom';

interface ZoomViewportProps {
  zoom: ScrollZoom;
  /** Composed from `zoom.gestures`. */
  gesture: ComposedGesture;
  children: ReactNode;
}

/** The wheel distance that doubles the scale. */
const WHEEL_DISTANCE_PER_DOUBLING = 150;
/** In viewport heights. */
const KEY_DISTANCES: Partial<Record<string, number>> = {
  ArrowUp: 0.1,
  ArrowDown: -0.1,
  PageUp: 0.9,
  PageDown: -0.9,
  ' ': -0.9,
};

/** On a desktop's touch screen, the mouse events that follow a tap would blur a text field that the tap opened. */
function preventEmulatedClick(event: TouchEvent): void {
  if (event.cancelable && !(event.target as HTMLElement).matches(':focus')) event.preventDefault();
}

/** Fills its parent, and takes the touches and, on a desktop, the wheel and keys that move the content. */
export function ZoomViewport({ zoom, gesture, children }: ZoomViewportProps): ReactElement {
  const containerRef = useRef<View & Partial<HTMLElement>>(null);
  const handleWheel = useEffectEvent((event: WheelEvent) => {
    event.preventDefault();
    // A browser reports a pinch on a trackpad as a wheel event with the control key.
    if (!event.ctrlKey) return zoom.moveBy({ x: -event.deltaX, y: -event.deltaY });
    const { left, top } = (event.currentTarget as HTMLElement).getBoundingClientRect();
    zoom.zoomBy(2 ** (-event.deltaY / WHEEL_DISTANCE_PER_DOUBLING), {
      x: event.clientX - left,
      y: event.clientY - top,
    });
  });
  useEffect(() => {
    const container = containerRef.current;
    const listener = (event: WheelEvent): void => handleWheel(event);
    container?.addEventListener?.('wheel', listener, { passive: false });
    container?.addEventListener?.('touchend', preventEmulatedClick);
    return () => {
      container?.removeEventListener?.('wheel', listener);
      container?.removeEventListener?.('touchend', preventEmulatedClick);
    };
  }, []);
  const keyboardProps = {
    tabIndex: 0 as const,
    onKeyDown: ({ key, target, currentTarget }: KeyboardEvent) => {
      if (target === currentTarget) zoom.moveBy({ x: 0, y: (KEY_DISTANCES[key] ?? 0) * zoom.viewport.height });
    },
  };
  return (
    <View ref={containerRef} style={styles.viewport} {...keyboardProps}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.viewport}>
          {children}
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { position: 'absolute', inset: 0, overflow: 'hidden' },
});
