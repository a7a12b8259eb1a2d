import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

interface ScrollRestoration {
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  onLoad: () => void;
}

/** Returns the props with which a FlashList keeps its scroll offset when it is unmounted and mounted again. */
export function useScrollRestoration<Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
  onOffsetChange?: (offset: number) => void,
): ScrollRestoration {
  const offsetRef = useRef(0);
  return {
    onScroll: ({ nativeEvent }) => {
      // On the desktop, a last event follows 100 ms after scrolling. From a list unmounted by then, it has offset 0.
      if (nativeEvent.layoutMeasurement.height === 0) return;
      offsetRef.current = nativeEvent.contentOffset.y;
      onOffsetChange?.(offsetRef.current);
    },
    onLoad: () => {
      if (offsetRef.current > 0) listRef.current?.scrollToOffset({ offset: offsetRef.current, animated: false });
    },
  };
}
