import Clock from 'lucide-react-native/icons/clock';
import FileBadge from 'lucide-react-native/icons/file-badge';
import Signature from 'lucide-react-native/icons/signature';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '@/components/Card';
import { PreferenceRow } from '@/components/PreferenceRow';
import { MAX_SAVED_SIGNATURE_COUNT } from '@/domain/security/signature';
import { useAppNavigation } from '@/hooks/navigation';
import { usePreferences } from '@/hooks/usePreferences';
import { useServices } from '@/hooks/useServices';
import { useStoredValue } from '@/hooks/useStoredValue';
import { getCertificateLibrary } from '@/services/signing/CertificateLibrary';
import { getSignatureLibrary } from '@/services/signing/SignatureLibrary';

export function SigningGroup(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { timeServerUrl } = usePreferences();
  const services = useServices();
  const signatures = useStoredValue(getSignatureLibrary(services).signatures).value;
  const certificates = useStoredValue(getCertificateLibrary(services).certificates).value;
  return (
    <RowCard>
      <PreferenceRow
        icon={Signature}
        color="categorySecurity"
        title={t('settings.signatures')}
        value={signatures && t('common.numberOfTotal', { number: signatures.length, total: MAX_SAVED_SIGNATURE_COUNT })}
        onPress={() => navigation.navigate('SignatureLibrary')}
      />
      <PreferenceRow
        icon={FileBadge}
        color="categorySecurity"
        title={t('settings.certificates')}
        value={certificates?.length.toString()}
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
