import { useTranslation } from 'react-i18next';
import { showSnackbar } from '@/components/overlay/overlayStore';
import type { LibraryDocument } from '@/domain/document';
import { sanitizeFileStem } from '@/domain/fileNames';
import { PDF_MIME_TYPE } from '@/domain/pdf';
import type { OutgoingFile } from '@/services/device/ShareTarget';
import { useServices } from './useServices';

export interface DocumentSharing {
  shareDocument(document: LibraryDocument): Promise<void>;
  saveDocumentsToFiles(documents: LibraryDocument[]): Promise<void>;
}

export function useDocumentSharing(): DocumentSharing {
  const { t } = useTranslation();
  const { library, shareTarget } = useServices();
  const toOutgoingFile = (document: LibraryDocument): OutgoingFile => ({
    uri: library.getSource(document).uri,
    name: `${sanitizeFileStem(document.name)}.pdf`,
    mimeType: PDF_MIME_TYPE,
  });
  return {
    shareDocument: (document) => shareTarget.shareFile(toOutgoingFile(document)),
    async saveDocumentsToFiles(documents) {
      if (await shareTarget.saveFiles(documents.map(toOutgoingFile)))
        showSnackbar({ message: t('common.savedToFiles') });
    },
  };
}
