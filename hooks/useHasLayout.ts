import { useLayoutEffect, useState, type RefObject } from 'react';
import type { View } from 'react-native';

/**
 * False while a covered view has no size, as in the desktop's stack. A FlashList in it would measure empty cells and
 * mount every item. On a phone a covered screen keeps its layout, and shows during a transition.
 */
export function useHasLayout(viewRef: RefObject<View | null>, isCovered: boolean): boolean {
  const [hasLayout, setHasLayout] = useState(true);
  useLayoutEffect(() => {
    if (isCovered) setHasLayout(viewRef.current?.offsetWidth !== 0);
  }, [viewRef, isCovered]);
  return hasLayout || !isCovered;
}
