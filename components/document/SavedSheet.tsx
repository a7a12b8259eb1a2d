import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '@/components/AppButton';
import { Card } from '@/components/Card';
import { ModalSheet } from '@/components/overlay/ModalSheet';
import { showSheet } from '@/components/overlay/overlayStore';
import type { LibraryDocument } from '@/domain/document';
import { useAction } from '@/hooks/useAction';
import { useDocumentSharing } from '@/hooks/useDocumentSharing';
import { DocumentSummary } from './DocumentListItem';

function SavedSheet({ document, onClose }: { document: LibraryDocument; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { shareDocument, saveDocumentsToFiles } = useDocumentSharing();
  const [startSharing, isSharing] = useAction(() => shareDocument(document));
  const [startSaving, isSaving] = useAction(() => saveDocumentsToFiles([document]));
  return (
    <ModalSheet
      title={t('preview.savedTitle')}
      onClose={onClose}
      footer={
        <>
          <AppButton label={t('actions.share')} icon={Share} isBusy={isSharing} onPress={startSharing} />
          <AppButton
            label={t('actions.saveToFiles')}
            icon={Download}
            variant="tonal"
            isBusy={isSaving}
            onPress={startSaving}
          />
        </>
      }
    >
      <Card style={{ flexDirection: 'row', paddingVertical: 0 }}>
        <DocumentSummary document={document} />
      </Card>
    </ModalSheet>
  );
}

/** Confirms that a result is in the library, and offers to send it on. */
export function showSavedSheet(document: LibraryDocument): void {
  void showSheet((closeSheet) => <SavedSheet document={document} onClose={closeSheet} />);
}
