import Minimize2 from 'lucide-react-native/icons/minimize-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionFooter } from '@/components/ActionFooter';
import { AppButton } from '@/components/AppButton';
import { PresetList, type CompressionFormProps } from '@/components/compression/PresetList';
import { TargetSizeCard } from '@/components/compression/TargetSizeCard';
import { Screen, ScreenScrollView } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SectionHeader } from '@/components/SectionHeader';
import { getFormSettings } from '@/domain/compress/form';
import type { NamedPreset } from '@/domain/compress/settings';
import type { LibraryDocument } from '@/domain/document';
import { useFormatters } from '@/hooks/useFormatters';
import type { WorkingCopy } from '@/services/editSession/WorkingCopies';
import { FileSummary } from './FileSummary';
import { SizeEstimate } from './SizeEstimate';
import { useSizeEstimates } from './useSizeEstimates';

interface CompressionSetupProps extends CompressionFormProps {
  document: LibraryDocument;
  /** Undefined while pending edits are being applied. */
  input: WorkingCopy | undefined;
  onStart: () => void;
  onBack: () => void;
}

export function CompressionSetup({
  document,
  input,
  form,
  onChange,
  onStart,
  onBack,
}: CompressionSetupProps): ReactElement {
  const { t } = useTranslation();
  const { formatSize } = useFormatters();
  const { value: estimates, hasFailed: hasNoEstimates } = useSizeEstimates(input?.source);
  const [isTargetFirst] = useState(form.hasTarget);
  const summary = input?.summary ?? document;
  const settings = getFormSettings(form);

  function getButtonLabel(): string {
    if (settings?.targetBytes) return t('compress.startTarget', { size: formatSize(settings.targetBytes) });
    if (!settings || !estimates || settings.preset === 'custom') return t('compress.title');
    return t('compress.startEstimate', { size: formatSize(estimates.presetBytes[settings.preset]) });
  }

  function renderEstimate(preset: NamedPreset, isSelected: boolean): ReactElement {
    return (
      <SizeEstimate
        estimatedBytes={estimates?.presetBytes[preset]}
        originalBytes={summary.sizeBytes}
        isSelected={isSelected}
      />
    );
  }

  const targetCard = <TargetSizeCard form={form} onChange={onChange} />;
  return (
    <Screen>
      <ScreenHeader title={t('compress.title')} onBack={onBack}>
        <FileSummary document={document} summary={summary} imageCount={estimates?.imageCount} />
      </ScreenHeader>
      <ScreenScrollView>
        {isTargetFirst && targetCard}
        <SectionHeader
          title={t('compressionForm.quality')}
          note={hasNoEstimates ? undefined : t('compressionForm.estimatedSize')}
        />
        <PresetList form={form} onChange={onChange} renderEstimate={hasNoEstimates ? undefined : renderEstimate} />
        {!isTargetFirst && targetCard}
      </ScreenScrollView>
      <ActionFooter>
        <AppButton label={getButtonLabel()} icon={Minimize2} disabled={!settings} isBusy={!input} onPress={onStart} />
      </ActionFooter>
    </Screen>
  );
}
