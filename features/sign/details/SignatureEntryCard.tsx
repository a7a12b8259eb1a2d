import Clock from 'lucide-react-native/icons/clock';
import FileBadge from 'lucide-react-native/icons/file-badge';
import FileClock from 'lucide-react-native/icons/file-clock';
import Share from 'lucide-react-native/icons/share';
import Signature from 'lucide-react-native/icons/signature';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '@/components/AppButton';
import { Card, Divider } from '@/components/Card';
import { CategoryIcon } from '@/components/CategoryIcon';
import { InlineBanner } from '@/components/InlineBanner';
import { RowLabel } from '@/components/RowLabel';
import { Row } from '@/components/Stack';
import type { Tone } from '@/constants/theme';
import type { LibraryDocument } from '@/domain/document';
import type { SignatureIntegrity } from '@/domain/security/operations';
import { SigningTime } from '@/features/sign/SigningTime';
import type { SignatureEntry } from '@/services/signing/signatureEntries';
import { useEvidenceSharing } from './useEvidenceSharing';

interface SignatureEntryCardProps {
  document: LibraryDocument;
  entry: SignatureEntry;
  signatureNumber: number;
}

const INTEGRITY_TONES: Record<SignatureIntegrity, Tone> = {
  unchanged: 'success',
  appended: 'warning',
  modified: 'danger',
  unchecked: 'neutral',
};

function SignerRow({ entry }: { entry: SignatureEntry }): ReactElement {
  const { t } = useTranslation();
  const { application, isDocumentTimestamp, signerName, issuerName } = entry;
  const name = signerName || t(application ? 'signatureDetails.drawnSignature' : 'signatureDetails.unknownSigner');
  const issuerText = issuerName ? t('signatureDetails.certificateIssuer', { name: issuerName }) : undefined;
  const signatureIcon = application ? Signature : FileBadge;
  return (
    <Row gap="md">
      <CategoryIcon icon={isDocumentTimestamp ? Clock : signatureIcon} color="categorySecurity" size={40} isTinted />
      <RowLabel
        title={isDocumentTimestamp ? t('signatureDetails.documentTimestamp') : name}
        description={application ? t('signatureDetails.withoutCertificate', { number: application.page }) : issuerText}
      />
    </Row>
  );
}

export function SignatureEntryCard({ document, entry, signatureNumber }: SignatureEntryCardProps): ReactElement {
  const { t } = useTranslation();
  const { shareProof, shareRevision } = useEvidenceSharing(document, entry, signatureNumber);
  const { timestamp, claimedTime, integrity } = entry;
  const proofToken = timestamp && entry.application?.tsaTokenBase64;
  return (
    <Card>
      <SignerRow entry={entry} />
      <Divider />
      <SigningTime
        time={timestamp?.time ?? claimedTime}
        isVerified={timestamp !== null}
        note={timestamp ? t('sign.confirmedBy', { name: timestamp.authorityName }) : t('signatureDetails.signerClock')}
      />
      <InlineBanner tone={INTEGRITY_TONES[integrity]} message={t(`signatureDetails.integrity.${integrity}`)} />
      {proofToken ? (
        <AppButton
          label={t('signatureDetails.shareProof')}
          icon={Share}
          variant="tonal"
          onPress={() => shareProof(proofToken)}
        />
      ) : null}
      {integrity === 'appended' && (
        <AppButton
          label={t('signatureDetails.shareVersion')}
          icon={FileClock}
          variant="neutral"
          onPress={shareRevision}
        />
      )}
    </Card>
  );
}
