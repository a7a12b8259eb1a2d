import { LinearGradient } from 'expo-linear-gradient';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { TouchArea } from '@/components/TouchArea';
import { MAX_BAR_FONT_SCALE } from '@/constants/layout';
import { MIN_TOUCH_SIZE, RADII, SPACING, applyOpacity, type ColorName } from '@/constants/theme';
import { useElementSize } from '@/hooks/useElementSize';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';
import type { EditorAction } from './editorAction';

type LabelPosition = 'below' | 'beside';

const LABEL_PADDING = 3;
const SCROLL_EVENT_INTERVAL_MS = 16;

function ActionButton({ action, labelPosition }: { action: EditorAction; labelPosition: LabelPosition }): ReactElement {
  const { label, fullLabel, icon, iconColor, isDestructive, isActive, disabled, onPress } = action;
  const styles = useStyles();
  const stateColor = isDestructive ? 'dangerSolid' : isActive ? 'brandSolid' : undefined;
  const isLabelBelow = labelPosition === 'below';
  return (
    <TouchArea
      aria-label={fullLabel}
      aria-selected={isActive || undefined}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, styles[labelPosition], isActive && styles.active]}
    >
      <AppIcon icon={icon} color={stateColor ?? iconColor} size={isLabelBelow ? undefined : 18} />
      <AppText
        variant={isLabelBelow ? 'toolbar' : 'control'}
        color={stateColor}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {label}
      </AppText>
    </TouchArea>
  );
}

/** Covers the end of a row, to show that more buttons follow. */
function OverflowHint({ background }: { background: ColorName }): ReactElement {
  const color = useTheme().colors[background];
  return (
    <LinearGradient
      colors={[applyOpacity(color, 0), color]}
      locations={[0, 0.55]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 0 }}
      style={useStyles().overflowHint}
    >
      <AppIcon icon={ChevronRight} color="contentSecondary" size={16} />
    </LinearGradient>
  );
}

interface ActionRowProps {
  actions: EditorAction[];
  labelPosition: LabelPosition;
  /** The colour of the bar that holds the row. */
  background: ColorName;
}

/** Spreads the buttons over its width, and scrolls when they do not fit. */
export function ActionRow({ actions, labelPosition, background }: ActionRowProps): ReactElement {
  const styles = useStyles();
  const [viewport, handleLayout] = useElementSize();
  const [contentWidth, setContentWidth] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);
  const hasOverflow = viewport !== null && contentWidth > viewport.width + LABEL_PADDING;
  return (
    <View onLayout={handleLayout} style={styles.viewport}>
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={labelPosition === 'beside'}
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.x > 0)}
        onContentSizeChange={(width) => setContentWidth(width)}
        contentContainerStyle={styles.row}
      >
        {actions.map((action) => (
          <ActionButton key={action.label} action={action} labelPosition={labelPosition} />
        ))}
      </ScrollView>
      {hasOverflow && !isScrolled && <OverflowHint background={background} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  viewport: { flex: 1 },
  row: { flexGrow: 1 },
  overflowHint: {
    position: 'absolute',
    top: SPACING.sm,
    bottom: SPACING.sm,
    right: 0,
    width: SPACING.xxl,
    alignItems: 'flex-end',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  button: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.field,
  },
  below: { gap: SPACING.xs, paddingHorizontal: LABEL_PADDING, paddingVertical: SPACING.sm },
  beside: { flexDirection: 'row', gap: 6, paddingHorizontal: SPACING.sm },
  active: { backgroundColor: colors.brandSubtle },
}));
