import type { ReactElement, Ref } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Animated, { useAnimatedProps, useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { RADII, type ColorName } from '@/constants/theme';
import type { Point, Size } from '@/domain/geometry';
import { useTheme } from '@/hooks/useTheme';

export const CORNER_INDEXES = [0, 1, 2, 3];
const CORNER_TARGET_SIZE = 48;

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface OutlineProps {
  /** In points from the top left of the parent. */
  corners: DerivedValue<Point[]>;
  color: ColorName;
}

interface PageOutlineProps extends OutlineProps {
  size: Size;
  /** Tints the page, or dims what surrounds it. */
  shading: 'inside' | 'outside';
}

function formatOutline(corners: Point[]): string {
  'worklet';
  return `M${corners.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}Z`;
}

export function PageOutline({ corners, color, size: { width, height }, shading }: PageOutlineProps): ReactElement {
  const { colors } = useTheme();
  const outlineProps = useAnimatedProps(() => ({ d: formatOutline(corners.get()) }));
  const surroundProps = useAnimatedProps(() => ({ d: `M0 0H${width}V${height}H0Z${formatOutline(corners.get())}` }));
  return (
    <Svg width={width} height={height} style={styles.canvas}>
      {shading === 'outside' && (
        <AnimatedPath animatedProps={surroundProps} fill={colors.surfaceBase} fillOpacity={0.45} fillRule="evenodd" />
      )}
      <AnimatedPath
        animatedProps={outlineProps}
        fill={colors[color]}
        fillOpacity={shading === 'inside' ? 0.1 : 0}
        stroke={colors[color]}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
    </Svg>
  );
}

interface CornerDotProps extends OutlineProps, ViewProps {
  index: number;
  diameter: number;
  ref?: Ref<View>;
}

/** A dot on one corner, at the centre of a view large enough to touch. */
export function CornerDot({ corners, index, diameter, color, style, ...props }: CornerDotProps): ReactElement {
  const { colors } = useTheme();
  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = corners.get()[index];
    return { transform: [{ translateX: x - CORNER_TARGET_SIZE / 2 }, { translateY: y - CORNER_TARGET_SIZE / 2 }] };
  });
  const dotStyle = { width: diameter, height: diameter, borderColor: colors[color], backgroundColor: colors.paper };
  return (
    <Animated.View style={[styles.target, style, positionStyle]} {...props}>
      <View style={[styles.dot, dotStyle]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', pointerEvents: 'none' },
  target: {
    position: 'absolute',
    left: 0,
    top: 0,
    width: CORNER_TARGET_SIZE,
    height: CORNER_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
  },
  dot: { borderWidth: 3, borderRadius: RADII.round },
});
