import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { FormField } from '@/components/FormField';
import { PageFrame } from '@/components/page/PageFrame';
import { PageImage } from '@/components/page/PageImage';
import { Skeleton } from '@/components/Skeleton';
import { Column, Row } from '@/components/Stack';
import { StatusTag } from '@/components/StatusTag';
import { MAX_FORM_WIDTH } from '@/constants/layout';
import { SPACING } from '@/constants/theme';
import { fitSize } from '@/domain/geometry';
import type { PdfSource } from '@/domain/pdf';
import { useFormatters } from '@/hooks/useFormatters';
import { useLayout } from '@/hooks/useLayout';
import { usePdfInfo } from '@/hooks/usePagePreview';
import type { ExportFormState } from './useExportForm';

const THUMBNAIL_BOUNDS = { width: 58, height: 76 };

/** The first selected pages that fit in one row, then the number of the others. */
function PageStrip({ source, pageIndexes }: { source: PdfSource; pageIndexes: number[] }): ReactElement {
  const { t } = useTranslation();
  const { contentWidth, gutter } = useLayout();
  const pageSizes = usePdfInfo(source).value?.pageSizes;
  const stripWidth = Math.min(contentWidth - 2 * gutter, MAX_FORM_WIDTH) - SPACING.xl;
  const slotCount = Math.floor(stripWidth / (THUMBNAIL_BOUNDS.width + SPACING.sm));
  const shownIndexes = pageIndexes.length > slotCount ? pageIndexes.slice(0, slotCount - 1) : pageIndexes;
  const hiddenCount = pageIndexes.length - shownIndexes.length;
  return (
    <Row gap="sm" aria-hidden style={styles.strip}>
      {shownIndexes.map((pageIndex) => (
        <Column key={pageIndex} gap="xs">
          <View style={styles.slot}>
            {pageSizes ? (
              <PageFrame size={fitSize(pageSizes[pageIndex], THUMBNAIL_BOUNDS)}>
                <PageImage source={source} pageIndex={pageIndex} width={THUMBNAIL_BOUNDS.width} />
              </PageFrame>
            ) : (
              <Skeleton style={THUMBNAIL_BOUNDS} />
            )}
          </View>
          <AppText variant="label" color="contentSecondary" isCentered>
            {pageIndex + 1}
          </AppText>
        </Column>
      ))}
      {hiddenCount > 0 && (
        <Row style={styles.slot}>
          <StatusTag label={t('export.morePages', { number: hiddenCount })} />
        </Row>
      )}
    </Row>
  );
}

export function PageRangeCard({ form, source }: { form: ExportFormState; source: PdfSource }): ReactElement {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const { pageIndexes, pagesError } = form;
  return (
    <Card>
      <FormField
        label={t('export.pagesLabel')}
        placeholder={t('export.allPages')}
        hint={t('export.pagesHint')}
        error={pagesError ? formatError(pagesError) : undefined}
        value={form.pagesText}
        onChangeText={form.setPagesText}
        keyboardType="numbers-and-punctuation"
        returnKeyType="done"
        autoCorrect={false}
        trailing={
          !pagesError && (
            <AppText variant="footnote" color="contentSecondary" style={styles.count}>
              {t('common.pageCount', { count: pageIndexes.length })}
            </AppText>
          )
        }
      />
      {!pagesError && <PageStrip source={source} pageIndexes={pageIndexes} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  count: { paddingRight: SPACING.md },
  strip: { alignItems: 'flex-start' },
  slot: { ...THUMBNAIL_BOUNDS, alignItems: 'center', justifyContent: 'center' },
});
