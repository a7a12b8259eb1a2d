import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { ActionFooter } from '@/components/ActionFooter';
import { AppButton } from '@/components/AppButton';
import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { CircularProgress } from '@/components/CircularProgress';
import { useSettingsName } from '@/components/compression/useSettingsName';
import { PageFrame } from '@/components/page/PageFrame';
import { PreviewImage } from '@/components/page/PageImage';
import { Screen, ScreenScrollView } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Row } from '@/components/Stack';
import { SPACING } from '@/constants/theme';
import { MAX_TARGET_PASS_COUNT } from '@/domain/compress/settings';
import type { PdfSource } from '@/domain/pdf';
import { useFormatters } from '@/hooks/useFormatters';
import { getRenderWidthPixels, usePageImage } from '@/hooks/usePagePreview';
import { useScreenAwake } from '@/hooks/useScreenAwake';
import { useThrottledValue } from '@/hooks/useThrottledValue';
import type { WorkingCopy } from '@/services/editSession/WorkingCopies';
import { StepList } from './StepList';
import type { CompressionJob } from './useCompressionJob';

const MAX_RING_SIZE = 232;
const PAGE_ROTATIONS = ['-12deg', '12deg'];
/** Rendering every page would compete with the compression for the processor. */
const PAGE_CHANGE_INTERVAL_MS = 1000;

function CurrentPage({
  source,
  pageIndex,
  width,
}: {
  source: PdfSource;
  pageIndex: number;
  width: number;
}): ReactElement {
  const shownIndex = useThrottledValue(pageIndex, PAGE_CHANGE_INTERVAL_MS);
  const image = usePageImage({ source, pageIndex: shownIndex, widthPixels: getRenderWidthPixels(width) });
  const imageUri = image.value ?? image.lastValue;
  const size = { width, height: width * Math.SQRT2 };
  return (
    <View>
      {PAGE_ROTATIONS.map((rotate) => (
        <PageFrame key={rotate} size={size} style={[styles.backPage, { transform: [{ rotate }, { scale: 0.9 }] }]} />
      ))}
      <PageFrame size={size}>
        {imageUri !== undefined && <PreviewImage uri={imageUri} contentFit="contain" />}
      </PageFrame>
    </View>
  );
}

interface CompressionProgressProps {
  documentName: string;
  input: WorkingCopy;
  job: CompressionJob;
}

export function CompressionProgress({ documentName, input, job }: CompressionProgressProps): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const ringSize = Math.min(MAX_RING_SIZE, useWindowDimensions().height * 0.275);
  useScreenAwake();
  const { fraction = 0, pageIndex = 0, passNumber } = job.progress ?? {};
  const { pageCount } = input.summary;
  const cancelJob = (): void => job.controller.abort();
  return (
    <Screen>
      <ScreenHeader
        title={t('compress.running')}
        subtitle={`${documentName} · ${useSettingsName(job.settings)}`}
        onClose={cancelJob}
      />
      <ScreenScrollView>
        <View
          accessible
          role="progressbar"
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round(fraction * 100)}
          style={styles.meter}
        >
          <CircularProgress fraction={fraction} size={ringSize} strokeWidth={12}>
            <CurrentPage source={input.source} pageIndex={pageIndex} width={ringSize * 0.39} />
          </CircularProgress>
          <AppText variant="display" style={styles.percent}>
            {formatPercent(fraction * 100)}
          </AppText>
          <AppText color="contentSecondary">
            {passNumber
              ? t('compress.pass', { number: passNumber, total: MAX_TARGET_PASS_COUNT })
              : t('common.pageOfTotal', { number: pageIndex + 1, total: pageCount })}
          </AppText>
        </View>
        <StepList progress={job.progress} pageCount={pageCount} />
        <Row gap="sm" style={styles.note}>
          <AppIcon icon={ShieldCheck} color="successSolid" size={16} />
          <AppText variant="footnote" color="contentSecondary">
            {t('common.onDevice')}
          </AppText>
        </Row>
      </ScreenScrollView>
      <ActionFooter>
        <AppButton label={t('actions.cancel')} variant="neutral" onPress={cancelJob} />
      </ActionFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  meter: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: SPACING.sm },
  backPage: { position: 'absolute', transformOrigin: 'bottom' },
  percent: { marginTop: SPACING.xl, fontVariant: ['tabular-nums'] },
  note: { justifyContent: 'center', padding: SPACING.sm },
});
