import FilePlus from 'lucide-react-native/icons/file-plus';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showMenu } from '@/components/overlay/MenuSheet';
import { Screen } from '@/components/Screen';
import { createCompressionForm } from '@/domain/compress/form';
import { getPresetSettings } from '@/domain/compress/settings';
import type { ScreenProps } from '@/hooks/navigation';
import { useAction, useErrorReporter } from '@/hooks/useAction';
import { usePreferences } from '@/hooks/usePreferences';
import { useServices } from '@/hooks/useServices';
import type { PickedFile } from '@/services/device/FilePicker';
import { BatchFooter } from './BatchFooter';
import { BatchHeader } from './BatchHeader';
import { BatchList } from './BatchList';
import { BatchOptionsCard, type BatchSetup } from './BatchOptionsCard';
import { EmptyBatch, type FileSource } from './EmptyBatch';
import { useBatch } from './useBatch';
import { useBatchLeaveGuard } from './useBatchSaving';

export function BatchScreen({ navigation, route }: ScreenProps<'Batch'>): ReactElement {
  const { t } = useTranslation();
  const { filePicker } = useServices();
  const { defaultPreset } = usePreferences();
  const reportError = useErrorReporter();
  const batch = useBatch();
  const [setup, setSetup] = useState<BatchSetup>(() => ({
    form: createCompressionForm(defaultPreset),
    settings: getPresetSettings(defaultPreset),
    removeSignatures: false,
  }));
  const { settings, removeSignatures } = setup;
  useBatchLeaveGuard(batch);

  // Each drop on the desktop window replaces this parameter.
  const droppedFiles = route.params?.files;
  const addDroppedFiles = useEffectEvent((files: PickedFile[]) => batch.session.addFiles(files).catch(reportError));
  useEffect(() => {
    if (droppedFiles) void addDroppedFiles(droppedFiles);
  }, [droppedFiles]);

  const [pickFiles, isPicking] = useAction(async (source: FileSource) => {
    const files =
      source === 'files' ? filePicker.pickFiles('pdf', { allowsMultiple: true }) : filePicker.pickDirectoryFiles();
    await batch.session.addFiles(await files);
  });
  const [chooseSource] = useAction(async () => {
    const source = await showMenu<FileSource>(t('batch.addFiles'), [
      { value: 'files', label: t('batch.chooseFiles'), icon: FilePlus },
      { value: 'directory', label: t('batch.chooseDirectory'), icon: FolderOpen },
    ]);
    if (source) pickFiles(source);
  });

  if (batch.phase === 'empty')
    return <EmptyBatch isPicking={isPicking} onPick={pickFiles} onBack={navigation.goBack} />;
  return (
    <Screen>
      <BatchHeader
        batch={batch}
        settings={settings}
        isPicking={isPicking}
        onAdd={chooseSource}
        onBack={navigation.goBack}
      />
      <BatchList batch={batch} optionsCard={<BatchOptionsCard setup={setup} onChange={setSetup} />} />
      <BatchFooter batch={batch} onStart={() => void batch.session.startRun({ settings, removeSignatures })} />
    </Screen>
  );
}
