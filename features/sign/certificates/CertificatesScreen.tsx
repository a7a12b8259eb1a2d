import FileBadge from 'lucide-react-native/icons/file-badge';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionFooter } from '@/components/ActionFooter';
import { AppButton } from '@/components/AppButton';
import { RowCard } from '@/components/Card';
import { InlineBanner } from '@/components/InlineBanner';
import { Screen, ScreenScrollView } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Skeleton } from '@/components/Skeleton';
import { ErrorView, StatusIcon, StatusView } from '@/components/StatusView';
import { RADII } from '@/constants/theme';
import { DeleteButton } from '@/features/sign/DeleteButton';
import { useStoredValue } from '@/hooks/useStoredValue';
import type { ScreenProps } from '@/hooks/navigation';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { getCertificateLibrary } from '@/services/signing/CertificateLibrary';
import { pickAndImportCertificate } from './certificateActions';
import { CERTIFICATE_DIVIDER_INSET, CertificateSummary } from './CertificateSummary';

export function CertificatesScreen({ navigation }: ScreenProps<'Certificates'>): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const library = getCertificateLibrary(services);
  const { value: certificates, hasFailed, error, retryLoad } = useStoredValue(library.certificates);
  const [startImport, isImporting] = useAction(() => pickAndImportCertificate(services));
  const hasCertificates = certificates !== undefined && certificates.length > 0;
  const importButton = (
    <AppButton label={t('certificates.import')} icon={Plus} isBusy={isImporting} onPress={startImport} />
  );
  return (
    <Screen>
      <ScreenHeader title={t('certificates.title')} subtitle={t('certificates.subtitle')} onBack={navigation.goBack} />
      <ScreenScrollView>
        {hasFailed && <ErrorView error={error} onRetry={retryLoad} />}
        {!certificates && !hasFailed && <Skeleton style={{ height: 82, borderRadius: RADII.card }} />}
        {certificates?.length === 0 && (
          <StatusView
            art={<StatusIcon icon={FileBadge} />}
            title={t('certificates.emptyTitle')}
            message={t('certificates.emptyMessage')}
          >
            {importButton}
          </StatusView>
        )}
        {hasCertificates && (
          <>
            <RowCard dividerInset={CERTIFICATE_DIVIDER_INSET}>
              {certificates.map((certificate) => (
                <CertificateSummary key={certificate.id} certificate={certificate}>
                  <DeleteButton
                    name={certificate.label}
                    consequence={t('certificates.deleteMessage')}
                    deleteItem={() => library.deleteCertificate(certificate)}
                  />
                </CertificateSummary>
              ))}
            </RowCard>
            <InlineBanner icon={Lock} message={t('certificates.storageNote')} />
          </>
        )}
      </ScreenScrollView>
      {hasCertificates && <ActionFooter>{importButton}</ActionFooter>}
    </Screen>
  );
}
