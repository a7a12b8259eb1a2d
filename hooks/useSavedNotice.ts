import { useTranslation } from 'react-i18next';
import { showSnackbar } from '@/components/overlay/overlayStore';
import type { LibraryDocument } from '@/domain/document';
import { useAction } from './useAction';
import { useDocumentSharing } from './useDocumentSharing';

/** Returns a function that confirms a save in the snackbar, and offers to share the saved document. */
export function useSavedNotice(): (message: string, document: LibraryDocument) => void {
  const { t } = useTranslation();
  const [startSharing] = useAction(useDocumentSharing().shareDocument);
  return (message, document) =>
    showSnackbar({ message, action: { label: t('actions.share'), onPress: () => startSharing(document) } });
}
