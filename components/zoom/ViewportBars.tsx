import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/theme';

/** Centres floating bars along the bottom of a ZoomViewport. Touches between them reach the page. */
export function ViewportBars({ bottom, children }: { bottom: number; children: ReactNode }): ReactElement {
  return <View style={[styles.row, { bottom }]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    left: SPACING.sm,
    right: SPACING.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
});
