import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { AppText } from '@/components/AppText';
import { Row } from '@/components/Stack';
import { MAX_BAR_FONT_SCALE } from '@/constants/layout';
import { RADII, SPACING, applyOpacity } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

/** A short message over a photo. Touches pass through it. */
export function HintPill({ icon, message }: { icon: ReactNode; message: string }): ReactElement {
  const styles = useStyles();
  // iOS has no live regions.
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <Row gap="sm" style={styles.pill}>
      {icon}
      <AppText variant="rowTitle" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {message}
      </AppText>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pill: {
    maxWidth: '92%',
    minHeight: 40,
    alignSelf: 'center',
    paddingLeft: SPACING.md,
    paddingRight: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.sheet,
    backgroundColor: applyOpacity(colors.surfaceRaised, 0.88),
    pointerEvents: 'none',
  },
}));
