import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { LIGHT_THEME, RADII, SHADOWS } from '@/constants/theme';
import type { Size } from '@/domain/geometry';
import { ThemeContext } from '@/hooks/useTheme';

/** A white sheet of paper. Its children use the light theme, whatever the app's is. */
export function PageFrame({ size, style, children, ...props }: ViewProps & { size: Size }): ReactElement {
  return (
    <View style={[styles.paper, { width: size.width, height: size.height }, style]} {...props}>
      <ThemeContext value={LIGHT_THEME}>{children}</ThemeContext>
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    overflow: 'hidden',
    borderRadius: RADII.page,
    backgroundColor: LIGHT_THEME.colors.paper,
    boxShadow: `0 0 0 1px rgba(15, 23, 42, 0.07), ${SHADOWS.raised}`,
  },
});
