import Download from 'lucide-react-native/icons/download';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { confirmAction } from '@/components/overlay/AlertDialog';
import { showMenu, type MenuItem } from '@/components/overlay/MenuSheet';
import { showSnackbar } from '@/components/overlay/overlayStore';
import { promptText } from '@/components/overlay/TextPromptSheet';
import { MAX_DOCUMENT_NAME_LENGTH, type LibraryDocument } from '@/domain/document';
import { useAppNavigation } from '@/hooks/navigation';
import { useDocumentAccess } from '@/hooks/useDocumentAccess';
import { useDocumentSharing } from '@/hooks/useDocumentSharing';
import { useServices } from '@/hooks/useServices';
import { deleteDocumentAndCopies } from '@/services/library/documentCleanup';

type DocumentAction = (document: LibraryDocument) => Promise<unknown>;

interface DocumentActions {
  openDocument: DocumentAction;
  showDocumentMenu: DocumentAction;
  removeMissingDocument: DocumentAction;
  showSignatureDetails: DocumentAction;
}

/** What can be done with a row of the Files list. */
export function useDocumentActions(): DocumentActions {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const services = useServices();
  const { library } = services;
  const { unlockDocument } = useDocumentAccess();
  const { shareDocument, saveDocumentsToFiles } = useDocumentSharing();

  const createOpener =
    (routeName: 'Editor' | 'Compress' | 'SignatureDetails'): DocumentAction =>
    async (document) => {
      if (await unlockDocument(document)) navigation.navigate(routeName, { documentId: document.id });
    };

  const renameDocument: DocumentAction = (document) =>
    promptText({
      title: t('actions.rename'),
      label: t('files.name'),
      submitLabel: t('actions.save'),
      initialText: document.name,
      maxLength: MAX_DOCUMENT_NAME_LENGTH,
      submitText: (name) => library.renameDocument(document.id, name.replace(/(.)\.pdf$/i, '$1')),
    });

  const restoreDocument: DocumentAction = async (document) => {
    await library.restorePreviousVersion(document.id);
    showSnackbar({ message: t('files.restored') });
  };

  const createDeleter =
    (reason: 'delete' | 'missing'): DocumentAction =>
    async ({ id, name }) => {
      const isConfirmed = await confirmAction({
        title: t(`files.${reason}Title`),
        message: t(`files.${reason}Message`, { name }),
        confirmLabel: t(reason === 'delete' ? 'actions.delete' : 'actions.remove'),
        isDestructive: true,
      });
      if (isConfirmed) await deleteDocumentAndCopies(services, id);
    };

  const showDocumentMenu: DocumentAction = async (document) => {
    const items: MenuItem<DocumentAction>[] = [
      { label: t('tools.groups.compress'), icon: Minimize2, value: createOpener('Compress') },
      { label: t('actions.share'), icon: Share, value: shareDocument },
      { label: t('actions.saveToFiles'), icon: Download, value: () => saveDocumentsToFiles([document]) },
      { label: t('actions.rename'), icon: Pencil, value: renameDocument },
      { label: t('files.restore'), icon: RotateCcw, value: restoreDocument, disabled: !document.previousVersion },
      { label: t('actions.delete'), icon: Trash, value: createDeleter('delete'), isDestructive: true },
    ];
    const action = await showMenu(document.name, items);
    await action?.(document);
  };

  return {
    openDocument: createOpener('Editor'),
    showDocumentMenu,
    removeMissingDocument: createDeleter('missing'),
    showSignatureDetails: createOpener('SignatureDetails'),
  };
}
