import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { AppIcon } from '@/components/AppIcon';
import { FloatingBar } from '@/components/FloatingBar';
import type { ScrollZoom } from '@/components/zoom/useScrollZoom';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';

/** Above and below the thumb's track together. It keeps the thumb clear of the floating bars. */
const TRACK_MARGIN = 152;

/** Dragged, it crosses a long document in one stroke. The page stepper does the same for a screen reader. */
export function ScrollThumb({ zoom }: { zoom: ScrollZoom }): ReactElement {
  const { viewport, contentSize, moveBy } = zoom;
  const { scale, y } = zoom.live;
  const trackLength = Math.max(1, viewport.height - TRACK_MARGIN);
  const getScrollPerUnit = (): number => {
    'worklet';
    return (contentSize.height * scale.get() - viewport.height) / trackLength;
  };
  const drag = Gesture.Pan()
    .minDistance(0)
    .onChange(({ changeY }) => moveBy({ x: 0, y: -changeY * getScrollPerUnit() }));
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateY: -y.get() / getScrollPerUnit() }] }));
  return (
    <GestureDetector gesture={drag}>
      <Animated.View aria-hidden testID="scrollThumb" style={[styles.target, thumbStyle]}>
        <FloatingBar style={styles.thumb}>
          <AppIcon icon={ChevronsUpDown} color="contentSecondary" size={14} />
        </FloatingBar>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    top: SPACING.xl,
    right: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    cursor: 'pointer',
  },
  thumb: { flex: 1, alignSelf: 'flex-end', marginRight: 2, paddingHorizontal: 2 },
});
