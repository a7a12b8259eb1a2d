import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppButton } from '@/components/AppButton';
import { AppText } from '@/components/AppText';
import { PagePlaceholder } from '@/components/page/PagePlaceholder';
import { PageStepper } from '@/components/page/PageStepper';
import { Screen } from '@/components/Screen';
import { HeaderAction, ScreenHeader } from '@/components/ScreenHeader';
import { SegmentedPicker } from '@/components/SegmentedPicker';
import { Column, Row } from '@/components/Stack';
import { ToolWorkspace } from '@/components/ToolWorkspace';
import { SPACING } from '@/constants/theme';
import type { Rect } from '@/domain/geometry';
import { getCropFractions } from '@/domain/pages/editedPage';
import type { CropEdit } from '@/domain/pages/edits';
import { reduceEdits } from '@/domain/pages/reduceEdits';
import type { ScreenProps } from '@/hooks/navigation';
import { useAction } from '@/hooks/useAction';
import { useDocument, useDocumentSource } from '@/hooks/useDocument';
import { useEditedPages, useEditSessions } from '@/hooks/useEditSession';
import { useSwipeBackDisabled } from '@/hooks/useSwipeBackDisabled';
import { CropCanvas } from './CropCanvas';

const WHOLE_PAGE: Rect = { x: 0, y: 0, width: 1, height: 1 };

export function CropScreen({ route, navigation }: ScreenProps<'Crop'>): ReactElement {
  const { documentId, pageIndexes: selectedIndexes } = route.params;
  const { t } = useTranslation();
  const sessions = useEditSessions();
  const source = useDocumentSource(useDocument(documentId));
  const pagesLoad = useEditedPages(documentId);
  const pages = pagesLoad.value;
  const [scope, setScope] = useState<'selected' | 'all'>('selected');
  const [chosenFractions, setChosenFractions] = useState<Rect>();
  const [previewedIndex, setPreviewedIndex] = useState(selectedIndexes[0]);

  const fractions = chosenFractions ?? (pages ? getCropFractions(pages[selectedIndexes[0]]) : WHOLE_PAGE);
  const pageIndexes = scope === 'all' && pages ? [...pages.keys()] : selectedIndexes;
  const position = Math.max(0, pageIndexes.indexOf(previewedIndex));
  const isWholePage = fractions.width === 1 && fractions.height === 1;
  const changesPages = !isWholePage || pageIndexes.some((pageIndex) => pages?.[pageIndex].cropRect);

  useSwipeBackDisabled();

  const [applyCrop] = useAction(async () => {
    if (!pages || !navigation.isFocused()) return;
    const edit: CropEdit = { type: 'crop', pageIndexes, payload: { rect: fractions, unit: 'fraction' } };
    // Throws if the crop would leave nothing of a much smaller page.
    reduceEdits(pages, [edit]);
    sessions.addEdit(documentId, edit);
    navigation.goBack();
  });

  return (
    <Screen>
      <ScreenHeader
        title={t('tools.names.crop')}
        subtitle={t('common.pageNumber', { number: pageIndexes[position] + 1 })}
        onClose={navigation.goBack}
        trailing={<HeaderAction label={t('actions.apply')} disabled={!changesPages} onPress={applyCrop} />}
      />
      <ToolWorkspace
        controls={
          <>
            {pages?.length !== selectedIndexes.length && (
              <SegmentedPicker
                label={t('crop.scope')}
                segments={[
                  { value: 'selected', label: t('crop.selectedPages', { count: selectedIndexes.length }) },
                  { value: 'all', label: t('crop.allPages') },
                ]}
                value={scope}
                onValueChange={setScope}
              />
            )}
            <AppText variant="footnote" color="contentSecondary">
              {t('crop.notice')}
            </AppText>
          </>
        }
      >
        <Column isFlexible>
          {pages ? (
            <CropCanvas
              source={source}
              page={pages[pageIndexes[position]]}
              pageIndex={pageIndexes[position]}
              pageCount={pages.length}
              fractions={fractions}
              onFractionsChange={setChosenFractions}
            />
          ) : (
            <PagePlaceholder load={pagesLoad} />
          )}
          <Row gap="md" style={styles.pageControls}>
            {pageIndexes.length > 1 && (
              <PageStepper
                pageIndex={position}
                pageCount={pageIndexes.length}
                onPageIndexChange={(newPosition) => setPreviewedIndex(pageIndexes[newPosition])}
              />
            )}
            <AppButton
              label={t('actions.reset')}
              icon={RotateCcw}
              variant="plain"
              disabled={isWholePage}
              onPress={() => setChosenFractions(WHOLE_PAGE)}
            />
          </Row>
        </Column>
      </ToolWorkspace>
    </Screen>
  );
}

const styles = StyleSheet.create({
  pageControls: { minHeight: 46, flexWrap: 'wrap', justifyContent: 'center', marginBottom: SPACING.sm },
});
