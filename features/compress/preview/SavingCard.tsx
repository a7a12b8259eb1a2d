import ArrowDown from 'lucide-react-native/icons/arrow-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { SizeText } from '@/components/SizeText';
import { Row } from '@/components/Stack';
import { StatusTag } from '@/components/StatusTag';
import { getSavingPercent, type CompressionResult } from '@/domain/compress/result';
import { useFormatters } from '@/hooks/useFormatters';
import { SizeBars } from './SizeBars';

export function SavingCard({ result: { originalBytes, outputBytes } }: { result: CompressionResult }): ReactElement {
  const { t } = useTranslation();
  const percent = useFormatters().formatPercent(getSavingPercent(originalBytes, outputBytes), 1);
  const bars = [
    { label: t('preview.before'), bytes: originalBytes },
    { label: t('preview.after'), bytes: outputBytes, isHighlighted: true },
  ];
  return (
    <Card>
      <Row gap="sm" style={{ flexWrap: 'wrap', justifyContent: 'space-between' }}>
        <SizeText bytes={outputBytes} variant="display" />
        <StatusTag label={t('preview.saving', { percent })} tone="success" icon={ArrowDown} isLarge />
      </Row>
      <SizeBars bars={bars} totalBytes={originalBytes} />
    </Card>
  );
}
