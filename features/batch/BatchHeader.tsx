import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '@/components/AppText';
import { useSettingsName } from '@/components/compression/useSettingsName';
import { IconButton } from '@/components/IconButton';
import { ProgressBar } from '@/components/ProgressBar';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Column, Row } from '@/components/Stack';
import { MAX_BAR_FONT_SCALE } from '@/constants/layout';
import { SPACING, TYPOGRAPHY } from '@/constants/theme';
import { getSavingPercent } from '@/domain/compress/result';
import type { CompressionSettings } from '@/domain/compress/settings';
import { useFormatters } from '@/hooks/useFormatters';
import type { Batch } from './useBatch';

const TEXT_PROPS = { color: 'contentOnGradient', maxFontSizeMultiplier: MAX_BAR_FONT_SCALE } as const;

function TotalSaving({ batch: { session, items, totals, phase } }: { batch: Batch }): ReactElement {
  const { t } = useTranslation();
  const { formatSizeParts, formatPercent } = useFormatters();
  const runningFraction = useStore(session.queue.store, (state) => state.fraction);
  const { counts, originalBytes, savedBytes } = totals;
  const finishedCount = items.length - counts.queued - counts.running;

  function getStatusText(): string {
    if (phase === 'stopped') return t('batch.stopped');
    if (phase === 'running') {
      const index = items.findIndex(({ status }) => status === 'running' || status === 'queued');
      return t('batch.position', { number: index < 0 ? items.length : index + 1, total: items.length });
    }
    const percent = formatPercent(getSavingPercent(originalBytes, originalBytes - savedBytes), 1);
    return savedBytes > 0 ? t('preview.saving', { percent }) : t('preview.alreadyOptimized');
  }

  return (
    <Column gap="sm" style={styles.totals}>
      <Row style={styles.figures}>
        <AppText variant="title" style={styles.saving} {...TEXT_PROPS}>
          <Trans
            i18nKey="batch.totalSaving"
            values={formatSizeParts(savedBytes)}
            components={{ large: <AppText variant="display" {...TEXT_PROPS} /> }}
          />
        </AppText>
        <AppText variant="control" aria-live="polite" {...TEXT_PROPS}>
          {getStatusText()}
        </AppText>
      </Row>
      <ProgressBar fraction={(finishedCount + runningFraction) / items.length} color="contentOnGradient" height={8} />
    </Column>
  );
}

interface BatchHeaderProps {
  batch: Batch;
  settings: CompressionSettings;
  isPicking: boolean;
  onAdd: () => void;
  onBack: () => void;
}

export function BatchHeader({ batch, settings, isPicking, onAdd, onBack }: BatchHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { formatSize } = useFormatters();
  const settingsName = useSettingsName(settings);
  const { items, totals, phase } = batch;
  const inputBytes = items.reduce((sum, item) => sum + item.originalBytes, 0);
  const details = [
    t('batch.fileCount', { count: items.length }),
    phase === 'ready' ? formatSize(inputBytes) : settingsName,
  ];
  return (
    <ScreenHeader
      title={t('tools.names.batch')}
      subtitle={details.join(' · ')}
      onBack={onBack}
      trailing={
        <IconButton icon={Plus} label={t('batch.addFiles')} variant="onGradient" disabled={isPicking} onPress={onAdd} />
      }
    >
      {(phase === 'running' || totals.counts.done > 0) && <TotalSaving batch={batch} />}
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  totals: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.xs },
  figures: { flexWrap: 'wrap', alignItems: 'baseline', justifyContent: 'space-between', columnGap: SPACING.md },
  saving: { lineHeight: TYPOGRAPHY.display.lineHeight },
});
