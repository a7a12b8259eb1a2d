import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { AppText } from '@/components/AppText';
import { FloatingBar } from '@/components/FloatingBar';
import { IconButton } from '@/components/IconButton';

interface PageStepperProps {
  pageIndex: number;
  pageCount: number;
  onPageIndexChange: (pageIndex: number) => void;
  style?: StyleProp<ViewStyle>;
}

export function PageStepper({ pageIndex, pageCount, onPageIndexChange, style }: PageStepperProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FloatingBar style={style}>
      <IconButton
        icon={ChevronLeft}
        label={t('common.previousPage')}
        disabled={pageIndex === 0}
        onPress={() => onPageIndexChange(pageIndex - 1)}
      />
      <AppText variant="control" aria-live="polite">
        {t('common.numberOfTotal', { number: pageIndex + 1, total: pageCount })}
      </AppText>
      <IconButton
        icon={ChevronRight}
        label={t('common.nextPage')}
        disabled={pageIndex === pageCount - 1}
        onPress={() => onPageIndexChange(pageIndex + 1)}
      />
    </FloatingBar>
  );
}
