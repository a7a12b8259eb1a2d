import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { RADII, SHADOWS, applyOpacity } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';

/** A capsule of controls that floats above content. */
export function FloatingBar({ style, ...props }: ViewProps): ReactElement {
  return <View style={[useStyles().bar, style]} {...props} />;
}

/** Fades a list out under the floating bars at the bottom of its screen. */
export function BottomFade({ height }: { height: number }): ReactElement {
  const { surfaceBase } = useTheme().colors;
  return (
    <LinearGradient
      colors={[applyOpacity(surfaceBase, 0), surfaceBase]}
      locations={[0, 0.6]}
      style={[useStyles().fade, { height }]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.round,
    borderWidth: 1,
    borderColor: colors.outlineSubtle,
    backgroundColor: colors.surfaceFloating,
    boxShadow: SHADOWS.floating,
  },
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
}));
