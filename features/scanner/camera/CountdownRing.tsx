import { useEffect, type ReactElement } from 'react';
import Animated, { Easing, ReduceMotion, useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { applyOpacity } from '@/constants/theme';
import { STABLE_DURATION_MS } from '@/domain/scan/autoCapture';
import { useTheme } from '@/hooks/useTheme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface CountdownRingProps {
  /** When the page became still; a new value restarts the ring. Null empties it. */
  stableSinceMs: number | null;
  size: number;
  strokeWidth: number;
}

/** Fills during the time for which a page must be still. */
export function CountdownRing({ stableSinceMs, size, strokeWidth }: CountdownRingProps): ReactElement {
  const { colors } = useTheme();
  const fraction = useSharedValue(0);
  const center = size / 2;
  const ring = { cx: center, cy: center, r: center - strokeWidth / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * ring.r;
  const arcProps = useAnimatedProps(() => ({ strokeDashoffset: circumference * (1 - fraction.get()) }));

  useEffect(() => {
    fraction.set(0);
    if (stableSinceMs === null) return;
    fraction.set(
      withTiming(1, { duration: STABLE_DURATION_MS, easing: Easing.linear, reduceMotion: ReduceMotion.Never }),
    );
  }, [fraction, stableSinceMs]);

  return (
    <Svg width={size} height={size} style={{ transform: [{ rotate: '-90deg' }], pointerEvents: 'none' }}>
      <Circle {...ring} stroke={applyOpacity(colors.contentPrimary, 0.3)} />
      <AnimatedCircle
        {...ring}
        animatedProps={arcProps}
        stroke={colors.categoryScan}
        strokeDasharray={[circumference, circumference]}
      />
    </Svg>
  );
}
