import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, ScreenScrollView } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { GroupLabel } from '@/components/SectionHeader';
import { useLayout } from '@/hooks/useLayout';
import { CompressionGroup } from './CompressionGroup';
import { GeneralGroup } from './GeneralGroup';
import { PurchaseCard } from './PurchaseCard';
import { SigningGroup } from './SigningGroup';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { tabBarClearance } = useLayout();
  return (
    <Screen>
      <ScreenHeader title={t('tabs.Settings')} subtitle={t('settings.subtitle')} />
      <ScreenScrollView contentContainerStyle={{ paddingBottom: tabBarClearance }}>
        <PurchaseCard />
        <GroupLabel title={t('settings.compression')} />
        <CompressionGroup />
        <GroupLabel title={t('settings.signing')} />
        <SigningGroup />
        <GroupLabel title={t('settings.general')} />
        <GeneralGroup />
      </ScreenScrollView>
    </Screen>
  );
}
