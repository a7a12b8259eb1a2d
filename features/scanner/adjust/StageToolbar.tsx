import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppButton } from '@/components/AppButton';
import { AppText } from '@/components/AppText';
import { showSnackbar } from '@/components/overlay/overlayStore';
import { SegmentedPicker } from '@/components/SegmentedPicker';
import { Row } from '@/components/Stack';
import { SPACING } from '@/constants/theme';
import { FULL_FRAME, isFullFrame } from '@/domain/scan/quad';
import { useScanPages, useScanSession } from '@/features/scanner/useScanSession';
import { useAction } from '@/hooks/useAction';
import type { StageView } from './AdjustStage';
import type { PageDraft } from './usePageDraft';

interface StageToolbarProps {
  draft: PageDraft;
  view: StageView;
  onViewChange: (view: StageView) => void;
}

/** Switches the stage's view, and offers the shortcut that belongs to that view. */
export function StageToolbar({ draft, view, onViewChange }: StageToolbarProps): ReactElement {
  const { t } = useTranslation();
  const session = useScanSession();
  const pageCount = useScanPages().length;
  const { page, handleCorners, saveCorners } = draft;
  const isAtDetectedCorners = JSON.stringify(handleCorners) === JSON.stringify(page.detectedCorners);
  const restorableCorners = isAtDetectedCorners ? null : page.detectedCorners;

  const [applyToAllPages] = useAction(async () => {
    await session.applyToAllPages(page);
    showSnackbar({ message: t('scan.adjust.appliedToAll') });
  });

  return (
    <Row gap="sm" style={styles.toolbar}>
      {draft.hasValidCorners ? (
        <SegmentedPicker
          label={t('scan.adjust.view')}
          segments={[
            { value: 'corners', label: t('scan.adjust.corners') },
            { value: 'preview', label: t('scan.adjust.preview') },
          ]}
          value={view}
          onValueChange={onViewChange}
        />
      ) : (
        <AppText role="alert" variant="control" color="dangerSolid">
          {t('scan.adjust.crossed')}
        </AppText>
      )}
      {view === 'corners' && (
        <AppButton
          label={t(restorableCorners ? 'scan.adjust.detectedEdges' : 'scan.adjust.wholePhoto')}
          variant="plain"
          disabled={!restorableCorners && isFullFrame(handleCorners)}
          onPress={() => saveCorners(restorableCorners ?? FULL_FRAME)}
          style={styles.shortcut}
        />
      )}
      {view === 'preview' && pageCount > 1 && (
        <AppButton
          label={t('scan.adjust.applyToAll')}
          variant="plain"
          onPress={applyToAllPages}
          style={styles.shortcut}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: { justifyContent: 'space-between', paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  shortcut: { flexShrink: 1 },
});
