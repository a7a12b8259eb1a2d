import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { MAX_FORM_WIDTH } from '@/constants/layout';
import { SPACING } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';
import { createThemedStyles } from '@/hooks/useTheme';

/** The bar at the bottom of a screen that holds its main buttons, one under another. */
export function ActionFooter({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { bottomInset } = useLayout();
  return (
    <View style={[styles.bar, { paddingBottom: bottomInset }]}>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderTopWidth: 1,
    borderColor: colors.outlineSubtle,
    backgroundColor: colors.surfaceRaised,
  },
  content: { width: '100%', maxWidth: MAX_FORM_WIDTH, alignSelf: 'center', gap: SPACING.xs },
}));
