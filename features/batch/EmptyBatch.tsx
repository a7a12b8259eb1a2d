import FilePlus from 'lucide-react-native/icons/file-plus';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Layers from 'lucide-react-native/icons/layers';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton, type AppButtonProps } from '@/components/AppButton';
import { FannedPages } from '@/components/art/FannedPages';
import { Screen, ScreenScrollView } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { StatusView } from '@/components/StatusView';
import { useServices } from '@/hooks/useServices';

export type FileSource = 'files' | 'directory';

interface EmptyBatchProps {
  /** True until the picked files have been copied. */
  isPicking: boolean;
  onPick: (source: FileSource) => void;
  onBack: () => void;
}

export function EmptyBatch({ isPicking, onPick, onBack }: EmptyBatchProps): ReactElement {
  const { t } = useTranslation();
  const { incomingFiles } = useServices();
  const [lastSource, setLastSource] = useState<FileSource>();
  const getButtonProps = (source: FileSource): Partial<AppButtonProps> => ({
    isBusy: isPicking && source === lastSource,
    onPress() {
      setLastSource(source);
      onPick(source);
    },
  });
  return (
    <Screen>
      <ScreenHeader title={t('tools.names.batch')} subtitle={t('batch.subtitle')} onBack={onBack} />
      <ScreenScrollView>
        <StatusView
          art={<FannedPages icon={Layers} color="categoryCompress" />}
          title={t('batch.emptyTitle')}
          message={t(incomingFiles.acceptsDrops ? 'batch.emptyDropMessage' : 'batch.emptyMessage')}
        >
          <AppButton label={t('batch.chooseFiles')} icon={FilePlus} {...getButtonProps('files')} />
          <AppButton
            label={t('batch.chooseDirectory')}
            icon={FolderOpen}
            variant="tonal"
            {...getButtonProps('directory')}
          />
        </StatusView>
      </ScreenScrollView>
    </Screen>
  );
}
