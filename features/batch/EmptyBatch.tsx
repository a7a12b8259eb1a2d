import FilePlus from 'lucide-react-native/icons/file-plus';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '@/components/AppButton';
import { FannedPages } from '@/components/art/FannedPages';
import { Screen, ScreenScrollView } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { StatusView } from '@/components/StatusView';
import type { FilePicking } from '@/hooks/useFilePicking';
import { useServices } from '@/hooks/useServices';

interface EmptyBatchProps {
  filePicking: FilePicking;
  directoryPicking: FilePicking;
  onBack: () => void;
}

export function EmptyBatch({ filePicking, directoryPicking, onBack }: EmptyBatchProps): ReactElement {
  const { t } = useTranslation();
  const { incomingFiles } = useServices();
  return (
    <Screen>
      <ScreenHeader title={t('tools.names.batch')} subtitle={t('batch.subtitle')} onBack={onBack} />
      <ScreenScrollView>
        <StatusView
          art={<FannedPages icon={Layers} color="categoryCompress" />}
          title={t('batch.emptyTitle')}
          message={t(incomingFiles.acceptsDrops ? 'batch.emptyDropMessage' : 'batch.emptyMessage')}
        >
          <AppButton label={t('batch.chooseFiles')} icon={FilePlus} {...filePicking} />
          <AppButton label={t('batch.chooseDirectory')} icon={FolderOpen} variant="tonal" {...directoryPicking} />
        </StatusView>
      </ScreenScrollView>
    </Screen>
  );
}
