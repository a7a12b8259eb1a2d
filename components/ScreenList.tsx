import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { useHasLayout } from '@/hooks/useHasLayout';

/** What is inserted at the top must come into view. */
const FIXED_SCROLL_OFFSET = { disabled: true };

/** The virtualized body of a screen. */
export function ScreenList<Item>(props: Omit<FlashListProps<Item>, 'onScroll' | 'onLoad'>): ReactElement {
  const containerRef = useRef<View>(null);
  const hasLayout = useHasLayout(containerRef, !useIsFocused());
  const listRef = useRef<FlashListRef<Item>>(null);
  const offsetRef = useRef(0);
  return (
    <View ref={containerRef} collapsable={false} style={{ flex: 1 }}>
      {hasLayout && (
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
      )}
    </View>
  );
}
