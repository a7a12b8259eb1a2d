import { useLayoutEffect } from 'react';
import { useAppNavigation } from './navigation';

/** On iOS a stroke or drag to the right would otherwise start leaving the screen. */
export function useSwipeBackDisabled(): void {
  const navigation = useAppNavigation();
  useLayoutEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);
}
