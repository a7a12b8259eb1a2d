import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { RADII, SHADOWS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';
import { ScreenScrollView } from './Screen';

/** The rounded panel of controls under a page. It scrolls when it would take more than its share of the screen. */
export function ControlPanel({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      <ScreenScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {children}
      </ScreenScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    maxHeight: '55%',
    flexShrink: 1,
    paddingTop: SPACING.xs,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surfaceRaised,
    boxShadow: SHADOWS.floating,
  },
  content: { paddingHorizontal: SPACING.lg },
}));
