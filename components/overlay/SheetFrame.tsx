import { useEffect, type ReactElement } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MOTION, RADII, SHADOWS, SPACING } from '@/constants/theme';
import { useHasElapsed } from '@/hooks/useHasElapsed';
import { useLayout } from '@/hooks/useLayout';
import { createThemedStyles } from '@/hooks/useTheme';
import { removeSheet, type Sheet } from './overlayStore';

const SLIDE_DISTANCE = 160;

/** The backdrop, surface and animation around a sheet's content. On wide screens every sheet is a dialog. */
export function SheetFrame({ sheet, isTop }: { sheet: Sheet; isTop: boolean }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isWide, bottomInset } = useLayout();
  const isDialog = isWide || sheet.isDialog;
  const isCovered = !isTop && !sheet.isClosing;
  const slideDistance = useReducedMotion() || isDialog || isCovered ? 0 : SLIDE_DISTANCE;
  const hasAppeared = useHasElapsed(sheet.delayMs ?? 0);
  const isVisible = hasAppeared && isTop;
  const duration = isVisible && slideDistance > 0 ? MOTION.sheetMs : MOTION.fadeMs;

  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(isVisible ? 1 : 0, { duration, reduceMotion: ReduceMotion.Never }));
  }, [progress, isVisible, duration]);
  useEffect(() => {
    if (sheet.isClosing) setTimeout(() => removeSheet(sheet.id), MOTION.fadeMs);
  }, [sheet.isClosing, sheet.id]);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const surfaceStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, progress.get() * 2),
    transform: [{ translateY: (1 - progress.get()) * slideDistance }],
  }));

  return (
    <KeyboardAvoidingView
      behavior="padding"
      aria-hidden={!isTop}
      style={[styles.frame, sheet.isClosing && styles.closing]}
    >
      <Animated.View style={[styles.scrim, scrimStyle]} />
      <Pressable aria-hidden tabIndex={-1} onPress={sheet.dismiss} style={StyleSheet.absoluteFill} />
      <View
        style={[
          styles.area,
          isDialog && [styles.dialogArea, { paddingBottom: bottomInset }],
          { paddingTop: insets.top + SPACING.lg },
        ]}
      >
        {hasAppeared && (
          <Animated.View
            role="dialog"
            aria-modal={isTop}
            onAccessibilityEscape={sheet.dismiss}
            style={[styles.surface, isDialog ? styles.dialog : { paddingBottom: bottomInset }, surfaceStyle]}
          >
            {sheet.content}
          </Animated.View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { position: 'absolute', inset: 0, overflow: 'hidden' },
  closing: { pointerEvents: 'none' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  area: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  dialogArea: { justifyContent: 'center', alignItems: 'center', paddingHorizontal: SPACING.xl },
  surface: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 0 0 1px ${colors.outlineSubtle}, ${SHADOWS.floating}`,
  },
  dialog: { width: '100%', maxWidth: 420, paddingBottom: SPACING.lg, borderRadius: RADII.sheet },
}));
