import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppButton } from '@/components/AppButton';
import { AppText } from '@/components/AppText';
import { PreviewImage } from '@/components/page/PageImage';
import { Column } from '@/components/Stack';
import { RADII, SPACING } from '@/constants/theme';
import { fitSize, type Size } from '@/domain/geometry';
import type { SessionPage } from '@/domain/scan/sessionPage';
import { PendingIndicator } from '@/features/scanner/ScanThumbnail';
import { useScanPreview } from '@/features/scanner/useScanPreview';
import { useFormatters } from '@/hooks/useFormatters';

/** The page as it will be in the PDF, fitted to a stage that centres it. */
export function CleanedPreview({ page, stageSize }: { page: SessionPage; stageSize: Size }): ReactElement {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const bounds = { width: stageSize.width - SPACING.xl, height: stageSize.height - SPACING.xl };
  const { lastValue, error, hasFailed, retryLoad } = useScanPreview(page, Math.max(bounds.width, bounds.height));
  if (hasFailed) {
    return (
      <Column gap="sm" style={styles.failure}>
        <AppText color="contentSecondary" isCentered>
          {formatError(error)}
        </AppText>
        <AppButton label={t('actions.retry')} variant="plain" onPress={retryLoad} />
      </Column>
    );
  }
  if (!lastValue) return <PendingIndicator />;
  return (
    <View
      accessible
      role="img"
      aria-label={t('scan.adjust.previewLabel')}
      style={[styles.page, fitSize(lastValue.size, bounds)]}
    >
      <PreviewImage uri={lastValue.imageUri} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { borderRadius: RADII.page, overflow: 'hidden' },
  failure: { padding: SPACING.xl },
});
