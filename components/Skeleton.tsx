import { useEffect, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { MOTION, RADII, applyOpacity } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

const PULSE_MS = 800;

/** Stands in for content that is loading. It appears after a short delay, so that a fast load does not flash. */
export function Skeleton({ style }: { style: StyleProp<ViewStyle> }): ReactElement {
  const backgroundColor = applyOpacity(useTheme().colors.outlineStrong, 0.2);
  const opacity = useSharedValue(0);
  useEffect(() => {
    const fadeIn = withTiming(1, { duration: MOTION.fadeMs });
    const pulse = withRepeat(withTiming(0.5, { duration: PULSE_MS }), -1, true);
    opacity.set(withDelay(MOTION.skeletonDelayMs, withSequence(fadeIn, pulse), ReduceMotion.Never));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      aria-hidden
      testID="skeleton"
      style={[{ borderRadius: RADII.page, backgroundColor }, pulseStyle, style]}
    />
  );
}
