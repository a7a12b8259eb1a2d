import FileBadge from 'lucide-react-native/icons/file-badge';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CategoryIcon } from '@/components/CategoryIcon';
import { RowLabel } from '@/components/RowLabel';
import { Row } from '@/components/Stack';
import { ToggleSwitch } from '@/components/ToggleSwitch';
import { chooseCertificate } from '@/features/sign/certificates/CertificateSheet';
import { useAction } from '@/hooks/useAction';
import { useFormatters } from '@/hooks/useFormatters';
import type { StoredCertificate, UnlockedCertificate } from '@/services/signing/CertificateLibrary';

interface CertifyRowProps {
  certificate: StoredCertificate | undefined;
  onCertificateChange: (choice: UnlockedCertificate | null) => void;
}

export function CertifyRow({ certificate, onCertificateChange }: CertifyRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [startChanging] = useAction(async (isOn: boolean) =>
    onCertificateChange(isOn ? ((await chooseCertificate()) ?? null) : null),
  );
  const description = certificate
    ? t('sign.certifyOn', {
        label: certificate.label,
        date: formatDate(certificate.notAfter, { month: 'short', year: 'numeric' }),
      })
    : t('sign.certifyOff');
  return (
    <Row gap="md">
      <CategoryIcon icon={FileBadge} color="categorySecurity" size={36} isTinted />
      <RowLabel title={t('sign.certify')} description={description} />
      <ToggleSwitch label={t('sign.certify')} value={certificate !== undefined} onValueChange={startChanging} />
    </Row>
  );
}
