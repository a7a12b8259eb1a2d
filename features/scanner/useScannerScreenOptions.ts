import { useLayoutEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { BREAKPOINTS } from '@/constants/layout';
import { useAppNavigation } from '@/hooks/navigation';
import { useSwipeBackDisabled } from '@/hooks/useSwipeBackDisabled';

/** A phone held over a table would rotate at a slight tilt, and the back swipe would take drags near the edge. */
export function useScannerScreenOptions(): void {
  const navigation = useAppNavigation();
  const { width, height } = useWindowDimensions();
  const isPhone = Math.min(width, height) < BREAKPOINTS.wide;
  useSwipeBackDisabled();
  useLayoutEffect(() => {
    navigation.setOptions({ orientation: isPhone ? 'portrait_up' : 'default' });
  }, [navigation, isPhone]);
}
