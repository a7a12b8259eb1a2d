import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Stack';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';

interface ModalSheetProps {
  title: string;
  message?: string;
  /** Shows a close button beside the title. */
  onClose?: () => void;
  /** Scrolls when the sheet is taller than the screen. */
  children?: ReactNode;
  /** Buttons, one under another, that stay in view. */
  footer?: ReactNode;
}

/** The layout of a sheet's content. Show it with `showSheet`. */
export function ModalSheet({ title, message, onClose, children, footer }: ModalSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Row gap="sm" style={styles.header}>
        <AppText role="heading" variant="headline" numberOfLines={3} style={styles.title}>
          {title}
        </AppText>
        {onClose && <IconButton icon={X} label={t('actions.close')} variant="muted" onPress={onClose} />}
      </Row>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={styles.body}
      >
        {message !== undefined && <AppText color="contentSecondary">{message}</AppText>}
        {children}
      </ScrollView>
      {Boolean(footer) && (
        <Column gap="sm" style={styles.footer}>
          {footer}
        </Column>
      )}
    </>
  );
}

const SIDE_PADDING = 20;

const styles = StyleSheet.create({
  header: { minHeight: MIN_TOUCH_SIZE, marginTop: 14, paddingLeft: SIDE_PADDING, paddingRight: 14 },
  title: { flex: 1, paddingVertical: SPACING.xs, fontSize: 19, lineHeight: 24 },
  scroller: { flexGrow: 0 },
  body: { gap: SPACING.md, paddingHorizontal: SIDE_PADDING, paddingVertical: SPACING.xs },
  footer: { paddingTop: SPACING.lg, paddingBottom: SPACING.xs, paddingHorizontal: SIDE_PADDING },
});
