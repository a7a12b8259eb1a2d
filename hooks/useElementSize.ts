import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '@/domain/geometry';

/** Returns a view's size, null until it is laid out, and the `onLayout` handler to give that view. */
export function useElementSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  const handleLayout = useCallback((event: LayoutChangeEvent) => {
    const { width, height } = event.nativeEvent.layout;
    // A screen that another covers can report an empty layout.
    if (width > 0) setSize({ width, height });
  }, []);
  return [size, handleLayout];
}
