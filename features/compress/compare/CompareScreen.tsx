import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { Column, Row } from '@/components/Stack';
import { StatusTag } from '@/components/StatusTag';
import { ErrorView } from '@/components/StatusView';
import { SPACING } from '@/constants/theme';
import { useOutcome } from '@/features/compress/outcomeStore';
import { getSavingTone } from '@/features/compress/pageSaving';
import type { ScreenProps } from '@/hooks/navigation';
import { useElementSize } from '@/hooks/useElementSize';
import { useFormatters } from '@/hooks/useFormatters';
import { usePdfInfo } from '@/hooks/usePagePreview';
import { useSwipeBackDisabled } from '@/hooks/useSwipeBackDisabled';
import { Comparison } from './Comparison';
import { PageStrip } from './PageStrip';

export function CompareScreen({ route, navigation }: ScreenProps<'Compare'>): ReactElement {
  const { t } = useTranslation();
  const { formatSizeChange } = useFormatters();
  const outcome = useOutcome();
  const info = usePdfInfo(outcome.output);
  const [pageIndex, setPageIndex] = useState(route.params.pageIndex);
  const [viewport, handleLayout] = useElementSize();
  const { pageSavings } = outcome.result;
  const saving = pageSavings[pageIndex];
  useSwipeBackDisabled();

  function renderPage(): ReactElement {
    if (info.hasFailed) return <ErrorView error={info.error} onRetry={info.retryLoad} />;
    if (!info.value || !viewport) return <Skeleton style={StyleSheet.absoluteFill} />;
    const pageSize = info.value.pageSizes[pageIndex];
    // The zoom carries over between pages of one size, and starts again when the geometry changes.
    const geometryKey = JSON.stringify([pageSize, viewport]);
    return (
      <Comparison key={geometryKey} outcome={outcome} pageIndex={pageIndex} pageSize={pageSize} viewport={viewport} />
    );
  }

  return (
    <Screen>
      <Row gap="sm" style={styles.header}>
        <View style={styles.headerSide}>
          <IconButton icon={X} label={t('actions.close')} variant="muted" onPress={navigation.goBack} />
        </View>
        <Column isFlexible>
          <AppText role="heading" variant="headline" isCentered>
            {t('compare.title')}
          </AppText>
          <AppText variant="footnote" color="contentSecondary" isCentered>
            {t('common.pageOfTotal', { number: saving.page, total: pageSavings.length })}
          </AppText>
        </Column>
        <View style={[styles.headerSide, styles.headerEnd]}>
          <StatusTag label={formatSizeChange(saving.before, saving.after)} tone={getSavingTone(saving)} isLarge />
        </View>
      </Row>
      <View onLayout={handleLayout} style={styles.viewport}>
        {renderPage()}
      </View>
      <PageStrip outcome={outcome} selectedIndex={pageIndex} onSelect={setPageIndex} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { padding: SPACING.md },
  headerSide: { minWidth: 72 },
  headerEnd: { alignItems: 'flex-end' },
  viewport: { flex: 1, overflow: 'hidden' },
});
