import FileBadge from 'lucide-react-native/icons/file-badge';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { CategoryIcon } from '@/components/CategoryIcon';
import { Column, Row } from '@/components/Stack';
import { StatusTag } from '@/components/StatusTag';
import { SPACING } from '@/constants/theme';
import { getCertificateValidity } from '@/domain/security/certificate';
import { useFormatters } from '@/hooks/useFormatters';
import type { StoredCertificate } from '@/services/signing/CertificateLibrary';

interface CertificateSummaryProps {
  certificate: StoredCertificate;
  /** Shown at the far end. */
  children: ReactNode;
}

/** Lines a divider up with the subject. */
export const CERTIFICATE_DIVIDER_INSET = 64;

const DATE_FORMAT: Intl.DateTimeFormatOptions = { day: 'numeric', month: 'short', year: 'numeric' };
const PERIOD_KEYS = { valid: 'validTo', expired: 'expiredOn', notYetValid: 'validFrom' } as const;

export function CertificateSummary({ certificate, children }: CertificateSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const validity = getCertificateValidity(certificate, new Date());
  const date = formatDate(validity === 'notYetValid' ? certificate.notBefore : certificate.notAfter, DATE_FORMAT);
  return (
    <Row gap="md" style={styles.row}>
      <CategoryIcon icon={FileBadge} color="categorySecurity" size={40} isTinted />
      <Column isFlexible>
        <Row style={styles.title}>
          <AppText variant="rowTitle">{certificate.subject}</AppText>
          {validity !== 'valid' && <StatusTag label={t(`certificates.${validity}`)} tone="danger" />}
        </Row>
        <AppText variant="footnote" color="contentSecondary">
          {certificate.label} · {t(`certificates.${PERIOD_KEYS[validity]}`, { date })}
        </AppText>
        <AppText variant="footnote" color="contentSecondary" numberOfLines={2}>
          {t('certificates.issuedBy', { name: certificate.issuer })}
        </AppText>
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { padding: SPACING.md, paddingRight: SPACING.sm },
  title: { flexWrap: 'wrap', columnGap: SPACING.sm },
});
