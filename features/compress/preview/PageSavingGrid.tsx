import type { ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PageImage } from '@/components/page/PageImage';
import { PageTile } from '@/components/page/PageTile';
import { usePageGrid } from '@/components/page/usePageGrid';
import { ScreenList } from '@/components/ScreenList';
import { SectionHeader } from '@/components/SectionHeader';
import { Column } from '@/components/Stack';
import { StatusTag } from '@/components/StatusTag';
import { TouchArea } from '@/components/TouchArea';
import { SPACING } from '@/constants/theme';
import type { PageSaving } from '@/domain/compress/result';
import type { CompressionOutcome } from '@/features/compress/outcomeStore';
import { getSavingTone } from '@/features/compress/pageSaving';
import { useAppNavigation } from '@/hooks/navigation';
import { useFormatters } from '@/hooks/useFormatters';
import { useLayout } from '@/hooks/useLayout';
import { usePdfInfo } from '@/hooks/usePagePreview';
import { MissedTarget } from './MissedTarget';
import { SavingCard } from './SavingCard';

/** The totals, above the compressed pages with the saving of each. */
export function PageSavingGrid({ outcome }: { outcome: CompressionOutcome }): ReactElement {
  const { t } = useTranslation();
  const { formatSizeChange } = useFormatters();
  const navigation = useAppNavigation();
  const { gutter } = useLayout();
  const pageSizes = usePdfInfo(outcome.output).value?.pageSizes;
  const grid = usePageGrid(pageSizes);

  function renderTile({ item: saving, index: pageIndex }: ListRenderItemInfo<PageSaving>): ReactElement {
    const change = formatSizeChange(saving.before, saving.after);
    const tone = getSavingTone(saving);
    return (
      <TouchArea
        aria-label={t('preview.pageChange', { number: saving.page, change })}
        onPress={() => navigation.navigate('Compare', { pageIndex })}
      >
        <PageTile
          grid={grid}
          pageNumber={saving.page}
          pageSize={pageSizes?.[pageIndex] ?? grid.pageBounds}
          badge={<StatusTag label={change} tone={tone} isSolid={tone === 'success'} />}
        >
          {({ width }) => <PageImage source={outcome.output} pageIndex={pageIndex} width={width} />}
        </PageTile>
      </TouchArea>
    );
  }

  return (
    <ScreenList
      data={outcome.result.pageSavings}
      numColumns={grid.columnCount}
      renderItem={renderTile}
      contentContainerStyle={{ paddingHorizontal: grid.sidePadding, paddingVertical: SPACING.md }}
      ListHeaderComponent={
        <Column gap="md" style={{ marginHorizontal: gutter - grid.sidePadding, marginBottom: SPACING.xs }}>
          <MissedTarget outcome={outcome} />
          <SavingCard result={outcome.result} />
          <SectionHeader title={t('preview.pages')} note={t('preview.compareHint')} />
        </Column>
      }
    />
  );
}
