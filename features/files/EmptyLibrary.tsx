import FolderOpen from 'lucide-react-native/icons/folder-open';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '@/components/AppButton';
import { FannedPages } from '@/components/art/FannedPages';
import { Card } from '@/components/Card';
import { ScreenScrollView } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { StatusView } from '@/components/StatusView';
import { useAppNavigation } from '@/hooks/navigation';
import { useLayout } from '@/hooks/useLayout';
import { SecondaryActions } from './QuickActionGrid';

export function EmptyLibrary({ onOpen }: { onOpen: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { tabBarClearance } = useLayout();
  return (
    <ScreenScrollView contentContainerStyle={{ paddingBottom: tabBarClearance }}>
      <Card>
        <StatusView
          art={<FannedPages icon={Minimize2} color="categoryCompress" />}
          title={t('files.emptyTitle')}
          message={t('files.emptyMessage')}
        >
          <AppButton label={t('actions.open')} icon={FolderOpen} onPress={onOpen} />
          <AppButton
            label={t('actions.scan')}
            icon={ScanLine}
            variant="tonal"
            onPress={() => navigation.navigate('Scanner')}
          />
        </StatusView>
      </Card>
      <SectionHeader title={t('files.moreWays')} />
      <SecondaryActions />
    </ScreenScrollView>
  );
}
