import Clock from 'lucide-react-native/icons/clock';
import FileBadge from 'lucide-react-native/icons/file-badge';
import Signature from 'lucide-react-native/icons/signature';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '@/components/Card';
import { PreferenceRow } from '@/components/PreferenceRow';
import { useAppNavigation } from '@/hooks/navigation';
import { usePreferences } from '@/hooks/usePreferences';

export function SigningGroup(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { timeServerUrl } = usePreferences();
  return (
    <RowCard>
      <PreferenceRow
        icon={Signature}
        color="categorySecurity"
        title={t('settings.signatures')}
        onPress={() => navigation.navigate('SignatureLibrary')}
      />
      <PreferenceRow
        icon={FileBadge}
        color="categorySecurity"
        title={t('settings.certificates')}
        onPress={() => navigation.navigate('Certificates')}
      />
      <PreferenceRow
        icon={Clock}
        color="categorySecurity"
        title={t('settings.timeServer')}
        value={timeServerUrl ? new URL(timeServerUrl).hostname : t('settings.timeServerDefault')}
        onPress={() => navigation.navigate('TimeServer')}
      />
    </RowCard>
  );
}
