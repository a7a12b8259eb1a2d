import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { RowCard } from '@/components/Card';
import { OPTION_DIVIDER_INSET } from '@/components/OptionRow';
import { RowLabel } from '@/components/RowLabel';
import { Row } from '@/components/Stack';
import { ICON_SIZE } from '@/constants/theme';
import { COMPRESS_STEPS, type CompressProgress, type CompressStep } from '@/domain/compress/operations';
import { useTheme } from '@/hooks/useTheme';

/** `offset` is the step's position relative to the current step. */
function StepIcon({ offset }: { offset: number }): ReactElement {
  const { colors } = useTheme();
  if (offset === 0) return <ActivityIndicator aria-hidden color={colors.brandSolid} />;
  return offset < 0 ? (
    <AppIcon icon={CircleCheck} color="successSolid" />
  ) : (
    <AppIcon icon={CircleDashed} color="outlineStrong" />
  );
}

export function StepList({
  progress,
  pageCount,
}: {
  progress: CompressProgress | null;
  pageCount: number;
}): ReactElement {
  const { t } = useTranslation();
  const currentIndex = progress ? COMPRESS_STEPS.indexOf(progress.step) : 0;
  const details: Partial<Record<CompressStep, string>> = {
    reading: t('common.pageCount', { count: pageCount }),
    images: progress?.totalCount
      ? t('common.numberOfTotal', { number: progress.completedCount, total: progress.totalCount })
      : undefined,
  };
  return (
    <RowCard dividerInset={OPTION_DIVIDER_INSET}>
      {COMPRESS_STEPS.map((step, index) => (
        <Row key={step} gap="md" style={styles.row}>
          <View style={styles.icon}>
            <StepIcon offset={index - currentIndex} />
          </View>
          <RowLabel title={t(`compress.steps.${step}`)} color={index > currentIndex ? 'contentSecondary' : undefined} />
          <AppText variant="footnote" color="contentSecondary">
            {details[step]}
          </AppText>
        </Row>
      ))}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, paddingHorizontal: 14 },
  icon: { width: ICON_SIZE },
});
