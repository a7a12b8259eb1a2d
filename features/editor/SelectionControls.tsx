import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Stack';
import { TouchArea } from '@/components/TouchArea';
import { MAX_BAR_FONT_SCALE } from '@/constants/layout';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { useLayout } from '@/hooks/useLayout';

interface SelectionControlsProps {
  selectedCount: number;
  pageCount: number;
  onSelectAll: () => void;
  onClose: () => void;
}

/** A narrower screen has room only for the number. */
const MIN_COUNT_TEXT_WIDTH = 375;

export function SelectionControls({
  selectedCount,
  pageCount,
  onSelectAll,
  onClose,
}: SelectionControlsProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { contentWidth, hasLargeText } = useLayout();
  const countText = t('editor.selectedCount', { count: selectedCount });
  const textProps = { variant: 'rowTitle', numberOfLines: 1, maxFontSizeMultiplier: MAX_BAR_FONT_SCALE } as const;
  return (
    <Row style={styles.row}>
      <AppText aria-live="polite" aria-label={countText} {...textProps}>
        {contentWidth >= MIN_COUNT_TEXT_WIDTH && !hasLargeText ? countText : formatNumber(selectedCount)}
      </AppText>
      <TouchArea
        aria-label={t('editor.selectAllLabel')}
        disabled={selectedCount === pageCount}
        onPress={onSelectAll}
        style={styles.selectAll}
      >
        <AppText color="brandSolid" {...textProps}>
          {t('editor.selectAll')}
        </AppText>
      </TouchArea>
      <IconButton icon={X} label={t('editor.clearSelection')} variant="muted" onPress={onClose} style={styles.close} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, paddingLeft: SPACING.lg },
  selectAll: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
  },
  close: { padding: 5 },
});
