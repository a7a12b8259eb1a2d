import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppButton } from '@/components/AppButton';
import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Stack';
import { MAX_BAR_FONT_SCALE } from '@/constants/layout';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/navigation';
import { useLayout } from '@/hooks/useLayout';

export interface PagePosition {
  pageIndex: number;
  pageCount: number;
  onPageIndexChange: (pageIndex: number) => void;
}

interface AdjustHeaderProps extends PagePosition {
  /** Without it, Done is disabled. */
  onDone?: () => void;
}

export function AdjustHeader({ pageIndex, pageCount, onPageIndexChange, onDone }: AdjustHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const position = { number: pageIndex + 1, total: pageCount };
  const hasRoomForTitle = !useLayout().isCompact || pageCount === 1;
  return (
    <Row style={styles.header}>
      <Row style={styles.leading}>
        <IconButton icon={ArrowLeft} label={t('actions.back')} variant="muted" onPress={navigation.goBack} />
      </Row>
      {pageCount > 1 && (
        <IconButton
          icon={ChevronLeft}
          label={t('common.previousPage')}
          disabled={pageIndex === 0}
          onPress={() => onPageIndexChange(pageIndex - 1)}
        />
      )}
      <View style={styles.title}>
        <AppText
          role="heading"
          variant="headline"
          isCentered
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {hasRoomForTitle ? t('scan.page.adjust') : t('common.numberOfTotal', position)}
        </AppText>
        {hasRoomForTitle && (
          <AppText variant="footnote" color="contentSecondary" isCentered maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {t('common.pageOfTotal', position)}
          </AppText>
        )}
      </View>
      {pageCount > 1 && (
        <IconButton
          icon={ChevronRight}
          label={t('common.nextPage')}
          disabled={pageIndex === pageCount - 1}
          onPress={() => onPageIndexChange(pageIndex + 1)}
        />
      )}
      <Row style={styles.trailing}>
        <AppButton label={t('actions.done')} variant="gradient" disabled={!onDone} onPress={onDone} />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  // As wide as Done where there is room, so that the title is centred.
  leading: { flexGrow: 1, flexShrink: 100, flexBasis: 82, minWidth: MIN_TOUCH_SIZE },
  trailing: { flexGrow: 1, justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
});
