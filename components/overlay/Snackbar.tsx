import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, KeyboardAvoidingView, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { AppButton } from '@/components/AppButton';
import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { MAX_FORM_WIDTH } from '@/constants/layout';
import { DARK_THEME, MOTION, RADII, SHADOWS, SPACING } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';
import { ThemeContext } from '@/hooks/useTheme';
import { hideSnackbar, type SnackbarContent } from './overlayStore';

const NOTICE_DURATION_MS = 4000;
const ERROR_DURATION_MS = 10_000;
/** Clear of the tallest bars at the bottom of any screen. */
const BOTTOM_OFFSET = 128;

export function Snackbar({ message, isError, action }: SnackbarContent): ReactElement {
  const { t } = useTranslation();
  const { bottomInset } = useLayout();
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(hideSnackbar, isError ? ERROR_DURATION_MS : NOTICE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message, isError]);

  function runAction(): void {
    hideSnackbar();
    action?.onPress();
  }

  return (
    <ThemeContext value={DARK_THEME}>
      <KeyboardAvoidingView behavior="padding" style={styles.area}>
        <Animated.View
          role="alert"
          entering={FadeIn.duration(MOTION.fadeMs)}
          style={[styles.bar, { marginBottom: bottomInset + BOTTOM_OFFSET }]}
        >
          <AppIcon icon={isError ? CircleAlert : CircleCheck} color={isError ? 'dangerSolid' : 'successSolid'} />
          <AppText style={styles.message}>{message}</AppText>
          {action && <AppButton label={action.label} variant="plain" onPress={runAction} />}
          <IconButton icon={X} label={t('actions.dismiss')} color="contentSecondary" onPress={hideSnackbar} />
        </Animated.View>
      </KeyboardAvoidingView>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: SPACING.lg,
    pointerEvents: 'box-none',
  },
  bar: {
    width: '100%',
    maxWidth: MAX_FORM_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.xs,
    paddingLeft: SPACING.lg,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: DARK_THEME.colors.outlineSubtle,
    backgroundColor: DARK_THEME.colors.surfaceFloating,
    boxShadow: SHADOWS.floating,
  },
  message: { flex: 1, paddingLeft: SPACING.md, paddingVertical: SPACING.sm },
});
