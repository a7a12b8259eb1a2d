import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { useHasLayout } from '@/hooks/useHasLayout';
import { useScrollRestoration } from '@/hooks/useScrollRestoration';

/** What is inserted at the top must come into view. */
const FIXED_SCROLL_OFFSET = { disabled: true };

/** The virtualized body of a screen. */
export function ScreenList<Item>(props: Omit<FlashListProps<Item>, 'onScroll' | 'onLoad'>): ReactElement {
  const containerRef = useRef<View>(null);
  const hasLayout = useHasLayout(containerRef, !useIsFocused());
  const listRef = useRef<FlashListRef<Item>>(null);
  const scrollRestoration = useScrollRestoration(listRef);
  return (
    <View ref={containerRef} collapsable={false} style={{ flex: 1 }}>
      {hasLayout && (
        <FlashList
          ref={listRef}
          maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
          keyboardShouldPersistTaps="handled"
          {...scrollRestoration}
          {...props}
        />
      )}
    </View>
  );
}
