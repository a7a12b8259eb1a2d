import Move from 'lucide-react-native/icons/move';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppIcon } from '@/components/AppIcon';
import { RADII, SPACING } from '@/constants/theme';
import { isFullFrame } from '@/domain/scan/quad';
import { HintPill } from '@/features/scanner/HintPill';
import { useScanSession } from '@/features/scanner/useScanSession';
import { useElementSize } from '@/hooks/useElementSize';
import { useServices } from '@/hooks/useServices';
import { createThemedStyles } from '@/hooks/useTheme';
import { CleanedPreview } from './CleanedPreview';
import { CornerEditor } from './CornerEditor';
import type { PageDraft } from './usePageDraft';

export type StageView = 'corners' | 'preview';

/** Shows the photo with its corner handles, or the cleaned page. */
export function AdjustStage({ draft, view }: { draft: PageDraft; view: StageView }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { page } = draft;
  const imageUri = useServices().fileStore.getImageUri(useScanSession().getDisplayUri(page.id));
  const [stageSize, handleLayout] = useElementSize();
  return (
    <View onLayout={handleLayout} style={styles.stage}>
      {stageSize && view === 'preview' && <CleanedPreview page={page} stageSize={stageSize} />}
      {stageSize && view === 'corners' && page.imageSize && (
        <CornerEditor
          imageUri={imageUri}
          imageSize={page.imageSize}
          stageSize={stageSize}
          corners={draft.handleCorners}
          isValid={draft.hasValidCorners}
          onCornersMove={draft.checkCorners}
          onCornersChange={draft.saveCorners}
        />
      )}
      {view === 'corners' && !page.detectedCorners && isFullFrame(draft.handleCorners) && (
        <HintPill icon={<AppIcon icon={Move} color="categoryScan" size={18} />} message={t('scan.adjust.noEdges')} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stage: {
    flex: 1,
    minHeight: 120,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: colors.surfaceRaised,
  },
}));
