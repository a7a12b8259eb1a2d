import Check from 'lucide-react-native/icons/check';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionFooter } from '@/components/ActionFooter';
import { AppButton } from '@/components/AppButton';
import { useSettingsName } from '@/components/compression/useSettingsName';
import { showSavedSheet } from '@/components/document/SavedSheet';
import { Screen, ScreenScrollView } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Row } from '@/components/Stack';
import { StatusIcon, StatusView } from '@/components/StatusView';
import { isAlreadyOptimized } from '@/domain/compress/result';
import { outcomeStore, useOutcome } from '@/features/compress/outcomeStore';
import type { ScreenProps } from '@/hooks/navigation';
import { useAction } from '@/hooks/useAction';
import { useFormatters } from '@/hooks/useFormatters';
import { usePurchaseGate } from '@/hooks/usePurchaseGate';
import { useServices } from '@/hooks/useServices';
import { useShortcut } from '@/hooks/useShortcut';
import { MissedTarget } from './MissedTarget';
import { PageSavingGrid } from './PageSavingGrid';
import { saveCompression } from './saveCompression';

/** Compress and Preview. */
const FLOW_SCREEN_COUNT = 2;

export function PreviewScreen({ route, navigation }: ScreenProps<'CompressionPreview'>): ReactElement {
  const { t } = useTranslation();
  const { formatSize } = useFormatters();
  const services = useServices();
  const requirePurchase = usePurchaseGate();
  const outcome = useOutcome();
  const { result } = outcome;
  const leaveFlow = (): void => navigation.pop(FLOW_SCREEN_COUNT);

  useEffect(
    () => () => {
      outcomeStore.setState((state) => (state.outcome === outcome ? { outcome: null } : state));
      void services.temporaryFiles.discardEntry(outcome.output.uri);
    },
    [services, outcome],
  );

  const [startSaving, isSaving] = useAction(async () => {
    if (isAlreadyOptimized(result) || !(await requirePurchase())) return;
    const document = await saveCompression(services, route.params.documentId, outcome);
    // With pending edits, the Editor stays open so that the user can also save them to the original.
    if (outcome.hasEdits) leaveFlow();
    else navigation.popTo('Tabs', { screen: 'Files' });
    showSavedSheet(document);
  });
  useShortcut('save', startSaving);

  const subtitleParts = [
    useSettingsName(outcome.settings),
    result.chosenDpi !== null && t('preview.chosenValues', { dpi: result.chosenDpi, quality: result.chosenQuality }),
  ];
  const settingsButtonProps = {
    label: t('preview.changeSettings'),
    icon: SlidersHorizontal,
    onPress: navigation.goBack,
  };
  return (
    <Screen>
      <ScreenHeader
        title={t('preview.title')}
        subtitle={subtitleParts.filter(Boolean).join(' · ')}
        onBack={navigation.goBack}
      />
      {isAlreadyOptimized(result) ? (
        <ScreenScrollView>
          <MissedTarget outcome={outcome} />
          <StatusView
            art={<StatusIcon icon={Sparkles} tone="success" />}
            title={t('preview.alreadyOptimized')}
            message={t('preview.alreadyOptimizedMessage', { size: formatSize(result.originalBytes) })}
          >
            <AppButton {...settingsButtonProps} />
            <AppButton label={t('actions.done')} variant="neutral" onPress={leaveFlow} />
          </StatusView>
        </ScreenScrollView>
      ) : (
        <>
          <PageSavingGrid outcome={outcome} />
          <ActionFooter>
            <AppButton
              label={t(result.targetMet ? 'actions.save' : 'preview.saveAnyway')}
              icon={Check}
              isBusy={isSaving}
              onPress={startSaving}
            />
            <Row style={{ flexWrap: 'wrap', justifyContent: 'space-evenly' }}>
              <AppButton {...settingsButtonProps} variant="plain" />
              <AppButton label={t('actions.discard')} icon={Trash} variant="plainDanger" onPress={leaveFlow} />
            </Row>
          </ActionFooter>
        </>
      )}
    </Screen>
  );
}
