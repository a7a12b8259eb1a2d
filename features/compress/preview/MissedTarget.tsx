import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { InlineBanner } from '@/components/InlineBanner';
import type { ByteBreakdown } from '@/domain/compress/result';
import type { CompressionOutcome } from '@/features/compress/outcomeStore';
import { useFormatters } from '@/hooks/useFormatters';
import { SizeBars } from './SizeBars';

/** Says why a target size was out of reach, and what the bytes are spent on. Empty when the target was met. */
export function MissedTarget({ outcome: { result, settings } }: { outcome: CompressionOutcome }): ReactElement | null {
  const { t } = useTranslation();
  const { formatSize } = useFormatters();
  if (result.targetMet || settings.targetBytes === null) return null;
  const shares = (Object.entries(result.outputBreakdown) as [keyof ByteBreakdown, number][])
    .filter(([, bytes]) => bytes > 0)
    .sort(([, firstBytes], [, secondBytes]) => secondBytes - firstBytes);
  const [[largestKind]] = shares;
  return (
    <>
      <InlineBanner
        tone="warning"
        title={t('preview.smallestPossible', { size: formatSize(result.outputBytes) })}
        message={t(`preview.limitCauses.${largestKind}`, { size: formatSize(settings.targetBytes) })}
      />
      <Card>
        <AppText role="heading" variant="rowTitle">
          {t('preview.breakdownTitle')}
        </AppText>
        <SizeBars
          bars={shares.map(([kind, bytes]) => ({ label: t(`preview.breakdown.${kind}`), bytes }))}
          totalBytes={result.outputBytes}
        />
      </Card>
    </>
  );
}
