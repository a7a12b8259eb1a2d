import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { RADII, applyOpacity, type ColorName } from '@/constants/theme';
import { clampNumber } from '@/domain/numbers';
import { useTheme } from '@/hooks/useTheme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
  height?: number;
  style?: StyleProp<ViewStyle>;
}

/** Decorative: text beside it gives the value. */
export function ProgressBar({ fraction, color = 'brandSolid', height = 6, style }: ProgressBarProps): ReactElement {
  const backgroundColor = useTheme().colors[color];
  const shape = { height, borderRadius: RADII.round };
  return (
    <View aria-hidden style={[shape, { backgroundColor: applyOpacity(backgroundColor, 0.18) }, style]}>
      <View style={[shape, { width: `${clampNumber(fraction, 0, 1) * 100}%`, minWidth: height, backgroundColor }]} />
    </View>
  );
}
