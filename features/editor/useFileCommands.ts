import { useTranslation } from 'react-i18next';
import { confirmAction } from '@/components/overlay/AlertDialog';
import { showSnackbar } from '@/components/overlay/overlayStore';
import { runWithProgress } from '@/components/overlay/ProgressSheet';
import { promptText } from '@/components/overlay/TextPromptSheet';
import { MAX_DOCUMENT_NAME_LENGTH, type LibraryDocument } from '@/domain/document';
import { useAppNavigation } from '@/hooks/navigation';
import { useDocumentSharing } from '@/hooks/useDocumentSharing';
import { useRewriteConsent } from '@/hooks/useRewriteConsent';
import { useSavedNotice } from '@/hooks/useSavedNotice';
import { useServices } from '@/hooks/useServices';
import { duplicateDocument, saveEdits } from '@/services/editSession/editedOutputs';

export interface FileCommands {
  /** Resolves to the saved document, or to undefined if the user declines. */
  saveDocument(): Promise<LibraryDocument | undefined>;
  saveCopy(): Promise<void>;
  shareDocument(): Promise<void>;
  saveToFiles(): Promise<void>;
  restoreVersion(): Promise<void>;
}

export function useFileCommands(document: LibraryDocument, hasEdits: boolean): FileCommands {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useAppNavigation();
  const sharing = useDocumentSharing();
  const showSavedNotice = useSavedNotice();
  const requestConsent = useRewriteConsent();

  async function writeEdits(copyName?: string): Promise<LibraryDocument | undefined> {
    if (!(await requestConsent(document))) return undefined;
    return runWithProgress(t('editor.saving'), ({ signal }) => saveEdits(services, document.id, { copyName, signal }));
  }

  async function saveBeforeSending(): Promise<LibraryDocument | undefined> {
    if (!hasEdits) return document;
    const isConfirmed = await confirmAction({
      title: t('editor.unsavedTitle'),
      message: t('editor.saveBeforeSending'),
      confirmLabel: t('actions.save'),
    });
    return isConfirmed ? writeEdits() : undefined;
  }

  return {
    async saveDocument() {
      const savedDocument = hasEdits ? await writeEdits() : undefined;
      if (savedDocument) showSavedNotice(t('editor.saved'), savedDocument);
      return savedDocument;
    },

    async saveCopy() {
      const name = await promptText({
        title: t('editor.saveAsTitle'),
        label: t('files.name'),
        submitLabel: t('actions.save'),
        initialText: t('editor.copyName', { name: document.name }),
        maxLength: MAX_DOCUMENT_NAME_LENGTH,
        submitText: async (text) => text.replace(/(.)\.pdf$/i, '$1'),
      });
      const copy = name && (await (hasEdits ? writeEdits(name) : duplicateDocument(services, document.id, name)));
      if (!copy) return;
      navigation.popTo('Editor', { documentId: copy.id });
      showSavedNotice(t('editor.savedAs', { name: copy.name }), copy);
    },

    async shareDocument() {
      const savedDocument = await saveBeforeSending();
      if (savedDocument) await sharing.shareDocument(savedDocument);
    },

    async saveToFiles() {
      const savedDocument = await saveBeforeSending();
      if (savedDocument) await sharing.saveDocumentsToFiles([savedDocument]);
    },

    async restoreVersion() {
      const warning = { title: t('files.restore'), message: t('editor.restoreMessage'), isDestructive: true };
      if (hasEdits && !(await confirmAction({ ...warning, confirmLabel: t('editor.restoreConfirm') }))) return;
      await services.library.restorePreviousVersion(document.id);
      showSnackbar({ message: t('files.restored') });
    },
  };
}
