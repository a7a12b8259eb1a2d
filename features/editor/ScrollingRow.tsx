import { LinearGradient } from 'expo-linear-gradient';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppIcon } from '@/components/AppIcon';
import { SPACING, applyOpacity, type ColorName } from '@/constants/theme';
import { useElementSize } from '@/hooks/useElementSize';
import { useTheme } from '@/hooks/useTheme';

interface ScrollingRowProps {
  /** The colour of the bar that holds the row. */
  background: ColorName;
  showsScrollIndicator: boolean;
  children: ReactNode;
}

/** A smaller overflow hides only the last button's padding. */
const MIN_HINTED_OVERFLOW = 3;
const SCROLL_EVENT_INTERVAL_MS = 16;

/** Covers the end of a row, to show that more buttons follow. */
function OverflowHint({ background }: { background: ColorName }): ReactElement {
  const color = useTheme().colors[background];
  return (
    <LinearGradient
      colors={[applyOpacity(color, 0), color]}
      locations={[0, 0.55]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 0 }}
      style={styles.hint}
    >
      <AppIcon icon={ChevronRight} color="contentSecondary" size={16} />
    </LinearGradient>
  );
}

/** Spreads its children over its width, and scrolls when they do not fit. */
export function ScrollingRow({ background, showsScrollIndicator, children }: ScrollingRowProps): ReactElement {
  const [viewport, handleLayout] = useElementSize();
  const [contentWidth, setContentWidth] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);
  const hasOverflow = viewport !== null && contentWidth > viewport.width + MIN_HINTED_OVERFLOW;
  return (
    <View onLayout={handleLayout} style={styles.viewport}>
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={showsScrollIndicator}
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.x > 0)}
        onContentSizeChange={(width) => setContentWidth(width)}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {hasOverflow && !isScrolled && <OverflowHint background={background} />}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  content: { flexGrow: 1 },
  hint: {
    position: 'absolute',
    top: SPACING.sm,
    bottom: SPACING.sm,
    right: 0,
    width: SPACING.xxl,
    alignItems: 'flex-end',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
