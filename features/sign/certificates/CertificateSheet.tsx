import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '@/components/AppButton';
import { AppIcon } from '@/components/AppIcon';
import { RowCard } from '@/components/Card';
import { InlineBanner } from '@/components/InlineBanner';
import { ModalSheet } from '@/components/overlay/ModalSheet';
import { showSheet } from '@/components/overlay/overlayStore';
import { TouchArea } from '@/components/TouchArea';
import { assertCertificateValidity } from '@/domain/security/certificate';
import { useStoredValue } from '@/hooks/useStoredValue';
import { useAction } from '@/hooks/useAction';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';
import {
  getCertificateLibrary,
  type StoredCertificate,
  type UnlockedCertificate,
} from '@/services/signing/CertificateLibrary';
import { pickAndImportCertificate, unlockForSigning } from './certificateActions';
import { CERTIFICATE_DIVIDER_INSET, CertificateSummary } from './CertificateSummary';

function CertificateSheet({ onClose }: { onClose: (choice?: UnlockedCertificate) => void }): ReactElement {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const services = useServices();
  const { value: certificates, error: loadError } = useStoredValue(getCertificateLibrary(services).certificates);
  const [choiceError, setChoiceError] = useState<unknown>();
  const error = loadError ?? choiceError;
  const isEmpty = certificates?.length === 0;

  const [startChoosing] = useAction(async (certificate?: StoredCertificate) => {
    setChoiceError(undefined);
    try {
      const choice = await (certificate ? unlockForSigning(services, certificate) : pickAndImportCertificate(services));
      if (!choice) return;
      assertCertificateValidity(choice.certificate, new Date());
      onClose(choice);
    } catch (failure) {
      setChoiceError(failure);
    }
  });

  return (
    <ModalSheet
      title={t(isEmpty ? 'certificates.emptyTitle' : 'certificates.choose')}
      message={isEmpty ? t('certificates.emptyMessage') : undefined}
      onClose={onClose}
      footer={
        <AppButton
          label={t('certificates.importCertificate')}
          icon={Plus}
          variant={isEmpty ? 'primary' : 'tonal'}
          onPress={startChoosing}
        />
      }
    >
      {error !== undefined && <InlineBanner tone="danger" message={formatError(error)} />}
      {certificates && !isEmpty && (
        <RowCard dividerInset={CERTIFICATE_DIVIDER_INSET}>
          {certificates.map((certificate) => (
            <TouchArea key={certificate.id} onPress={() => startChoosing(certificate)}>
              <CertificateSummary certificate={certificate}>
                <AppIcon icon={ChevronRight} color="contentSecondary" size={20} />
              </CertificateSummary>
            </TouchArea>
          ))}
        </RowCard>
      )}
    </ModalSheet>
  );
}

/** Has the user choose or import a certificate and unlock it. Undefined if they dismiss the sheet. */
export function chooseCertificate(): Promise<UnlockedCertificate | undefined> {
  return showSheet<UnlockedCertificate>((closeSheet) => <CertificateSheet onClose={closeSheet} />);
}
