import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '@/components/AppButton';
import { Card, Divider } from '@/components/Card';
import { DocumentSummary } from '@/components/document/DocumentListItem';
import { ModalSheet } from '@/components/overlay/ModalSheet';
import { Row } from '@/components/Stack';
import type { SignatureApplication } from '@/domain/security/signatureApplication';
import { SigningTime } from '@/features/sign/SigningTime';
import { useAction } from '@/hooks/useAction';
import { useDocument } from '@/hooks/useDocument';
import { useDocumentSharing } from '@/hooks/useDocumentSharing';

interface SignedSheetProps {
  application: SignatureApplication;
  onClose: () => void;
}

export function SignedSheet({ application, onClose }: SignedSheetProps): ReactElement {
  const { t } = useTranslation();
  const { documentId, signedAt, timeVerified, tsaName } = application;
  const document = useDocument(documentId);
  const { shareDocument, saveDocumentsToFiles } = useDocumentSharing();
  const [startSharing] = useAction(() => shareDocument(document));
  const [startSaving] = useAction(() => saveDocumentsToFiles([document]));
  return (
    <ModalSheet
      title={t('sign.signedTitle')}
      footer={
        <>
          <AppButton label={t('actions.share')} icon={Share} onPress={startSharing} />
          <AppButton label={t('actions.saveToFiles')} icon={Download} variant="tonal" onPress={startSaving} />
          <AppButton label={t('actions.done')} variant="plain" onPress={onClose} />
        </>
      }
    >
      <Card>
        <Row>
          <DocumentSummary document={document} />
        </Row>
        <Divider />
        <SigningTime
          time={signedAt}
          isVerified={timeVerified}
          note={timeVerified ? t('sign.confirmedBy', { name: tsaName }) : t('sign.deviceTimeUsed')}
        />
      </Card>
    </ModalSheet>
  );
}
