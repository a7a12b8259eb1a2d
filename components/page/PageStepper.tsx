import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from '@/components/AppText';
import { FloatingBar } from '@/components/FloatingBar';
import { IconButton } from '@/components/IconButton';
import { TouchArea } from '@/components/TouchArea';
import { MAX_BAR_FONT_SCALE } from '@/constants/layout';
import { MIN_TOUCH_SIZE } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { usePagePrompt } from './usePagePrompt';

interface PageStepperProps {
  pageIndex: number;
  pageCount: number;
  onPageIndexChange: (pageIndex: number) => void;
  style?: StyleProp<ViewStyle>;
}

/** Steps through the pages. A tap on the count asks for a page number. */
export function PageStepper({ pageIndex, pageCount, onPageIndexChange, style }: PageStepperProps): ReactElement {
  const { t } = useTranslation();
  const promptPageIndex = usePagePrompt();
  const [choosePage] = useAction(async () => {
    const chosenIndex = await promptPageIndex({
      title: t('common.goToPage'),
      label: t('common.pageField'),
      submitLabel: t('actions.ok'),
      maxPageNumber: pageCount,
    });
    if (chosenIndex !== undefined) onPageIndexChange(chosenIndex);
  });
  return (
    <FloatingBar style={style}>
      <IconButton
        icon={ChevronLeft}
        label={t('common.previousPage')}
        disabled={pageIndex === 0}
        onPress={() => onPageIndexChange(pageIndex - 1)}
      />
      <TouchArea accessibilityHint={t('common.goToPage')} onPress={choosePage} style={styles.count}>
        <AppText variant="control" aria-live="polite" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {t('common.numberOfTotal', { number: pageIndex + 1, total: pageCount })}
        </AppText>
      </TouchArea>
      <IconButton
        icon={ChevronRight}
        label={t('common.nextPage')}
        disabled={pageIndex === pageCount - 1}
        onPress={() => onPageIndexChange(pageIndex + 1)}
      />
    </FloatingBar>
  );
}

const styles = StyleSheet.create({
  count: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
