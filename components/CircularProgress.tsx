import { useId, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Stop } from 'react-native-svg';
import { BRAND_GRADIENT, type ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface CircularProgressProps {
  /** From 0 to 1. */
  fraction: number;
  size: number;
  strokeWidth: number;
  /** The default is the brand gradient. */
  color?: ColorName;
  /** Shown inside the ring. */
  children?: ReactNode;
}

export function CircularProgress({
  fraction,
  size,
  strokeWidth,
  color,
  children,
}: CircularProgressProps): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const ring = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };
  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <Svg width={size} height={size} style={styles.ring}>
        <Defs>
          <LinearGradient id={gradientId} x1={1} y1={1} x2={0} y2={0}>
            {BRAND_GRADIENT.map((stopColor, index) => (
              <Stop key={stopColor} offset={0.3 + index * 0.28} stopColor={stopColor} />
            ))}
          </LinearGradient>
        </Defs>
        <Circle {...ring} stroke={colors.outlineSubtle} />
        <Circle
          {...ring}
          stroke={color ? colors[color] : `url(#${gradientId})`}
          strokeLinecap="round"
          strokeDasharray={[circumference, circumference]}
          strokeDashoffset={circumference * (1 - fraction)}
        />
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
