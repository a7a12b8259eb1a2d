import Check from 'lucide-react-native/icons/check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { MAX_BAR_FONT_SCALE } from '@/constants/layout';
import { RADII, SPACING, type Theme } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';
import { ThemeContext, useTheme } from '@/hooks/useTheme';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Logo } from './art/Logo';
import { BrandGradient } from './BrandGradient';
import { FileName } from './FileName';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { TouchArea, type TouchAreaProps } from './TouchArea';

interface ScreenHeaderProps {
  title: string;
  /** Keeps the title on one line, with an ellipsis in the middle. */
  isTitleFileName?: boolean;
  subtitle?: string;
  /** Shows a back chevron. A header with neither this nor `onClose` is a tab's, with a larger title. */
  onBack?: () => void;
  onClose?: () => void;
  leading?: ReactNode;
  /** `onGradient` icon buttons, and at most one HeaderAction. */
  trailing?: ReactNode;
  /** Shown under the title row, such as a search field or totals. */
  children?: ReactNode;
}

/** In the tool panel the header has no gradient, so what would lie on it takes the screen's own colours. */
function createPanelTheme({ isDark, colors }: Theme): Theme {
  const panelColors = {
    contentOnGradient: colors.contentPrimary,
    buttonOnGradient: colors.surfaceMuted,
    insetOnGradient: colors.surfaceMuted,
    headerActionSurface: colors.brandSolid,
    headerActionContent: colors.contentOnSolid,
  };
  return { isDark, colors: { ...colors, ...panelColors } };
}

function HeaderTitle({
  title,
  isTitleFileName,
  subtitle,
  isTab,
}: ScreenHeaderProps & { isTab: boolean }): ReactElement {
  const textProps = { color: 'contentOnGradient', maxFontSizeMultiplier: MAX_BAR_FONT_SCALE } as const;
  return (
    <Column isFlexible>
      {isTitleFileName ? (
        <FileName name={title} role="heading" variant="headline" {...textProps} />
      ) : (
        <AppText role="heading" variant={isTab ? 'title' : 'headline'} numberOfLines={2} {...textProps}>
          {title}
        </AppText>
      )}
      {subtitle !== undefined && (
        <AppText variant="footnote" numberOfLines={2} {...textProps}>
          {subtitle}
        </AppText>
      )}
    </Column>
  );
}

function PanelHeader(props: ScreenHeaderProps): ReactElement {
  const { onBack, onClose, trailing, children } = props;
  const { t } = useTranslation();
  const theme = useTheme();
  return (
    <ThemeContext value={createPanelTheme(theme)}>
      <Column gap="md" style={styles.panelHeader}>
        <Row gap="xs" style={styles.tabRow}>
          <HeaderTitle {...props} isTab />
          {trailing}
          <IconButton icon={X} label={t('actions.close')} variant="muted" onPress={onClose ?? onBack} />
        </Row>
        {children}
      </Column>
    </ThemeContext>
  );
}

export function ScreenHeader(props: ScreenHeaderProps): ReactElement {
  const { onBack, onClose, leading, trailing, children } = props;
  const { t } = useTranslation();
  const { pane, gutter, isWide } = useLayout();
  if (pane === 'panel') return <PanelHeader {...props} />;
  const isTab = !onBack && !onClose;
  return (
    <View style={[styles.card, { marginHorizontal: gutter, marginTop: isWide ? SPACING.lg : SPACING.sm }]}>
      <BrandGradient />
      {(isTab || Boolean(children)) && (
        <View style={styles.watermark}>
          <Logo size={176} color="black" />
        </View>
      )}
      <Row gap="sm" style={isTab && styles.tabRow}>
        {onBack && <IconButton icon={ChevronLeft} label={t('actions.back')} variant="onGradient" onPress={onBack} />}
        {onClose && <IconButton icon={X} label={t('actions.close')} variant="onGradient" onPress={onClose} />}
        {leading}
        <HeaderTitle {...props} isTab={isTab} />
        {Boolean(trailing) && <Row gap="xs">{trailing}</Row>}
      </Row>
      {Boolean(children) && <View style={styles.extension}>{children}</View>}
    </View>
  );
}

interface HeaderActionProps extends Pick<TouchAreaProps, 'onPress' | 'disabled'> {
  label: string;
  isBusy?: boolean;
}

function HeaderActionContent({ label, isBusy }: HeaderActionProps): ReactElement {
  const { colors } = useTheme();
  const { isCompact } = useLayout();
  if (isBusy) return <ActivityIndicator color={colors.headerActionContent} />;
  if (isCompact) {
    return <AppIcon icon={Check} color="headerActionContent" strokeWidth={2.5} />;
  }
  return (
    <AppText variant="rowTitle" color="headerActionContent" style={styles.actionLabel}>
      {label}
    </AppText>
  );
}

/** A header's one white button, which confirms the screen's work. */
export function HeaderAction({ label, isBusy, ...props }: HeaderActionProps): ReactElement {
  const { colors } = useTheme();
  return (
    <TouchArea
      aria-label={label}
      aria-busy={isBusy}
      hitSlop={2}
      style={[styles.action, { backgroundColor: colors.headerActionSurface }]}
      {...props}
    >
      <HeaderActionContent label={label} isBusy={isBusy} />
    </TouchArea>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 64, justifyContent: 'center', padding: 10, borderRadius: RADII.card, overflow: 'hidden' },
  panelHeader: { marginTop: SPACING.xl, marginHorizontal: SPACING.md },
  watermark: { position: 'absolute', top: -30, right: -16, opacity: 0.09 },
  tabRow: { minHeight: 52, paddingLeft: 6 },
  extension: { marginTop: SPACING.sm, padding: 2 },
  action: {
    minWidth: 40,
    minHeight: 40,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: 2,
    borderRadius: RADII.field,
  },
  actionLabel: { paddingHorizontal: 14, fontWeight: '700' },
});
