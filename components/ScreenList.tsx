import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';
import { Platform } from 'react-native';

/** What is inserted at the top must come into view. */
const FIXED_SCROLL_OFFSET = { disabled: true };

/** The virtualized body of a screen. */
export function ScreenList<Item>(props: Omit<FlashListProps<Item>, 'onScroll' | 'onLoad'>): ReactElement | null {
  const isFocused = useIsFocused();
  const listRef = useRef<FlashListRef<Item>>(null);
  const offsetRef = useRef(0);
  // On the desktop a covered screen has no layout, so FlashList would measure every item as empty and mount them all.
  if (!isFocused && Platform.OS === 'web') return null;
  return (
    <FlashList
      ref={listRef}
      maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
      keyboardShouldPersistTaps="handled"
      onScroll={({ nativeEvent }) => {
        if (nativeEvent.layoutMeasurement.height > 0) offsetRef.current = nativeEvent.contentOffset.y;
      }}
      onLoad={() => listRef.current?.scrollToOffset({ offset: offsetRef.current, animated: false })}
      {...props}
    />
  );
}
