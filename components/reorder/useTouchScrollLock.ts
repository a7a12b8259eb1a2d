import { useEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';
import type { DragController } from './DragController';

/**
 * On a desktop's touch screen, the browser takes a moving finger for scrolling, and cancels the drag, unless each
 * move is prevented. On a phone the gesture handler does this natively. Returns the ref for the list's container.
 */
export function useTouchScrollLock(controller: DragController): RefObject<View | null> {
  const containerRef = useRef<View & Partial<EventTarget>>(null);
  useEffect(() => {
    const container = containerRef.current;
    const preventScroll = (event: Event): void => {
      if (controller.isDragging()) event.preventDefault();
    };
    container?.addEventListener?.('touchmove', preventScroll, { passive: false });
    return () => container?.removeEventListener?.('touchmove', preventScroll);
  }, [controller]);
  return containerRef;
}
