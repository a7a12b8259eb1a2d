import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppButton } from '@/components/AppButton';
import { CardSegment } from '@/components/Card';
import { DOCUMENT_DIVIDER_INSET } from '@/components/document/DocumentListItem';
import { ScreenList } from '@/components/ScreenList';
import { SectionHeader } from '@/components/SectionHeader';
import { Column } from '@/components/Stack';
import { SPACING } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';
import { BatchRow } from './BatchRow';
import type { Batch } from './useBatch';

const COUNTED_STATUSES = ['done', 'skipped', 'failed'] as const;

interface BatchListProps {
  batch: Batch;
  /** Shown above the queue until the batch starts. */
  optionsCard: ReactElement;
}

function ListHeader({ batch: { session, totals, phase }, optionsCard }: BatchListProps): ReactElement {
  const { t } = useTranslation();
  const countTexts = COUNTED_STATUSES.filter((status) => totals.counts[status] > 0).map((status) =>
    t(`batch.counts.${status}`, { count: totals.counts[status] }),
  );
  return (
    <Column gap="lg" style={styles.header}>
      {phase === 'ready' ? (
        <>
          {optionsCard}
          <SectionHeader title={t('batch.queue')}>
            <AppButton
              label={t('actions.clear')}
              variant="plain"
              onPress={() => void session.discardFiles()}
              style={styles.clearButton}
            />
          </SectionHeader>
        </>
      ) : (
        <SectionHeader title={t('batch.queue')} note={countTexts.join(' · ')} />
      )}
    </Column>
  );
}

export function BatchList(props: BatchListProps): ReactElement {
  const { session, items, phase } = props.batch;
  const { gutter } = useLayout();
  return (
    <ScreenList
      data={items}
      keyExtractor={(item) => item.fileUri}
      renderItem={({ item, index }) => (
        <CardSegment index={index} rowCount={items.length} dividerInset={DOCUMENT_DIVIDER_INSET}>
          <BatchRow item={item} session={session} isRemovable={phase === 'ready'} />
        </CardSegment>
      )}
      ListHeaderComponent={<ListHeader {...props} />}
      contentContainerStyle={{ paddingHorizontal: gutter, paddingBottom: SPACING.lg }}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  clearButton: { marginVertical: -SPACING.sm },
});
