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
import { useFilePicking } from '@/hooks/useFilePicking';
import { usePreferences } from '@/hooks/usePreferences';
import type { PickedFile } from '@/services/device/FilePicker';
import { BatchFooter } from './BatchFooter';
import { BatchHeader } from './BatchHeader';
import { BatchList } from './BatchList';
import { BatchOptionsCard, type BatchSetup } from './BatchOptionsCard';
import { EmptyBatch } from './EmptyBatch';
import { useBatch } from './useBatch';
import { useBatchLeaveGuard } from './useBatchSaving';

export function BatchScreen({ navigation, route }: ScreenProps<'Batch'>): ReactElement {
  const { t } = useTranslation();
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

  const addFiles = (files: PickedFile[]): Promise<void> => batch.session.addFiles(files);
  const filePicking = useFilePicking((picker) => picker.pickFiles('pdf', { allowsMultiple: true }), addFiles);
  const directoryPicking = useFilePicking((picker) => picker.pickDirectoryFiles(), addFiles);
  const [chooseSource] = useAction(async () => {
    const picking = await showMenu(t('batch.addFiles'), [
      { value: filePicking, label: t('batch.chooseFiles'), icon: FilePlus },
      { value: directoryPicking, label: t('batch.chooseDirectory'), icon: FolderOpen },
    ]);
    picking?.onPress();
  });

  if (batch.phase === 'empty') {
    return <EmptyBatch filePicking={filePicking} directoryPicking={directoryPicking} onBack={navigation.goBack} />;
  }
  return (
    <Screen>
      <BatchHeader
        batch={batch}
        settings={settings}
        isPicking={filePicking.isBusy || directoryPicking.isBusy}
        onAdd={chooseSource}
        onBack={navigation.goBack}
      />
      <BatchList batch={batch} optionsCard={<BatchOptionsCard setup={setup} onChange={setSetup} />} />
      <BatchFooter batch={batch} onStart={() => void batch.session.startRun({ settings, removeSignatures })} />
    </Screen>
  );
}
