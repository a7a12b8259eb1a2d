import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useStore } from 'zustand';
import { MOTION } from '@/constants/theme';
import type { Size } from '@/domain/geometry';
import { mapToCoveredView } from '@/domain/scan/quad';
import { CORNER_INDEXES, CornerDot, PageOutline } from '@/features/scanner/PageOutline';
import type { PageTracker } from '@/services/scanning/PageTracker';

/** Most of the interval between a phone's frames, so that the outline glides from one detection to the next. */
const GLIDE_MS = 320;

/** The outline of the detected page over a preview of `viewSize`. */
export function EdgeOverlay({ tracker, viewSize }: { tracker: PageTracker; viewSize: Size }): ReactElement {
  const page = useStore(tracker.store, (state) => state.page);
  const frameSize = useStore(tracker.store, (state) => state.frameSize);
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const coordinates = useSharedValue(CORNER_INDEXES.flatMap(() => [0, 0]));
  const corners = useDerivedValue(() => {
    const values = coordinates.get();
    return CORNER_INDEXES.map((index) => ({ x: values[2 * index], y: values[2 * index + 1] }));
  });

  useEffect(() => {
    if (page && frameSize) {
      const target = mapToCoveredView(page.corners, frameSize, viewSize).flatMap(({ x, y }) => [x, y]);
      const glide = { duration: GLIDE_MS, easing: Easing.out(Easing.quad) };
      coordinates.set(opacity.get() === 0 ? target : withTiming(target, glide));
    }
    opacity.set(withTiming(page ? 1 : 0, { duration: MOTION.fadeMs }));
  }, [page, frameSize, viewSize, coordinates, opacity]);

  return (
    <Animated.View aria-hidden style={[styles.overlay, fadeStyle]}>
      <PageOutline corners={corners} size={viewSize} color="categoryScan" shading="inside" />
      {CORNER_INDEXES.map((index) => (
        <CornerDot key={index} corners={corners} index={index} diameter={16} color="categoryScan" />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
